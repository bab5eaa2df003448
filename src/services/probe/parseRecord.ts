import {readingSchema} from '../../../domain/log';

/** Not held to any range: the form's fields refuse what is out of range. */
export type ProbeValues = {
  tempC: number;
  co2Pct: number | null;
  o2Pct: number | null;
  ch4Pct: number | null;
  probeId: string | null;
};

// Number() alone would read "" as 0 and "0x10" as 16.
const decimal = /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/;

const readMeasure = (text = ''): number | null =>
  decimal.test(text) ? Number(Number(text.replace(',', '.')).toFixed(2)) : null;

const readId = (text?: string): string | null =>
  readingSchema.shape.probeId.safeParse(text).data ?? null;

/** " Co2 = 12.5" gives "co2" and "12.5". */
export const splitField = (field: string): [key: string, value: string] => {
  const [key = '', ...value] = field.split('=');
  return [key.trim().toLowerCase(), value.join('=').trim()];
};

/** Null for an incomplete record: one without a readable temperature. */
export const parseRecord = (record: string): ProbeValues | null => {
  const fields = new Map(record.split(';').map(splitField));
  const tempC = readMeasure(fields.get('t'));
  if (tempC === null) {
    return null;
  }
  return {
    tempC,
    co2Pct: readMeasure(fields.get('co2')),
    o2Pct: readMeasure(fields.get('o2')),
    ch4Pct: readMeasure(fields.get('ch4')),
    probeId: readId(fields.get('id')),
  };
};
