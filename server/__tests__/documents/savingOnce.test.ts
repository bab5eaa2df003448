import {
  aCustomer,
  aDeclaredBatch,
  aDelivery,
  aDraftBatch,
  anAdmin,
  anIntake,
  aPlace,
  aSupplier,
  aTurn,
  aWindrow,
} from '../support/builders';
import {itemsAt, ok, statusesOf, times} from '../support/caller';
import {pdfText} from '../support/pdfText';
import {fileOf} from '../support/readBack';
import {refusalOf} from '../support/refusalOf';
import {
  correctionRequest,
  deliveryRequest,
  intakeRequest,
  lineFrom,
  minutesAgo,
  reading,
  readingSetRequest,
  waterRequest,
  windrowRequest,
} from '../support/requests';
import {serverForTests} from '../support/testServer';

const server = serverForTests();
let admin;

beforeAll(async () => {
  admin = await anAdmin(server);
});

// Each gives a request, and a change that makes it another one under the same id.
const saves = {
  'an intake': async () => ({
    path: '/intakes',
    request: intakeRequest({supplierId: (await aSupplier(admin)).id}),
    change: {grossT: 20},
    savedAs: /IN-\d{4}-\d{4}$/,
  }),
  'a correction': async () => {
    const {lot} = await anIntake(admin);
    return {
      path: `/intakes/${lot.id}/correct`,
      request: correctionRequest(lot),
      change: {grossT: 20},
      savedAs: /IN-\d{4}-\d{4}$/,
    };
  },
  'a build that empties its lot': async () => {
    const {lot} = await anIntake(admin);
    const place = await aPlace(admin);
    return {
      path: '/windrows',
      request: windrowRequest({placeId: place.id, lines: [lineFrom(lot, 8)]}),
      change: {volumeM3: 99},
      savedAs: /W-\d{4}-\d{3}$/,
    };
  },
  'a reading set': async () => ({
    path: `/windrows/${(await aWindrow(admin)).id}/readings`,
    request: readingSetRequest(),
    change: {readings: [reading({tempC: 78})]},
    savedAs: /the reading entry of \d/,
  }),
  'a watering': async () => ({
    path: `/windrows/${(await aWindrow(admin)).id}/care`,
    request: waterRequest(),
    change: {litres: 501},
    savedAs: /the water entry of \d/,
  }),
  'a delivery that empties its batch': async () => {
    const batch = await aDeclaredBatch(admin, {qtyT: 5});
    const customer = await aCustomer(admin);
    return {
      path: '/deliveries',
      request: deliveryRequest({
        batchId: batch.id,
        customerId: customer.id,
        qtyT: 5,
      }),
      change: {qtyT: 4},
      savedAs: /DL-\d{4}-\d{4}$/,
    };
  },
};

describe.each(Object.entries(saves))('%s', (_name, arrange) => {
  test('sent again gives the first result', async () => {
    const {path, request} = await arrange();
    const first = await admin.post(path, request);

    const second = await admin.post(path, request);

    expect([first.status, second.status]).toEqual([201, 200]);
    expect(second.body).toEqual(first.body);
  });

  test('sent five times at once is saved once', async () => {
    const {path, request} = await arrange();

    const statuses = await statusesOf(
      times(5, () => admin.post(path, request)),
    );

    expect(statuses).toEqual([200, 200, 200, 200, 201]);
  });

  test('sent again with other content is refused, naming what was saved', async () => {
    const {path, request, change, savedAs} = await arrange();
    await ok(admin.post(path, request));

    const refusal = await refusalOf(server, () =>
      admin.post(path, {...request, ...change}),
    );

    expect(refusal).toMatchObject({
      status: 409,
      code: 'alreadySaved',
      message: expect.stringMatching(savedAs),
    });
  });
});

test('a delivery saved again after a lost reply leaves 15 t and one slip that opens', async () => {
  const {delivery} = await aDelivery(admin, {qtyT: 5});

  const {batch, documents} = await aDelivery(admin, delivery);

  expect(batch.remainingT).toBe(15);
  expect(await itemsAt(admin, `/batches/${batch.id}/deliveries`)).toEqual([
    delivery,
  ]);
  expect(await pdfText(await fileOf(admin, documents[0]))).toContain(
    delivery.slipNumber,
  );
});

test('the same values typed another way are a repeat', async () => {
  const {path, request} = await saves['an intake']();
  await ok(admin.post(path, request));

  const {status} = await admin.post(path, {
    plate: '',
    ...request,
    grossT: '12,4',
  });

  expect(status).toBe(200);
});

test('an entry is still a repeat when its windrow would now refuse it', async () => {
  const windrow = await aWindrow(admin);
  const turn = await aTurn(admin, windrow, {at: minutesAgo(-5)});
  await aDraftBatch(admin, {windrow});

  expect(await aTurn(admin, windrow, turn)).toEqual(turn);
});

test('an entry’s id cannot be used for a second windrow', async () => {
  const turn = await aTurn(admin, await aWindrow(admin));
  const other = await aWindrow(admin);

  const refusal = await refusalOf(server, () =>
    admin.post(`/windrows/${other.id}/care`, turn),
  );

  expect(refusal.code).toBe('alreadySaved');
});

test('an intake under a delivery’s id is refused, naming that slip', async () => {
  const {delivery} = await aDelivery(admin);
  const {path, request} = await saves['an intake']();

  const refusal = await refusalOf(server, () =>
    admin.post(path, {...request, id: delivery.id}),
  );

  expect(refusal.message).toContain(delivery.slipNumber);
});

test('a delivery under an intake’s id is refused, naming that slip', async () => {
  const {document} = await anIntake(admin);
  const {path, request} = await saves['a delivery that empties its batch']();

  const refusal = await refusalOf(server, () =>
    admin.post(path, {...request, id: document.id}),
  );

  expect(refusal.message).toContain(document.number);
});
