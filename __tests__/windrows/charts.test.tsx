import {fireEvent, screen} from '@testing-library/react-native';
import {Path} from 'react-native-svg';
import {
  aReadingSet,
  aTemperature,
  aTurn,
  strike,
} from '../../server/__tests__/support/builders';
import {times} from '../../server/__tests__/support/caller';
import {daysAgo, reading} from '../../server/__tests__/support/requests';
import {periodOf} from '../../src/screens/windrows/charts/chartData';
import {lightPalette} from '../../src/theme/palettes';
import {tap, untilGone} from '../support/hands';
import {aYard, findChart, openDetail, unsentTemperature} from './yard';

const openCharts = async (admin, unsent) => {
  const phone = await openDetail(admin, unsent);
  await tap('Charts');
  await screen.findByText('14 days');
  await untilGone('Loading older readings…');
  return phone;
};

const pointsOf = path =>
  [...path.props.d.matchAll(/[ML](\S+) ([\d.-]+)/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));

/** The points of each line in a chart's native SVG. */
const drawnLines = async (name = 'Temperature') => {
  const chart = await findChart(name);
  fireEvent(chart, 'layout', {nativeEvent: {layout: {width: 340}}});
  const lineIn = colour =>
    chart
      .findAllByType(Path)
      .filter(({props}) => props.stroke === colour)
      .flatMap(pointsOf);
  return {
    bottom: lineIn(lightPalette.bottom),
    middle: lineIn(lightPalette.middle),
    top: lineIn(lightPalette.top),
    threshold: lineIn(lightPalette.errorText),
  };
};

/** A windrow that was measured so many days ago. */
const aYardMeasured = async (days, readings = [reading()]) => {
  const {admin, windrow} = await aYard();
  await Promise.all(
    days.map(day =>
      aReadingSet(admin, windrow, {takenAt: daysAgo(day), readings}),
    ),
  );
  return {admin, windrow};
};

it('draws a temperature line for each position present, and the threshold line', async () => {
  const {admin} = await aYardMeasured(
    [1, 2, 3, 4, 5],
    [reading({position: 'bottom'}), reading({position: 'top'})],
  );
  await openCharts(admin);
  expect(await drawnLines()).toMatchObject({
    bottom: {length: 5},
    middle: {length: 0},
    top: {length: 5},
    threshold: {length: 2},
  });
});

it('keeps the threshold in view when every value is far below it', async () => {
  const {admin} = await aYardMeasured([1, 2], [reading({tempC: 12})]);
  await openCharts(admin);
  const {threshold, middle} = await drawnLines();
  expect(threshold[0].y).toBeGreaterThan(0);
  expect(threshold[0].y).toBeLessThan(middle[0].y);
});

it('spaces the points by the time between them', async () => {
  await openCharts((await aYardMeasured([5, 2, 1])).admin);
  const [first, second, third] = (await drawnLines()).middle;
  expect((second.x - first.x) / (third.x - second.x)).toBeCloseTo(3, 1);
});

it('has no point where a gas was not measured', async () => {
  const {admin, windrow} = await aYardMeasured([1, 3], [reading({o2Pct: 8})]);
  await aTemperature(admin, windrow, 60, daysAgo(2));
  await openCharts(admin);
  expect((await drawnLines('O₂')).middle).toHaveLength(2);
  expect(screen.getByText('No CH₄ readings to show')).toBeVisible();
});

it('draws a gas that was measured as 0', async () => {
  await openCharts((await aYardMeasured([1, 2], [reading({ch4Pct: 0})])).admin);
  expect((await drawnLines('CH₄')).middle).toHaveLength(2);
});

it('shows 14 days until All is chosen', async () => {
  await openCharts((await aYardMeasured([1, 12, 15])).admin);
  expect((await drawnLines()).middle).toHaveLength(2);
  await tap('All');
  expect((await drawnLines()).middle).toHaveLength(3);
});

it('takes the last 14 days of a closed windrow', () => {
  const windrow = {builtAt: '2026-01-05', closedAt: '2026-03-20'};
  expect(periodOf('recent', windrow, '2026-09-01')).toEqual({
    start: Date.parse('2026-03-07T00:00'),
    end: Date.parse('2026-03-20T23:59:59.999'),
  });
});

it('draws a pending reading', async () => {
  const {admin, windrow} = await aYardMeasured([1, 2]);
  await openCharts(admin, [unsentTemperature(windrow, 60)]);
  expect((await drawnLines()).middle).toHaveLength(3);
});

it('leaves out struck and failed readings', async () => {
  const {admin, windrow} = await aYardMeasured([1, 2]);
  await strike(admin, await aTemperature(admin, windrow, 16));
  await openCharts(admin, [
    unsentTemperature(windrow, 60, {failure: 'Refused'}),
  ]);
  expect((await drawnLines()).middle).toHaveLength(2);
});

describe('with readings beyond the log’s first page', () => {
  const aLongLog = async () => {
    const {admin, windrow} = await aYardMeasured([1, 2, 25]);
    await Promise.all(
      times(200, () => aTurn(admin, windrow, {at: daysAgo(20)})),
    );
    return admin;
  };

  it('fetches further pages only when the range needs them', async () => {
    const {network} = await openCharts(await aLongLog());
    expect(network.requests.join()).not.toContain('cursor');
    await tap('All');
    await untilGone('Loading older readings…');
    expect((await drawnLines()).middle).toHaveLength(3);
  });

  it('says so when they cannot be loaded', async () => {
    const phone = await openCharts(await aLongLog());
    phone.goOffline();
    await tap('All');
    expect(
      await screen.findByText(/^Older readings could not be loaded/),
    ).toBeVisible();
  });

  it('fetches them once the signal is back', async () => {
    const phone = await openCharts(await aLongLog());
    phone.goOffline();
    await tap('All');
    await screen.findByText(/^Older readings could not be loaded/);
    phone.goOnline();
    await untilGone(/older readings/i);
    expect((await drawnLines()).middle).toHaveLength(3);
  });
});
