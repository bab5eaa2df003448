import {useEffect} from 'react';
import type {Windrow} from '../../../../domain/windrows';
import {HygieneResult} from '../../../components/HygieneResult';
import {QueryList} from '../../../components/list/QueryList';
import {Section} from '../../../components/Section';
import {EmptyState, Loaded} from '../../../components/States';
import {useTimeline} from '../../../hooks/log';
import {useWindrow} from '../../../hooks/windrows';
import {Refused} from '../../../services/backend/failures';
import type {ScreenProps} from '../../../types/routes';
import {Composition} from './Composition';
import {LastReadings} from './LastReadings';
import {LogActions} from './LogActions';
import {LogHeading} from './LogHeading';
import {OverheatingBanner} from './OverheatingBanner';
import {TimelineCard} from './TimelineCard';
import {UndoBuildButton} from './UndoBuildButton';
import {WindrowSummary} from './WindrowSummary';

type Props = {windrow: Windrow; refetchWindrow: () => Promise<unknown>};

const WindrowDetail = ({windrow, refetchWindrow}: Props) => {
  const timeline = useTimeline(windrow.id);
  const isActive = windrow.stage !== 'closed';
  const refetch = () => Promise.all([refetchWindrow(), timeline.refetch()]);
  return (
    <>
      <QueryList
        query={{...timeline, refetch}}
        header={
          <>
            <OverheatingBanner windrow={windrow} />
            <WindrowSummary windrow={windrow} />
            <LastReadings windrow={windrow} />
            <Section title="Hygiene">
              <HygieneResult hygiene={windrow.hygiene} />
            </Section>
            <Composition lines={windrow.lines} />
            {Boolean(timeline.data?.length) && <LogHeading windrow={windrow} />}
          </>
        }
        renderItem={entry => (
          <TimelineCard entry={entry} isLocked={windrow.logLocked} />
        )}
        empty={{
          icon: 'history',
          title: 'Nothing logged yet',
          hint: 'Readings, turns and water appear here.',
          children: isActive && <UndoBuildButton windrow={windrow} />,
        }}
      />
      {isActive && <LogActions windrowId={windrow.id} />}
    </>
  );
};

export const WindrowDetailScreen = ({
  route,
  navigation,
}: ScreenProps<'WindrowDetail'>) => {
  const query = useWindrow(route.params.windrowId);
  const title = query.data?.name;

  useEffect(() => {
    if (title) {
      navigation.setOptions({title});
    }
  }, [navigation, title]);

  if (query.error instanceof Refused && query.error.status === 404) {
    return (
      <EmptyState
        icon="undo"
        title="This windrow no longer exists"
        hint="Its build was undone, and its material is back in the raw store."
      />
    );
  }
  return (
    <Loaded query={query}>
      {windrow => (
        <WindrowDetail
          key={windrow.id}
          windrow={windrow}
          refetchWindrow={query.refetch}
        />
      )}
    </Loaded>
  );
};
