import {StyleSheet} from 'react-native';
import {Glyph, type GlyphName} from '../../../components/Glyph';
import {Touch} from '../../../components/Touch';
import {Caption, Detail} from '../../../components/Type';
import {useOnline} from '../../../context/ConnectionContext';
import type {ColourName} from '../../../theme/palettes';

type Props = {
  title: string;
  icon: GlyphName;
  onPress: () => void;
  colour?: ColourName;
  busy?: boolean;
  disabled?: boolean;
  needsServer?: boolean;
};

/** An icon over its word: one of a row of lesser actions. */
export const Tool = ({
  title,
  icon,
  onPress,
  colour = 'primaryText',
  busy,
  disabled,
  needsServer,
}: Props) => {
  const isCutOff = !useOnline() && needsServer;
  const isDisabled = disabled || busy || isCutOff;
  const ink = isDisabled ? 'secondaryText' : colour;
  return (
    <Touch
      aria-label={title}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.tool}>
      <Glyph name={icon} colour={ink} />
      <Detail bold centred colour={ink}>
        {title}
      </Detail>
      {isCutOff && <Caption centred>Needs connection</Caption>}
    </Touch>
  );
};

const styles = StyleSheet.create({
  tool: {flex: 1, alignItems: 'center', justifyContent: 'flex-start', gap: 2},
});
