import {dayLabel, daysBetween} from '../days';
import {dayField, instantField} from '../fields';
import {problemOf} from './builders';

describe('a day', () => {
  it('stays the text it was', () => {
    expect(dayField.parse('2028-02-29')).toBe('2028-02-29');
  });

  it.each(['2027-02-29', '2027-13-01', '7.1.2027', ''])('refuses %j', text => {
    expect(problemOf(dayField, text)).toBe('Pick a date');
  });

  it.each(['0000-01-01', '1999-12-31', '2100-01-01'])(
    'refuses the year of %s',
    text => {
      expect(problemOf(dayField, text)).toMatch('between 2000 and 2099');
    },
  );

  it('is printed with the name of its month', () => {
    expect(dayLabel('2027-01-01')).toBe('1 Jan 2027');
  });

  it.each([
    ['2027-01-07', '2027-01-07', 0],
    ['2026-12-31', '2027-01-01', 1],
    ['2028-02-28', '2028-03-01', 2],
  ])('counts the days from %s to %s as %d', (earlier, later, days) => {
    expect(daysBetween(earlier, later)).toBe(days);
  });
});

describe('an instant', () => {
  it('is given back in UTC', () => {
    expect(instantField.parse('2027-01-01T00:30:00+01:00')).toBe(
      '2026-12-31T23:30:00.000Z',
    );
  });

  it('needs an offset', () => {
    expect(problemOf(instantField, '2027-01-01T00:30:00')).toBe(
      'Pick a date and time',
    );
  });

  it('points at the phone’s clock when that has fallen back to 1970', () => {
    expect(problemOf(instantField, '1970-01-01T00:00:00Z')).toMatch(
      'phone’s clock',
    );
  });
});
