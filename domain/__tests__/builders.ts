import type * as z from 'zod';
import type {Reading} from '../log';

export const id = '3f2b8c1e-5a47-4d09-9c63-7e1a2b4d6f80';

/** What a form would show: each refused field's first message, by its path. */
export const problemsOf = (schema: z.ZodType, input: unknown) => {
  const problems: Record<string, string> = {};
  for (const {path, message} of schema.safeParse(input).error?.issues ?? []) {
    problems[path.join('.')] ??= message;
  }
  return problems;
};

export const problemOf = (field: z.ZodType, input: unknown) =>
  field.safeParse(input).error?.issues[0]?.message;

export const reading = (changes = {}): Reading => ({
  position: 'middle',
  tempC: 64.2,
  co2Pct: 12.5,
  o2Pct: null,
  ch4Pct: null,
  source: 'manual',
  probeId: null,
  ...changes,
});
