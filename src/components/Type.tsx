import {StyleSheet, Text, type TextProps, type TextStyle} from 'react-native';
import type {ColourName} from '../theme/palettes';
import {sizes} from '../theme/sizes';
import {usePalette} from '../theme/usePalette';

type TypeProps = TextProps & {
  colour?: ColourName;
  bold?: boolean;
  centred?: boolean;
};

const styles = StyleSheet.create({
  heading: {fontSize: 18, fontWeight: 'bold'},
  body: {fontSize: 16},
  detail: {fontSize: 14},
  caption: {fontSize: 12},
  figure: {fontSize: 24, fontWeight: 'bold', fontVariant: ['tabular-nums']},
  bold: {fontWeight: 'bold'},
  centred: {textAlign: 'center'},
  wrapping: {flexShrink: 1},
});

const typeIn =
  (size: TextStyle, usualColour: ColourName) =>
  ({colour = usualColour, bold, centred, style, ...textProps}: TypeProps) => {
    const color = usePalette()[colour];
    return (
      <Text
        maxFontSizeMultiplier={sizes.maxTextScale}
        // React Native reads `aria-live` on a View, but not on a Text.
        accessibilityLiveRegion={textProps['aria-live'] && 'polite'}
        {...textProps}
        style={[
          styles.wrapping,
          size,
          {color},
          bold && styles.bold,
          centred && styles.centred,
          style,
        ]}
      />
    );
  };

export const Heading = typeIn(styles.heading, 'text');
export const Body = typeIn(styles.body, 'text');
export const Detail = typeIn(styles.detail, 'secondaryText');
export const Caption = typeIn(styles.caption, 'secondaryText');
/** A measured value or a quantity. */
export const Figure = typeIn(styles.figure, 'text');
