import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {
  type LastReading,
  measureLabels,
  measures,
  type Position,
  positionLabels,
  positions,
} from '../../../../domain/log';
import type {Windrow} from '../../../../domain/windrows';
import {ActionButton} from '../../../components/ActionButton';
import {Row} from '../../../components/Row';
import {Section} from '../../../components/Section';
import {Body, Detail, Figure} from '../../../components/Type';
import {sizes} from '../../../theme/sizes';
import {usePalette} from '../../../theme/usePalette';
import {measuredLabel} from '../../../utils/measuredLabel';
import {momentLabel} from '../../../utils/phoneTime';

const gases = measures.filter(measure => measure !== 'tempC');

/** CO₂ 12.5 % · O₂ 8.1 % */
const gasesLabel = (reading: LastReading) =>
  gases
    .flatMap(gas => {
      const value = reading[gas];
      return value === null
        ? []
        : `${measureLabels[gas].name} ${measuredLabel(gas, value)}`;
    })
    .join(' · ');

const PositionRow = ({
  windrow,
  position,
}: {
  windrow: Windrow;
  position: Position;
}) => {
  const reading = windrow.lastReadings.find(last => last.position === position);
  const borderColor = usePalette().border;
  return (
    <View accessible role="summary" style={[styles.position, {borderColor}]}>
      <Row style={styles.apart}>
        <Body bold>{positionLabels[position]}</Body>
        {reading ? (
          <Figure>{measuredLabel('tempC', reading.tempC)}</Figure>
        ) : (
          <Detail>Not measured</Detail>
        )}
      </Row>
      {reading && <Detail>{gasesLabel(reading)}</Detail>}
      {reading && reading.takenAt !== windrow.lastMeasuredAt && (
        <Detail colour="cautionText">
          Older: {momentLabel(reading.takenAt)}
        </Detail>
      )}
    </View>
  );
};

/** The latest values at each position, and the way to the charts. */
export const LastReadings = ({windrow}: {windrow: Windrow}) => {
  const navigation = useNavigation();
  return (
    <Section
      title="Last readings"
      aside={
        <View style={styles.inTitleLine}>
          <ActionButton
            type="clear"
            title="Charts"
            icon="show-chart"
            onPress={() =>
              navigation.navigate('Charts', {windrowId: windrow.id})
            }
          />
        </View>
      }>
      {windrow.lastMeasuredAt !== null && (
        <Detail style={styles.underTitle}>
          {momentLabel(windrow.lastMeasuredAt)}
        </Detail>
      )}
      {positions.map(position => (
        <PositionRow key={position} windrow={windrow} position={position} />
      ))}
    </Section>
  );
};

const styles = StyleSheet.create({
  inTitleLine: {margin: -8},
  underTitle: {alignSelf: 'flex-start', marginTop: -sizes.gap},
  position: {paddingTop: 8, borderTopWidth: 1},
  apart: {justifyContent: 'space-between'},
});
