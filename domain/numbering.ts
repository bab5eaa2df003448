import type {DocumentType} from './documents';
import type {Day} from './fields';

export const documentPrefixes = {
  intakeSlip: 'IN',
  deliverySlip: 'DL',
  dataSheet: 'DS',
} as const satisfies Record<DocumentType, string>;

const padded = (count: number, digits: number) =>
  String(count).padStart(digits, '0');

export const yearOf = (day: Day): number => Number(day.slice(0, 4));

/** IN-2027-0001 */
export const documentNumber = (
  type: DocumentType,
  issuedOn: Day,
  count: number,
): string =>
  `${documentPrefixes[type]}-${yearOf(issuedOn)}-${padded(count, 4)}`;

/** W-2027-001 */
export const windrowName = (builtOn: Day, count: number): string =>
  `W-${yearOf(builtOn)}-${padded(count, 3)}`;

/** 2027-01-0001: year, month and the year's running number, as the BioAbfV asks. */
export const batchCode = (madeOn: Day, count: number): string =>
  `${madeOn.slice(0, 7)}-${padded(count, 4)}`;
