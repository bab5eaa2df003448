import type {PgColumn} from 'drizzle-orm/pg-core';
import {uniqueIndexBroken} from '../db/failures';
import {Refusal, refusal} from '../refusals';
import {sha256} from '../sha256';
import type {SiteContext} from './context';
import {ownRow, type SiteTable} from './siteRows';

export type Saved<Result> = {result: Result; isRepeat: boolean};

type Create<Result> = {
  /** The table that gets a row with the request's id. */
  table: SiteTable & {fingerprint: PgColumn};
  request: {id: string} & Record<string, unknown>;
  save: (fingerprint: string) => Promise<Result>;
  load: () => Promise<Result>;
  nameOf: (result: Result) => string;
};

/** Empty fields are left out, so that adding an optional one changes no stored fingerprint. */
export const fingerprintOf = (request: object): string =>
  sha256(JSON.stringify(request, (_key, value: unknown) => value ?? undefined));

/**
 * Saves a request exactly once, however often it is sent. A repeat cannot
 * succeed, because its id is taken. So when a save is turned down, by a rule or
 * by the primary key, what was saved under that id decides the answer.
 */
export const saveOnce = async <Result>(
  context: SiteContext,
  {table, request, save, load, nameOf}: Create<Result>,
): Promise<Saved<Result>> => {
  const fingerprint = fingerprintOf(request);
  try {
    return {result: await save(fingerprint), isRepeat: false};
  } catch (error) {
    if (!(error instanceof Refusal || uniqueIndexBroken(error))) {
      throw error;
    }
    const [earlier] = await context.db
      .select({fingerprint: table.fingerprint})
      .from(table)
      .where(ownRow(context, table, request.id));
    if (!earlier) {
      throw error;
    }
    const result = await load();
    if (earlier.fingerprint !== fingerprint) {
      throw refusal.alreadySaved(nameOf(result));
    }
    return {result, isRepeat: true};
  }
};
