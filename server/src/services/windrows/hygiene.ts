import {and, inArray, isNull, ne, sql} from 'drizzle-orm';
import type {Day} from '../../../../domain/fields';
import {countHygiene, type Hygiene} from '../../../../domain/hygiene';
import {logEntries} from '../../db/schema/log';
import {type SiteContext, todayAtSite} from '../context';
import {groupBy} from '../groupBy';

export type Countable = {
  id: string;
  closedAt: Day | null;
  frozenHygiene: Hygiene | null;
};

/**
 * Reads the windrows' logs in one query, and gives a look-up of each one's
 * result: the frozen one of a declared batch, or else a fresh count.
 */
export const loadHygiene = async (
  context: SiteContext,
  windrows: Countable[],
): Promise<(windrow: Countable) => Hygiene> => {
  const {db, site} = context;
  const openIds = windrows.filter(row => !row.frozenHygiene).map(row => row.id);
  const entries = await db
    .select({
      windrowId: logEntries.windrowId,
      day: sql<Day>`(${logEntries.at} at time zone ${site.timeZone})::date`,
      kind: logEntries.kind,
      coldestC: logEntries.coldestC,
    })
    .from(logEntries)
    .where(
      and(
        inArray(logEntries.windrowId, openIds),
        isNull(logEntries.struckAt),
        ne(logEntries.kind, 'water'),
      ),
    );
  const logOf = groupBy(entries, entry => entry.windrowId);
  const today = todayAtSite(context);
  return ({id, closedAt, frozenHygiene}) =>
    frozenHygiene ??
    countHygiene(logOf(id), site.hygieneProfile, closedAt ?? today);
};
