import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import type {HygieneProfile} from '../../../../domain/hygieneProfiles';
import {roles} from '../../../../domain/roles';
import {fingerprint, instant, measured} from '../columns';

export const role = pgEnum('role', roles);

export const sites = pgTable('sites', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  addressText: text().notNull(),
  timeZone: text().notNull(),
  overheatC: measured().notNull(),
  hygieneProfile: jsonb().$type<HygieneProfile>().notNull(),
  createdAt: instant().notNull(),
});

export const siteReference = () =>
  uuid()
    .notNull()
    .references(() => sites.id);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    siteId: uuid().references(() => sites.id),
    email: text().notNull().unique(),
    name: text().notNull(),
    role: role().notNull(),
    active: boolean().notNull().default(true),
    /** Null until the invitation is taken up. */
    passwordHash: text(),
    fingerprint: fingerprint(),
  },
  table => [index().on(table.siteId)],
);

export const userReference = () => uuid().references(() => users.id);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: userReference().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [index().on(table.userId)],
);

/** Invitation and reset codes. */
export const accessCodes = pgTable('access_codes', {
  codeHash: text().primaryKey(),
  userId: userReference().notNull(),
  expiresAt: instant().notNull(),
});

/** The shape that rate-limiter-flexible expects. */
export const attempts = pgTable('attempts', {
  key: varchar({length: 255}).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({mode: 'number'}),
});
