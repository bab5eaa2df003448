import {
  anAdmin,
  aReadingSet,
  aTemperature,
  aTurn,
  aWatering,
  aWindrow,
  strike,
} from '../support/builders';
import {ok} from '../support/caller';
import {reading} from '../support/requests';
import {serverForTests} from '../support/testServer';

const server = serverForTests();
let admin;
let windrow;

beforeAll(async () => {
  admin = await anAdmin(server);
});

beforeEach(async () => {
  windrow = await aWindrow(admin, {builtAt: '2025-06-01'});
});

const at = '2025-06-09T22:30:00Z';

const download = (query = '') =>
  admin.get(`/windrows/${windrow.id}/log.csv${query}`);

const rowsBelowHeader = async query =>
  (await ok(download(query))).toString().split('\r\n').slice(1, -1);

describe('a log as CSV', () => {
  test('is named after its windrow', async () => {
    const {headers} = await download();

    expect(headers.get('content-disposition')).toContain(
      `${windrow.name}-log.csv`,
    );
  });

  test('starts with the mark that tells a spreadsheet it is UTF-8, then the header', async () => {
    const text = (await ok(download())).toString();

    expect(text).toMatch(/^\uFEFFDate,Time,Entry,Position,Temperature \(°C\),/);
  });

  test('has a row for each position, at the site’s time, with unmeasured gases empty', async () => {
    const readings = [
      reading(),
      reading({position: 'top', o2Pct: 8.1, ch4Pct: 0}),
    ];
    await aReadingSet(admin, windrow, {takenAt: at, readings});

    expect(await rowsBelowHeader()).toEqual([
      '2025-06-10,00:30,reading,middle,64.2,12.5,,,,manual,,,,Test admin,,',
      '2025-06-10,00:30,reading,top,64.2,12.5,8.1,0,,manual,,,,Test admin,,',
    ]);
  });

  test('runs from the oldest entry to the newest', async () => {
    await aTurn(admin, windrow, {
      at: '2025-06-11T08:00:00Z',
      machine: 'Loader',
    });
    await aWatering(admin, windrow, {at, litres: 1500, source: 'Well'});

    expect(await rowsBelowHeader()).toEqual([
      '2025-06-10,00:30,water,,,,,,1500,Well,,,,Test admin,,',
      '2025-06-11,10:00,turn,,,,,,,,,Loader,,Test admin,,',
    ]);
  });

  test.each([
    ['point', ',middle,-5.5,12.5,'],
    ['comma', ';middle;-5,5;12,5;'],
  ])(
    'writes a negative number as a bare number, with a decimal %s',
    async (mark, cells) => {
      await aTemperature(admin, windrow, -5.5, at);

      const [row] = await rowsBelowHeader(`?decimal=${mark}`);

      expect(row).toContain(cells);
    },
  );

  test.each([
    ['=1+1', 'point'],
    ['=1+1', 'comma'],
    ['-1+1', 'point'],
    ['@SUM(A1)', 'point'],
  ])('keeps the note %s as text, with a decimal %s', async (note, mark) => {
    await aTurn(admin, windrow, {at, note});

    const [row] = await rowsBelowHeader(`?decimal=${mark}`);

    expect(row).toContain(`'${note}`);
  });

  test('keeps a note with separators and quotes in one cell', async () => {
    await aTurn(admin, windrow, {at, note: 'Wet; "sour", dark'});

    const [row] = await rowsBelowHeader();

    expect(row).toContain(',"Wet; ""sour"", dark",');
  });

  test('says who struck an entry out, and why', async () => {
    await strike(admin, await aTurn(admin, windrow, {at}), 'Wrong windrow');

    const [row] = await rowsBelowHeader();

    expect(row).toMatch(/,Test admin,Test admin,Wrong windrow$/);
  });
});
