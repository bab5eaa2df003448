import {isDeepStrictEqual} from 'node:util';
import {eq} from 'drizzle-orm';
import {
  type Batch,
  type BatchDraft,
  type BatchSummary,
  type Declaration,
  declarationSchema,
  emptyAnalysis,
} from '../../../../domain/batches';
import {batchCode} from '../../../../domain/numbering';
import {exactSum} from '../../../../domain/quantities';
import {batches} from '../../db/schema/compostStore';
import {windrows} from '../../db/schema/windrows';
import {transact} from '../../db/transact';
import {refusal} from '../../refusals';
import {type SiteContext, todayAtSite} from '../context';
import {advanceCounter} from '../counters';
import {lockSite} from '../site/sites';
import {getBatch, lockBatch, sourceWindrowsOf} from './batches';

const checkIsDraft = ({status, code}: BatchSummary) => {
  if (status !== 'draft') {
    throw refusal.batchDeclared(code);
  }
};

const startDraft = async (tx: SiteContext, id: string) => {
  const today = todayAtSite(tx);
  await tx.db.insert(batches).values({
    id,
    siteId: tx.site.id,
    code: batchCode(today, await advanceCounter(tx, 'batch', today)),
    qtyT: 0,
    remainingT: 0,
    analysis: emptyAnalysis,
  });
};

/** Adds a closed windrow's compost to a draft. An unknown id starts a new one. */
export const addToDraft = async (
  tx: SiteContext,
  id: string,
  addedT: number,
) => {
  // One closing at a time, or two could each start the same draft.
  await lockSite(tx);
  if ((await tx.db.$count(batches, eq(batches.id, id))) === 0) {
    await startDraft(tx, id);
  }
  const batch = await lockBatch(tx, id);
  checkIsDraft(batch);
  const qtyT = exactSum([batch.qtyT, addedT]);
  await tx.db
    .update(batches)
    .set({qtyT, remainingT: qtyT})
    .where(eq(batches.id, id));
};

export const saveDraft = (
  context: SiteContext,
  id: string,
  draft: BatchDraft,
): Promise<Batch> =>
  transact(context, async tx => {
    checkIsDraft(await lockBatch(tx, id));
    await tx.db.update(batches).set(draft).where(eq(batches.id, id));
    return getBatch(tx, id);
  });

const freezeHygiene = async (tx: SiteContext, batchId: string) => {
  // Locked first, so that no entry is added or struck out while they are counted.
  await tx.db
    .select({id: windrows.id})
    .from(windrows)
    .where(eq(windrows.batchId, batchId))
    .for('update');
  for (const {id, hygiene} of await sourceWindrowsOf(tx, batchId)) {
    await tx.db
      .update(windrows)
      .set({frozenHygiene: hygiene})
      .where(eq(windrows.id, id));
  }
};

const isDeclaredAs = (batch: BatchSummary, declaration: Declaration) =>
  batch.status !== 'draft' &&
  isDeepStrictEqual(declarationSchema.parse(batch), declaration);

/** Sending the same declaration again is a repeat, and changes nothing. */
export const declareBatch = (
  context: SiteContext,
  id: string,
  declaration: Declaration,
): Promise<Batch> =>
  transact(context, async tx => {
    const batch = await lockBatch(tx, id);
    if (!isDeclaredAs(batch, declaration)) {
      checkIsDraft(batch);
      await freezeHygiene(tx, id);
      await tx.db
        .update(batches)
        .set({
          ...declaration,
          declaredAt: tx.now().toISOString(),
          declaredBy: tx.user.id,
        })
        .where(eq(batches.id, id));
    }
    return getBatch(tx, id);
  });
