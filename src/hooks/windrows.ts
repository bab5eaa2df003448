import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import type {Windrow} from '../../domain/windrows';
import {useSite} from '../context/AccountContext';
import {useBackend} from '../context/ConnectionContext';
import {useUnsentEntries} from '../context/OutboxContext';
import {
  type PlaceState,
  type WindrowState,
  withEntries,
} from '../utils/windrowState';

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

/** Every place in order, with its windrow. Pending entries count. */
export const useOverview = () => {
  const backend = useBackend();
  const client = useQueryClient();
  const withPending = useWithPending();

  // Each windrow is cached whole under its own key, so that it opens without a signal.
  const cacheWhole = (windrow: Windrow): WindrowState => {
    client.setQueryData(['windrow', windrow.id], windrow);
    const {lines: _lines, ...state} = windrow;
    return state;
  };

  return useQuery({
    queryKey: ['overview'],
    queryFn: async (): Promise<PlaceState[]> =>
      (await backend.windrows.overview()).map(({place, windrow}) => ({
        place,
        windrow: windrow && cacheWhole(windrow),
      })),
    select: useCallback(
      (places: PlaceState[]) =>
        places.map(({place, windrow}) => ({
          place,
          windrow: windrow && withPending(windrow),
        })),
      [withPending],
    ),
    refetchOnMount: query => query.isStaleByTime(30_000),
  });
};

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
