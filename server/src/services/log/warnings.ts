import {and, eq, isNull} from 'drizzle-orm';
import type {Reading} from '../../../../domain/log';
import type {Warning} from '../../../../domain/overheating';
import type {Page, PageQuery} from '../../../../domain/replies';
import {logEntries, warnings} from '../../db/schema/log';
import {places} from '../../db/schema/siteLists';
import {windrows} from '../../db/schema/windrows';
import type {SiteContext} from '../context';
import {found, ownRow, selectPage} from '../siteRows';

const selectWarnings = ({db}: SiteContext) =>
  db
    .select({
      id: warnings.id,
      windrowId: windrows.id,
      windrowName: windrows.name,
      placeName: places.name,
      readingId: warnings.readingId,
      position: warnings.position,
      tempC: warnings.tempC,
      thresholdC: warnings.thresholdC,
      takenAt: logEntries.at,
      createdAt: logEntries.receivedAt,
      acknowledgedBy: warnings.acknowledgedBy,
    })
    .from(warnings)
    .innerJoin(logEntries, eq(logEntries.id, warnings.readingId))
    .innerJoin(windrows, eq(windrows.id, logEntries.windrowId))
    .innerJoin(places, eq(places.id, windrows.placeId));

export const raiseWarning = async (
  {db, site}: SiteContext,
  readingId: string,
  {position, tempC}: Reading,
) => {
  await db.insert(warnings).values({
    siteId: site.id,
    readingId,
    position,
    tempC,
    thresholdC: site.overheatC,
  });
};

/** Newest first. A warning goes with its reading when that is struck out. */
export const listOpenWarnings = (
  context: SiteContext,
  page: PageQuery,
): Promise<Page<Warning>> =>
  selectPage(
    context,
    selectWarnings(context),
    {
      table: warnings,
      where: and(isNull(warnings.acknowledgedBy), isNull(logEntries.struckAt)),
      orderBy: [warnings.arrival],
      descending: true,
    },
    page,
  );

/** The first person to acknowledge a warning stays on it. */
export const acknowledgeWarning = async (
  context: SiteContext,
  id: string,
): Promise<Warning> => {
  const {db, user, now} = context;
  const thisWarning = ownRow(context, warnings, id);
  await db
    .update(warnings)
    .set({acknowledgedBy: user.id, acknowledgedAt: now().toISOString()})
    .where(and(thisWarning, isNull(warnings.acknowledgedBy)));
  return found(await selectWarnings(context).where(thisWarning), 'warning');
};
