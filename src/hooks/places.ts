import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import type {Place} from '../../domain/places';
import {useBackend} from '../context/ConnectionContext';
import {outdate} from '../services/cache/queryClient';
import type {Topic} from '../services/cache/topics';
import {archivedLast} from '../utils/archivedLast';
import {type Step, withPlaceMoved} from '../utils/places';
import {showProblem} from '../utils/toasts';
import {useChange} from './useChange';

const showsPlaces: Topic[] = ['places', 'overview'];

/** In the overview's order, and then the archived ones. */
export const usePlaces = () =>
  useQuery({
    queryKey: ['places'],
    queryFn: useBackend().places.list,
    select: archivedLast,
  });

export const useAddPlace = () =>
  useChange(useBackend().places.add, showsPlaces);

export const useChangePlace = () =>
  useChange(useBackend().places.change, showsPlaces);

/**
 * A move shows at once. The new orders go to the server one after the other, and
 * the list is fetched only after the last, so that no reply undoes a later tap.
 */
export const useMovePlace = () => {
  const client = useQueryClient();
  const mutationKey = ['placeOrder'];
  const {mutate: sendOrder} = useMutation({
    mutationKey,
    scope: {id: 'placeOrder'},
    mutationFn: useBackend().places.order,
    onError: showProblem,
    onSettled: () => {
      if (client.isMutating({mutationKey}) === 1) {
        outdate(client, showsPlaces);
      }
    },
    networkMode: 'always',
    gcTime: 0,
  });

  return (id: string, step: Step) => {
    void client.cancelQueries({queryKey: ['places']});
    const known = client.getQueryData<Place[]>(['places']) ?? [];
    const places = withPlaceMoved(known, id, step);
    client.setQueryData(['places'], places);
    sendOrder(places.map(place => place.id));
  };
};
