import type {Db} from './connection';

/** Builds a statement once for each handle. Building costs more than running a small one. */
export const prepared = <Statement>(build: (db: Db) => Statement) => {
  const statements = new WeakMap<Db, Statement>();
  return (db: Db): Statement => {
    const statement = statements.get(db) ?? build(db);
    statements.set(db, statement);
    return statement;
  };
};
