import {randomBytes} from 'node:crypto';
import {userInfo} from 'node:os';
import {escapeIdentifier} from 'pg';
import {connectAlone} from '../server/src/db/migrate';

export const devDatabaseUrl =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/turnwell_dev`;

const urlOf = (database: string) => {
  const url = new URL(devDatabaseUrl);
  url.pathname = database;
  return url.href;
};

/** Runs a statement that concerns whole databases. */
export const onDatabaseServer = async (
  statement: string,
  values?: string[],
) => {
  const client = await connectAlone(urlOf('postgres'));
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
};

export const createDevDatabaseIfMissing = async () => {
  const name = decodeURIComponent(new URL(devDatabaseUrl).pathname.slice(1));
  const known = await onDatabaseServer(
    'select from pg_database where datname = $1',
    [name],
  );
  if (known.rowCount === 0) {
    await onDatabaseServer(`create database ${escapeIdentifier(name)}`);
  }
};

/** An empty database for one test or benchmark, beside the development one. */
export const createScratchDatabase = async () => {
  const name = `turnwell_scratch_${randomBytes(6).toString('hex')}`;
  await onDatabaseServer(`create database ${name}`);
  const drop = async () => {
    await onDatabaseServer(`drop database ${name} with (force)`);
  };
  return {name, url: urlOf(name), drop};
};
