import type {Declaration} from '../../domain/batches';
import {issueDelivery} from '../../server/src/services/compostStore/delivering';
import {declareBatch} from '../../server/src/services/compostStore/drafts';
import {voidDocument} from '../../server/src/services/documents/voiding';
import {type Dice, rounded} from './dice';
import {declarationDays, deliveryPlans} from './plan';
import {sampleId} from './sampleId';
import type {Workday} from './workdays';

const declarationFrom = ({between}: Dice): Declaration => ({
  grainMm: '0–15',
  qualityClass: 'Finished compost',
  analysis: {
    ph: rounded(between(7.3, 8.2), 1),
    saltGL: rounded(between(2.5, 4.5), 1),
    omPct: rounded(between(34, 42), 1),
    nPct: rounded(between(1.2, 1.6), 2),
    pPct: rounded(between(0.25, 0.4), 2),
    kPct: rounded(between(0.9, 1.2), 2),
    dmPct: rounded(between(58, 66), 1),
  },
  hygieneOk: true,
});

export const declareBatches = async (day: Workday, dice: Dice) => {
  for (const {batch} of declarationDays.filter(({on}) => on === day.number)) {
    const id = sampleId('batch', batch);
    await declareBatch(day.nextJob('quality'), id, declarationFrom(dice));
  }
};

export const deliverCompost = async (day: Workday) => {
  for (const plan of deliveryPlans.filter(({on}) => on === day.number)) {
    const {result} = await issueDelivery(day.nextJob('quality'), {
      id: sampleId('delivery', plan.on, plan.customer),
      batchId: sampleId('batch', plan.batch),
      customerId: sampleId('customer', plan.customer),
      qtyT: plan.qtyT,
      at: day.date,
    });
    if (plan.voidReason) {
      const {slipDocId} = result.delivery;
      await voidDocument(day.nextJob('admin'), slipDocId, plan.voidReason);
    }
  }
};
