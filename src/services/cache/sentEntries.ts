import type {InfiniteData, QueryClient} from '@tanstack/react-query';
import type {LogEntry} from '../../../domain/log';
import type {Account} from '../../../domain/people';
import type {Page} from '../../../domain/replies';
import type {Windrow} from '../../../domain/windrows';
import {type PlaceState, withEntries} from '../../utils/windrowState';

export type CachedLog = InfiniteData<Page<LogEntry>, string | null>;

const withEntryOnFirstPage = (log: CachedLog, entry: LogEntry): CachedLog => ({
  ...log,
  pages: log.pages.map((page, index) => {
    const others = page.items.filter(item => item.id !== entry.id);
    return {...page, items: index === 0 ? [entry, ...others] : others};
  }),
});

/** Keeps an entry in sight once it has left the outbox, even if the signal goes before the next fetch. */
export const cacheSentEntry = (client: QueryClient, entry: LogEntry) => {
  const {windrowId} = entry;
  const overheatC =
    client.getQueryData<Account>(['account'])?.site?.overheatC ?? Infinity;

  client.setQueryData<CachedLog>(
    ['log', windrowId],
    log => log && withEntryOnFirstPage(log, entry),
  );
  client.setQueryData<Windrow>(
    ['windrow', windrowId],
    windrow => windrow && withEntries(windrow, [entry], overheatC),
  );
  client.setQueryData<PlaceState[]>(['overview'], places =>
    places?.map(item =>
      item.windrow?.id === windrowId
        ? {...item, windrow: withEntries(item.windrow, [entry], overheatC)}
        : item,
    ),
  );
};
