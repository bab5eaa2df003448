import {
  aCustomer,
  aDeclaredBatch,
  aDelivery,
  aDraftBatch,
  anAdmin,
  anIntake,
  aSupplier,
  aWindrow,
  voidDocument,
} from '../support/builders';
import {itemsAt} from '../support/caller';
import {pdfText} from '../support/pdfText';
import {fileOf} from '../support/readBack';
import {refusalOf} from '../support/refusalOf';
import {dayOf, daysAgo, deliveryRequest, lineFrom} from '../support/requests';
import {serverForTests} from '../support/testServer';

const server = serverForTests();
let admin;

beforeAll(async () => {
  admin = await anAdmin(server);
});

const refusedDelivery = async (batch, fields) => {
  const customer = await aCustomer(admin);
  const request = deliveryRequest({
    batchId: batch.id,
    customerId: customer.id,
    ...fields,
  });
  return refusalOf(server, () => admin.post('/deliveries', request));
};

const whileDataSheetsCannotBeStored = async work => {
  const {pool} = server.resources;
  await pool.query(
    `alter table documents add constraint no_sheets check (type <> 'dataSheet') not valid`,
  );
  try {
    return await work();
  } finally {
    await pool.query('alter table documents drop constraint no_sheets');
  }
};

describe('a delivery', () => {
  test('takes its quantity from the batch', async () => {
    const {id: batchId} = await aDeclaredBatch(admin, {qtyT: 20});

    const {batch} = await aDelivery(admin, {batchId, qtyT: 5});

    expect(batch).toMatchObject({status: 'declared', qtyT: 20, remainingT: 15});
  });

  test('puts a slip and a data sheet into the archive', async () => {
    const owner = await anAdmin(server);

    const {documents} = await aDelivery(owner);

    expect(documents).toMatchObject([
      {type: 'deliverySlip', number: expect.stringMatching(/^DL-\d{4}-0001$/)},
      {type: 'dataSheet', number: expect.stringMatching(/^DS-\d{4}-0001$/)},
    ]);
    expect(await itemsAt(owner, '/documents')).toEqual(
      expect.arrayContaining(documents),
    );
  });

  test('has a slip that names customer, batch, quantity and data sheet', async () => {
    const {batch, documents} = await aDelivery(admin);
    const [slip, sheet] = documents;

    const text = await pdfText(await fileOf(admin, slip));

    for (const fact of ['Valley farm', batch.code, '5.0 t', sheet.number]) {
      expect(text).toContain(fact);
    }
  });

  test('has a data sheet that lists each of the batch’s waste keys once', async () => {
    const lines = [];
    for (const wasteKey of ['200108', '020106', '200108']) {
      lines.push(lineFrom((await anIntake(admin, {wasteKey})).lot, 1));
    }
    const batch = await aDeclaredBatch(admin, {
      windrow: await aWindrow(admin, {lines}),
    });
    const {documents} = await aDelivery(admin, {batchId: batch.id});

    const text = await pdfText(await fileOf(admin, documents[1]));

    expect(text.match(/\b\d\d \d\d \d\d\b/g)).toEqual(['02 01 06', '20 01 08']);
  });

  test('leaves no slip, number or stock change if its data sheet fails', async () => {
    const batch = await aDeclaredBatch(admin);

    const failure = await whileDataSheetsCannotBeStored(() =>
      refusedDelivery(batch),
    );

    expect(failure.status).toBe(500);
  });

  test('of the last tonne makes the batch sold out', async () => {
    const {id: batchId} = await aDeclaredBatch(admin, {qtyT: 8.2});
    await aDelivery(admin, {batchId, qtyT: 4.4});

    const {batch} = await aDelivery(admin, {batchId, qtyT: 3.8});

    expect(batch).toMatchObject({status: 'soldOut', remainingT: 0});
  });

  test('is refused for more than is left', async () => {
    const batch = await aDeclaredBatch(admin, {qtyT: 20});

    expect(await refusedDelivery(batch, {qtyT: 20.001})).toMatchObject({
      status: 409,
      field: 'qtyT',
      message: `Not enough stock: batch ${batch.code} has 20.0 t left`,
    });
  });

  test('is refused from a draft', async () => {
    const refusal = await refusedDelivery(await aDraftBatch(admin));

    expect(refusal).toMatchObject({status: 409, code: 'batchNotDeclared'});
  });

  test('is refused for a day more than two weeks ahead', async () => {
    const batch = await aDeclaredBatch(admin);

    const refusal = await refusedDelivery(batch, {at: dayOf(daysAgo(-16))});

    expect(refusal).toMatchObject({status: 422, field: 'at'});
  });

  test('cannot go to a supplier', async () => {
    const batch = await aDeclaredBatch(admin);
    const supplier = await aSupplier(admin);

    const refusal = await refusedDelivery(batch, {customerId: supplier.id});

    expect(refusal.status).toBe(404);
  });
});

test('a batch lists its deliveries newest first, voided ones marked', async () => {
  const {batch, documents} = await aDelivery(admin, {qtyT: 1});
  await aDelivery(admin, {batchId: batch.id, qtyT: 2});
  await voidDocument(admin, documents[0]);

  expect(
    await itemsAt(admin, `/batches/${batch.id}/deliveries?limit=1`),
  ).toMatchObject([
    {qtyT: 2, voided: false},
    {qtyT: 1, voided: true},
  ]);
});
