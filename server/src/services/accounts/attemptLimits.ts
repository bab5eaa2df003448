import {getTableName} from 'drizzle-orm';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import type {Database} from '../../db/connection';
import {DatabaseUnavailable} from '../../db/failures';
import {attempts} from '../../db/schema/accounts';
import {refusal} from '../../refusals';
import {sha256} from '../../sha256';

const windowSeconds = 15 * 60;

const rethrow = (cause: unknown): never => {
  throw cause instanceof RateLimiterRes
    ? refusal.tooManyAttempts(Math.ceil(cause.msBeforeNext / 60_000))
    : new DatabaseUnavailable('Cannot count attempts', {cause});
};

/** Counted in PostgreSQL, so that a limit holds across processes. */
export const createAttemptLimits = ({pool}: Database) => {
  const limit = (keyPrefix: string, points: number) => {
    const limiter = new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: getTableName(attempts),
      tableCreated: true,
      keyPrefix,
      points,
      duration: windowSeconds,
    });
    return {
      spend: (key: string) => limiter.consume(sha256(key)).catch(rethrow),
      refund: (key: string) => limiter.reward(sha256(key)).catch(rethrow),
      forget: (key: string) => limiter.delete(sha256(key)).catch(rethrow),
    };
  };
  return {
    signInsByEmail: limit('signInEmail', 10),
    signInsByIp: limit('signInIp', 100),
    resetsByEmail: limit('resetEmail', 5),
    resetsByIp: limit('resetIp', 30),
    codesByIp: limit('codeIp', 20),
  };
};

export type AttemptLimits = ReturnType<typeof createAttemptLimits>;
