import {bigint, customType, numeric, text} from 'drizzle-orm/pg-core';
import type {Instant} from '../../../domain/fields';

/** Without a name, a column takes its property's, in snake case. */
export const quantity = (name = '') =>
  numeric(name, {precision: 12, scale: 3, mode: 'number'});

export const measured = () => numeric({precision: 5, scale: 2, mode: 'number'});

export const instant = customType<{data: Instant; driverData: string}>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: value => new Date(value).toISOString(),
});

export const bytes = customType<{data: Buffer}>({dataType: () => 'bytea'});

/** The order in which rows arrived. */
export const arrival = () =>
  bigint({mode: 'number'}).notNull().generatedAlwaysAsIdentity();

/** A hash of the request that made the row, which tells a repeat from a clash. */
export const fingerprint = () => text().notNull();
