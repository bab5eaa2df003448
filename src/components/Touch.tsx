import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {sizes} from '../theme/sizes';

type Props = Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>};

/** Anything that can be tapped: large enough for a glove, and dimmed while pressed. */
export const Touch = ({style, role = 'button', ...pressableProps}: Props) => (
  <Pressable
    {...pressableProps}
    role={role}
    style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    justifyContent: 'center',
  },
  pressed: {opacity: 0.55},
});
