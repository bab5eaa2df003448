import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ActionButton} from '../../../components/ActionButton';
import {CheckRow} from '../../../components/CheckRow';
import {ListHeading} from '../../../components/list/ListHeading';
import {CardList} from '../../../components/list/CardList';
import {EmptyState} from '../../../components/States';
import {sizes} from '../../../theme/sizes';
import {usePalette} from '../../../theme/usePalette';
import type {WindrowState} from '../../../utils/windrowState';

type Props = {
  windrows: WindrowState[];
  tickedIds: string[];
  onChange: (tickedIds: string[]) => void;
  /** Scrolls with the list. */
  above: ReactNode;
};

/** How much of a name fits beside a checkbox in half of a small phone. */
const lettersInHalf = 11;

const useColumnCount = (windrows: WindrowState[]) => {
  const {width, fontScale} = useWindowDimensions();
  const areNamesShort = windrows.every(
    ({placeName, name}) =>
      Math.max(placeName.length, name.length) * fontScale <= lettersInHalf,
  );
  return areNamesShort || width >= sizes.contentWidth ? 2 : 1;
};

export const WindrowChecklist = ({
  windrows,
  tickedIds,
  onChange,
  above,
}: Props) => {
  const {card, border} = usePalette();
  const columns = useColumnCount(windrows);
  const allIds = windrows.map(({id}) => id);
  const areAllTicked = allIds.every(id => tickedIds.includes(id));

  const tick = (id: string, isTicked: boolean) =>
    onChange(
      isTicked ? [...tickedIds, id] : tickedIds.filter(other => other !== id),
    );

  if (windrows.length === 0) {
    return (
      <EmptyState
        icon="landscape"
        title="No windrows to turn"
        hint="Build one on the Windrows tab first."
      />
    );
  }
  return (
    <CardList
      data={windrows}
      numColumns={columns}
      columnWrapperStyle={columns > 1 ? styles.pair : undefined}
      // Android would take the focus from a field that scrolls out of sight.
      removeClippedSubviews={false}
      ListHeaderComponent={
        <>
          {above}
          <ListHeading title="Which windrows?">
            <ActionButton
              type="clear"
              title={areAllTicked ? 'Select none' : 'Select all'}
              onPress={() => onChange(areAllTicked ? [] : allIds)}
            />
          </ListHeading>
        </>
      }
      renderItem={({item: {id, placeName, name}}) => (
        <View
          style={[
            styles.tile,
            columns > 1 && styles.half,
            {backgroundColor: card, borderColor: border},
          ]}>
          <CheckRow
            label={placeName}
            detail={name}
            checked={tickedIds.includes(id)}
            onChange={isTicked => tick(id, isTicked)}
          />
        </View>
      )}
    />
  );
};

const styles = StyleSheet.create({
  pair: {justifyContent: 'space-between'},
  half: {width: '48.5%'},
  tile: {
    paddingHorizontal: sizes.gap,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: sizes.radius,
  },
});
