import {Stack} from './stack';

export const logScreens = <Stack.Group>{null}</Stack.Group>;
