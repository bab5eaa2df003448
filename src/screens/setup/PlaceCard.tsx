import {StyleSheet, View} from 'react-native';
import type {Place} from '../../../domain/places';
import {ActionButton} from '../../components/ActionButton';
import {Glyph} from '../../components/Glyph';
import {Fill, Row} from '../../components/Row';
import {Touch} from '../../components/Touch';
import {Body, Detail} from '../../components/Type';
import {sizes} from '../../theme/sizes';
import {usePalette} from '../../theme/usePalette';

type Props = {
  place: Place;
  windrowName?: string;
  isMoving: boolean;
  onEdit: () => void;
  /** Left out if the place has nowhere to go. */
  onMove?: () => void;
};

export const PlaceCard = ({
  place,
  windrowName = 'Empty',
  isMoving,
  onEdit,
  onMove,
}: Props) => {
  const {name, archived} = place;
  const {card, border, primaryTint, primaryText} = usePalette();
  const colours = isMoving
    ? {backgroundColor: primaryTint, borderColor: primaryText}
    : {backgroundColor: card, borderColor: border};
  return (
    <View style={[styles.card, colours]}>
      <Touch
        accessibilityHint="Rename or archive"
        onPress={onEdit}
        style={styles.name}>
        <Row>
          <Glyph
            name={archived ? 'archive' : 'edit'}
            colour="secondaryText"
            size={20}
          />
          <Fill>
            <Body bold colour={archived ? 'secondaryText' : 'text'}>
              {name}
            </Body>
            <Detail>{archived ? 'Archived' : windrowName}</Detail>
          </Fill>
        </Row>
      </Touch>
      {onMove && (
        <ActionButton
          type="clear"
          title="Move"
          label={`Move ${name}`}
          icon="swap-vert"
          onPress={onMove}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: sizes.gap,
    borderWidth: 1,
    borderRadius: sizes.radius,
  },
  name: {flex: 1, paddingLeft: sizes.padding, paddingVertical: sizes.gap},
});
