import {DrizzleQueryError} from 'drizzle-orm';
import {DatabaseError} from 'pg';

export class DatabaseUnavailable extends Error {}

/** Drizzle's own message lists every parameter, so only its cause may be logged. */
export const causeOf = (error: unknown): unknown =>
  error instanceof DrizzleQueryError || error instanceof DatabaseUnavailable
    ? error.cause
    : error;

const constraintBroken = (error: unknown, code: string) => {
  const cause = causeOf(error);
  return cause instanceof DatabaseError && cause.code === code
    ? cause.constraint
    : undefined;
};

export const uniqueIndexBroken = (error: unknown) =>
  constraintBroken(error, '23505');

export const foreignKeyBroken = (error: unknown) =>
  constraintBroken(error, '23503');

// Connection, transaction state, rollback, resources, lock wait, shutdown.
const passingTrouble = /^(08|25|40|53|55|57)/;

/** True if the same request may well succeed a little later. */
export const isUnavailable = (error: unknown): boolean => {
  if (!(error instanceof DrizzleQueryError)) {
    return error instanceof DatabaseUnavailable;
  }
  const {cause} = error;
  // Any other cause means that the database never answered.
  return cause instanceof DatabaseError
    ? passingTrouble.test(cause.code ?? '')
    : true;
};
