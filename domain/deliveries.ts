import * as z from 'zod';
import {type Batch, type BatchSummary, compostWeightField} from './batches';
import type {IssuedDocument} from './documents';
import {type Day, dayField, idField} from './fields';
import {quantityLabel, shortStockLabel} from './quantities';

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

/** A delivery of no more than is left of one of these batches. */
export const deliverySchemaFor = (stock: BatchSummary[]) =>
  newDeliverySchema.superRefine(({batchId, qtyT}, context) => {
    const refuse = (field: keyof NewDelivery, message: string) =>
      context.addIssue({code: 'custom', path: [field], message});
    const batch = stock.find(({id}) => id === batchId);
    if (!batch) {
      refuse('batchId', 'Pick a batch that has stock');
    } else if (qtyT > batch.remainingT) {
      const left = quantityLabel(batch.remainingT, 't');
      refuse('qtyT', shortStockLabel('the batch', left));
    }
  });

/** Whether a delivery may be one that already has its slip. */
export const repeatsDelivery = (
  delivery: NewDelivery,
  earlier: Delivery,
): boolean =>
  !earlier.voided &&
  delivery.id !== earlier.id &&
  delivery.batchId === earlier.batchId &&
  delivery.customerId === earlier.customerId &&
  delivery.at === earlier.at &&
  delivery.qtyT === earlier.qtyT;
