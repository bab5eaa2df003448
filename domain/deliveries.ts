import * as z from 'zod';
import {type Batch, compostWeightField} from './batches';
import type {IssuedDocument} from './documents';
import {type Day, dayField, idField} from './fields';

export type Delivery = {
  id: string;
  batchId: string;
  batchCode: string;
  customerId: string;
  customerName: string;
  qtyT: number;
  at: Day;
  slipDocId: string;
  slipNumber: string;
  sheetDocId: string;
  voided: boolean;
};

export type IssuedDelivery = {
  delivery: Delivery;
  batch: Batch;
  /** The delivery slip, then its data sheet. */
  documents: IssuedDocument[];
};

/** A slip may be made out ahead of the day on which the lorry comes. */
export const maxDaysAhead = 14;

export const newDeliverySchema = z.object({
  id: idField(),
  batchId: idField('Pick a batch'),
  customerId: idField('Pick a customer'),
  qtyT: compostWeightField,
  at: dayField,
});

export type NewDelivery = z.output<typeof newDeliverySchema>;
