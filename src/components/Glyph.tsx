import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons/static';
import type {ColourName} from '../theme/palettes';
import {usePalette} from '../theme/usePalette';

export type GlyphName = MaterialIconsIconName;

type Props = {name: GlyphName; colour?: ColourName; size?: number};

/** A Material icon. Screen readers skip it: the words beside it say the same. */
export const Glyph = ({name, colour = 'primaryText', size = 24}: Props) => (
  <MaterialIcons
    aria-hidden
    name={name}
    size={size}
    color={usePalette()[colour]}
  />
);
