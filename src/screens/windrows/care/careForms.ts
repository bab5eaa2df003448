import type {ReactNode} from 'react';
import type {Control} from 'react-hook-form';
import {v4 as uuid} from 'uuid';
import type * as z from 'zod';
import {
  type Turn,
  turnSchema,
  type Water,
  waterSchema,
} from '../../../../domain/log';
import {useCheckedForm} from '../../../hooks/useCheckedForm';
import type {WindrowState} from '../../../utils/windrowState';
import {entryMomentField} from '../entryMoment';

export type TypedTurn = z.input<typeof turnSchema>;
export type TypedWater = z.input<typeof waterSchema>;
export type TurnControl = Control<TypedTurn, unknown, Turn>;

const begunNow = () => ({id: uuid(), at: new Date().toISOString()});

export const useTurnForm = (
  windrows: WindrowState[],
  values: Partial<TypedTurn>,
) =>
  useCheckedForm<TypedTurn, Turn>(
    turnSchema.extend({at: entryMomentField(windrows)}),
    {
      ...begunNow(),
      kind: 'turn',
      note: '',
      ...values,
    },
  );

export const useWaterForm = (
  windrows: WindrowState[],
  values: Partial<TypedWater>,
) =>
  useCheckedForm<TypedWater, Water>(
    waterSchema.extend({at: entryMomentField(windrows)}),
    {
      ...begunNow(),
      kind: 'water',
      litres: '',
      ...values,
    },
  );

/** What a form for one windrow takes, whether it adds an entry or edits an unsent one. */
export type CareFormProps<Typed, Clean> = {
  title: string;
  /** Absent if the phone does not know it. */
  windrow: WindrowState | undefined;
  values: Partial<Typed>;
  save: (care: Clean) => Promise<void>;
  above?: ReactNode;
};
