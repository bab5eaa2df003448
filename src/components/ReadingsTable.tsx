import {StyleSheet, type TextStyle, View} from 'react-native';
import {
  type Measure,
  measureLabels,
  measures,
  positionLabels,
  type Reading,
} from '../../domain/log';
import {measuredLabel} from '../utils/measuredLabel';
import {Row} from './Row';
import {Caption, Detail} from './Type';

const valueOr = (missing: string, reading: Reading, measure: Measure) => {
  const value = reading[measure];
  return value === null ? missing : measuredLabel(measure, value);
};

const spokenRow = (reading: Reading) => {
  const values = measures.map(
    measure =>
      `${measureLabels[measure].name} ${valueOr('not measured', reading, measure)}`,
  );
  return `${positionLabels[reading.position]}: ${values.join(', ')}`;
};

const headingOf = (measure: Measure) =>
  measure === 'tempC' ? 'Temp.' : measureLabels[measure].name;

type Props = {readings: Reading[]; valueStyle?: TextStyle};

/** A row for each position and a column for each measure. */
export const ReadingsTable = ({readings, valueStyle}: Props) => (
  <View style={styles.table}>
    <Row aria-hidden style={styles.row}>
      <View style={styles.position} />
      {measures.map(measure => (
        <Caption key={measure} style={styles.cell}>
          {headingOf(measure)}
        </Caption>
      ))}
    </Row>
    {readings.map(reading => (
      <Row
        key={reading.position}
        accessible
        aria-label={spokenRow(reading)}
        style={styles.row}>
        <Detail style={styles.position}>
          {positionLabels[reading.position]}
        </Detail>
        {measures.map(measure => (
          <Detail
            key={measure}
            bold={measure === 'tempC'}
            colour="text"
            style={[styles.cell, valueStyle]}>
            {valueOr('–', reading, measure)}
          </Detail>
        ))}
      </Row>
    ))}
  </View>
);

const styles = StyleSheet.create({
  table: {gap: 4},
  row: {gap: 2},
  position: {flex: 4},
  cell: {flex: 5, textAlign: 'right', fontVariant: ['tabular-nums']},
});
