import {sql} from 'drizzle-orm';
import {
  index,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {type LogContent, positions} from '../../../../domain/log';
import {arrival, fingerprint, instant, measured} from '../columns';
import {siteReference, userReference} from './accounts';
import {windrowReference} from './windrows';

export const entryKind = pgEnum('entry_kind', ['reading', 'turn', 'water']);
export const probePosition = pgEnum('probe_position', positions);

export const logEntries = pgTable(
  'log_entries',
  {
    id: uuid().primaryKey(),
    siteId: siteReference(),
    arrival: arrival(),
    windrowId: windrowReference(),
    userId: userReference().notNull(),
    /** The entry as it was sent. The next three columns repeat what queries need of it. */
    content: jsonb().$type<LogContent>().notNull(),
    kind: entryKind().notNull(),
    at: instant().notNull(),
    coldestC: measured(),
    /** By the server's clock, so that an entry made long after the fact can be told. */
    receivedAt: instant().notNull(),
    struckAt: instant(),
    struckBy: userReference(),
    strikeReason: text(),
    fingerprint: fingerprint(),
  },
  table => [index().on(table.windrowId, table.at, table.arrival)],
);

export const warnings = pgTable(
  'warnings',
  {
    id: uuid().primaryKey().defaultRandom(),
    siteId: siteReference(),
    arrival: arrival(),
    readingId: uuid()
      .notNull()
      .references(() => logEntries.id),
    position: probePosition().notNull(),
    tempC: measured().notNull(),
    thresholdC: measured().notNull(),
    acknowledgedAt: instant(),
    acknowledgedBy: userReference(),
  },
  table => [
    uniqueIndex().on(table.readingId),
    index('warnings_open')
      .on(table.siteId, table.arrival)
      .where(sql`${table.acknowledgedBy} is null`),
  ],
);
