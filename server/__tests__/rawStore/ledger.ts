import {randomUUID} from 'node:crypto';
import {
  aCustomer,
  anIntake,
  aPlace,
  aSupplier,
  declare,
} from '../support/builders';
import {batchNow, stockOf} from '../support/readBack';
import {
  correctionRequest,
  deliveryRequest,
  lineFrom,
  windrowRequest,
} from '../support/requests';

const inTonnes = kg => kg / 1000;

const kgOf = records => records.reduce((total, {kg}) => total + kg, 0);

/**
 * Works on a site and keeps books of its own, in whole kilograms. Each step
 * takes a record from the books and a weight, and checks that the server
 * accepts it exactly when the books say it should.
 */
export const openLedger = async admin => {
  const supplierId = (await aSupplier(admin)).id;
  const customerId = (await aCustomer(admin)).id;
  const [lots, windrows, batches, deliveries] = [[], [], [], []];

  const usedKg = lot =>
    kgOf(windrows.filter(windrow => windrow.lot === lot && !windrow.undone));
  const leftInLot = lot => (lot.voided ? 0 : lot.kg - usedKg(lot));
  const leftInBatch = batch =>
    batch.kg -
    kgOf(
      deliveries.filter(
        delivery => delivery.batch === batch && !delivery.voided,
      ),
    );

  const weighing = kg => ({
    supplierId,
    grossT: inTonnes(kg + 4400),
    tareT: 4.4,
  });

  const post = async (path, request, isAllowed) => {
    const {status} = await admin.post(path, request);
    expect(isAllowed ? [200, 201, 204] : [404, 409]).toContain(status);
    return isAllowed;
  };
  const postVoid = (id, isAllowed) =>
    post(`/documents/${id}/void`, {reason: randomUUID()}, isAllowed);

  const takeIn = async kg => {
    const {lot} = await anIntake(admin, weighing(kg));
    lots.push({id: lot.id, slipId: lot.slipDocId, kg});
  };

  const correct = async (lot, kg) => {
    const request = correctionRequest(lot, weighing(kg));
    const isAllowed = !lot.voided && kg >= usedKg(lot);
    if (await post(`/intakes/${lot.id}/correct`, request, isAllowed)) {
      Object.assign(lot, {slipId: request.id, kg});
    }
  };

  const voidIntake = async lot => {
    if (await postVoid(lot.slipId, !lot.voided && usedKg(lot) === 0)) {
      lot.voided = true;
    }
  };

  const build = async (lot, kg) => {
    const placeId = (await aPlace(admin)).id;
    const request = windrowRequest({
      placeId,
      lines: [lineFrom(lot, inTonnes(kg))],
    });
    if (await post('/windrows', request, kg <= leftInLot(lot))) {
      windrows.push({id: request.id, lot, kg, stands: true});
    }
  };

  const undo = async windrow => {
    if (await post(`/windrows/${windrow.id}/undo`, {}, windrow.stands)) {
      Object.assign(windrow, {stands: false, undone: true});
    }
  };

  const closeAndDeclare = async (windrow, kg) => {
    const batch = {id: randomUUID(), kg};
    const closing = {batchId: batch.id, qtyT: inTonnes(kg)};
    if (await post(`/windrows/${windrow.id}/close`, closing, windrow.stands)) {
      await declare(admin, batch);
      windrow.stands = false;
      batches.push(batch);
    }
  };

  const deliver = async (batch, kg) => {
    const request = deliveryRequest({
      batchId: batch.id,
      customerId,
      qtyT: inTonnes(kg),
    });
    if (await post('/deliveries', request, kg <= leftInBatch(batch))) {
      deliveries.push({id: request.id, batch, kg});
    }
  };

  const voidDelivery = async delivery => {
    if (await postVoid(delivery.id, !delivery.voided)) {
      delivery.voided = true;
    }
  };

  // One record of each kind, so that every step is possible from the start.
  await takeIn(9000);
  await build(lots[0], 3000);
  await closeAndDeclare(windrows[0], 9000);
  await deliver(batches[0], 3000);

  return {
    /** Every step that could be tried now, as a function of a weight. */
    possibleSteps: () => {
      const on = (records, ...steps) =>
        records.flatMap(record => steps.map(step => kg => step(record, kg)));
      return [
        takeIn,
        ...on(lots, build, correct, voidIntake),
        ...on(windrows, closeAndDeclare, undo),
        ...on(batches, deliver),
        ...on(deliveries, voidDelivery),
      ];
    },
    bookedStock: () =>
      [...lots.map(leftInLot), ...batches.map(leftInBatch)].map(inTonnes),
    serverStock: () =>
      Promise.all([
        ...lots.map(lot => stockOf(admin, lot)),
        ...batches.map(
          async batch => (await batchNow(admin, batch)).remainingT,
        ),
      ]),
  };
};
