import {and, desc, eq, inArray, sql} from 'drizzle-orm';
import {plateKey} from '../../../../domain/intakes';
import type {IntakeHints, LotUse, RawLot} from '../../../../domain/lots';
import type {Page, PageQuery} from '../../../../domain/replies';
import {batches} from '../../db/schema/compostStore';
import {documents} from '../../db/schema/documents';
import {lots} from '../../db/schema/rawStore';
import {contacts, materialTypes} from '../../db/schema/siteLists';
import {compositionLines, windrows} from '../../db/schema/windrows';
import type {SiteContext} from '../context';
import {found, ownRow, selectPage} from '../siteRows';

const recentLotCount = 100;
const recentKeyCount = 8;

const selectLots = ({db}: SiteContext) =>
  db
    .select({
      id: lots.id,
      supplierId: lots.supplierId,
      supplierName: contacts.name,
      materialTypeId: lots.materialTypeId,
      materialTypeName: materialTypes.name,
      wasteKey: lots.wasteKey,
      description: lots.description,
      unit: lots.unit,
      grossT: lots.grossT,
      tareT: lots.tareT,
      receivedQty: lots.receivedQty,
      remainingQty: lots.remainingQty,
      densityTPerM3: lots.densityTPerM3,
      receivedAt: lots.receivedAt,
      plate: lots.plate,
      slipDocId: lots.slipDocId,
      slipNumber: documents.number,
      voided: lots.voided,
    })
    .from(lots)
    .innerJoin(contacts, eq(contacts.id, lots.supplierId))
    .innerJoin(documents, eq(documents.id, lots.slipDocId))
    .leftJoin(materialTypes, eq(materialTypes.id, lots.materialTypeId));

/** Oldest first, which is the order to use them in. */
export const listLotsInStock = (
  context: SiteContext,
  page: PageQuery,
): Promise<Page<RawLot>> =>
  selectPage(
    context,
    selectLots(context),
    {
      table: lots,
      where: sql`${lots.remainingQty} > 0`,
      orderBy: [lots.receivedAt, lots.arrival],
    },
    page,
  );

export const getLot = async (
  context: SiteContext,
  id: string,
): Promise<RawLot> =>
  found(await selectLots(context).where(ownRow(context, lots, id)), 'lot');

export const getLots = (
  context: SiteContext,
  ids: string[],
): Promise<RawLot[]> =>
  selectLots(context)
    .where(and(eq(lots.siteId, context.site.id), inArray(lots.id, ids)))
    .orderBy(lots.receivedAt, lots.arrival);

export const usesOfLot = (
  {db}: SiteContext,
  lotId: string,
): Promise<LotUse[]> =>
  db
    .select({
      windrowId: windrows.id,
      windrowName: windrows.name,
      stage: windrows.stage,
      qty: sql`sum(${compositionLines.lotQty})`.mapWith(Number),
      batchId: batches.id,
      batchCode: batches.code,
    })
    .from(compositionLines)
    .innerJoin(windrows, eq(windrows.id, compositionLines.windrowId))
    .leftJoin(batches, eq(batches.id, windrows.batchId))
    .where(eq(compositionLines.rawLotId, lotId))
    .groupBy(windrows.id, batches.id)
    .orderBy(windrows.builtAt, windrows.name);

const unvoidedLots = ({site}: SiteContext) =>
  and(eq(lots.siteId, site.id), eq(lots.voided, false));

const lastLoadOf = async (context: SiteContext, plate: string) => {
  const [lot] = await selectLots(context)
    .where(and(unvoidedLots(context), eq(lots.plateKey, plateKey(plate))))
    .orderBy(desc(lots.arrival))
    .limit(1);
  return lot ?? null;
};

export const getIntakeHints = async (
  context: SiteContext,
  plate: string | null,
): Promise<IntakeHints> => {
  const recentLots = await context.db
    .select({wasteKey: lots.wasteKey})
    .from(lots)
    .where(unvoidedLots(context))
    .orderBy(desc(lots.arrival))
    .limit(recentLotCount);
  const keys = new Set(recentLots.map(lot => lot.wasteKey));
  return {
    recentWasteKeys: [...keys].slice(0, recentKeyCount),
    lastLoad: plate ? await lastLoadOf(context, plate) : null,
  };
};
