import {eq} from 'drizzle-orm';
import type {Batch, Closing} from '../../../../domain/batches';
import type {StageChange, Windrow} from '../../../../domain/windrows';
import {windrows} from '../../db/schema/windrows';
import {transact} from '../../db/transact';
import {refusal} from '../../refusals';
import {getBatch} from '../compostStore/batches';
import {addToDraft} from '../compostStore/drafts';
import {type SiteContext, todayAtSite} from '../context';
import type {Saved} from '../saveOnce';
import {lockActiveWindrow, lockWindrow} from './windrowRows';
import {getWindrow} from './windrows';

export const setStage = async (
  context: SiteContext,
  id: string,
  {stage, volumeM3}: StageChange,
): Promise<Windrow> => {
  await transact(context, async tx => {
    await lockActiveWindrow(tx, id);
    await tx.db
      .update(windrows)
      .set({stage, volumeM3: volumeM3 ?? undefined})
      .where(eq(windrows.id, id));
  });
  return getWindrow(context, id);
};

/** A windrow closes once, so closing it the same way again is a repeat. */
export const closeWindrow = async (
  context: SiteContext,
  id: string,
  {batchId, qtyT}: Closing,
): Promise<Saved<Batch>> => {
  const {isRepeat} = await transact(context, async tx => {
    const windrow = await lockWindrow(tx, id);
    if (windrow.batchId === batchId && windrow.compostT === qtyT) {
      return {isRepeat: true};
    }
    if (windrow.closedAt) {
      throw refusal.windrowClosed(windrow.name);
    }
    await addToDraft(tx, batchId, qtyT);
    await tx.db
      .update(windrows)
      .set({
        stage: 'closed',
        closedAt: todayAtSite(tx),
        closingTime: tx.now().toISOString(),
        batchId,
        compostT: qtyT,
      })
      .where(eq(windrows.id, id));
    return {isRepeat: false};
  });
  return {result: await getBatch(context, batchId), isRepeat};
};
