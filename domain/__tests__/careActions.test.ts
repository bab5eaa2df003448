import {careSchema} from '../log';
import {id, problemsOf} from './builders';

const at = '2027-01-07T08:00:00Z';
const turn = {id, at, kind: 'turn'};
const water = {id, at, kind: 'water', litres: 500, source: 'Rainwater tank'};

it('takes a turn without machine or note', () => {
  expect(careSchema.parse(turn)).toMatchObject({machine: null, note: null});
});

it.each([
  ['1', 1],
  ['1.500', 1500],
  ['100,000', 100000],
])('reads water of %j as %d litres', (typed, litres) => {
  expect(careSchema.parse({...water, litres: typed})).toMatchObject({litres});
});

it.each([0, 100001])('refuses %d litres', litres => {
  expect(problemsOf(careSchema, {...water, litres})).toEqual({
    litres: 'Must be between 1 and 100000 litres',
  });
});

it('asks where the water came from', () => {
  expect(problemsOf(careSchema, {...water, source: ''})).toEqual({
    source: 'Say where the water came from',
  });
});

it('refuses an action that is neither a turn nor water', () => {
  expect(problemsOf(careSchema, {...turn, kind: 'sieve'})).toEqual({
    kind: 'Must be turn or water',
  });
});
