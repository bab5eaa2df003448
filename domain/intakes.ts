import * as z from 'zod';
import {
  dayField,
  idField,
  maxLength,
  numberField,
  orNull,
  reasonField,
  textField,
} from './fields';
import {densityField} from './materialTypes';
import {exactDifference} from './quantities';
import type {NumberRule} from './typedNumbers';
import {wasteKeyField} from './wasteCatalogue';

export const weightRule: NumberRule = {
  min: 0,
  max: 200,
  decimals: 3,
  unit: 't',
  tooLarge: 'This field is in tonnes, at most 200. For 12400 kg type 12.4',
};

export const netWeight = (load: {grossT: number; tareT: number}): number =>
  exactDifference(load.grossT, load.tareT);

export const plateField = textField(maxLength.plate).toUpperCase();

/** "B-TW 123" and "btw123" are the same vehicle. */
export const plateKey = (plate: string): string =>
  plate.toUpperCase().replace(/[\s.:·-]/g, '');

const loadFields = {
  id: idField(),
  supplierId: idField('Pick a supplier'),
  materialTypeId: orNull(idField()),
  wasteKey: wasteKeyField,
  description: textField(maxLength.description, 'Describe the material'),
  densityTPerM3: orNull(densityField),
  receivedAt: dayField,
  plate: orNull(plateField),
};

const weighedLoad = z
  .object({
    ...loadFields,
    unit: z.literal('t'),
    grossT: numberField(weightRule),
    tareT: numberField(weightRule),
  })
  .refine(load => netWeight(load) > 0, {
    path: ['tareT'],
    error: 'Tare must be less than gross, so that the net weight is above 0',
  });

const measuredLoad = z.object({
  ...loadFields,
  unit: z.literal('m3'),
  volumeM3: numberField({min: 0.001, max: 5000, decimals: 3, unit: 'm³'}),
});

const noUnit = 'Pick t or m³';

export const intakeSchema = z.discriminatedUnion(
  'unit',
  [weighedLoad, measuredLoad],
  noUnit,
);

export const correctionSchema = z.discriminatedUnion(
  'unit',
  [
    weighedLoad.safeExtend({reason: reasonField}),
    measuredLoad.safeExtend({reason: reasonField}),
  ],
  noUnit,
);

export const plateQuerySchema = z.object({plate: orNull(plateField)});

export type Intake = z.output<typeof intakeSchema>;
export type Correction = z.output<typeof correctionSchema>;

export const receivedQtyOf = (intake: Intake): number =>
  intake.unit === 't' ? netWeight(intake) : intake.volumeM3;
