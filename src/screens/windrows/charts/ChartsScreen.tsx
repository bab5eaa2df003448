import {useEffect, useMemo, useState} from 'react';
import {measures} from '../../../../domain/log';
import type {Windrow} from '../../../../domain/windrows';
import {ActionButton} from '../../../components/ActionButton';
import {Banner} from '../../../components/Banner';
import {ScrollColumn} from '../../../components/ScrollScreen';
import {Section} from '../../../components/Section';
import {Segments} from '../../../components/Segments';
import {EmptyState, Loaded} from '../../../components/States';
import {type Timeline, useTimeline} from '../../../hooks/log';
import {useToday} from '../../../hooks/useToday';
import {useWindrow} from '../../../hooks/windrows';
import type {ScreenProps} from '../../../types/routes';
import {windrowLabel} from '../../../utils/windrowLabel';
import {ChartCard} from './ChartCard';
import {
  periodOf,
  type Range,
  rangeLabels,
  ranges,
  readingsSince,
} from './chartData';

/** Fetches one page after another for as long as it is shown. */
const OlderReadings = ({timeline}: {timeline: Timeline}) => {
  const {data, error, isFetching, fetchNextPage} = timeline;

  // A quick reply can end one fetch before it was drawn, so new data starts the next too.
  useEffect(() => {
    if (!isFetching && !error) {
      void fetchNextPage();
    }
  }, [data, error, isFetching, fetchNextPage]);

  return error ? (
    <Banner
      tone="caution"
      icon="cloud-off"
      text="Older readings could not be loaded. The charts show what is on this phone.">
      <ActionButton
        type="outline"
        title="Try again"
        busy={isFetching}
        onPress={fetchNextPage}
      />
    </Banner>
  ) : (
    <Banner icon="cloud-download" text="Loading older readings…" />
  );
};

const Charts = ({windrow}: {windrow: Windrow}) => {
  const [range, setRange] = useState<Range>('recent');
  const timeline = useTimeline(windrow.id);
  const today = useToday();
  const period = useMemo(
    () => periodOf(range, windrow, today),
    [range, windrow, today],
  );
  const since = range === 'all' ? -Infinity : period.start;
  const readings = useMemo(
    () => readingsSince(since, timeline.data ?? []),
    [since, timeline.data],
  );
  const isComplete = timeline.reachesBackTo(since);
  return (
    <ScrollColumn>
      <Section title={windrowLabel(windrow)}>
        <Segments
          label="Range"
          values={ranges}
          labels={rangeLabels}
          value={range}
          onChange={setRange}
        />
      </Section>
      {!isComplete && <OlderReadings timeline={timeline} />}
      {isComplete && readings.length === 0 && (
        <EmptyState
          icon="show-chart"
          title="No readings in this range"
          hint="Each reading you take adds a point here."
        />
      )}
      {readings.length > 0 &&
        measures.map(measure => (
          <ChartCard
            key={measure}
            measure={measure}
            readings={readings}
            period={period}
          />
        ))}
    </ScrollColumn>
  );
};

export const ChartsScreen = ({route}: ScreenProps<'Charts'>) => (
  <Loaded query={useWindrow(route.params.windrowId)}>
    {windrow => <Charts windrow={windrow} />}
  </Loaded>
);
