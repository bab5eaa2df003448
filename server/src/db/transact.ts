import {type Database, handleOn} from './connection';
import {DatabaseUnavailable} from './failures';

/**
 * Runs `work` in one transaction, on a copy of the context whose `db` is the
 * transaction's handle. Drizzle's own `transaction` leaks its connection when
 * BEGIN fails, and does not notice a COMMIT that was turned into a rollback.
 */
export const transact = async <Context extends Database, Result>(
  context: Context,
  work: (tx: Context) => Promise<Result>,
): Promise<Result> => {
  const client = await context.pool.connect().catch((cause: unknown) => {
    throw new DatabaseUnavailable('No connection', {cause});
  });
  const db = handleOn(client);
  let reusable = true;
  try {
    await db.execute('begin');
    const result = await work({...context, db});
    const {command} = await db.execute('commit');
    if (command !== 'COMMIT') {
      throw new Error('The transaction was rolled back');
    }
    return result;
  } catch (error) {
    await db.execute('rollback').catch(() => {
      reusable = false;
    });
    throw error;
  } finally {
    client.release(!reusable);
  }
};
