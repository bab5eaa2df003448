import {and, eq, inArray, not, sql} from 'drizzle-orm';
import type {Delivery} from '../../../../domain/deliveries';
import type {Page, PageQuery} from '../../../../domain/replies';
import {batches, deliveries} from '../../db/schema/compostStore';
import {documents} from '../../db/schema/documents';
import {refusal} from '../../refusals';
import type {SiteContext} from '../context';
import {found, ownRow, selectPage} from '../siteRows';
import {lockBatch} from './batches';

const selectDeliveries = ({db}: SiteContext) =>
  db
    .select({
      id: deliveries.id,
      batchId: deliveries.batchId,
      batchCode: batches.code,
      customerId: deliveries.customerId,
      customerName: documents.partyName,
      qtyT: deliveries.qtyT,
      at: deliveries.at,
      slipDocId: deliveries.slipDocId,
      slipNumber: documents.number,
      sheetDocId: deliveries.sheetDocId,
      voided: deliveries.voided,
    })
    .from(deliveries)
    .innerJoin(batches, eq(batches.id, deliveries.batchId))
    .innerJoin(documents, eq(documents.id, deliveries.slipDocId));

export const getDelivery = async (
  context: SiteContext,
  id: string,
): Promise<Delivery> =>
  found(
    await selectDeliveries(context).where(ownRow(context, deliveries, id)),
    'delivery',
  );

/** Newest first, voided ones included. */
export const listDeliveries = async (
  context: SiteContext,
  batchId: string,
  page: PageQuery,
): Promise<Page<Delivery>> => {
  if (
    (await context.db.$count(batches, ownRow(context, batches, batchId))) === 0
  ) {
    throw refusal.notFound('batch');
  }
  return selectPage(
    context,
    selectDeliveries(context),
    {
      table: deliveries,
      where: eq(deliveries.batchId, batchId),
      orderBy: [deliveries.arrival],
      descending: true,
    },
    page,
  );
};

/** Oldest first, voided ones included. */
export const deliveriesOf = (
  context: SiteContext,
  batchIds: string[],
): Promise<Delivery[]> =>
  selectDeliveries(context)
    .where(inArray(deliveries.batchId, batchIds))
    .orderBy(deliveries.arrival);

export const changeBatchStock = async (
  tx: SiteContext,
  batchId: string,
  changeT: number,
) => {
  await tx.db
    .update(batches)
    .set({remainingT: sql`${batches.remainingT} + ${changeT}`})
    .where(eq(batches.id, batchId));
};

/** Gives a delivery's compost back to its batch. False if that has been done before. */
export const returnDelivery = async (
  tx: SiteContext,
  id: string,
): Promise<boolean> => {
  const {batchId, qtyT} = await getDelivery(tx, id);
  // The batch before the delivery, as when delivering, or the two could deadlock.
  await lockBatch(tx, batchId);
  const {rowCount} = await tx.db
    .update(deliveries)
    .set({voided: true})
    .where(and(eq(deliveries.id, id), not(deliveries.voided)));
  if (rowCount === 0) {
    return false;
  }
  await changeBatchStock(tx, batchId, qtyT);
  return true;
};
