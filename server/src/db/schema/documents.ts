import {sql} from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {documentTypes} from '../../../../domain/documents';
import type {Snapshot} from '../../pdf/snapshots';
import {arrival, bytes, fingerprint, instant, quantity} from '../columns';
import {siteReference, userReference} from './accounts';
import {deliveries} from './compostStore';
import {lots, unit} from './rawStore';

// Triggers refuse any change to documents, voidings and counter moves.

export const documentType = pgEnum('document_type', documentTypes);
export const series = pgEnum('series', [...documentTypes, 'windrow', 'batch']);

export const documents = pgTable(
  'documents',
  {
    id: uuid().primaryKey(),
    siteId: siteReference(),
    arrival: arrival(),
    type: documentType().notNull(),
    number: text().notNull(),
    createdAt: instant().notNull(),
    issuedBy: userReference().notNull(),
    lotId: uuid().references(() => lots.id),
    deliveryId: uuid().references(() => deliveries.id),
    partyName: text().notNull(),
    qty: quantity().notNull(),
    unit: unit().notNull(),
    searchKey: text().notNull(),
    shortParts: text()
      .array()
      .notNull()
      .generatedAlwaysAs(sql`short_parts_of(search_key)`),
    sha256: text().notNull(),
    fingerprint: fingerprint(),
    payloadSnapshot: jsonb().$type<Snapshot>().notNull(),
    pdf: bytes().notNull(),
  },
  table => [
    uniqueIndex().on(table.siteId, table.number),
    index().on(table.siteId, table.createdAt, table.arrival),
    index().on(table.siteId, table.type, table.createdAt, table.arrival),
    index('documents_search').using('gin', table.searchKey.op('gin_trgm_ops')),
    index('documents_short_search').using('gin', table.shortParts),
    index().on(table.lotId),
    index().on(table.deliveryId),
  ],
);

export const voidings = pgTable('voidings', {
  documentId: uuid()
    .primaryKey()
    .references(() => documents.id),
  at: instant().notNull(),
  userId: userReference().notNull(),
  userName: text().notNull(),
  reason: text().notNull(),
  /** The copy marked VOID. */
  pdf: bytes().notNull(),
  sha256: text().notNull(),
});

export const counters = pgTable(
  'counters',
  {
    siteId: siteReference(),
    series: series().notNull(),
    year: integer().notNull(),
    last: integer().notNull(),
  },
  table => [primaryKey({columns: [table.siteId, table.series, table.year]})],
);

/** Accounts for the numbers that a moved counter skipped. */
export const counterMoves = pgTable('counter_moves', {
  id: uuid().primaryKey().defaultRandom(),
  siteId: siteReference(),
  at: instant().notNull(),
  firstSkipped: text().notNull(),
  lastSkipped: text().notNull(),
  reason: text().notNull(),
});
