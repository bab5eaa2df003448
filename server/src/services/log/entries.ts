import {and, desc, eq, inArray, isNull} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {
  type LogEntry,
  type RecentLog,
  recentLogSize,
} from '../../../../domain/log';
import type {Page, PageQuery} from '../../../../domain/replies';
import {users} from '../../db/schema/accounts';
import {logEntries} from '../../db/schema/log';
import {windrows} from '../../db/schema/windrows';
import type {SiteContext} from '../context';
import {groupBy} from '../groupBy';
import {found, ownRow, pageOf, selectPage} from '../siteRows';
import {getWindrowName} from '../windrows/windrowRows';

const strikers = alias(users, 'strikers');

const timeOrder = [logEntries.at, logEntries.arrival];

const selectEntries = ({db}: SiteContext) =>
  db
    .select({
      id: logEntries.id,
      windrowId: logEntries.windrowId,
      userId: logEntries.userId,
      userName: users.name,
      content: logEntries.content,
      struckAt: logEntries.struckAt,
      strikerName: strikers.name,
      strikeReason: logEntries.strikeReason,
    })
    .from(logEntries)
    .innerJoin(users, eq(users.id, logEntries.userId))
    .leftJoin(strikers, eq(strikers.id, logEntries.struckBy));

type EntryRow = Awaited<ReturnType<typeof selectEntries>>[number];

const toEntry = (row: EntryRow): LogEntry => {
  const {content, struckAt, strikerName, strikeReason, ...origin} = row;
  const struck =
    struckAt && strikerName && strikeReason
      ? {at: struckAt, userName: strikerName, reason: strikeReason}
      : null;
  return {...content, ...origin, struck};
};

export const getEntry = async (
  context: SiteContext,
  id: string,
): Promise<LogEntry> => {
  const rows = await selectEntries(context).where(
    ownRow(context, logEntries, id),
  );
  return toEntry(found(rows, 'log entry'));
};

/** Newest first. */
export const listLog = async (
  context: SiteContext,
  windrowId: string,
  page: PageQuery,
): Promise<Page<LogEntry>> => {
  await getWindrowName(context, windrowId);
  const {items, next} = await selectPage(
    context,
    selectEntries(context),
    {
      table: logEntries,
      where: eq(logEntries.windrowId, windrowId),
      orderBy: timeOrder,
      descending: true,
    },
    page,
  );
  return {items: items.map(toEntry), next};
};

/** Oldest first, struck entries included. */
export const wholeLog = async (
  context: SiteContext,
  windrowId: string,
): Promise<LogEntry[]> => {
  const rows = await selectEntries(context)
    .where(
      and(
        eq(logEntries.siteId, context.site.id),
        eq(logEntries.windrowId, windrowId),
      ),
    )
    .orderBy(...timeOrder);
  return rows.map(toEntry);
};

/** The newest entries of every active windrow, so that one request readies a phone for the yard. */
export const listRecentLogs = async (
  context: SiteContext,
  page: PageQuery,
): Promise<Page<RecentLog>> => {
  const {db} = context;
  const active = await selectPage(
    context,
    db.select({id: windrows.id}).from(windrows),
    {
      table: windrows,
      where: isNull(windrows.closedAt),
      orderBy: [windrows.placeId],
    },
    page,
  );
  const windrowIds = active.items.map(({id}) => id);

  const newestFirst = timeOrder.map(desc);
  const newest = db
    .select({id: logEntries.id})
    .from(logEntries)
    .where(eq(logEntries.windrowId, windrows.id))
    .orderBy(...newestFirst)
    .limit(recentLogSize + 1)
    .as('newest');
  const newestIds = db
    .select({id: newest.id})
    .from(windrows)
    .crossJoinLateral(newest)
    .where(inArray(windrows.id, windrowIds));
  const rows = await selectEntries(context)
    .where(inArray(logEntries.id, newestIds))
    .orderBy(...newestFirst);

  const entriesOf = groupBy(rows.map(toEntry), entry => entry.windrowId);
  return {
    items: windrowIds.map(windrowId => ({
      windrowId,
      ...pageOf(entriesOf(windrowId), recentLogSize),
    })),
    next: active.next,
  };
};
