import {and, eq, inArray, sql} from 'drizzle-orm';
import {lots} from '../../db/schema/rawStore';
import {refusal} from '../../refusals';
import type {SiteContext} from '../context';
import {found} from '../siteRows';
import {usesOfLot} from './lots';

export type LotRow = typeof lots.$inferSelect;

/** Always in id order, so that two transactions cannot each wait for the other. */
export const lockLots = (tx: SiteContext, ids: string[]): Promise<LotRow[]> =>
  tx.db
    .select()
    .from(lots)
    .where(and(eq(lots.siteId, tx.site.id), inArray(lots.id, ids)))
    .orderBy(lots.id)
    .for('no key update');

export const lockLot = async (tx: SiteContext, id: string): Promise<LotRow> =>
  found(await lockLots(tx, [id]), 'lot');

/** Adds to a locked lot's stock, or takes from it. False if it holds too little. */
export const changeStock = async (
  tx: SiteContext,
  lotId: string,
  change: number,
): Promise<boolean> => {
  const remainingQty = sql`${lots.remainingQty} + ${change}`;
  const {rowCount} = await tx.db
    .update(lots)
    .set({remainingQty})
    .where(and(eq(lots.id, lotId), sql`${remainingQty} >= 0`));
  return rowCount === 1;
};

/** Takes a slip's lot out of the store. False if the slip no longer stands. */
export const withdrawLot = async (
  tx: SiteContext,
  lotId: string,
  slipDocId: string,
): Promise<boolean> => {
  const lot = await lockLot(tx, lotId);
  if (lot.voided || lot.slipDocId !== slipDocId) {
    return false;
  }
  const uses = await usesOfLot(tx, lotId);
  if (uses.length > 0) {
    throw refusal.lotInUse(uses.map(use => use.windrowName));
  }
  await tx.db
    .update(lots)
    .set({remainingQty: 0, voided: true})
    .where(eq(lots.id, lotId));
  return true;
};
