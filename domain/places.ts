import * as z from 'zod';
import {changeOf, idField, maxLength, textField} from './fields';

export type Place = {
  id: string;
  name: string;
  sortOrder: number;
  archived: boolean;
};

const nameField = textField(maxLength.placeName, 'Enter the place’s name');

export const newPlaceSchema = z.object({id: idField(), name: nameField});

export const placeChangeSchema = changeOf({
  name: nameField,
  archived: z.boolean('Must be true or false'),
});

/** Places that the list leaves out follow it, in the order they had. */
export const placeOrderSchema = z.object({
  ids: z
    .array(idField(), 'List the places in their new order')
    .max(1000, 'List at most 1000 places'),
});

export type NewPlace = z.output<typeof newPlaceSchema>;
export type PlaceChange = z.output<typeof placeChangeSchema>;
