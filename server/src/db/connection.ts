import {drizzle, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import {type Client, Pool, type PoolClient} from 'pg';

export type Db = NodePgDatabase;

/** Queries go through `db`. Inside `transact`, that is the transaction's handle. */
export type Database = {pool: Pool; db: Db};

export const connectTimeoutMs = 5000;

export const handleOn = (client: Pool | PoolClient | Client): Db =>
  drizzle({client, casing: 'snake_case'});

export const openDatabase = (
  connectionString: string,
  onConnectionLost: (error: Error) => void,
): Database => {
  const pool = new Pool({
    connectionString,
    application_name: 'turnwell',
    keepAlive: true,
    connectionTimeoutMillis: connectTimeoutMs,
    lock_timeout: 5000,
    statement_timeout: 15_000,
    idle_in_transaction_session_timeout: 15_000,
    // PostgreSQL keeps the limits above. This one holds when the line goes dead.
    query_timeout: 20_000,
    // The usual value for an SSD. At its default, PostgreSQL reads ten years of
    // lots to find the few hundred that are in today's windrows.
    options: '-c random_page_cost=1.1',
  });
  // Without both listeners, a database restart would end the process. The
  // pool only repeats what an idle client has already reported.
  pool.on('connect', client => client.on('error', onConnectionLost));
  pool.on('error', () => {});
  return {pool, db: handleOn(pool)};
};
