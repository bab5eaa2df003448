import type {ReactNode} from 'react';
import type {Control} from 'react-hook-form';
import {v4 as uuid} from 'uuid';
import type * as z from 'zod';
import {dayLabel} from '../../../../domain/days';
import {type Instant, instantField} from '../../../../domain/fields';
import {
  type Turn,
  turnSchema,
  type Water,
  waterSchema,
} from '../../../../domain/log';
import {useCheckedForm} from '../../../hooks/useCheckedForm';
import {dayOnPhone} from '../../../utils/phoneTime';
import type {WindrowState} from '../../../utils/windrowState';

export type TypedTurn = z.input<typeof turnSchema>;
export type TypedWater = z.input<typeof waterSchema>;
export type TurnControl = Control<TypedTurn, unknown, Turn>;

const problemWith = (at: Instant, windrows: WindrowState[]) => {
  if (Date.parse(at) > Date.now()) {
    return 'This is in the future. Pick an earlier date or time';
  }
  const unbuilt = windrows.find(({builtAt}) => dayOnPhone(at) < builtAt);
  return (
    unbuilt &&
    `This is before ${unbuilt.name} was built, on ${dayLabel(unbuilt.builtAt)}`
  );
};

/** The server checks this too, but its answer may be hours away. */
const momentFor = (windrows: WindrowState[]) =>
  instantField.superRefine((at, context) => {
    const message = problemWith(at, windrows);
    if (message) {
      context.addIssue({code: 'custom', message});
    }
  });

const begunNow = () => ({id: uuid(), at: new Date().toISOString()});

export const useTurnForm = (
  windrows: WindrowState[],
  values: Partial<TypedTurn>,
) =>
  useCheckedForm<TypedTurn, Turn>(
    turnSchema.extend({at: momentFor(windrows)}),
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
    waterSchema.extend({at: momentFor(windrows)}),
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
