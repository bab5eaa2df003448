import {sql} from 'drizzle-orm';
import {
  date,
  index,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type {Hygiene} from '../../../../domain/hygiene';
import {stages} from '../../../../domain/windrows';
import {arrival, fingerprint, instant, quantity} from '../columns';
import {siteReference} from './accounts';
import {batches} from './compostStore';
import {lots, unit} from './rawStore';
import {places} from './siteLists';

export const stage = pgEnum('stage', stages);

export const windrows = pgTable(
  'windrows',
  {
    id: uuid().primaryKey(),
    siteId: siteReference(),
    placeId: uuid()
      .notNull()
      .references(() => places.id),
    name: text().notNull(),
    builtAt: date().notNull(),
    stage: stage().notNull().default('intensive'),
    volumeM3: quantity('volume_m3').notNull(),
    closedAt: date(),
    /** Decides whether an entry that arrives late was made while it still stood. */
    closingTime: instant(),
    batchId: uuid().references(() => batches.id),
    compostT: quantity(),
    /** Set when its batch is declared. */
    frozenHygiene: jsonb().$type<Hygiene>(),
    fingerprint: fingerprint(),
  },
  table => [
    uniqueIndex('windrows_active')
      .on(table.siteId, table.placeId)
      .where(sql`${table.closedAt} is null`),
    index().on(table.batchId),
  ],
);

export const windrowReference = () =>
  uuid()
    .notNull()
    .references(() => windrows.id);

export const compositionLines = pgTable(
  'composition_lines',
  {
    id: uuid().primaryKey().defaultRandom(),
    arrival: arrival(),
    windrowId: windrowReference(),
    rawLotId: uuid()
      .notNull()
      .references(() => lots.id),
    qty: quantity().notNull(),
    unit: unit().notNull(),
    lotQty: quantity().notNull(),
  },
  table => [index().on(table.windrowId), index().on(table.rawLotId)],
);
