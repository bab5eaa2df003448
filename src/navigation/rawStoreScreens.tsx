import {Stack} from './stack';

export const rawStoreScreens = <Stack.Group>{null}</Stack.Group>;
