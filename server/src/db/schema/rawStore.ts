import {sql} from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {units} from '../../../../domain/quantities';
import {arrival, quantity} from '../columns';
import {siteReference} from './accounts';
import {contacts, materialTypes} from './siteLists';

export const unit = pgEnum('unit', units);

export const lots = pgTable(
  'lots',
  {
    id: uuid().primaryKey(),
    siteId: siteReference(),
    arrival: arrival(),
    supplierId: uuid()
      .notNull()
      .references(() => contacts.id),
    materialTypeId: uuid().references(() => materialTypes.id),
    wasteKey: text().notNull(),
    description: text().notNull(),
    unit: unit().notNull(),
    grossT: quantity(),
    tareT: quantity(),
    receivedQty: quantity().notNull(),
    remainingQty: quantity().notNull(),
    densityTPerM3: quantity('density_t_per_m3').notNull(),
    receivedAt: date().notNull(),
    plate: text(),
    plateKey: text(),
    /** Its foreign key is deferred, so it stands in a migration of its own. */
    slipDocId: uuid().notNull(),
    voided: boolean().notNull().default(false),
  },
  table => [
    check(
      'lots_stock',
      sql`${table.remainingQty} between 0 and ${table.receivedQty}`,
    ),
    index('lots_in_stock')
      .on(table.siteId, table.receivedAt, table.arrival)
      .where(sql`${table.remainingQty} > 0`),
    index().on(table.siteId, table.arrival),
    index().on(table.siteId, table.plateKey, table.arrival),
  ],
);
