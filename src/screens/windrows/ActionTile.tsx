import {StyleSheet} from 'react-native';
import {Glyph, type GlyphName} from '../../components/Glyph';
import {Touch} from '../../components/Touch';
import {Caption} from '../../components/Type';
import {sizes} from '../../theme/sizes';
import {usePalette} from '../../theme/usePalette';

type Props = {title: string; icon: GlyphName; onPress: () => void};

/** A narrow button, as tall as the large one that it stands beside. */
export const ActionTile = ({title, icon, onPress}: Props) => (
  <Touch
    aria-label={title}
    onPress={onPress}
    style={[styles.tile, {backgroundColor: usePalette().primaryTint}]}>
    <Glyph name={icon} />
    <Caption bold centred colour="primaryText">
      {title}
    </Caption>
  </Touch>
);

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    alignSelf: 'stretch',
    minHeight: sizes.largeTarget,
    minWidth: 72,
    maxWidth: '28%',
    gap: 2,
    padding: 6,
    borderRadius: 8,
  },
});
