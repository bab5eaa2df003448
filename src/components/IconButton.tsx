import {StyleSheet} from 'react-native';
import type {ColourName} from '../theme/palettes';
import {Glyph, type GlyphName} from './Glyph';
import {Touch} from './Touch';

type Props = {
  icon: GlyphName;
  label: string;
  onPress: () => void;
  colour?: ColourName;
  disabled?: boolean;
};

export const IconButton = ({icon, label, onPress, colour, disabled}: Props) => (
  <Touch
    aria-label={label}
    onPress={onPress}
    disabled={disabled}
    style={styles.button}>
    <Glyph name={icon} colour={disabled ? 'border' : colour} />
  </Touch>
);

const styles = StyleSheet.create({button: {alignItems: 'center'}});
