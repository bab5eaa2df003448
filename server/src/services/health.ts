import type {Store} from './context';

export const checkDatabase = async ({db}: Store) => {
  await db.execute('select 1');
};
