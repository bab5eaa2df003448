import {windrows} from '../../db/schema/windrows';
import {refusal} from '../../refusals';
import type {SiteContext} from '../context';
import {found, ownRow} from '../siteRows';

export type WindrowRow = typeof windrows.$inferSelect;

/** Refuses a windrow that is not the site's. */
export const getWindrowName = async (context: SiteContext, id: string) => {
  const rows = await context.db
    .select({name: windrows.name})
    .from(windrows)
    .where(ownRow(context, windrows, id));
  return found(rows, 'windrow').name;
};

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
