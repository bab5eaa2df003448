import * as z from 'zod';
import {dayField, type Instant, maxLength, orNull, textField} from './fields';
import type {Unit} from './quantities';
import {pageQuerySchema} from './replies';

export const documentTypes = [
  'intakeSlip',
  'deliverySlip',
  'dataSheet',
] as const;

export type DocumentType = (typeof documentTypes)[number];

export const documentTypeLabels: Record<DocumentType, string> = {
  intakeSlip: 'Intake slip',
  deliverySlip: 'Delivery slip',
  dataSheet: 'Data sheet',
};

export type Voiding = {at: Instant; userName: string; reason: string};

export type DocumentLink = {id: string; number: string};

export type IssuedDocument = {
  id: string;
  type: DocumentType;
  number: string;
  /** The path of its PDF on the server. */
  fileRef: string;
  /** Of the PDF as it was issued. */
  sha256: string;
  createdAt: Instant;
  /** The supplier or customer and the quantity, as printed. */
  partyName: string;
  qty: number;
  unit: Unit;
  voided: Voiding | null;
  /** Set on an intake slip. */
  lotId: string | null;
  /** Set on a delivery slip and its data sheet. */
  deliveryId: string | null;
};

/** A document with the ones it belongs to. */
export type DocumentDetail = IssuedDocument & {
  /** The data sheet of a delivery slip, or the slip of a data sheet. */
  companion: IssuedDocument | null;
  /** A corrected intake slip and its correction name each other. */
  replaces: DocumentLink | null;
  replacedBy: DocumentLink | null;
};

/** `from` and `to` are days of issue, both included. */
export const documentFilterSchema = z.object({
  type: orNull(z.enum(documentTypes, 'Unknown document type')),
  from: orNull(dayField),
  to: orNull(dayField),
  q: orNull(textField(maxLength.name)),
});

export const documentQuerySchema = pageQuerySchema.extend(
  documentFilterSchema.shape,
);

export const fileQuerySchema = z.object({
  original: z.stringbool('Must be true or false').default(false),
});

export type DocumentFilter = z.output<typeof documentFilterSchema>;
export type DocumentQuery = z.output<typeof documentQuerySchema>;
