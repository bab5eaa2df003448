import {sql} from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {batchStatuses, type DraftAnalysis} from '../../../../domain/batches';
import {arrival, instant, quantity} from '../columns';
import {siteReference, userReference} from './accounts';
import {contacts} from './siteLists';

export const batches = pgTable(
  'batches',
  {
    id: uuid().primaryKey(),
    siteId: siteReference(),
    arrival: arrival(),
    code: text().notNull(),
    qtyT: quantity().notNull(),
    remainingT: quantity().notNull(),
    grainMm: text(),
    qualityClass: text(),
    analysis: jsonb().$type<DraftAnalysis>().notNull(),
    hygieneOk: boolean().notNull().default(false),
    declaredAt: instant(),
    declaredBy: userReference(),
    status: text({enum: batchStatuses})
      .notNull()
      .generatedAlwaysAs(
        sql`case when declared_at is null then 'draft' when remaining_t = 0 then 'soldOut' else 'declared' end`,
      ),
  },
  table => [
    check(
      'batches_stock',
      sql`${table.remainingT} between 0 and ${table.qtyT}`,
    ),
    index().on(table.siteId, table.arrival),
    index().on(table.siteId, table.status, table.arrival),
  ],
);

export const deliveries = pgTable(
  'deliveries',
  {
    id: uuid().primaryKey(),
    siteId: siteReference(),
    arrival: arrival(),
    batchId: uuid()
      .notNull()
      .references(() => batches.id),
    customerId: uuid()
      .notNull()
      .references(() => contacts.id),
    qtyT: quantity().notNull(),
    at: date().notNull(),
    /** Their foreign keys are deferred, so they stand in a migration of their own. */
    slipDocId: uuid().notNull(),
    sheetDocId: uuid().notNull(),
    voided: boolean().notNull().default(false),
  },
  table => [index().on(table.batchId, table.arrival)],
);
