import * as z from 'zod';
import catalogue from './wasteKeys.json';

export type WasteKey = {key: string; name: string; hazardous: boolean};

export const wasteKeys: WasteKey[] = catalogue.entries;

const entriesByKey = new Map(wasteKeys.map(entry => [entry.key, entry]));
const groupNames = new Map(catalogue.groups.map(({key, name}) => [key, name]));

export const findWasteKey = (key: string): WasteKey | undefined =>
  entriesByKey.get(key);

/** The name of the four-digit group that a key stands in. */
export const wasteGroupName = (key: string): string =>
  groupNames.get(key.slice(0, 4)) ?? '';

/** As the official list prints it: "20 02 01", with a star if hazardous. */
export const wasteKeyLabel = ({key, hazardous}: WasteKey): string =>
  `${key.slice(0, 2)} ${key.slice(2, 4)} ${key.slice(4)}${hazardous ? '*' : ''}`;

// A record may hold a key that another release's catalogue lacks.

export const keyNumber = (key: string): string => {
  const entry = findWasteKey(key);
  return entry ? wasteKeyLabel(entry) : key;
};

export const keyName = (key: string): string => findWasteKey(key)?.name ?? key;

/** Drops what people type between and after a key's digits. */
export const withoutKeyMarks = (typed: string): string =>
  typed.replace(/[\s.*-]/g, '');

export const wasteKeyField = z
  .string('Pick a waste key')
  .overwrite(withoutKeyMarks)
  .min(1, {error: 'Pick a waste key', abort: true})
  .refine(
    key => entriesByKey.has(key),
    'Unknown waste key. Pick one from the catalogue',
  );
