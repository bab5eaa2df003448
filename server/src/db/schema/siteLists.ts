import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {fingerprint, quantity} from '../columns';
import {siteReference} from './accounts';

export const contactKind = pgEnum('contact_kind', ['supplier', 'customer']);

const namedRow = () => ({
  id: uuid().primaryKey(),
  siteId: siteReference(),
  name: text().notNull(),
  /** The name in lower case, for sorting and comparing in any database locale. */
  nameKey: text().notNull(),
  fingerprint: fingerprint(),
});

export const places = pgTable(
  'places',
  {
    ...namedRow(),
    sortOrder: integer().notNull(),
    archived: boolean().notNull().default(false),
  },
  table => [uniqueIndex('places_name').on(table.siteId, table.nameKey)],
);

export const contacts = pgTable(
  'contacts',
  {
    ...namedRow(),
    kind: contactKind().notNull(),
    addressText: text().notNull(),
    contactText: text().notNull(),
  },
  table => [index().on(table.siteId, table.kind, table.nameKey, table.id)],
);

export const materialTypes = pgTable(
  'material_types',
  {
    ...namedRow(),
    wasteKey: text().notNull(),
    densityTPerM3: quantity('density_t_per_m3').notNull(),
    archived: boolean().notNull().default(false),
  },
  table => [uniqueIndex('material_types_name').on(table.siteId, table.nameKey)],
);
