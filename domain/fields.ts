import * as z from 'zod';
import {type NumberRule, readNumber} from './typedNumbers';

/** `YYYY-MM-DD` in the site's time zone. */
export type Day = string;

/** ISO 8601 with an offset. The server always answers in UTC. */
export type Instant = string;

export const maxLength = {
  placeName: 30,
  plate: 20,
  label: 60,
  name: 100,
  description: 200,
  email: 254,
  address: 300,
  note: 500,
} as const;

export const idField = (missing = 'Must be a UUID') =>
  z.guid(missing).toLowerCase();

const isOfThisCentury = (text: string) => text.startsWith('20');
const wrongCentury =
  'The year must be between 2000 and 2099. Check the date and the phone’s clock';

export const dayField = z.iso
  .date('Pick a date')
  .refine(isOfThisCentury, wrongCentury);

/** Given back in UTC, so that instants can be compared as text. */
export const instantField = z.iso
  .datetime({offset: true, error: 'Pick a date and time'})
  .refine(isOfThisCentury, wrongCentury)
  .transform(text => new Date(text).toISOString());

// PostgreSQL stores neither NUL nor half of a surrogate pair, and no document
// can print the other control characters.
const unstorable = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;

const cleanText = (
  max: number,
  missing: string,
  tidy: (text: string) => string,
) =>
  z
    .string(missing)
    .normalize()
    .trim()
    .overwrite(tidy)
    .max(max, `Use at most ${max} characters`)
    .refine(
      text => !unstorable.test(text),
      'Contains a character that cannot be stored',
    );

const oneLine = (text: string) => text.replace(/\s+/g, ' ');
const withoutBlankLines = (text: string) =>
  text
    .split(/[\r\n]+/)
    .map(line => oneLine(line).trim())
    .filter(Boolean)
    .join('\n');

const isBlank = (input: unknown) =>
  input === undefined ||
  input === null ||
  (typeof input === 'string' && input.trim() === '');

/** Lets a field be left empty, which gives null: never 0 and never "". */
export const orNull = <Field extends z.ZodType>(field: Field) =>
  z
    .custom<z.input<Field> | null>()
    .optional()
    .transform((input): unknown => (isBlank(input) ? null : input))
    .pipe(field.nullable());

export const textField = (max: number, missing = 'Must be text') =>
  cleanText(max, missing, oneLine).min(1, missing);

/** Optional text over several lines, such as an address. Empty gives "". */
export const linesField = (max: number) =>
  cleanText(max, 'Must be text', withoutBlankLines);

export const reasonField = textField(maxLength.note, 'Give a reason');

/** The body of a request that only says why: strike out, void. */
export const reasonSchema = z.object({reason: reasonField});

/** Takes a JSON number, or text as typed into a form. */
export const numberField = (rule: NumberRule) =>
  z
    .union([z.number(), z.string()], 'Enter a value')
    .transform((input, context) => {
      const {value, problem} = readNumber(input, rule);
      if (value === undefined) {
        context.addIssue({code: 'custom', message: problem});
        return z.NEVER;
      }
      return value;
    });

export const percentField = numberField({
  min: 0,
  max: 100,
  decimals: 2,
  unit: '%',
});

/** The body of a PATCH: any of the fields, and at least one. */
export const changeOf = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z
    .object(shape)
    .partial()
    .refine(change => Object.keys(change).length > 0);
