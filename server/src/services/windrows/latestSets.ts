import {and, desc, eq, inArray, isNull, sql} from 'drizzle-orm';
import type {Instant} from '../../../../domain/fields';
import {positions, type Reading} from '../../../../domain/log';
import {logEntries, warnings} from '../../db/schema/log';
import {windrows} from '../../db/schema/windrows';
import type {SiteContext} from '../context';

export type LatestSet = {
  windrowId: string;
  takenAt: Instant;
  readings: Reading[];
  openWarningId: string | null;
};

/**
 * For each windrow and position, the latest set that measured it; newest first.
 * Each search walks back along the log's index and stops at its first match.
 */
export const latestSetsOf = (
  {db}: SiteContext,
  windrowIds: string[],
): Promise<LatestSet[]> => {
  const readings = sql<Reading[]>`${logEntries.content} -> 'readings'`;
  const latest = db
    .select({
      id: logEntries.id,
      at: logEntries.at,
      arrival: logEntries.arrival,
      readings: readings.as('readings'),
    })
    .from(logEntries)
    .where(
      and(
        eq(logEntries.windrowId, windrows.id),
        isNull(logEntries.struckAt),
        // Not `@>`: the planner takes that to match rarely, and sorts the whole log.
        sql`jsonb_path_exists(${readings}, '$[*] ? (@.position == $wanted)', jsonb_build_object('wanted', wanted))`,
      ),
    )
    .orderBy(desc(logEntries.at), desc(logEntries.arrival))
    .limit(1)
    .as('latest');
  return db
    .selectDistinctOn([latest.at, latest.arrival], {
      windrowId: windrows.id,
      takenAt: latest.at,
      readings: latest.readings,
      openWarningId: warnings.id,
    })
    .from(windrows)
    .crossJoin(sql`unnest(${sql.param(positions)}::text[]) as wanted`)
    .crossJoinLateral(latest)
    .leftJoin(
      warnings,
      and(eq(warnings.readingId, latest.id), isNull(warnings.acknowledgedBy)),
    )
    .where(inArray(windrows.id, windrowIds))
    .orderBy(desc(latest.at), desc(latest.arrival));
};
