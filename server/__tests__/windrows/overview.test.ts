import {recentLogSize} from '../../../domain/log';
import {
  aDraftBatch,
  anAdmin,
  aPlace,
  aReadingSet,
  aTemperature,
  aTurn,
  aWindrow,
} from '../support/builders';
import {itemsAt, ok, times} from '../support/caller';
import {windrowNow} from '../support/readBack';
import {daysAgo, reading} from '../support/requests';
import {serverForTests} from '../support/testServer';

const server = serverForTests();
let admin;

beforeEach(async () => {
  admin = await anAdmin(server);
});

const recentLogs = () => itemsAt(admin, '/overview/logs?limit=1');

describe('the overview', () => {
  test('gives each place in order, with its windrow or none', async () => {
    const empty = await aPlace(admin, {name: 'North'});
    const taken = await aPlace(admin, {name: 'East'});
    const windrow = await aWindrow(admin, {placeId: taken.id});

    expect(await itemsAt(admin, '/overview?limit=1')).toEqual([
      {place: empty, windrow: null},
      {place: taken, windrow},
    ]);
  });

  test('leaves out an archived place', async () => {
    const place = await aPlace(admin);

    await ok(admin.patch(`/places/${place.id}`, {archived: true}));

    expect(await itemsAt(admin, '/overview')).toEqual([]);
  });

  test('keeps each windrow’s readings, badge and hygiene apart', async () => {
    await aTemperature(admin, await aWindrow(admin), 78);
    await aTemperature(admin, await aWindrow(admin), 40);

    expect(await itemsAt(admin, '/overview')).toMatchObject([
      {
        windrow: {
          overheating: true,
          lastReadings: [{tempC: 78}],
          hygiene: {days: 1},
        },
      },
      {
        windrow: {
          overheating: false,
          lastReadings: [{tempC: 40}],
          hygiene: {days: 0},
        },
      },
    ]);
  });
});

describe('a windrow’s last readings', () => {
  test('go by when they were taken, not by arrival', async () => {
    const windrow = await aWindrow(admin);
    const {takenAt} = await aTemperature(admin, windrow, 61, daysAgo(1));
    await aTemperature(admin, windrow, 52, daysAgo(2));

    expect(await windrowNow(admin, windrow)).toMatchObject({
      lastMeasuredAt: takenAt,
      lastReadings: [{tempC: 61}],
    });
  });

  test('keep an older value for a position that the latest set left out', async () => {
    const windrow = await aWindrow(admin);
    const readings = [
      reading({position: 'top', tempC: 50}),
      reading({position: 'middle', tempC: 51}),
    ];
    const {takenAt} = await aReadingSet(admin, windrow, {
      takenAt: daysAgo(2),
      readings,
    });
    await aTemperature(admin, windrow, 61);

    expect((await windrowNow(admin, windrow)).lastReadings).toMatchObject([
      {position: 'middle', tempC: 61},
      {position: 'top', tempC: 50, takenAt},
    ]);
  });
});

describe('the recent logs', () => {
  test('cover every active windrow, and no closed one', async () => {
    const turned = await aWindrow(admin);
    const turn = await aTurn(admin, turned);
    const untouched = await aWindrow(admin);
    await aDraftBatch(admin);

    expect(new Set(await recentLogs())).toEqual(
      new Set([
        {windrowId: turned.id, items: [turn], next: null},
        {windrowId: untouched.id, items: [], next: null},
      ]),
    );
  });

  test('are each the first page of the windrow’s own log', async () => {
    const windrow = await aWindrow(admin);
    await Promise.all(
      times(recentLogSize + 2, age =>
        aTurn(admin, windrow, {at: daysAgo(age)}),
      ),
    );

    const firstPage = await ok(
      admin.get(`/windrows/${windrow.id}/log?limit=${recentLogSize}`),
    );

    expect(await recentLogs()).toEqual([{windrowId: windrow.id, ...firstPage}]);
  });
});
