import {useFormContext} from 'react-hook-form';
import {v4 as uuid} from 'uuid';
import type * as z from 'zod';
import type {Intake, intakeSchema} from '../../../../domain/intakes';
import type {RawLot} from '../../../../domain/lots';
import {defaultDensityTPerM3} from '../../../../domain/materialTypes';
import {today} from '../../../utils/phoneTime';

type TypedIntake = z.input<typeof intakeSchema>;

type Material = Pick<RawLot, 'wasteKey' | 'description' | 'densityTPerM3'>;

export const emptyIntake = (id: string) => ({
  id,
  plate: '',
  supplierId: '',
  materialTypeId: null,
  wasteKey: '',
  description: '',
  densityTPerM3: defaultDensityTPerM3,
  unit: 't' as const,
  grossT: '',
  tareT: '',
  volumeM3: '',
  receivedAt: today(),
});

export const correctionOf = (lot: RawLot) => ({
  id: uuid(),
  plate: lot.plate ?? '',
  supplierId: lot.supplierId,
  materialTypeId: lot.materialTypeId,
  wasteKey: lot.wasteKey,
  description: lot.description,
  densityTPerM3: lot.densityTPerM3,
  unit: lot.unit,
  grossT: lot.grossT ?? '',
  tareT: lot.tareT ?? '',
  volumeM3: lot.unit === 'm3' ? lot.receivedQty : '',
  receivedAt: lot.receivedAt,
  reason: '',
});

export const asIfTyped = {shouldDirty: true, shouldValidate: true};

/** The intake or correction form that a field stands in. */
export const useIntakeForm = () =>
  useFormContext<TypedIntake, unknown, Intake>();

export const useFillMaterial = () => {
  const {setValue} = useIntakeForm();
  return ({wasteKey, description, densityTPerM3}: Material) => {
    setValue('wasteKey', wasteKey, asIfTyped);
    setValue('description', description, asIfTyped);
    setValue('densityTPerM3', densityTPerM3, asIfTyped);
  };
};
