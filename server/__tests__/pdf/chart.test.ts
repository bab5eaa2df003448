import {shareOf, temperatureAxis, timeAxis} from '../../src/pdf/chart/axes';
import {samplesOf, unbrokenStretches} from '../../src/pdf/chart/series';
import {aReading, aSet, aStrike} from './recordBuilders';

const berlin = 'Europe/Berlin';

const oneReading = (day, changes = {}) =>
  aSet(day, {readings: [aReading()], ...changes});

const stretchesOver = (...days) =>
  unbrokenStretches(
    samplesOf(
      days.map(day => oneReading(day)),
      berlin,
    ),
  );

describe('the temperature chart', () => {
  it('leaves out a struck set', () => {
    const log = [oneReading(0, {struck: aStrike()}), oneReading(1)];
    expect(samplesOf(log, berlin)).toMatchObject([{day: '2027-01-05'}]);
  });

  it('draws a line across three days without a reading', () => {
    expect(stretchesOver(0, 4)).toHaveLength(1);
  });

  it('breaks a line after four days without a reading', () => {
    expect(stretchesOver(0, 5)).toHaveLength(2);
  });

  it('places a reading by its time', () => {
    const axis = timeAxis('2027-01-04', '2027-01-13', berlin);
    expect(shareOf(axis, Date.parse('2027-01-06T12:00+01:00'))).toBe(0.25);
  });

  it('keeps its dates on the site’s midnight across a clock change', () => {
    expect(timeAxis('2027-03-27', '2027-03-29', berlin).ticks.at(-1)).toEqual({
      value: Date.parse('2027-03-29T00:00+02:00'),
      label: '29 Mar',
    });
  });

  it('has a scale even when all temperatures are the same', () => {
    expect(temperatureAxis([60, 60])).toMatchObject({min: 50, max: 70});
  });
});
