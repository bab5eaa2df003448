import * as z from 'zod';
import {
  idField,
  type Instant,
  instantField,
  maxLength,
  numberField,
  orNull,
  percentField,
  textField,
} from './fields';
import {exactSum} from './quantities';
import {may, type Role} from './roles';

export const positions = ['bottom', 'middle', 'top'] as const;

export type Position = (typeof positions)[number];

export const positionLabels: Record<Position, string> = {
  bottom: 'Bottom',
  middle: 'Middle',
  top: 'Top',
};

export const measures = ['tempC', 'co2Pct', 'o2Pct', 'ch4Pct'] as const;

export type Measure = (typeof measures)[number];

export const measureLabels: Record<Measure, {name: string; unit: string}> = {
  tempC: {name: 'Temperature', unit: '°C'},
  co2Pct: {name: 'CO₂', unit: '%'},
  o2Pct: {name: 'O₂', unit: '%'},
  ch4Pct: {name: 'CH₄', unit: '%'},
};

export const readingSchema = z
  .object({
    position: z.enum(positions, 'Pick bottom, middle or top'),
    tempC: numberField({min: -20, max: 100, decimals: 2, unit: '°C'}),
    co2Pct: percentField,
    o2Pct: orNull(percentField),
    ch4Pct: orNull(percentField),
    source: z.enum(['probe', 'manual'], 'Must be probe or manual'),
    probeId: orNull(textField(maxLength.label)),
  })
  .refine(
    ({co2Pct, o2Pct, ch4Pct}) =>
      exactSum([co2Pct, o2Pct ?? 0, ch4Pct ?? 0]) <= 100,
    {path: ['co2Pct'], error: 'O₂, CO₂ and CH₄ add up to more than 100 %'},
  );

export type Reading = z.output<typeof readingSchema>;

const hasEachPositionOnce = (readings: Reading[]) =>
  new Set(readings.map(reading => reading.position)).size === readings.length;

const noReadings = 'Measure at least one position';

export const readingSetSchema = z.object({
  id: idField(),
  takenAt: instantField,
  readings: z
    .array(readingSchema, noReadings)
    .min(1, noReadings)
    .refine(hasEachPositionOnce, 'A set has one reading for each position'),
});

export const turnSchema = z.object({
  id: idField(),
  kind: z.literal('turn'),
  at: instantField,
  machine: orNull(textField(maxLength.label)),
  note: orNull(textField(maxLength.note)),
});

export const waterSchema = z.object({
  id: idField(),
  kind: z.literal('water'),
  at: instantField,
  litres: numberField({min: 1, max: 100000, decimals: 0, unit: 'litres'}),
  source: textField(maxLength.label, 'Say where the water came from'),
});

export const careSchema = z.discriminatedUnion(
  'kind',
  [turnSchema, waterSchema],
  'Must be turn or water',
);

export type ReadingSet = z.output<typeof readingSetSchema>;
export type Turn = z.output<typeof turnSchema>;
export type Water = z.output<typeof waterSchema>;
export type CareAction = Turn | Water;

/** What an operator logs: the content of an entry, sent or not. */
export type LogContent = (ReadingSet & {kind: 'reading'}) | CareAction;

export type Strike = {at: Instant; userName: string; reason: string};

export type LogEntry = LogContent & {
  windrowId: string;
  userId: string;
  userName: string;
  struck: Strike | null;
};

export type LastReading = Reading & {takenAt: Instant};

/** The first page of one active windrow's log, for use without a signal. */
export type RecentLog = {
  windrowId: string;
  items: LogEntry[];
  next: string | null;
};

export const recentLogSize = 20;

/** When it was done, which decides "latest". Arrival never does. */
export const timeOf = (content: LogContent): Instant =>
  content.kind === 'reading' ? content.takenAt : content.at;

/** The latest reading at each position that has one. */
export const lastReadingsOf = (
  setsNewestFirst: Pick<ReadingSet, 'takenAt' | 'readings'>[],
): LastReading[] => {
  const readings = setsNewestFirst.flatMap(set =>
    set.readings.map(reading => ({...reading, takenAt: set.takenAt})),
  );
  return positions.flatMap(
    position => readings.find(reading => reading.position === position) ?? [],
  );
};

export const mayStrike = (
  user: {id: string; role: Role},
  entry: {userId: string},
): boolean => entry.userId === user.id || may(user.role, 'strikeAnyEntry');

export const csvQuerySchema = z.object({
  decimal: z
    .enum(['point', 'comma'], 'Must be point or comma')
    .default('point'),
});

export type DecimalMark = z.output<typeof csvQuerySchema>['decimal'];
