import type {Place} from '../../domain/places';
import {archivedLast} from './archivedLast';

/** One up or one down. */
export type Step = -1 | 1;

/** Swaps a place with its neighbour. Archived places stay at the end. */
export const withPlaceMoved = (
  places: Place[],
  id: string,
  step: Step,
): Place[] => {
  const order = archivedLast(places);
  const from = order.findIndex(place => place.id === id);
  const moved = order[from];
  const neighbour = order[from + step];
  if (moved && neighbour && !neighbour.archived) {
    order[from] = neighbour;
    order[from + step] = moved;
  }
  return order;
};

const lastNumber = /\d+(?=\D*$)/;

/** "Row 9" leads to "Row 10", and "A01 east" to "A02 east". Empty after a name without a number. */
export const placeNameAfter = (name: string): string =>
  lastNumber.test(name)
    ? name.replace(lastNumber, digits =>
        String(Number(digits) + 1).padStart(digits.length, '0'),
      )
    : '';
