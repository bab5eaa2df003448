import {zodResolver} from '@hookform/resolvers/zod';
import {type DefaultValues, type FieldValues, useForm} from 'react-hook-form';
import type * as z from 'zod';

/**
 * A form that a schema from domain/ checks. The first `defaultValues` stay, so
 * an `id: uuid()` among them is made once and a second Save is a repeat.
 */
export const useCheckedForm = <Typed extends FieldValues, Clean>(
  schema: z.ZodType<Clean, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
) =>
  useForm<Typed, unknown, Clean>({
    resolver: zodResolver(schema),
    defaultValues,
  });
