import {and, eq, sql} from 'drizzle-orm';
import {prepared} from '../../db/prepared';
import {windrows} from '../../db/schema/windrows';
import {refusal} from '../../refusals';
import type {SiteContext} from '../context';
import {found, ownRow} from '../siteRows';

export type WindrowRow = typeof windrows.$inferSelect;

export type Lifetime = Pick<WindrowRow, 'name' | 'builtAt' | 'closingTime'>;

const selectLifetime = prepared(db =>
  db
    .select({
      name: windrows.name,
      builtAt: windrows.builtAt,
      closingTime: windrows.closingTime,
    })
    .from(windrows)
    .where(
      and(
        eq(windrows.id, sql.placeholder('id')),
        eq(windrows.siteId, sql.placeholder('siteId')),
      ),
    )
    .prepare('windrow_lifetime'),
);

export const getLifetime = async (
  {db, site}: SiteContext,
  id: string,
): Promise<Lifetime> =>
  found(await selectLifetime(db).execute({id, siteId: site.id}), 'windrow');

/** The lock also holds back new log entries until the transaction ends. */
export const lockWindrow = async (
  tx: SiteContext,
  id: string,
): Promise<WindrowRow> =>
  found(
    await tx.db
      .select()
      .from(windrows)
      .where(ownRow(tx, windrows, id))
      .for('update'),
    'windrow',
  );

export const lockActiveWindrow = async (tx: SiteContext, id: string) => {
  const windrow = await lockWindrow(tx, id);
  if (windrow.closedAt) {
    throw refusal.windrowClosed(windrow.name);
  }
};
