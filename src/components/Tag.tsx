import {StyleSheet} from 'react-native';
import {type Tone, tones} from '../theme/palettes';
import {sizes} from '../theme/sizes';
import {usePalette} from '../theme/usePalette';
import {Glyph, type GlyphName} from './Glyph';
import {Row} from './Row';
import {Caption} from './Type';

type Props = {text: string; tone?: Tone; icon?: GlyphName};

/** A state in a word or two. */
export const Tag = ({text, tone = 'neutral', icon}: Props) => {
  const {ground, ink} = tones[tone];
  return (
    <Row style={[styles.tag, {backgroundColor: usePalette()[ground]}]}>
      {icon && <Glyph name={icon} colour={ink} size={14} />}
      <Caption
        bold
        colour={ink}
        maxFontSizeMultiplier={sizes.maxTightTextScale}>
        {text}
      </Caption>
    </Row>
  );
};

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 12,
  },
});
