import type {InfiniteData, QueryClient} from '@tanstack/react-query';
import type {LogEntry} from '../../../domain/log';
import type {Account} from '../../../domain/people';
import type {Page} from '../../../domain/replies';
import type {Windrow} from '../../../domain/windrows';
import {
  newestFirst,
  type PlaceState,
  withEntries,
} from '../../utils/windrowState';

export type CachedLog = InfiniteData<Page<LogEntry>, string | null>;

const withOnFirstPage = (log: CachedLog, entries: LogEntry[]): CachedLog => {
  const ids = new Set(entries.map(entry => entry.id));
  const pages = log.pages.map((page, index) => {
    const others = page.items.filter(item => !ids.has(item.id));
    const added = index === 0 ? newestFirst(entries) : [];
    return {...page, items: [...added, ...others]};
  });
  return {...log, pages};
};

const cacheForWindrow = (
  client: QueryClient,
  windrowId: string,
  entries: LogEntry[],
) => {
  const overheatC =
    client.getQueryData<Account>(['account'])?.site?.overheatC ?? Infinity;

  client.setQueryData<CachedLog>(
    ['log', windrowId],
    log => log && withOnFirstPage(log, entries),
  );
  client.setQueryData<Windrow>(
    ['windrow', windrowId],
    windrow => windrow && withEntries(windrow, entries, overheatC),
  );
  client.setQueryData<PlaceState[]>(['overview'], places =>
    places?.map(item =>
      item.windrow?.id === windrowId
        ? {...item, windrow: withEntries(item.windrow, entries, overheatC)}
        : item,
    ),
  );
};

/** Keeps entries in sight once they have left the outbox, even if the signal goes before the next fetch. */
export const cacheSentEntries = (client: QueryClient, sent: LogEntry[]) => {
  for (const windrowId of new Set(sent.map(entry => entry.windrowId))) {
    const entries = sent.filter(entry => entry.windrowId === windrowId);
    cacheForWindrow(client, windrowId, entries);
  }
};
