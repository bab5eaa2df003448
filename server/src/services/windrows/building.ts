import {eq} from 'drizzle-orm';
import {windrowName} from '../../../../domain/numbering';
import {quantityLabel} from '../../../../domain/quantities';
import {
  type NewWindrow,
  proposedVolume,
  takenFromLot,
  type Windrow,
} from '../../../../domain/windrows';
import {logEntries} from '../../db/schema/log';
import {compositionLines, windrows} from '../../db/schema/windrows';
import {transact} from '../../db/transact';
import {refusal} from '../../refusals';
import {type SiteContext, todayAtSite} from '../context';
import {advanceCounter} from '../counters';
import {getLot} from '../rawStore/lots';
import {changeStock, lockLots} from '../rawStore/stock';
import {type Saved, saveOnce} from '../saveOnce';
import {lockEmptyPlace} from '../site/places';
import {lockActiveWindrow} from './windrowRows';
import {getWindrow} from './windrows';

const drawFromLots = async (tx: SiteContext, lines: NewWindrow['lines']) => {
  const locked = await lockLots(
    tx,
    lines.map(line => line.rawLotId),
  );
  const draws = [];
  for (const [index, line] of lines.entries()) {
    const lot = locked.find(({id}) => id === line.rawLotId);
    if (!lot) {
      throw refusal.notFound('lot');
    }
    const field = `lines.${index}.qty`;
    const lotQty = takenFromLot(line, lot);
    if (lotQty === 0) {
      throw refusal.takesNothing(field);
    }
    if (!(await changeStock(tx, lot.id, -lotQty))) {
      // Read again: an earlier line may have drawn on the same lot.
      const {remainingQty} = await getLot(tx, lot.id);
      const left = quantityLabel(remainingQty, lot.unit);
      throw refusal.notEnoughStock(left, 'the lot', field);
    }
    draws.push({line, lot, lotQty});
  }
  return draws;
};

const build = async (
  tx: SiteContext,
  windrow: NewWindrow,
  fingerprint: string,
) => {
  const {id, placeId, builtAt} = windrow;
  const place = await lockEmptyPlace(tx, placeId);
  if (place.archived) {
    throw refusal.placeArchived();
  }
  const today = todayAtSite(tx);
  if (builtAt > today) {
    throw refusal.dayTooLate(today, 'builtAt');
  }
  const draws = await drawFromLots(tx, windrow.lines);
  await tx.db.insert(windrows).values({
    id,
    siteId: tx.site.id,
    placeId,
    name: windrowName(builtAt, await advanceCounter(tx, 'windrow', builtAt)),
    builtAt,
    volumeM3: windrow.volumeM3 ?? proposedVolume(draws),
    fingerprint,
  });
  await tx.db
    .insert(compositionLines)
    .values(draws.map(({line, lotQty}) => ({...line, lotQty, windrowId: id})));
};

export const buildWindrow = (
  context: SiteContext,
  windrow: NewWindrow,
): Promise<Saved<Windrow>> =>
  saveOnce(context, {
    table: windrows,
    request: windrow,
    save: async fingerprint => {
      await transact(context, tx => build(tx, windrow, fingerprint));
      return getWindrow(context, windrow.id);
    },
    load: () => getWindrow(context, windrow.id),
    nameOf: ({name}) => name,
  });

export const undoBuild = (context: SiteContext, id: string) =>
  transact(context, async tx => {
    await lockActiveWindrow(tx, id);
    if (await tx.db.$count(logEntries, eq(logEntries.windrowId, id))) {
      throw refusal.logNotEmpty();
    }
    const ofWindrow = eq(compositionLines.windrowId, id);
    const lines = await tx.db.select().from(compositionLines).where(ofWindrow);
    await lockLots(
      tx,
      lines.map(line => line.rawLotId),
    );
    for (const line of lines) {
      await changeStock(tx, line.rawLotId, line.lotQty);
    }
    await tx.db.delete(compositionLines).where(ofWindrow);
    await tx.db.delete(windrows).where(eq(windrows.id, id));
  });
