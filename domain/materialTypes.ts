import * as z from 'zod';
import {changeOf, idField, maxLength, numberField, textField} from './fields';
import {wasteKeyField} from './wasteCatalogue';

export type MaterialType = {
  id: string;
  name: string;
  wasteKey: string;
  densityTPerM3: number;
  archived: boolean;
};

export const defaultDensityTPerM3 = 0.5;

export const densityField = numberField({
  min: 0.05,
  max: 2.5,
  decimals: 3,
  unit: 't/m³',
});

const materialFields = {
  name: textField(maxLength.name, 'Enter the material’s name'),
  wasteKey: wasteKeyField,
  densityTPerM3: densityField,
};

export const newMaterialTypeSchema = z.object({
  id: idField(),
  ...materialFields,
});

export const materialTypeChangeSchema = changeOf({
  ...materialFields,
  archived: z.boolean('Must be true or false'),
});

export type NewMaterialType = z.output<typeof newMaterialTypeSchema>;
export type MaterialTypeChange = z.output<typeof materialTypeChangeSchema>;
