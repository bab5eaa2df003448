import {Stack} from './stack';

export const readingScreens = <Stack.Group>{null}</Stack.Group>;
