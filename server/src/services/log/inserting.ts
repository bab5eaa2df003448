import {and, eq, sql} from 'drizzle-orm';
import {coldestOf} from '../../../../domain/hygiene';
import {type LogContent, timeOf} from '../../../../domain/log';
import {prepared} from '../../db/prepared';
import {logEntries} from '../../db/schema/log';
import {windrows} from '../../db/schema/windrows';
import {dayAtSite} from '../../siteTime';
import type {SiteContext} from '../context';
import {found} from '../siteRows';

export type NewEntry = {
  windrowId: string;
  content: LogContent;
  fingerprint: string;
};

type Timing = 'beforeBuild' | 'inTime' | 'afterClosing';

const given = sql.placeholder;

// One statement checks and inserts, which spares each save a trip to the database.
const insertStatement = prepared(db => {
  const windrow = db.$with('windrow').as(
    db
      .select({
        name: windrows.name,
        builtAt: windrows.builtAt,
        closedAt: windrows.closedAt,
        timing: sql<Timing>`case
          when ${given('day')} < ${windrows.builtAt} then 'beforeBuild'
          when ${given('at')} > ${windrows.closingTime} then 'afterClosing'
          else 'inTime' end`.as('timing'),
      })
      .from(windrows)
      .where(
        and(
          eq(windrows.id, given('windrowId')),
          eq(windrows.siteId, given('siteId')),
        ),
      ),
  );
  const insert = db.$with('inserted', {}).as(sql`
    insert into ${logEntries} (
      id, site_id, windrow_id, user_id,
      content, kind, at, coldest_c,
      received_at, fingerprint)
    select
      ${given('id')}, ${given('siteId')}, ${given('windrowId')}, ${given('userId')},
      ${given('content')}, ${given('kind')}, ${given('at')}, ${given('coldestC')},
      ${given('receivedAt')}, ${given('fingerprint')}
    from windrow
    where timing = 'inTime'`);
  return db
    .with(windrow, insert)
    .select()
    .from(windrow)
    .prepare('insert_log_entry');
});

/** Stores an entry only if it was made while its windrow stood. Gives the windrow, and the entry's `timing`. */
export const insertIfInTime = async (
  {db, site, user, now}: SiteContext,
  {windrowId, content, fingerprint}: NewEntry,
) => {
  const rows = await insertStatement(db).execute({
    id: content.id,
    siteId: site.id,
    windrowId,
    userId: user.id,
    content,
    kind: content.kind,
    at: timeOf(content),
    day: dayAtSite(site.timeZone, timeOf(content)),
    coldestC: content.kind === 'reading' ? coldestOf(content.readings) : null,
    receivedAt: now().toISOString(),
    fingerprint,
  });
  return found(rows, 'windrow');
};
