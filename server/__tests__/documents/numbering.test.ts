import {randomUUID} from 'node:crypto';
import {startServerProcess} from '../../../dev/serverProcess';
import {
  aCorrection,
  aDelivery,
  anAdmin,
  anIntake,
  aSupplier,
  voidDocument,
} from '../support/builders';
import {callerAt, statusesOf, times} from '../support/caller';
import {numbersListed} from '../support/readBack';
import {intakeRequest} from '../support/requests';
import {serverForTests} from '../support/testServer';

const server = serverForTests();
let admin;
let supplierId;

beforeEach(async () => {
  admin = await anAdmin(server);
  supplierId = (await aSupplier(admin)).id;
});

const postIntake = (caller, fields) =>
  caller.post('/intakes', intakeRequest({supplierId, ...fields}));

/** The running numbers in the archive, in order of issue. */
const runningNumbers = async () =>
  (await numbersListed(admin))
    .map(number => Number(number.split('-')[2]))
    .reverse();

const oneTo = last => times(last, index => index + 1);

describe('document numbers', () => {
  test('run separately for each site', async () => {
    await anIntake(await anAdmin(server));

    await anIntake(admin);

    expect(await runningNumbers()).toEqual([1]);
  });

  test('start again at the site’s New Year, while it is still the old one in UTC', async () => {
    server.setClock('2025-12-31T23:30:00+01:00');
    await anIntake(admin, {receivedAt: '2025-12-31'});
    server.setClock('2026-01-01T00:30:00+01:00');

    const {lot} = await anIntake(admin, {receivedAt: '2026-01-01'});

    expect(lot).toMatchObject({
      receivedAt: '2026-01-01',
      slipNumber: 'IN-2026-0001',
    });
  });

  test('go by the moment of issue, not by the date typed', async () => {
    server.setClock('2026-01-02T08:00:00+01:00');

    const {document} = await anIntake(admin, {receivedAt: '2025-12-30'});

    expect(document.number).toBe('IN-2026-0001');
  });

  test('have no gap when a year’s first ten intakes come at once and one is refused', async () => {
    server.setClock('2026-01-01T00:30:00+01:00');
    const wasteKeys = times(10, index => (index === 4 ? '999999' : '200201'));

    await Promise.all(
      wasteKeys.map(wasteKey =>
        postIntake(admin, {wasteKey, receivedAt: '2026-01-01'}),
      ),
    );

    expect(await runningNumbers()).toEqual(oneTo(9));
  });

  test('are not used again after a void', async () => {
    await voidDocument(admin, (await anIntake(admin)).document);

    await anIntake(admin);

    expect(await runningNumbers()).toEqual([1, 2]);
  });

  test('are not used up by a correction that is sent twice', async () => {
    const {lot} = await anIntake(admin);
    const {document} = await aCorrection(admin, lot);
    await aCorrection(admin, lot, {id: document.id});

    await anIntake(admin);

    expect(await runningNumbers()).toEqual([1, 2, 3]);
  });
});

describe('over two server processes', () => {
  let processes = [];

  beforeAll(async () => {
    processes = await Promise.all(
      times(2, () => startServerProcess(server.database.url)),
    );
  });

  afterAll(() => Promise.all(processes.map(({stop}) => stop())));

  test('200 intakes at once, some refused, leave no gap or repeat', async () => {
    // Another site's document id is refused only after a number has been drawn.
    const {delivery} = await aDelivery(await anAdmin(server));
    const faults = [
      {wasteKey: '999999'},
      {supplierId: randomUUID()},
      {id: delivery.sheetDocId},
    ];
    const callers = processes.map(({url}) => callerAt(url, admin));

    const statuses = await statusesOf(
      times(200, index => postIntake(callers[index % 2], faults[index % 25])),
    );

    expect(new Set(statuses)).toEqual(new Set([201, 404, 409, 422]));
    expect(await runningNumbers()).toEqual(oneTo(200 - 8 * faults.length));
  });
});
