import {randomUUID} from 'node:crypto';
import {
  aColleague,
  aDeclaredBatch,
  aDraftBatch,
  anAdmin,
  aWindrow,
  declare,
} from '../support/builders';
import {idsOf, itemsAt, ok, statusesOf, times} from '../support/caller';
import {batchNow} from '../support/readBack';
import {refusalOf} from '../support/refusalOf';
import {declarationRequest, minutesAgo} from '../support/requests';
import {serverForTests} from '../support/testServer';

const server = serverForTests();
let admin;

beforeAll(async () => {
  admin = await anAdmin(server);
});

const close = (windrow, closing) =>
  admin.post(`/windrows/${windrow.id}/close`, closing);

const saveDraft = (batch, draft) => admin.put(`/batches/${batch.id}`, draft);

const postDeclaration = (batch, fields) =>
  admin.post(`/batches/${batch.id}/declare`, declarationRequest(fields));

describe('closing a windrow', () => {
  test('starts a draft batch of the finished weight', async () => {
    const windrow = await aWindrow(admin);

    const batch = await aDraftBatch(admin, {windrow, qtyT: 3.2});

    expect(batch).toMatchObject({
      status: 'draft',
      qtyT: 3.2,
      remainingT: 3.2,
      windrowIds: [windrow.id],
    });
  });

  test('frees the place for the next one', async () => {
    const windrow = await aWindrow(admin);
    await aDraftBatch(admin, {windrow});

    const next = await aWindrow(admin, {placeId: windrow.placeId});

    expect(next.placeName).toBe(windrow.placeName);
  });

  test('codes batches by year, month and the year’s running number', async () => {
    const [first, second] = [await aWindrow(admin), await aWindrow(admin)];
    server.setClock('2024-01-31T12:00:00+01:00');
    await aDraftBatch(admin, {windrow: first});
    server.setClock('2024-02-01T00:30:00+01:00');

    const {code} = await aDraftBatch(admin, {windrow: second});

    expect(code).toBe('2024-02-0002');
  });

  test('can add to a draft, with an exact sum', async () => {
    const draft = await aDraftBatch(admin, {qtyT: 0.1});

    const batch = await aDraftBatch(admin, {qtyT: 0.2, batchId: draft.id});

    expect(batch).toMatchObject({
      code: draft.code,
      remainingT: 0.3,
      windrows: [{qtyT: 0.1}, {qtyT: 0.2}],
    });
  });

  test('adds its weight once, however often it is sent', async () => {
    const windrow = await aWindrow(admin);
    const closing = {qtyT: 20, batchId: randomUUID()};

    const statuses = await statusesOf(times(3, () => close(windrow, closing)));

    expect(statuses).toEqual([200, 200, 201]);
    expect((await batchNow(admin, {id: closing.batchId})).qtyT).toBe(20);
  });

  test('cannot be done again with another weight', async () => {
    const windrow = await aWindrow(admin);
    const batch = await aDraftBatch(admin, {windrow, qtyT: 20});

    const refusal = await refusalOf(server, () =>
      close(windrow, {qtyT: 21, batchId: batch.id}),
    );

    expect(refusal).toMatchObject({status: 409, code: 'windrowClosed'});
  });
});

describe('a draft', () => {
  test('can be saved half filled, with a decimal comma', async () => {
    const draft = await aDraftBatch(admin);

    await ok(
      saveDraft(draft, {grainMm: '0–10', analysis: {ph: '7,5', saltGL: ''}}),
    );

    expect(await batchNow(admin, draft)).toMatchObject({
      status: 'draft',
      grainMm: '0–10',
      qualityClass: null,
      analysis: {ph: 7.5, saltGL: null},
    });
  });

  test('can be saved again as it was read', async () => {
    const saved = await ok(
      saveDraft(await aDraftBatch(admin), {analysis: {ph: '7,5'}}),
    );

    expect(await ok(saveDraft(saved, saved))).toEqual(saved);
  });

  test('refuses a value out of range', async () => {
    const draft = await aDraftBatch(admin);

    const refusal = await refusalOf(server, () =>
      saveDraft(draft, {analysis: {ph: 75}}),
    );

    expect(refusal).toMatchObject({status: 422, field: 'analysis.ph'});
  });
});

describe('declaring', () => {
  test('records the values, who and when', async () => {
    const officer = await aColleague(server, admin, 'quality');
    const draft = await aDraftBatch(admin);
    const declaredAt = minutesAgo(-60);
    server.setClock(declaredAt);

    expect(await declare(officer, draft)).toMatchObject({
      ...declarationRequest(),
      status: 'declared',
      declaredByName: 'Test quality',
      declaredAt,
    });
  });

  test.each([
    ['hygieneOk', {hygieneOk: false}],
    ['qualityClass', {qualityClass: ''}],
    ['analysis.saltGL', {analysis: {ph: 7.5}}],
  ])('needs %s', async (field, fields) => {
    const draft = await aDraftBatch(admin);

    const refusal = await refusalOf(server, () =>
      postDeclaration(draft, fields),
    );

    expect(refusal).toMatchObject({status: 422, field});
  });

  test('gives the first result when it is sent again', async () => {
    const declared = await aDeclaredBatch(admin);

    expect(await declare(admin, declared)).toEqual(declared);
  });
});

describe('a declared batch', () => {
  const locked = {status: 409, code: 'batchDeclared'};

  test('cannot be saved as a draft', async () => {
    const batch = await aDeclaredBatch(admin);

    const refusal = await refusalOf(server, () =>
      saveDraft(batch, {grainMm: '0–40'}),
    );

    expect(refusal).toMatchObject(locked);
  });

  test('cannot be declared with other values', async () => {
    const batch = await aDeclaredBatch(admin);

    const refusal = await refusalOf(server, () =>
      postDeclaration(batch, {grainMm: '0–40'}),
    );

    expect(refusal).toMatchObject(locked);
  });

  test('takes no further windrow', async () => {
    const batch = await aDeclaredBatch(admin);
    const windrow = await aWindrow(admin);

    const refusal = await refusalOf(server, () =>
      close(windrow, {qtyT: 1, batchId: batch.id}),
    );

    expect(refusal).toMatchObject(locked);
  });
});

describe('the compost store', () => {
  test('lists the newest batch first, page by page', async () => {
    const owner = await anAdmin(server);
    const older = await aDeclaredBatch(owner);
    const newer = await aDraftBatch(owner);

    expect(idsOf(await itemsAt(owner, '/batches?limit=1'))).toEqual([
      newer.id,
      older.id,
    ]);
  });

  test('can be narrowed to a status', async () => {
    const owner = await anAdmin(server);
    const draft = await aDraftBatch(owner);
    await aDeclaredBatch(owner);

    expect(idsOf(await itemsAt(owner, '/batches?status=draft'))).toEqual([
      draft.id,
    ]);
  });
});
