import {CardList} from '../../../components/list/CardList';
import {EmptyState} from '../../../components/States';
import {
  useOutboxCondition,
  useUnsentEntries,
} from '../../../context/OutboxContext';
import {Counters} from './Counters';
import {DamageBanner} from './DamageBanner';
import {SenderCard} from './SenderCard';
import {UnsentCard} from './UnsentCard';

const allSent = (
  <EmptyState
    icon="cloud-done"
    title="Everything is sent"
    hint="Readings, turns and water wait here while there is no connection, and then go by themselves."
  />
);

export const OutboxScreen = () => {
  const unsent = useUnsentEntries();
  const condition = useOutboxCondition();
  const failed = unsent.filter(entry => entry.failure !== null);
  const pending = unsent.filter(entry => entry.failure === null);
  return (
    <CardList
      // The failed ones come first, since only they need the user.
      data={[...failed, ...pending]}
      keyExtractor={entry => entry.content.id}
      renderItem={({item}) => <UnsentCard entry={item} />}
      ListHeaderComponent={
        <>
          {condition === 'damaged' && <DamageBanner />}
          {condition !== 'unreadable' && (
            <Counters pending={pending.length} failed={failed.length} />
          )}
          <SenderCard />
        </>
      }
      ListEmptyComponent={condition === 'sound' ? allSent : null}
    />
  );
};
