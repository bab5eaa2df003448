import {useTheme} from '@rneui/themed';
import type {Palette} from './palettes';

export const usePalette = (): Palette => useTheme().theme.colors;
