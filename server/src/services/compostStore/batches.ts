import {eq, sql} from 'drizzle-orm';
import type {
  Batch,
  BatchQuery,
  BatchSummary,
  SourceWindrow,
} from '../../../../domain/batches';
import type {Day} from '../../../../domain/fields';
import type {Page} from '../../../../domain/replies';
import {users} from '../../db/schema/accounts';
import {batches} from '../../db/schema/compostStore';
import {places} from '../../db/schema/siteLists';
import {windrows} from '../../db/schema/windrows';
import type {SiteContext} from '../context';
import {found, ownRow, selectPage} from '../siteRows';
import {loadHygiene} from '../windrows/hygiene';

const summaryColumns = {
  id: batches.id,
  code: batches.code,
  status: batches.status,
  qtyT: batches.qtyT,
  remainingT: batches.remainingT,
  grainMm: batches.grainMm,
  qualityClass: batches.qualityClass,
  analysis: batches.analysis,
  hygieneOk: batches.hygieneOk,
};

const selectSummaries = ({db}: SiteContext) =>
  db.select(summaryColumns).from(batches);

/** Newest first. */
export const listBatches = (
  context: SiteContext,
  {status, ...page}: BatchQuery,
): Promise<Page<BatchSummary>> =>
  selectPage(
    context,
    selectSummaries(context),
    {
      table: batches,
      where: status && eq(batches.status, status),
      orderBy: [batches.arrival],
      descending: true,
    },
    page,
  );

export const lockBatch = async (
  tx: SiteContext,
  id: string,
): Promise<BatchSummary> =>
  found(
    await selectSummaries(tx)
      .where(ownRow(tx, batches, id))
      .for('no key update'),
    'batch',
  );

export const sourceWindrowsOf = async (
  context: SiteContext,
  batchId: string,
): Promise<SourceWindrow[]> => {
  const rows = await context.db
    .select({
      id: windrows.id,
      name: windrows.name,
      placeName: places.name,
      builtAt: windrows.builtAt,
      // Neither is null on a windrow that is in a batch.
      closedAt: sql<Day>`${windrows.closedAt}`,
      qtyT: sql`${windrows.compostT}`.mapWith(Number),
      frozenHygiene: windrows.frozenHygiene,
    })
    .from(windrows)
    .innerJoin(places, eq(places.id, windrows.placeId))
    .where(eq(windrows.batchId, batchId))
    .orderBy(windrows.builtAt, windrows.name);
  const hygieneOf = await loadHygiene(context, rows);
  return rows.map(({frozenHygiene, ...windrow}) => ({
    ...windrow,
    hygiene: hygieneOf({...windrow, frozenHygiene}),
  }));
};

export const getBatch = async (
  context: SiteContext,
  id: string,
): Promise<Batch> => {
  const rows = await context.db
    .select({
      ...summaryColumns,
      declaredAt: batches.declaredAt,
      declaredByName: users.name,
    })
    .from(batches)
    .leftJoin(users, eq(users.id, batches.declaredBy))
    .where(ownRow(context, batches, id));
  const batch = found(rows, 'batch');
  const sources = await sourceWindrowsOf(context, id);
  return {
    ...batch,
    windrows: sources,
    windrowIds: sources.map(source => source.id),
  };
};
