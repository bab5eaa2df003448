import type {NewPlace, Place, PlaceChange} from '../../../domain/places';
import type {Client} from './client';

export const placeCalls = (client: Client) => ({
  list: () => client.getAll<Place>('/places'),
  add: (place: NewPlace) => client.post<Place>('/places', place),
  change: (id: string, change: PlaceChange) =>
    client.patch<Place>(`/places/${id}`, change),
  order: (ids: string[]) => client.put('/places/order', {ids}),
});
