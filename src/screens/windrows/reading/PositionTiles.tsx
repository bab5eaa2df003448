import {StyleSheet, View} from 'react-native';
import {type Position, positionLabels, positions} from '../../../../domain/log';
import {overheatedReading} from '../../../../domain/overheating';
import {Glyph, type GlyphName} from '../../../components/Glyph';
import {Row} from '../../../components/Row';
import {Touch} from '../../../components/Touch';
import {Body, Detail} from '../../../components/Type';
import {useSite} from '../../../context/AccountContext';
import type {ColourName} from '../../../theme/palettes';
import {sizes} from '../../../theme/sizes';
import {usePalette} from '../../../theme/usePalette';
import {measuredLabel} from '../../../utils/measuredLabel';
import {holdsValues, keptAt, type SetDraft} from './setDraft';

type Props = {draft: SetDraft; onChoose: (position: Position) => void};

type Mark = {text: string; colour: ColourName; icon?: GlyphName};

const markOf = (
  draft: SetDraft,
  position: Position,
  overheatC: number,
): Mark => {
  const kept = keptAt(draft, position);
  if (kept) {
    const text = measuredLabel('tempC', kept.tempC);
    return overheatedReading([kept], overheatC)
      ? {text, colour: 'errorText', icon: 'local-fire-department'}
      : {text, colour: 'successText', icon: 'check-circle'};
  }
  if (holdsValues(draft, position)) {
    return {text: 'Typed', colour: 'secondaryText', icon: 'edit'};
  }
  const text = position === draft.position ? 'Now' : 'To do';
  return {text, colour: 'secondaryText'};
};

const Tile = ({draft, position, onChoose}: Props & {position: Position}) => {
  const {primary, card, border} = usePalette();
  const {text, colour, icon} = markOf(draft, position, useSite().overheatC);
  const isSelected = position === draft.position;
  const ink = isSelected ? 'onFill' : colour;
  return (
    <Touch
      role="radio"
      aria-checked={isSelected}
      onPress={() => onChoose(position)}
      style={[
        styles.tile,
        isSelected
          ? {backgroundColor: primary, borderColor: primary}
          : {backgroundColor: card, borderColor: border},
      ]}>
      <Body bold colour={isSelected ? 'onFill' : 'text'}>
        {positionLabels[position]}
      </Body>
      <Row style={styles.mark}>
        {icon && <Glyph name={icon} colour={ink} size={16} />}
        <Detail bold={icon !== undefined} colour={ink}>
          {text}
        </Detail>
      </Row>
    </Touch>
  );
};

/** The three positions, each with what it holds. */
export const PositionTiles = (props: Props) => (
  <View role="radiogroup" aria-label="Position" style={styles.tiles}>
    {positions.map(position => (
      <Tile key={position} position={position} {...props} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', gap: sizes.gap},
  tile: {
    flex: 1,
    alignItems: 'center',
    minHeight: sizes.largeTarget,
    gap: 2,
    padding: 4,
    borderWidth: 1,
    borderRadius: sizes.radius,
  },
  mark: {gap: 4},
});
