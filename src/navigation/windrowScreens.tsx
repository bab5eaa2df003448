import {Stack} from './stack';

export const windrowScreens = <Stack.Group>{null}</Stack.Group>;
