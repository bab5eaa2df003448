import {randomUUID} from 'node:crypto';
import {addDays} from 'date-fns/addDays';
import {eq} from 'drizzle-orm';
import {type Batch, declarationSchema} from '../../../../domain/batches';
import {
  type IssuedDelivery,
  maxDaysAhead,
  type NewDelivery,
} from '../../../../domain/deliveries';
import {quantityLabel} from '../../../../domain/quantities';
import {deliveries} from '../../db/schema/compostStore';
import {documents} from '../../db/schema/documents';
import {lots} from '../../db/schema/rawStore';
import {compositionLines, windrows} from '../../db/schema/windrows';
import type {DataSheet} from '../../pdf/snapshots';
import {refusal} from '../../refusals';
import {dayAtSite} from '../../siteTime';
import type {SiteContext} from '../context';
import {documentsOf, getDocument} from '../documents/archive';
import {
  beginIssue,
  catalogueEntryOf,
  fileDocument,
  partyOf,
  takeNumber,
  transactIssuing,
} from '../documents/issuing';
import {type Saved, saveOnce} from '../saveOnce';
import {getContact} from '../site/contacts';
import {getBatch, lockBatch} from './batches';
import {changeBatchStock, getDelivery} from './deliveries';

const inputsOf = async ({db}: SiteContext, batchId: string) => {
  const rows = await db
    .selectDistinct({wasteKey: lots.wasteKey})
    .from(windrows)
    .innerJoin(compositionLines, eq(compositionLines.windrowId, windrows.id))
    .innerJoin(lots, eq(lots.id, compositionLines.rawLotId))
    .where(eq(windrows.batchId, batchId))
    .orderBy(lots.wasteKey);
  return rows.map(row => catalogueEntryOf(row.wasteKey));
};

/** What a batch's declaration puts on its documents. Refuses a draft. */
const declarationOf = (batch: Batch) => {
  const {code, declaredAt, declaredByName, windrows: sources} = batch;
  if (!declaredAt || !declaredByName) {
    throw refusal.batchNotDeclared(code);
  }
  const {grainMm, qualityClass, analysis} = declarationSchema.parse(batch);
  const allMet = sources.every(source => source.hygiene.met);
  const hygiene: DataSheet['hygiene'] = {
    confirmedBy: declaredByName,
    confirmedAt: declaredAt,
    profileMet: allMet ? (sources[0]?.hygiene.profile ?? null) : null,
  };
  return {product: {batchCode: code, grainMm, qualityClass}, analysis, hygiene};
};

const checkDelivery = (
  {site, now}: SiteContext,
  delivery: NewDelivery,
  batch: Batch,
) => {
  const latestDay = dayAtSite(site.timeZone, addDays(now(), maxDaysAhead));
  if (delivery.at > latestDay) {
    throw refusal.dayTooLate(latestDay, 'at');
  }
  if (delivery.qtyT > batch.remainingT) {
    const left = quantityLabel(batch.remainingT, 't');
    throw refusal.notEnoughStock(left, `batch ${batch.code}`, 'qtyT');
  }
};

const deliver = async (
  tx: SiteContext,
  delivery: NewDelivery,
  fingerprint: string,
) => {
  const {id, batchId, qtyT} = delivery;
  const customer = await getContact(tx, 'customer', delivery.customerId);
  await lockBatch(tx, batchId);
  const batch = await getBatch(tx, batchId);
  const {product, analysis, hygiene} = declarationOf(batch);
  checkDelivery(tx, delivery, batch);
  const inputs = await inputsOf(tx, batchId);

  const sheetDocId = randomUUID();
  await changeBatchStock(tx, batchId, -qtyT);
  await tx.db
    .insert(deliveries)
    .values({...delivery, siteId: tx.site.id, slipDocId: id, sheetDocId});

  const issue = await beginIssue(tx);
  const slipNumber = await takeNumber(tx, issue, 'deliverySlip');
  const sheetNumber = await takeNumber(tx, issue, 'dataSheet');
  const onBoth = {
    ...issue,
    ...product,
    party: partyOf(customer),
    qty: qtyT,
    unit: 't',
  } as const;
  await fileDocument(
    tx,
    {id, deliveryId: id, fingerprint},
    {
      ...onBoth,
      type: 'deliverySlip',
      number: slipNumber,
      sheetNumber,
      deliveredAt: delivery.at,
    },
  );
  await fileDocument(
    tx,
    {id: sheetDocId, deliveryId: id, fingerprint},
    {
      ...onBoth,
      type: 'dataSheet',
      number: sheetNumber,
      slipNumber,
      analysis,
      inputs,
      hygiene,
    },
  );
};

/** Issues the slip and its data sheet: both or neither. The slip takes the request's id. */
export const issueDelivery = (
  context: SiteContext,
  request: NewDelivery,
): Promise<Saved<IssuedDelivery>> => {
  const load = async () => {
    const {deliveryId, number} = await getDocument(context, request.id);
    if (!deliveryId) {
      throw refusal.alreadySaved(number);
    }
    const delivery = await getDelivery(context, deliveryId);
    return {
      delivery,
      batch: await getBatch(context, delivery.batchId),
      documents: await documentsOf(context, delivery.id),
    };
  };
  return saveOnce(context, {
    table: documents,
    request,
    save: async fingerprint => {
      await transactIssuing(context, tx => deliver(tx, request, fingerprint));
      return load();
    },
    load,
    nameOf: ({delivery}) => delivery.slipNumber,
  });
};
