import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {type Tone, tones} from '../theme/palettes';
import {sizes} from '../theme/sizes';
import {usePalette} from '../theme/usePalette';
import {Glyph, type GlyphName} from './Glyph';
import {Row} from './Row';
import {Body} from './Type';

type Props = PropsWithChildren<{text: string; tone?: Tone; icon?: GlyphName}>;

const usualIcons: Record<Tone, GlyphName> = {
  neutral: 'info-outline',
  info: 'info-outline',
  success: 'check-circle',
  caution: 'warning-amber',
  error: 'error-outline',
  alarm: 'local-fire-department',
};

/** A message on a tinted ground. Its children are the ways out. */
export const Banner = ({
  text,
  tone = 'info',
  icon = usualIcons[tone],
  children,
}: Props) => {
  const {ground, ink} = tones[tone];
  return (
    <View style={[styles.banner, {backgroundColor: usePalette()[ground]}]}>
      <Row>
        <Glyph name={icon} colour={ink} />
        <Body aria-live="polite" colour={ink}>
          {text}
        </Body>
      </Row>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {gap: sizes.gap, padding: 12, borderRadius: sizes.radius},
});
