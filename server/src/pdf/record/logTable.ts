import {
  type CareAction,
  type LogEntry,
  type Measure,
  measureLabels,
  measures,
  type Position,
  positionLabels,
  positions,
  type Reading,
  type Strike,
  timeOf,
} from '../../../../domain/log';
import {countLabel, decimalLabel} from '../../../../domain/quantities';
import {timeLabel} from '../../siteTime';
import {row, rule, stack} from '../layout/boxes';
import type {FlowItem, Part} from '../layout/part';
import {text} from '../layout/text';
import {lines, styles} from '../layout/theme';
import {ruledRows} from '../parts/table';

const typedMark = '*';

const logRow = (time: Part | null, content: Part, person: Part | null) =>
  row(
    [{part: time, width: 76}, {part: content}, {part: person, width: 76}],
    10,
  );

const byPosition = (partOf: (position: Position) => Part | null) =>
  row(
    positions.map(position => ({part: partOf(position)})),
    8,
  );

const byMeasure = (partOf: (measure: Measure) => Part | null) =>
  row(
    measures.map(measure => ({
      part: partOf(measure),
      width: measure === 'tempC' ? 30 : undefined,
    })),
    0,
  );

const measureHead = (measure: Measure) => {
  const {name, unit} = measureLabels[measure];
  const shortName = measure === 'tempC' ? 'Temp.' : name;
  return text(`${shortName}\n${unit}`, {...styles.label, align: 'right'});
};

const positionHead = (position: Position) =>
  stack(
    [
      text(positionLabels[position], styles.strongSmall),
      rule(lines.firm),
      byMeasure(measureHead),
    ],
    2,
  );

const head = logRow(
  text('Time', styles.label),
  byPosition(positionHead),
  text('Logged by', styles.label),
);

const measuredValue = (reading: Reading, measure: Measure, strike: boolean) => {
  const value = reading[measure];
  if (value === null) {
    return null;
  }
  const leads = measure === 'tempC';
  const mark = leads && reading.source === 'manual' ? typedMark : '';
  const style = leads ? styles.strongSmall : styles.small;
  return text(mark + decimalLabel(value), {...style, align: 'right', strike});
};

const readingSet = (readings: Reading[], strike: boolean) =>
  byPosition(position => {
    const reading = readings.find(each => each.position === position);
    return reading
      ? byMeasure(measure => measuredValue(reading, measure, strike))
      : null;
  });

const careLabel = (care: CareAction) => {
  const details =
    care.kind === 'turn'
      ? ['Turned', care.machine, care.note]
      : ['Watered', countLabel(care.litres, 'litre'), care.source];
  return details.filter(Boolean).join(' · ');
};

const strikeNote = ({userName, at, reason}: Strike, timeZone: string) => {
  const note = `Struck out by ${userName} on ${timeLabel(timeZone, at)}. Reason: ${reason}`;
  return logRow(null, text(note, styles.smallAlert), null);
};

const entryRow = (entry: LogEntry, timeZone: string) => {
  const strike = entry.struck !== null;
  const words = (content: string) => text(content, {...styles.small, strike});
  return stack([
    logRow(
      words(timeLabel(timeZone, timeOf(entry))),
      entry.kind === 'reading'
        ? readingSet(entry.readings, strike)
        : words(careLabel(entry)),
      words(entry.userName),
    ),
    entry.struck && strikeNote(entry.struck, timeZone),
  ]);
};

export const logTable = (
  windrowName: string,
  log: LogEntry[],
  timeZone: string,
): FlowItem[] =>
  ruledRows({
    title: `Log of ${windrowName}`,
    items: log,
    whenEmpty: 'Nothing was logged.',
    head: stack(
      [
        text(
          `Readings marked ${typedMark} were typed in. The others came from a probe.`,
          styles.label,
        ),
        head,
      ],
      5,
    ),
    rowOf: entry => entryRow(entry, timeZone),
  });
