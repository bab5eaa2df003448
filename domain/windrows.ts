import * as z from 'zod';
import {
  type Day,
  dayField,
  idField,
  type Instant,
  numberField,
  orNull,
} from './fields';
import type {Hygiene} from './hygiene';
import type {LastReading} from './log';
import type {Place} from './places';
import {exactSum, inUnit, type Quantity, type Unit, units} from './quantities';

export const activeStages = ['intensive', 'rotting', 'mature'] as const;
export const stages = [...activeStages, 'closed'] as const;

export type Stage = (typeof stages)[number];

export const stageLabels: Record<Stage, string> = {
  intensive: 'Intensive',
  rotting: 'Rotting',
  mature: 'Mature',
  closed: 'Closed',
};

export type CompositionLine = {
  id: string;
  windrowId: string;
  rawLotId: string;
  /** As it was typed. */
  qty: number;
  unit: Unit;
  /** What that took from the lot, in the lot's unit. */
  lotQty: number;
  lotUnit: Unit;
  description: string;
  wasteKey: string;
  supplierName: string;
};

export type Windrow = {
  id: string;
  placeId: string;
  placeName: string;
  name: string;
  builtAt: Day;
  stage: Stage;
  volumeM3: number;
  closedAt: Day | null;
  batchId: string | null;
  batchCode: string | null;
  /** Its batch is declared, so nothing in its log can be struck out. */
  logLocked: boolean;
  lines: CompositionLine[];
  /** The latest reading at each position that has one. */
  lastReadings: LastReading[];
  lastMeasuredAt: Instant | null;
  overheating: boolean;
  /** The warning behind `overheating`. */
  warningId: string | null;
  hygiene: Hygiene;
};

export type OverviewItem = {place: Place; windrow: Windrow | null};

export const maxCompositionLines = 200;

const volumeField = numberField({
  min: 0.001,
  max: 10000,
  decimals: 3,
  unit: 'm³',
});

export const lineSchema = z.object({
  rawLotId: idField('Pick a lot'),
  qty: numberField({min: 0.001, max: 5000, decimals: 3}),
  unit: z.enum(units, 'Pick t or m³'),
});

const noLines = 'Add at least one lot';

export const newWindrowSchema = z.object({
  id: idField(),
  placeId: idField('Pick a place'),
  builtAt: dayField,
  lines: z
    .array(lineSchema, noLines)
    .min(1, noLines)
    .max(maxCompositionLines, `Use at most ${maxCompositionLines} lines`),
  volumeM3: orNull(volumeField),
});

export const stageChangeSchema = z.object({
  stage: z.enum(activeStages, 'Pick intensive, rotting or mature'),
  volumeM3: orNull(volumeField),
});

export type NewWindrow = z.output<typeof newWindrowSchema>;
export type StageChange = z.output<typeof stageChangeSchema>;

type LotMeasure = {unit: Unit; densityTPerM3: number};

/** What a composition line takes from its lot, in the lot's unit. */
export const takenFromLot = (line: Quantity, lot: LotMeasure): number =>
  inUnit(line, lot.unit, lot.densityTPerM3);

export const proposedVolume = (
  parts: {line: Quantity; lot: LotMeasure}[],
): number =>
  exactSum(parts.map(({line, lot}) => inUnit(line, 'm3', lot.densityTPerM3)));
