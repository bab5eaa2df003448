import {Stack} from './stack';

export const compostScreens = <Stack.Group>{null}</Stack.Group>;
