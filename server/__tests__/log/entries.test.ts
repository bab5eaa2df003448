import {
  aDraftBatch,
  anAdmin,
  aReadingSet,
  aTurn,
  aWatering,
  aWindrow,
} from '../support/builders';
import {idsOf, itemsAt, ok, times} from '../support/caller';
import {logOf} from '../support/readBack';
import {refusalOf} from '../support/refusalOf';
import {
  daysAgo,
  minutesAgo,
  reading,
  readingSetRequest,
  turnRequest,
  waterRequest,
} from '../support/requests';
import {serverForTests} from '../support/testServer';

const server = serverForTests();
let admin;
let windrow;

beforeAll(async () => {
  admin = await anAdmin(server);
});

beforeEach(async () => {
  windrow = await aWindrow(admin);
});

const postSet = fields =>
  admin.post(`/windrows/${windrow.id}/readings`, readingSetRequest(fields));

const postCare = request => admin.post(`/windrows/${windrow.id}/care`, request);

describe('a reading set', () => {
  test('is one entry that names who took it, with unmeasured gases empty', async () => {
    const readings = [
      reading({source: 'probe', probeId: 'P-07'}),
      reading({position: 'top', o2Pct: 0}),
    ];

    await aReadingSet(admin, windrow, {readings});

    expect(await logOf(admin, windrow)).toMatchObject([
      {
        kind: 'reading',
        userName: 'Test admin',
        readings: [{probeId: 'P-07', o2Pct: null, ch4Pct: null}, {o2Pct: 0}],
      },
    ]);
  });

  test('takes decimal commas', async () => {
    const readings = [reading({tempC: '-5,5', co2Pct: '64,2'})];

    const entry = await aReadingSet(admin, windrow, {readings});

    expect(entry.readings).toMatchObject([{tempC: -5.5, co2Pct: 64.2}]);
  });

  test('takes gases that add up to exactly 100 %', async () => {
    const readings = [reading({o2Pct: 20.9, co2Pct: 78.9, ch4Pct: 0.2})];

    expect((await postSet({readings})).status).toBe(201);
  });

  test.each([
    ['a temperature out of range', [{tempC: 100.1}], 'readings.0.tempC'],
    ['a missing CO₂', [{co2Pct: ''}], 'readings.0.co2Pct'],
    ['gases above 100 %', [{co2Pct: 80, o2Pct: 20.1}], 'readings.0.co2Pct'],
    ['a position twice', [{position: 'top'}, {position: 'top'}], 'readings'],
    ['no position', [], 'readings'],
  ])('is refused for %s', async (_case, values, field) => {
    const refusal = await refusalOf(server, () =>
      postSet({readings: values.map(reading)}),
    );

    expect(refusal).toMatchObject({status: 422, field});
  });
});

describe('a care action', () => {
  test('keeps a turn’s machine and note', async () => {
    await aTurn(admin, windrow, {machine: 'Loader', note: 'Wet core'});

    expect(await logOf(admin, windrow)).toMatchObject([
      {kind: 'turn', machine: 'Loader', note: 'Wet core'},
    ]);
  });

  test('reads 1.500 litres as 1500', async () => {
    await aWatering(admin, windrow, {litres: '1.500', source: 'Well'});

    expect(await logOf(admin, windrow)).toMatchObject([
      {kind: 'water', litres: 1500, source: 'Well'},
    ]);
  });

  test.each([0, 100_001])('is refused for %d litres', async litres => {
    const refusal = await refusalOf(server, () =>
      postCare(waterRequest({litres})),
    );

    expect(refusal).toMatchObject({status: 422, field: 'litres'});
  });
});

describe('the log', () => {
  test('is ordered by when things were done, newest first', async () => {
    const between = await aTurn(admin, windrow, {at: daysAgo(2)});
    const newest = await aReadingSet(admin, windrow, {takenAt: daysAgo(1)});
    const oldest = await aWatering(admin, windrow, {at: daysAgo(3)});

    expect(await logOf(admin, windrow)).toEqual([newest, between, oldest]);
  });

  test('pages through entries of the same moment without loss or repeat', async () => {
    const at = daysAgo(1);
    const turns = await Promise.all(
      times(5, () => aTurn(admin, windrow, {at})),
    );

    const paged = await itemsAt(admin, `/windrows/${windrow.id}/log?limit=2`);

    expect(idsOf(paged).sort()).toEqual(idsOf(turns).sort());
  });

  test('goes on where it was, when an entry is added between pages', async () => {
    const oldest = await aTurn(admin, windrow, {at: daysAgo(2)});
    await aTurn(admin, windrow, {at: daysAgo(1)});
    const {next} = await ok(admin.get(`/windrows/${windrow.id}/log?limit=1`));
    await aTurn(admin, windrow);

    const page = await ok(
      admin.get(`/windrows/${windrow.id}/log?cursor=${next}`),
    );

    expect(page).toEqual({items: [oldest], next: null});
  });
});

describe('an entry’s time', () => {
  const namesTheClock = {
    status: 422,
    message: expect.stringContaining('phone’s clock'),
  };

  test('may be nine minutes ahead of the server', async () => {
    expect((await postSet({takenAt: minutesAgo(-9)})).status).toBe(201);
  });

  test('may not be eleven minutes ahead', async () => {
    const refusal = await refusalOf(server, () =>
      postCare(turnRequest({at: minutesAgo(-11)})),
    );

    expect(refusal).toMatchObject({...namesTheClock, field: 'at'});
  });

  test('may be the first minute of the build day at the site', async () => {
    windrow = await aWindrow(admin, {builtAt: '2025-06-10'});

    expect((await postSet({takenAt: '2025-06-10T00:00:00+02:00'})).status).toBe(
      201,
    );
  });

  test('may not be before the build day', async () => {
    windrow = await aWindrow(admin, {builtAt: '2025-06-10'});

    const refusal = await refusalOf(server, () =>
      postSet({takenAt: '2025-06-09T23:59:00+02:00'}),
    );

    expect(refusal).toMatchObject({...namesTheClock, field: 'takenAt'});
  });
});

describe('a closed windrow', () => {
  test('accepts an entry that was made before it closed', async () => {
    await aDraftBatch(admin, {windrow});

    const late = await aReadingSet(admin, windrow, {takenAt: minutesAgo(5)});

    expect(await logOf(admin, windrow)).toEqual([late]);
  });

  test('refuses an entry that was made afterwards', async () => {
    await aDraftBatch(admin, {windrow});

    const refusal = await refusalOf(server, () =>
      postSet({takenAt: minutesAgo(-1)}),
    );

    expect(refusal).toMatchObject({status: 409, code: 'windrowClosed'});
  });
});
