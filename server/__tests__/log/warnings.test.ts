import {
  aColleague,
  aDraftBatch,
  anAdmin,
  aReadingSet,
  aTemperature,
  aTurn,
  aWindrow,
  strike,
} from '../support/builders';
import {itemsAt, ok, statusesOf, times} from '../support/caller';
import {logOf, windrowNow} from '../support/readBack';
import {minutesAgo, reading, readingSetRequest} from '../support/requests';
import {serverForTests} from '../support/testServer';

const server = serverForTests();
let admin;
let windrow;

beforeEach(async () => {
  admin = await anAdmin(server, {overheatC: 75});
  windrow = await aWindrow(admin);
});

const openWarnings = () => itemsAt(admin, '/warnings?limit=2');

const hasBadge = async () => (await windrowNow(admin, windrow)).overheating;

const acknowledge = (caller, {id}) =>
  ok(caller.post(`/warnings/${id}/acknowledge`));

const postSet = request =>
  admin.post(`/windrows/${windrow.id}/readings`, request);

describe('a warning', () => {
  test('is raised once for a set, by its hottest position', async () => {
    const readings = [
      reading({position: 'top', tempC: 76}),
      reading({position: 'middle', tempC: 78}),
    ];

    const set = await aReadingSet(admin, windrow, {readings});

    expect(await openWarnings()).toMatchObject([
      {
        readingId: set.id,
        windrowName: windrow.name,
        placeName: windrow.placeName,
        position: 'middle',
        tempC: 78,
      },
    ]);
  });

  test('is not raised at exactly the threshold', async () => {
    await aTemperature(admin, windrow, 75);

    expect(await openWarnings()).toEqual([]);
  });

  test('is raised once for a set that is posted five times at once', async () => {
    const request = readingSetRequest({readings: [reading({tempC: 78})]});

    const statuses = await statusesOf(times(5, () => postSet(request)));

    expect(statuses).toEqual([200, 200, 200, 200, 201]);
    expect(await logOf(admin, windrow)).toHaveLength(1);
    expect(await openWarnings()).toHaveLength(1);
  });

  test('keeps the threshold that it was raised under', async () => {
    await aTemperature(admin, windrow, 78);

    await ok(admin.patch('/site', {overheatC: 80}));

    expect(await openWarnings()).toMatchObject([{thresholdC: 75}]);
  });

  test('is not raised by a set that arrives after the windrow closed', async () => {
    await aDraftBatch(admin, {windrow});

    await aTemperature(admin, windrow, 78, minutesAgo(5));

    expect(await openWarnings()).toEqual([]);
  });

  test('goes when its set is struck out', async () => {
    await strike(admin, await aTemperature(admin, windrow, 78));

    expect(await openWarnings()).toEqual([]);
    expect(await hasBadge()).toBe(false);
  });

  test('goes when it is acknowledged', async () => {
    await aTemperature(admin, windrow, 78);
    const [warning] = await openWarnings();

    await acknowledge(admin, warning);

    expect(await openWarnings()).toEqual([]);
    expect(await hasBadge()).toBe(false);
  });

  test('keeps the first person who acknowledged it', async () => {
    const operator = await aColleague(server, admin, 'operator');
    await aTemperature(admin, windrow, 78);
    const [warning] = await openWarnings();
    await acknowledge(operator, warning);

    const {acknowledgedBy} = await acknowledge(admin, warning);

    expect(acknowledgedBy).toBe(operator.user.id);
  });

  test('is listed before those raised earlier', async () => {
    for (const tempC of [76, 77, 78]) {
      await aTemperature(admin, windrow, tempC);
    }

    expect((await openWarnings()).map(warning => warning.tempC)).toEqual([
      78, 77, 76,
    ]);
  });
});

describe('the badge', () => {
  test('points at the latest set’s warning', async () => {
    await aTemperature(admin, windrow, 75.01);

    const [warning] = await openWarnings();

    expect(await windrowNow(admin, windrow)).toMatchObject({
      overheating: true,
      warningId: warning.id,
    });
  });

  test('clears with the next cooler set, while the warning stays listed', async () => {
    await aTemperature(admin, windrow, 78, minutesAgo(60));

    await aReadingSet(admin, windrow, {
      readings: [reading({position: 'top', tempC: 75})],
    });

    expect(await hasBadge()).toBe(false);
    expect(await openWarnings()).toHaveLength(1);
  });

  test('stays when an older, cooler set arrives late', async () => {
    await aTemperature(admin, windrow, 78);

    await aTemperature(admin, windrow, 60, minutesAgo(60));

    expect(await hasBadge()).toBe(true);
  });

  test('stays when the windrow is turned', async () => {
    await aTemperature(admin, windrow, 78, minutesAgo(60));

    await aTurn(admin, windrow);

    expect(await hasBadge()).toBe(true);
  });

  test('is not shown on a closed windrow', async () => {
    await aTemperature(admin, windrow, 78);

    await aDraftBatch(admin, {windrow});

    expect(await hasBadge()).toBe(false);
  });

  test('is not hidden by a phone whose clock says 2099', async () => {
    const wrong = await postSet(
      readingSetRequest({
        takenAt: '2099-01-01T08:00:00Z',
        readings: [reading({tempC: 60})],
      }),
    );

    await aTemperature(admin, windrow, 78);

    expect(wrong.body.message).toContain('phone’s clock');
    expect(await hasBadge()).toBe(true);
  });
});
