import {positions, readingSchema, readingSetSchema} from '../log';
import {id, problemsOf, reading} from './builders';

const parsed = (changes = {}) => readingSchema.parse(reading(changes));
const problemsWith = (changes = {}) =>
  problemsOf(readingSchema, reading(changes));

const setAt = (measured: readonly string[]) => ({
  id,
  takenAt: '2027-01-07T08:00:00Z',
  readings: measured.map(position => reading({position})),
});

describe('a reading', () => {
  it('takes values typed with a decimal comma', () => {
    expect(parsed({tempC: '-5,5', co2Pct: '12,5'})).toMatchObject({
      tempC: -5.5,
      co2Pct: 12.5,
    });
  });

  it.each([{tempC: -20}, {tempC: 100}, {co2Pct: 0}, {co2Pct: 100}])(
    'takes %j, at the end of its range',
    value => {
      expect(parsed(value)).toMatchObject(value);
    },
  );

  it.each([-20.01, 100.01])('refuses a temperature of %d °C', tempC => {
    expect(problemsWith({tempC})).toEqual({
      tempC: 'Must be between -20 and 100 °C',
    });
  });

  it.each([
    ['co2Pct', -0.01],
    ['co2Pct', 100.01],
    ['o2Pct', -0.01],
    ['o2Pct', 100.01],
    ['ch4Pct', -0.01],
    ['ch4Pct', 100.01],
  ])('refuses a %s of %d', (gas, value) => {
    expect(problemsWith({[gas]: value})).toEqual({
      [gas]: 'Must be between 0 and 100 %',
    });
  });

  it.each(['tempC', 'co2Pct'])('needs %s', field => {
    expect(problemsWith({[field]: ''})).toEqual({[field]: 'Enter a value'});
  });

  it('tells a gas that was not measured from one measured at 0', () => {
    expect(parsed({o2Pct: '', ch4Pct: '0'})).toMatchObject({
      o2Pct: null,
      ch4Pct: 0,
    });
  });

  it('takes gases that add up to exactly 100 %', () => {
    expect(problemsWith({o2Pct: 20.9, co2Pct: 78.9, ch4Pct: 0.2})).toEqual({});
  });

  it.each([
    {o2Pct: 20.9, co2Pct: 78.9, ch4Pct: 0.21},
    {o2Pct: null, co2Pct: 60, ch4Pct: 41},
  ])('refuses the gas sum of %j', gases => {
    expect(problemsWith(gases)).toEqual({
      co2Pct: 'O₂, CO₂ and CH₄ add up to more than 100 %',
    });
  });
});

describe('a reading set', () => {
  it('holds up to three positions', () => {
    expect(readingSetSchema.parse(setAt(positions)).readings).toHaveLength(3);
  });

  it('needs one position at least', () => {
    expect(problemsOf(readingSetSchema, setAt([]))).toEqual({
      readings: 'Measure at least one position',
    });
  });

  it('refuses the same position twice', () => {
    expect(problemsOf(readingSetSchema, setAt(['top', 'top']))).toEqual({
      readings: 'A set has one reading for each position',
    });
  });

  it('names the reading whose position is unknown', () => {
    expect(problemsOf(readingSetSchema, setAt(['top', 'side']))).toEqual({
      'readings.1.position': 'Pick bottom, middle or top',
    });
  });
});
