import {randomUUID} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';
import {
  aDelivery,
  anAdmin,
  anIntake,
  aPlace,
  aWindrow,
} from '../support/builders';
import {statusesOf, times} from '../support/caller';
import {batchNow, stockOf} from '../support/readBack';
import {deliveryRequest, lineFrom, windrowRequest} from '../support/requests';
import {serverForTests} from '../support/testServer';

const server = serverForTests();
let admin;

beforeAll(async () => {
  admin = await anAdmin(server);
});

const postBuild = (place, lines) =>
  admin.post('/windrows', windrowRequest({placeId: place.id, lines}));

const postVoid = (document, reason = 'Entered twice') =>
  admin.post(`/documents/${document.id}/void`, {reason});

const postDelivery = ({batchId, customerId}) =>
  admin.post('/deliveries', deliveryRequest({batchId, customerId, qtyT: 5}));

const somePlaces = count => Promise.all(times(count, () => aPlace(admin)));

const countWaiting = async () => {
  const {rowCount} = await server.resources.pool.query(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount;
};

/** Holds a row until the requests queue for it in this order. Gives their statuses, in that order. */
const raceFor = async (table, {id}, sends) => {
  const holder = await server.resources.pool.connect();
  await holder.query('begin');
  await holder.query(`select from ${table} where id = $1 for update`, [id]);
  const replies = [];
  for (const send of sends) {
    replies.push(send());
    while ((await countWaiting()) < replies.length) {
      await setTimeout(5);
    }
  }
  await holder.query('commit');
  holder.release();
  return (await Promise.all(replies)).map(reply => reply.status);
};

describe('racing for a lot', () => {
  test('lets one of six builds of 5 t through from 8 t', async () => {
    const {lot} = await anIntake(admin);
    const places = await somePlaces(6);

    const statuses = await statusesOf(
      places.map(place => postBuild(place, [lineFrom(lot, 5)])),
    );

    expect(statuses).toEqual([201, 409, 409, 409, 409, 409]);
    expect(await stockOf(admin, lot)).toBe(3);
  });

  test('does not deadlock builds that list two lots in opposite order', async () => {
    const one = lineFrom((await anIntake(admin)).lot, 1);
    const other = lineFrom((await anIntake(admin)).lot, 1);
    const places = await somePlaces(8);

    const statuses = await statusesOf(
      places.map((place, index) =>
        postBuild(place, index % 2 ? [one, other] : [other, one]),
      ),
    );

    expect(statuses).toEqual(times(8, () => 201));
  });

  test('refuses a void that comes just after a build', async () => {
    const {lot, document} = await anIntake(admin);
    const place = await aPlace(admin);

    const statuses = await raceFor('lots', lot, [
      () => postBuild(place, [lineFrom(lot, 5)]),
      () => postVoid(document),
    ]);

    expect(statuses).toEqual([201, 409]);
  });

  test('refuses a build that comes just after a void', async () => {
    const {lot, document} = await anIntake(admin);
    const place = await aPlace(admin);

    const statuses = await raceFor('lots', lot, [
      () => postVoid(document),
      () => postBuild(place, [lineFrom(lot, 5)]),
    ]);

    expect(statuses).toEqual([200, 409]);
  });

  test('returns an undone build’s stock once', async () => {
    const {lot} = await anIntake(admin);
    await aWindrow(admin, {lines: [lineFrom(lot, 6)]});
    const {id} = await aWindrow(admin, {lines: [lineFrom(lot, 2)]});

    await Promise.all(times(3, () => admin.post(`/windrows/${id}/undo`)));

    expect(await stockOf(admin, lot)).toBe(2);
  });
});

test('racing for a place puts one windrow on it', async () => {
  const {lot} = await anIntake(admin);
  const place = await aPlace(admin);

  const statuses = await statusesOf(
    times(4, () => postBuild(place, [lineFrom(lot, 1)])),
  );

  expect(statuses).toEqual([201, 409, 409, 409]);
  expect(await stockOf(admin, lot)).toBe(7);
});

describe('racing for a batch', () => {
  test('gathers every windrow that is closed into the same new draft', async () => {
    const windrows = await Promise.all(times(4, () => aWindrow(admin)));
    const closing = {batchId: randomUUID(), qtyT: 2.5};

    const statuses = await statusesOf(
      windrows.map(({id}) => admin.post(`/windrows/${id}/close`, closing)),
    );

    expect(statuses).toEqual([201, 201, 201, 201]);
    expect((await batchNow(admin, {id: closing.batchId})).qtyT).toBe(10);
  });

  test('lets three of six deliveries of 5 t through from 15 t', async () => {
    const {delivery, batch} = await aDelivery(admin);

    const statuses = await statusesOf(times(6, () => postDelivery(delivery)));

    expect(statuses).toEqual([201, 201, 201, 409, 409, 409]);
    expect((await batchNow(admin, batch)).remainingT).toBe(0);
  });

  test('returns a delivery once when its slip and data sheet are voided together', async () => {
    const {batch} = await aDelivery(admin);
    const [slip, sheet] = (await aDelivery(admin, {batchId: batch.id}))
      .documents;

    const statuses = await raceFor('batches', batch, [
      () => postVoid(slip, 'One reason'),
      () => postVoid(sheet, 'Another'),
    ]);

    expect(statuses).toEqual([200, 409]);
    expect((await batchNow(admin, batch)).remainingT).toBe(15);
  });

  test('lets a delivery have what a void has just returned', async () => {
    const {batch, delivery, documents} = await aDelivery(admin, {qtyT: 20});

    await raceFor('batches', batch, [
      () => postVoid(documents[0]),
      () => postDelivery(delivery),
    ]);

    expect((await batchNow(admin, batch)).remainingT).toBe(15);
  });

  test('does not deadlock a repeated delivery with its own void', async () => {
    const {batch, delivery, documents} = await aDelivery(admin);

    const statuses = await raceFor('batches', batch, [
      () => admin.post('/deliveries', delivery),
      () => postVoid(documents[0]),
    ]);

    expect(statuses).toEqual([200, 200]);
  });
});
