import {
  aDeclaredBatch,
  aDelivery,
  aDraftBatch,
  anAdmin,
  anIntake,
  aTemperature,
  aTurn,
  aWatering,
  aWindrow,
  strike,
} from '../support/builders';
import {ok} from '../support/caller';
import {pdfText} from '../support/pdfText';
import {
  batchNow,
  documentNow,
  logOf,
  lotNow,
  numbersListed,
  windrowNow,
} from '../support/readBack';
import {daysAgo, lineFrom} from '../support/requests';
import {serverForTests} from '../support/testServer';

const server = serverForTests();
let admin;
let chain;
let unrelated;

/** One load, all the way to a customer. */
const aChain = async () => {
  const {lot, document: intakeSlip} = await anIntake(admin);
  const windrow = await aWindrow(admin, {
    lines: [lineFrom(lot, 2), lineFrom(lot, 3)],
  });
  await aTemperature(admin, windrow, 66.6, daysAgo(3));
  await aWatering(admin, windrow, {at: daysAgo(2), source: 'North well'});
  await strike(
    admin,
    await aTurn(admin, windrow, {at: daysAgo(1)}),
    'Never turned',
  );
  const batch = await aDeclaredBatch(admin, {windrow});
  const {delivery, documents} = await aDelivery(admin, {batchId: batch.id});
  return {
    lot,
    intakeSlip,
    windrow,
    batch,
    delivery,
    deliverySlip: documents[0],
  };
};

beforeAll(async () => {
  admin = await anAdmin(server);
  chain = await aChain();
  unrelated = await aChain();
});

describe('tracing back', () => {
  test('leads from a delivery slip to the intake slip', async () => {
    const {deliveryId} = await documentNow(admin, chain.deliverySlip);
    const {batchId} = await ok(admin.get(`/deliveries/${deliveryId}`));
    const {windrows} = await batchNow(admin, {id: batchId});
    const {lines} = await windrowNow(admin, windrows[0]);
    const {slipDocId} = await lotNow(admin, {id: lines[0].rawLotId});

    expect(slipDocId).toBe(chain.intakeSlip.id);
  });

  test('opens a closed windrow, with its batch and its log', async () => {
    expect(await windrowNow(admin, chain.windrow)).toMatchObject({
      stage: 'closed',
      batchCode: chain.batch.code,
      logLocked: true,
    });
    expect(await logOf(admin, chain.windrow)).toHaveLength(3);
  });
});

describe('tracing forward', () => {
  test('leads from a lot to the customers who got it', async () => {
    expect(await lotNow(admin, chain.lot)).toMatchObject({
      uses: [{windrowId: chain.windrow.id, qty: 5, batchId: chain.batch.id}],
      deliveries: [chain.delivery],
    });
  });

  test('ends at a windrow that still stands', async () => {
    const {lot} = await anIntake(admin);
    await aWindrow(admin, {lines: [lineFrom(lot, 1)]});

    expect(await lotNow(admin, lot)).toMatchObject({
      uses: [{stage: 'intensive', batchId: null}],
      deliveries: [],
    });
  });
});

describe('a batch record', () => {
  const recordOf = batch => admin.get(`/batches/${batch.id}/record`);
  let text;

  beforeAll(async () => {
    text = await pdfText(await ok(recordOf(chain.batch)));
  });

  test.each([
    ['intake slips', ({intakeSlip}) => intakeSlip.number],
    ['windrows', ({windrow}) => windrow.name],
    ['deliveries', ({deliverySlip}) => deliverySlip.number],
  ])('names the batch’s own %s and no others', (_what, nameIn) => {
    expect(text).toContain(nameIn(chain));
    expect(text).not.toContain(nameIn(unrelated));
  });

  test.each([
    ['the supplier', 'Town gardens'],
    ['the readings', '66.6'],
    ['the water', 'North well'],
    ['why an entry was struck out', 'Never turned'],
    ['the hygiene result', 'The records do not meet this profile'],
    ['the declaration', 'Finished compost'],
  ])('holds %s', (_what, words) => {
    expect(text).toContain(words);
  });

  test('is a file named after the batch, for a draft too', async () => {
    const draft = await aDraftBatch(admin);

    const {headers} = await recordOf(draft);

    expect(headers.get('content-disposition')).toContain(
      `Batch-record-${draft.code}.pdf`,
    );
  });

  test('adds nothing to the archive', async () => {
    const before = await numbersListed(admin);

    await ok(recordOf(chain.batch));

    expect(await numbersListed(admin)).toEqual(before);
  });
});
