import type {QueryClient} from '@tanstack/react-query';
import {type LogEntry, type RecentLog, timeOf} from '../../../domain/log';
import type {CachedLog} from './sentEntries';

/** Cached entries that belong on the page, but left the outbox after the server had made it. */
const sentMeanwhile = (
  cached: CachedLog | undefined,
  {items, next}: RecentLog,
): LogEntry[] => {
  const oldest = items.at(-1);
  const since = next && oldest ? timeOf(oldest) : '';
  return (cached?.pages ?? [])
    .flatMap(page => page.items)
    .filter(entry => timeOf(entry) > since)
    .filter(entry => !items.some(({id}) => id === entry.id));
};

/** Makes the newest entries a windrow's cached log, unless that log is on screen. */
export const cacheRecentLog = (client: QueryClient, recent: RecentLog) => {
  const queryKey = ['log', recent.windrowId] as const;
  const cached = client.getQueryData<CachedLog>(queryKey);
  const isOnScreen = client.getQueryCache().find({queryKey})?.isActive();
  if (cached && isOnScreen) {
    return;
  }
  const items = [...sentMeanwhile(cached, recent), ...recent.items];
  client.setQueryData<CachedLog>(queryKey, {
    pages: [{items, next: recent.next}],
    pageParams: [null],
  });
};
