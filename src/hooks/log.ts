import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {type DecimalMark, timeOf} from '../../domain/log';
import type {Windrow} from '../../domain/windrows';
import {useBackend} from '../context/ConnectionContext';
import {useDevice} from '../context/DeviceContext';
import {useUnsentEntries} from '../context/OutboxContext';
import {cacheRecentLog} from '../services/cache/recentLogs';
import {timelineOf} from '../utils/timeline';
import {useChange} from './useChange';
import {usePages} from './usePages';

/** The pages of a windrow's log so far, together with its entries in the outbox. */
export const useTimeline = (windrowId: string) => {
  const backend = useBackend();
  const outbox = useUnsentEntries();
  const {
    data: log,
    error,
    refetch,
    isFetching,
    hasNextPage,
    fetchNextPage,
  } = usePages(['log', windrowId], cursor =>
    backend.log.page(windrowId, cursor),
  );

  const data = useMemo(() => {
    const unsent = outbox.filter(entry => entry.windrowId === windrowId);
    return log || unsent.length > 0 ? timelineOf(log ?? [], unsent) : undefined;
  }, [log, outbox, windrowId]);

  const oldest = log?.at(-1);
  /** Whether every entry from this time on has been fetched. */
  const reachesBackTo = (time: number) =>
    hasNextPage && oldest
      ? Date.parse(timeOf(oldest)) < time
      : log !== undefined;

  return {
    data,
    error,
    refetch,
    isFetching,
    hasNextPage,
    fetchNextPage,
    reachesBackTo,
  };
};

export type Timeline = ReturnType<typeof useTimeline>;

/** Keeps the newest entries of the active windrows on the phone, with one request for all. */
export const useRecentLogs = (activeWindrowIds: string[]) => {
  const backend = useBackend();
  const client = useQueryClient();
  useQuery({
    queryKey: ['recentLogs', activeWindrowIds],
    queryFn: async () => {
      const logs = await backend.log.recent();
      logs.forEach(recent => cacheRecentLog(client, recent));
      return null;
    },
    enabled: activeWindrowIds.length > 0,
    staleTime: 5 * 60_000,
    gcTime: 0,
    notifyOnChangeProps: [],
  });
};

export const useStrikeEntry = () =>
  useChange(useBackend().log.strike, [
    'log',
    'windrow',
    'overview',
    'warnings',
    'batch',
  ]);

const decimalMarkOnPhone = (): DecimalMark =>
  (1.5).toLocaleString().includes(',') ? 'comma' : 'point';

export const useShareLog = ({id, name: windrowName}: Windrow) => {
  const backend = useBackend();
  const {files, sharing} = useDevice();
  return async () => {
    const name = `${windrowName}-log.csv`;
    const bytes = await backend.log.csv(id, decimalMarkOnPhone());
    const path = await files.save(name, bytes);
    await sharing.share([{name, path, mimeType: 'text/csv'}]);
  };
};
