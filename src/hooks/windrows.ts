import {queryOptions, useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import type {Windrow} from '../../domain/windrows';
import {useSite} from '../context/AccountContext';
import {useBackend} from '../context/ConnectionContext';
import {useUnsentEntries} from '../context/OutboxContext';
import {
  type PlaceState,
  type WindrowState,
  windrowsOn,
  withEntries,
} from '../utils/windrowState';
import {useChange} from './useChange';

const useWithPending = () => {
  const unsent = useUnsentEntries();
  const {overheatC} = useSite();
  return useCallback(
    <State extends WindrowState>(windrow: State): State => {
      const pending = unsent
        .filter(entry => entry.windrowId === windrow.id && !entry.failure)
        .map(entry => entry.content);
      return withEntries(windrow, pending, overheatC);
    },
    [unsent, overheatC],
  );
};

const useOverviewOptions = () => {
  const backend = useBackend();
  const client = useQueryClient();

  // Each windrow is cached whole under its own key, so that it opens without a signal.
  const cacheWhole = (windrow: Windrow): WindrowState => {
    client.setQueryData(['windrow', windrow.id], windrow);
    const {lines: _lines, ...state} = windrow;
    return state;
  };

  return queryOptions({
    queryKey: ['overview'],
    queryFn: async (): Promise<PlaceState[]> =>
      (await backend.windrows.overview()).map(({place, windrow}) => ({
        place,
        windrow: windrow && cacheWhole(windrow),
      })),
    refetchOnMount: query => query.isStaleByTime(30_000),
  });
};

/** Every place in order, with its windrow. Pending entries count. */
export const useOverview = () => {
  const withPending = useWithPending();
  return useQuery({
    ...useOverviewOptions(),
    select: useCallback(
      (places: PlaceState[]) =>
        places.map(({place, windrow}) => ({
          place,
          windrow: windrow && withPending(windrow),
        })),
      [withPending],
    ),
  });
};

const activeIdsOf = (places: PlaceState[]): string[] =>
  windrowsOn(places)
    .map(({id}) => id)
    .sort();

/** Fetches the overview every minute, and gives the ids of its windrows. */
export const useActiveWindrowIds = (): string[] =>
  useQuery({
    ...useOverviewOptions(),
    select: activeIdsOf,
    refetchInterval: 60_000,
  }).data ?? [];

/** Pending entries count. */
export const useWindrow = (id: string) => {
  const backend = useBackend();
  const withPending: (windrow: Windrow) => Windrow = useWithPending();
  return useQuery({
    queryKey: ['windrow', id],
    queryFn: () => backend.windrows.get(id),
    select: withPending,
  });
};

export const useSetStage = () =>
  useChange(useBackend().windrows.setStage, ['overview', 'windrow']);

export const useUndoBuild = () =>
  useChange(useBackend().windrows.undoBuild, [
    'overview',
    'log',
    'lots',
    'lot',
  ]);
