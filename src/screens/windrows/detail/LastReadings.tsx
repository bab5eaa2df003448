import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {
  type LastReading,
  measureLabels,
  measures,
  positionLabels,
  positions,
} from '../../../../domain/log';
import type {Windrow} from '../../../../domain/windrows';
import {ActionButton} from '../../../components/ActionButton';
import {Columns, Row} from '../../../components/Row';
import {Section} from '../../../components/Section';
import {Caption, Detail, Figure} from '../../../components/Type';
import {measuredLabel} from '../../../utils/measuredLabel';
import {momentLabel} from '../../../utils/phoneTime';

const gases = measures.filter(measure => measure !== 'tempC');

const Values = ({reading}: {reading: LastReading}) => (
  <>
    <Figure numberOfLines={1} adjustsFontSizeToFit>
      {measuredLabel('tempC', reading.tempC)}
    </Figure>
    {gases.map(gas => {
      const value = reading[gas];
      return (
        value !== null && (
          <Row key={gas} wrap>
            <Detail style={styles.gas}>{measureLabels[gas].name}</Detail>
            <Detail colour="text">{measuredLabel(gas, value)}</Detail>
          </Row>
        )
      );
    })}
    <Caption>{momentLabel(reading.takenAt)}</Caption>
  </>
);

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
      <Columns>
        {positions.map(position => {
          const reading = windrow.lastReadings.find(
            last => last.position === position,
          );
          return (
            <View
              key={position}
              accessible
              role="summary"
              style={styles.position}>
              <Detail bold>{positionLabels[position]}</Detail>
              {reading ? (
                <Values reading={reading} />
              ) : (
                <Detail>Not measured</Detail>
              )}
            </View>
          );
        })}
      </Columns>
    </Section>
  );
};

const styles = StyleSheet.create({
  inTitleLine: {margin: -8},
  position: {gap: 3},
  gas: {minWidth: 28},
});
