import type {CountedEntry} from '../hygiene';

export const eu = {kind: 'eu'} as const;
export const bioAbfV = {kind: 'bioAbfV'} as const;
export const threeDaysTwoTurns = {
  kind: 'own',
  tempC: 55,
  days: 3,
  turns: 2,
} as const;

/** A day of March 2027, which starts on a Monday. */
export const march = (date: number) =>
  `2027-03-${String(date).padStart(2, '0')}`;

export const measuredOn = (date: number, coldestC: number): CountedEntry => ({
  day: march(date),
  kind: 'reading',
  coldestC,
});

export const turnedOn = (...dates: number[]): CountedEntry[] =>
  dates.map(date => ({day: march(date), kind: 'turn', coldestC: null}));

/** One temperature a day from 1 March; null is a day without a reading. */
export const daily = (...temperatures: (number | null)[]): CountedEntry[] =>
  temperatures.flatMap((tempC, index) =>
    tempC === null ? [] : measuredOn(index + 1, tempC),
  );

export const heldAt = (tempC: number, days: number) =>
  daily(...Array(days).fill(tempC));
