import {useMemo} from 'react';
import {
  type Measure,
  measureLabels,
  positionLabels,
} from '../../../../domain/log';
import {countLabel} from '../../../../domain/quantities';
import {Section} from '../../../components/Section';
import {Detail} from '../../../components/Type';
import {useSite} from '../../../context/AccountContext';
import {measuredLabel} from '../../../utils/measuredLabel';
import {type Line, linesOf, type Period, type TimedReading} from './chartData';
import {Legend} from './Legend';
import {LineChart} from './LineChart';

type Props = {measure: Measure; readings: TimedReading[]; period: Period};

const spokenChart = (measure: Measure, lines: Line[]) => {
  const spokenLines = lines.map(({position, points}) => {
    const values = points.map(([, value]) => value);
    const lowest = measuredLabel(measure, Math.min(...values));
    const highest = measuredLabel(measure, Math.max(...values));
    return `${positionLabels[position]}: ${countLabel(values.length, 'reading')}, ${lowest} to ${highest}`;
  });
  return [`${measureLabels[measure].name} chart`, ...spokenLines].join('. ');
};

export const ChartCard = ({measure, readings, period}: Props) => {
  const {name, unit} = measureLabels[measure];
  const {overheatC} = useSite();
  const plot = useMemo(
    () => ({
      lines: linesOf(readings, measure),
      period,
      startsAtZero: measure !== 'tempC',
      thresholdC: measure === 'tempC' ? overheatC : undefined,
    }),
    [readings, measure, period, overheatC],
  );
  return (
    <Section title={`${name} (${unit})`}>
      {plot.lines.length > 0 ? (
        <>
          <LineChart plot={plot} label={spokenChart(measure, plot.lines)} />
          <Legend plot={plot} />
        </>
      ) : (
        <Detail>No {name} readings to show</Detail>
      )}
    </Section>
  );
};
