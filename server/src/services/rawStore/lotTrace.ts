import type {LotTrace} from '../../../../domain/lots';
import {deliveriesOf} from '../compostStore/deliveries';
import type {SiteContext} from '../context';
import {getLot, usesOfLot} from './lots';

/** Follows a lot forward, through its windrows and batches, to the customers who got it. */
export const traceLot = async (
  context: SiteContext,
  id: string,
): Promise<LotTrace> => {
  const lot = await getLot(context, id);
  const uses = await usesOfLot(context, id);
  const batchIds = uses.flatMap(use => use.batchId ?? []);
  return {...lot, uses, deliveries: await deliveriesOf(context, batchIds)};
};
