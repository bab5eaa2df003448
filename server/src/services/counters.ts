import {sql} from 'drizzle-orm';
import type {Day} from '../../../domain/fields';
import {yearOf} from '../../../domain/numbering';
import {counters} from '../db/schema/documents';
import type {SiteContext} from './context';
import {found} from './siteRows';

type Series = typeof counters.$inferInsert.series;

/**
 * Takes the next `count` numbers of the day's year and gives the last of them.
 * The row stays locked until the transaction ends and a rollback gives the
 * numbers back, so they have no gaps. Take this lock after all others.
 */
export const advanceCounter = async (
  tx: Pick<SiteContext, 'db' | 'site'>,
  series: Series,
  day: Day,
  count = 1,
): Promise<number> => {
  const rows = await tx.db
    .insert(counters)
    .values({siteId: tx.site.id, series, year: yearOf(day), last: count})
    .onConflictDoUpdate({
      target: [counters.siteId, counters.series, counters.year],
      set: {last: sql`${counters.last} + ${count}`},
    })
    .returning({last: counters.last});
  return found(rows, 'counter').last;
};
