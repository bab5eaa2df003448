import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Day} from '../../../../domain/fields';
import {quantityLabel} from '../../../../domain/quantities';
import {stageLabels} from '../../../../domain/windrows';
import {Meter} from '../../../components/Meter';
import {Row} from '../../../components/Row';
import {Tag} from '../../../components/Tag';
import {Touch} from '../../../components/Touch';
import {Caption, Detail, Figure, Heading} from '../../../components/Type';
import {usePalette} from '../../../theme/usePalette';
import {measuredLabel} from '../../../utils/measuredLabel';
import {momentLabel} from '../../../utils/phoneTime';
import type {WindrowState} from '../../../utils/windrowState';
import {ageLabel, isMeasuredOn, latestPeak} from '../windrowFacts';
import {cardFrame} from './cardFrame';

type Props = {
  windrow: WindrowState;
  largestVolumeM3: number;
  today: Day;
  width: number;
};

const LastTemperature = ({
  windrow,
  today,
}: Pick<Props, 'windrow' | 'today'>) => {
  const peak = latestPeak(windrow);
  if (!peak) {
    return <Detail>No reading yet</Detail>;
  }
  return (
    <View>
      <Figure
        numberOfLines={1}
        adjustsFontSizeToFit
        colour={windrow.overheating ? 'errorText' : 'text'}
        style={styles.temperature}>
        {measuredLabel('tempC', peak.tempC)}
      </Figure>
      <View style={styles.marks}>
        {isMeasuredOn(windrow, today) ? (
          <Tag tone="info" icon="check" text="Measured today" />
        ) : (
          <Caption style={styles.asTallAsTag}>
            {momentLabel(peak.takenAt)}
          </Caption>
        )}
        {windrow.overheating && (
          <Tag tone="alarm" icon="local-fire-department" text="Overheating" />
        )}
        {windrow.hygiene.met && (
          <Tag tone="success" icon="verified" text="Hygiene met" />
        )}
      </View>
    </View>
  );
};

const MaturityBand = ({
  windrow: {stage, volumeM3},
  largestVolumeM3,
}: Pick<Props, 'windrow' | 'largestVolumeM3'>) => (
  <View style={styles.band}>
    <Row style={styles.apart}>
      <Detail bold colour="text">
        {stageLabels[stage]}
      </Detail>
      <Detail>{quantityLabel(volumeM3, 'm3')}</Detail>
    </Row>
    <Meter value={volumeM3} max={largestVolumeM3} colour={stage} />
  </View>
);

export const WindrowCard = memo(
  ({windrow, largestVolumeM3, today, width}: Props) => {
    const navigation = useNavigation();
    const {card, border, errorText} = usePalette();
    const borderColor = windrow.overheating ? errorText : border;
    return (
      <Touch
        onPress={() =>
          navigation.navigate('WindrowDetail', {windrowId: windrow.id})
        }
        style={[cardFrame, {width, borderColor, backgroundColor: card}]}>
        <View>
          <Heading>{windrow.placeName}</Heading>
          <Row style={styles.apart}>
            <Caption>{windrow.name}</Caption>
            <Caption>{ageLabel(windrow, today)}</Caption>
          </Row>
        </View>
        <LastTemperature windrow={windrow} today={today} />
        <MaturityBand windrow={windrow} largestVolumeM3={largestVolumeM3} />
      </Touch>
    );
  },
);

const styles = StyleSheet.create({
  apart: {flexWrap: 'wrap', justifyContent: 'space-between', gap: 2},
  temperature: {fontSize: 30},
  marks: {gap: 4, marginTop: 2},
  asTallAsTag: {paddingVertical: 3},
  band: {flexGrow: 1, justifyContent: 'flex-end', gap: 4},
});
