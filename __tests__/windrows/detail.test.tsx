import {screen, waitFor} from '@testing-library/react-native';
import {
  aColleague,
  aDraftBatch,
  aReadingSet,
  aTemperature,
  aTurn,
} from '../../server/__tests__/support/builders';
import {itemsAt, ok} from '../../server/__tests__/support/caller';
import {
  daysAgo,
  minutesAgo,
  reading,
} from '../../server/__tests__/support/requests';
import {tap, type, untilGone} from '../support/hands';
import {server} from '../support/server';
import {aYard, openDetail, pullToRefresh, unsentTemperature} from './yard';

const lastReadingAt = position => screen.getByRole('summary', {name: position});

const measureNow = (admin, windrow, positions) =>
  aReadingSet(admin, windrow, {
    takenAt: minutesAgo(0),
    readings: positions.map(position => reading({position})),
  });

describe('last readings', () => {
  it('shows each position, measured or not', async () => {
    const {admin, windrow} = await aYard();
    await aTemperature(admin, windrow, 64.2);
    await openDetail(admin);
    expect(lastReadingAt('Middle')).toHaveTextContent(
      'Middle64.2 °CCO₂ 12.5 %',
    );
    expect(lastReadingAt('Top')).toHaveTextContent(/Not measured/);
  });

  it('gives the time of a set once', async () => {
    const {admin, windrow} = await aYard();
    await measureNow(admin, windrow, ['bottom', 'middle', 'top']);
    await openDetail(admin);
    expect(screen.getAllByText(/Today, \d\d:\d\d$/)).toHaveLength(1);
  });

  it('dates a position that the latest set left out', async () => {
    const {admin, windrow} = await aYard();
    await aTemperature(admin, windrow, 50, daysAgo(3));
    await measureNow(admin, windrow, ['top']);
    await openDetail(admin);
    expect(lastReadingAt('Middle')).toHaveTextContent(/Older: \d+ \w+ \d{4}/);
  });

  it('counts a pending reading', async () => {
    const {admin, windrow} = await aYard();
    await aTemperature(admin, windrow, 50, daysAgo(1));
    await openDetail(admin, [unsentTemperature(windrow, 61)]);
    expect(lastReadingAt('Middle')).toHaveTextContent(/61.0 °C/);
  });

  it('leaves a failed reading out', async () => {
    const {admin, windrow} = await aYard();
    await openDetail(admin, [
      unsentTemperature(windrow, 61, {failure: 'Refused'}),
    ]);
    expect(lastReadingAt('Middle')).toHaveTextContent(/Not measured/);
  });
});

it('acknowledges overheating in one tap', async () => {
  const {admin, windrow} = await aYard();
  await aTemperature(admin, windrow, 78);
  await openDetail(admin);
  await tap('Acknowledge');
  await untilGone(/^Overheating/);
  expect(await itemsAt(admin, '/warnings')).toEqual([]);
});

it('shows the nearest hygiene step, and why the last run ended', async () => {
  const {admin, windrow} = await aYard();
  await aTemperature(admin, windrow, 56, daysAgo(5));
  await aTemperature(admin, windrow, 48, daysAgo(3));
  await aTemperature(admin, windrow, 56, daysAgo(1));
  await openDetail(admin);
  expect(screen.getByText('1 of 14 days at 55 °C')).toBeVisible();
  expect(screen.getByText(/the coldest reading was 48 °C/)).toBeVisible();
});

it('leads from a composition line to its lot', async () => {
  await openDetail((await aYard()).admin);
  await tap(/Hedge cuttings/);
  expect(await screen.findByText(/IN-\d{4}-0001/)).toBeVisible();
});

it('sets the stage together with the volume', async () => {
  await openDetail((await aYard()).admin);
  await tap('Set stage');
  await tap('Rotting');
  await type('Volume', '7,5');
  await tap('Save');
  expect(await screen.findByText('7.5 m³')).toBeVisible();
  expect(screen.getByText('Rotting')).toBeVisible();
});

it('offers its batch, and no more work, once the windrow is closed', async () => {
  const {admin, windrow} = await aYard();
  await openDetail(admin);
  const batch = await aDraftBatch(admin, {windrow});
  pullToRefresh();
  expect(
    await screen.findByRole('button', {name: `Batch ${batch.code}`}),
  ).toBeVisible();
  expect(screen.queryByText(/Take reading|Set stage|Undo build/)).toBeNull();
});

describe('Share log as CSV', () => {
  const sharedCsv = async () => {
    const {admin, windrow} = await aYard();
    await aTemperature(admin, windrow, 64.2);
    const {sharing, files} = (await openDetail(admin)).device;
    await tap('Share log as CSV');
    await waitFor(() => expect(sharing.shared).toHaveLength(1));
    return Buffer.from(
      files.contents.get(sharing.shared[0][0].path),
    ).toString();
  };

  afterEach(() => Number.prototype.toLocaleString.mockRestore());

  it.each([
    ['en-GB', ',64.2,'],
    ['de-DE', ';64,2;'],
  ])('writes numbers as a phone set to %s does', async (locale, cell) => {
    jest
      .spyOn(Number.prototype, 'toLocaleString')
      .mockImplementation(function () {
        return new Intl.NumberFormat(locale).format(this);
      });
    expect(await sharedCsv()).toContain(cell);
  });
});

describe('Undo build', () => {
  it('frees the place and returns the stock', async () => {
    const {admin} = await aYard();
    await openDetail(admin);
    await tap('Undo build');
    await screen.findByText(/^Undo the build of/);
    await tap('Undo build');
    expect(await screen.findByText('Build windrow')).toBeVisible();
    expect(await itemsAt(admin, '/lots')).toMatchObject([{remainingQty: 8}]);
  });

  it('is not offered to a quality officer', async () => {
    await openDetail(
      await aColleague(server, (await aYard()).admin, 'quality'),
    );
    await screen.findByText('Nothing logged yet');
    expect(screen.queryByText('Undo build')).toBeNull();
  });

  it('is not offered once the log has an entry', async () => {
    const {admin, windrow} = await aYard();
    await aTurn(admin, windrow);
    await openDetail(admin);
    await screen.findByText('Turn');
    expect(screen.queryByText('Undo build')).toBeNull();
  });

  it('is not offered while an entry is pending', async () => {
    const {admin, windrow} = await aYard();
    await openDetail(admin, [unsentTemperature(windrow, 60)]);
    await screen.findByText('Pending');
    expect(screen.queryByText('Undo build')).toBeNull();
  });

  it('is explained on a phone that still has the windrow open', async () => {
    const {admin, windrow} = await aYard();
    await openDetail(admin);
    await ok(admin.post(`/windrows/${windrow.id}/undo`));
    pullToRefresh();
    expect(
      await screen.findByText('This windrow no longer exists'),
    ).toBeVisible();
  });
});
