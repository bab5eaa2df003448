import {openDatabase} from '../db/connection';
import {migrateDatabase} from '../db/migrate';
import type {Store} from '../services/context';
import {databaseSettings, readSettings} from '../settings';

/** Opens the database at DATABASE_URL, migrated, for the length of one command. */
export const withStore = async <Result>(
  work: (store: Store) => Promise<Result>,
): Promise<Result> => {
  const {DATABASE_URL} = readSettings(databaseSettings, process.env);
  await migrateDatabase(DATABASE_URL);
  const database = openDatabase(DATABASE_URL, error =>
    console.error(error.message),
  );
  try {
    return await work({...database, now: () => new Date()});
  } finally {
    await database.pool.end();
  }
};
