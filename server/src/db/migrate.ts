import path from 'node:path';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {Client} from 'pg';
import {connectTimeoutMs, handleOn} from './connection';

const migrationsFolder = path.join(__dirname, '../../migrations');

/** A connection of its own, or an error that says which address was tried. */
export const connectAlone = async (connectionString: string) => {
  const client = new Client({
    connectionString,
    connectionTimeoutMillis: connectTimeoutMs,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const {user, host, port, database} = client;
    throw new Error(
      `Cannot reach PostgreSQL at ${user}@${host}:${port}/${database} (${error.message || error.code}). Set DATABASE_URL to use another address, such as postgres://user:password@localhost:5432/turnwell`,
    );
  });
  return client;
};

/** The lock lets several processes start together. It ends with the connection. */
export const migrateDatabase = async (connectionString: string) => {
  const client = await connectAlone(connectionString);
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(handleOn(client), {migrationsFolder});
  } finally {
    await client.end();
  }
};
