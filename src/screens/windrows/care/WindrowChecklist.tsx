import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ActionButton} from '../../../components/ActionButton';
import {CheckRow} from '../../../components/CheckRow';
import {Section} from '../../../components/Section';
import {Detail} from '../../../components/Type';
import {sizes} from '../../../theme/sizes';
import type {WindrowState} from '../../../utils/windrowState';

type Props = {
  windrows: WindrowState[];
  tickedIds: string[];
  onChange: (tickedIds: string[]) => void;
};

/** How much of a name fits beside a checkbox in half of a small phone. */
const lettersInHalf = 11;

export const WindrowChecklist = ({windrows, tickedIds, onChange}: Props) => {
  const {width, fontScale} = useWindowDimensions();
  const fitTwoAbreast =
    width >= sizes.contentWidth ||
    windrows.every(
      ({placeName, name}) =>
        Math.max(placeName.length, name.length) * fontScale <= lettersInHalf,
    );
  const allIds = windrows.map(({id}) => id);
  const areAllTicked = allIds.every(id => tickedIds.includes(id));

  const tick = (id: string, isTicked: boolean) =>
    onChange(
      isTicked ? [...tickedIds, id] : tickedIds.filter(other => other !== id),
    );

  if (windrows.length === 0) {
    return (
      <Section title="No windrows to turn">
        <Detail>Build one on the Windrows tab first.</Detail>
      </Section>
    );
  }
  return (
    <Section
      title="Which windrows?"
      aside={
        <ActionButton
          type="clear"
          title={areAllTicked ? 'Select none' : 'Select all'}
          onPress={() => onChange(areAllTicked ? [] : allIds)}
        />
      }>
      <View style={styles.grid}>
        {windrows.map(({id, placeName, name}) => (
          <View key={id} style={fitTwoAbreast ? styles.half : styles.whole}>
            <CheckRow
              label={placeName}
              detail={name}
              checked={tickedIds.includes(id)}
              onChange={isTicked => tick(id, isTicked)}
            />
          </View>
        ))}
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: sizes.gap},
  half: {width: '50%', paddingRight: sizes.gap},
  whole: {width: '100%'},
});
