import {and, eq, inArray, isNull, type SQL} from 'drizzle-orm';
import {lastReadingsOf} from '../../../../domain/log';
import type {Page, PageQuery} from '../../../../domain/replies';
import type {OverviewItem, Windrow} from '../../../../domain/windrows';
import {batches} from '../../db/schema/compostStore';
import {lots} from '../../db/schema/rawStore';
import {contacts, places} from '../../db/schema/siteLists';
import {compositionLines, windrows} from '../../db/schema/windrows';
import type {SiteContext} from '../context';
import {groupBy} from '../groupBy';
import {listPlaces} from '../site/places';
import {found} from '../siteRows';
import {latestSetsOf} from './latestSets';
import {recallHygiene} from './rememberedHygiene';

const selectLines = ({db}: SiteContext, windrowIds: string[]) =>
  db
    .select({
      id: compositionLines.id,
      windrowId: compositionLines.windrowId,
      rawLotId: compositionLines.rawLotId,
      qty: compositionLines.qty,
      unit: compositionLines.unit,
      lotQty: compositionLines.lotQty,
      lotUnit: lots.unit,
      description: lots.description,
      wasteKey: lots.wasteKey,
      supplierName: contacts.name,
    })
    .from(compositionLines)
    .innerJoin(lots, eq(lots.id, compositionLines.rawLotId))
    .innerJoin(contacts, eq(contacts.id, lots.supplierId))
    .where(inArray(compositionLines.windrowId, windrowIds))
    .orderBy(compositionLines.arrival);

const selectWindrows = ({db, site}: SiteContext, which: SQL | undefined) =>
  db
    .select({
      id: windrows.id,
      placeId: windrows.placeId,
      placeName: places.name,
      name: windrows.name,
      builtAt: windrows.builtAt,
      stage: windrows.stage,
      volumeM3: windrows.volumeM3,
      closedAt: windrows.closedAt,
      batchId: windrows.batchId,
      batchCode: batches.code,
      frozenHygiene: windrows.frozenHygiene,
    })
    .from(windrows)
    .innerJoin(places, eq(places.id, windrows.placeId))
    .leftJoin(batches, eq(batches.id, windrows.batchId))
    .where(and(eq(windrows.siteId, site.id), which))
    .orderBy(windrows.builtAt, windrows.name);

/** Five queries, whether for one windrow or for sixty. */
const loadWindrows = async (
  context: SiteContext,
  which: SQL | undefined,
): Promise<Windrow[]> => {
  const rows = await selectWindrows(context, which);
  const ids = rows.map(row => row.id);
  const [lines, sets, hygieneOf] = await Promise.all([
    selectLines(context, ids),
    latestSetsOf(context, ids),
    recallHygiene(context, rows),
  ]);
  const linesOf = groupBy(lines, line => line.windrowId);
  const setsOf = groupBy(sets, set => set.windrowId);

  return rows.map(row => {
    const {frozenHygiene, ...windrow} = row;
    const [latest] = setsOf(row.id);
    const warningId = row.closedAt ? null : (latest?.openWarningId ?? null);
    return {
      ...windrow,
      logLocked: frozenHygiene !== null,
      lines: linesOf(row.id),
      lastReadings: lastReadingsOf(setsOf(row.id)),
      lastMeasuredAt: latest?.takenAt ?? null,
      overheating: warningId !== null,
      warningId,
      hygiene: hygieneOf(row),
    };
  });
};

export const getWindrow = async (
  context: SiteContext,
  id: string,
): Promise<Windrow> =>
  found(await loadWindrows(context, eq(windrows.id, id)), 'windrow');

export const windrowsOfBatch = (context: SiteContext, batchId: string) =>
  loadWindrows(context, eq(windrows.batchId, batchId));

export const getOverview = async (
  context: SiteContext,
  page: PageQuery,
): Promise<Page<OverviewItem>> => {
  const {items, next} = await listPlaces(context, page, {withArchived: false});
  const placeIds = items.map(place => place.id);
  const active = await loadWindrows(
    context,
    and(isNull(windrows.closedAt), inArray(windrows.placeId, placeIds)),
  );
  const byPlace = new Map(active.map(windrow => [windrow.placeId, windrow]));
  return {
    items: items.map(place => ({
      place,
      windrow: byPlace.get(place.id) ?? null,
    })),
    next,
  };
};
