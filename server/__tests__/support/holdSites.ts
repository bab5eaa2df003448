import {setTimeout} from 'node:timers/promises';
import {connectAlone} from '../../src/db/migrate';

/** Locks the sites, so that adding a place or changing a user waits in mid-transaction. */
export const holdSites = async databaseUrl => {
  const client = await connectAlone(databaseUrl);
  await client.query('begin; lock table sites in exclusive mode');

  const countWaiting = async () => {
    const {rowCount} = await client.query(
      `select from pg_locks
       where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`,
    );
    return rowCount;
  };

  return {
    untilRequestsWait: async count => {
      while ((await countWaiting()) < count) {
        await setTimeout(10);
      }
    },
    release: () => client.end(),
  };
};
