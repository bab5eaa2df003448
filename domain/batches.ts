import * as z from 'zod';
import {
  type Day,
  idField,
  type Instant,
  maxLength,
  numberField,
  orNull,
  percentField,
  textField,
} from './fields';
import type {Hygiene} from './hygiene';
import {pageQuerySchema} from './replies';

export const batchStatuses = ['draft', 'declared', 'soldOut'] as const;

export type BatchStatus = (typeof batchStatuses)[number];

export const batchStatusLabels: Record<BatchStatus, string> = {
  draft: 'Draft',
  declared: 'Declared',
  soldOut: 'Sold out',
};

const phField = numberField({min: 0, max: 14, decimals: 2});
const saltField = numberField({min: 0, max: 100, decimals: 2, unit: 'g/l'});

const analysisSchema = z.object(
  {
    ph: phField,
    saltGL: saltField,
    omPct: percentField,
    nPct: percentField,
    pPct: percentField,
    kPct: percentField,
    dmPct: percentField,
  },
  'Enter every analysis value',
);

const draftAnalysisSchema = z.object({
  ph: orNull(phField),
  saltGL: orNull(saltField),
  omPct: orNull(percentField),
  nPct: orNull(percentField),
  pPct: orNull(percentField),
  kPct: orNull(percentField),
  dmPct: orNull(percentField),
});

export type Analysis = z.output<typeof analysisSchema>;
export type DraftAnalysis = z.output<typeof draftAnalysisSchema>;

export const emptyAnalysis: DraftAnalysis = draftAnalysisSchema.parse({});

/** In the order of forms and data sheets. `unit` includes the basis. */
export const analysisValues: {
  key: keyof Analysis;
  name: string;
  unit: string;
}[] = [
  {key: 'ph', name: 'pH', unit: ''},
  {key: 'saltGL', name: 'Salt', unit: 'g/l'},
  {key: 'omPct', name: 'Organic matter', unit: '% of dry matter'},
  {key: 'nPct', name: 'Nitrogen (N)', unit: '% of dry matter'},
  {key: 'pPct', name: 'Phosphorus (P)', unit: '% of dry matter'},
  {key: 'kPct', name: 'Potassium (K)', unit: '% of dry matter'},
  {key: 'dmPct', name: 'Dry matter', unit: '% of fresh mass'},
];

export const compostWeightField = numberField({
  min: 0.001,
  max: 5000,
  decimals: 3,
  unit: 't',
});

/** `batchId` is a new id, or a draft's. */
export const closingSchema = z.object({
  qtyT: compostWeightField,
  batchId: idField('Pick a batch'),
});

const grainField = textField(maxLength.label, 'Enter the grain size');
const classField = textField(maxLength.label, 'Enter the quality class');

/** People type "0–15" as well as "0–15 mm" or "fine". */
export const grainLabel = (grainMm: string): string =>
  /\p{L}/u.test(grainMm) ? grainMm : `${grainMm} mm`;

/** A draft is saved whole; what is left out is empty. */
export const batchDraftSchema = z.object({
  grainMm: orNull(grainField),
  qualityClass: orNull(classField),
  analysis: draftAnalysisSchema.prefault({}),
  hygieneOk: z.boolean('Must be true or false').default(false),
});

const notConfirmed = 'Confirm hygiene to declare the batch';

export const declarationSchema = z.object({
  grainMm: grainField,
  qualityClass: classField,
  analysis: analysisSchema,
  hygieneOk: z.boolean(notConfirmed).refine(Boolean, notConfirmed),
});

export const batchQuerySchema = pageQuerySchema.extend({
  status: z
    .enum(batchStatuses, 'Must be draft, declared or soldOut')
    .optional(),
});

export type Closing = z.output<typeof closingSchema>;
export type BatchDraft = z.output<typeof batchDraftSchema>;
export type Declaration = z.output<typeof declarationSchema>;
export type BatchQuery = z.output<typeof batchQuerySchema>;

/** A row of the compost store. */
export type BatchSummary = BatchDraft & {
  id: string;
  code: string;
  status: BatchStatus;
  qtyT: number;
  remainingT: number;
};

export type SourceWindrow = {
  id: string;
  name: string;
  placeName: string;
  builtAt: Day;
  closedAt: Day;
  qtyT: number;
  /** Counted anew while the batch is a draft; frozen by the declaration. */
  hygiene: Hygiene;
};

export type Batch = BatchSummary & {
  windrowIds: string[];
  windrows: SourceWindrow[];
  declaredAt: Instant | null;
  declaredByName: string | null;
};
