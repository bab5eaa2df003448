import {readingSchema} from '../../domain/log';
import {parseRecord} from '../../src/services/probe/parseRecord';

test('reads every value of a full record', () => {
  expect(parseRecord('T=64.2;CO2=12.5;O2=8.1;CH4=0.3;ID=P-07')).toEqual({
    tempC: 64.2,
    co2Pct: 12.5,
    o2Pct: 8.1,
    ch4Pct: 0.3,
    probeId: 'P-07',
  });
});

test('ignores unknown keys, one that ends in T too', () => {
  expect(parseRecord('T=64.2;BAT=87;hello;;')).toEqual(parseRecord('T=64.2'));
});

test('a record without T is incomplete', () => {
  expect(parseRecord('CO2=12.5;ID=P-07')).toBeNull();
});

test.each([
  'T',
  'T=',
  'T= ',
  'T=abc',
  'T=-',
  'T=0x10',
  'T=1e2',
  'T=6 4',
  'T=6.4.2',
  'T=Infinity',
])('%s is incomplete, not a temperature', field => {
  expect(parseRecord(`${field};CO2=12.5`)).toBeNull();
});

test('a measured zero is a value', () => {
  expect(parseRecord('T=0;CH4=0.0')).toMatchObject({tempC: 0, ch4Pct: 0});
});

test.each(['T=64.2', 'T=64.2;CO2=', 'T=64.2;CO2=ERR'])(
  'CO2 stays missing in %s',
  record => {
    expect(parseRecord(record)).toMatchObject({tempC: 64.2, co2Pct: null});
  },
);

test.each([
  ['any letter case', 't=64.2;Co2=12.5'],
  ['spaces', ' T = 64.2 ; CO2 = 12.5 '],
  ['a decimal comma', 'T=64,2;CO2=12,5'],
  ['any order', 'CO2=12.5;T=64.2'],
  ['signs and leading zeros', 'T=+064.20;CO2=012.5'],
])('takes %s', (_, record) => {
  expect(parseRecord(record)).toMatchObject({tempC: 64.2, co2Pct: 12.5});
});

test('rounds to the two decimals that a reading takes', () => {
  const values = parseRecord('T=-5.678;CO2=12,504');
  const reading = readingSchema.parse({
    ...values,
    position: 'top',
    source: 'probe',
  });
  expect(reading).toMatchObject({tempC: -5.68, co2Pct: 12.5});
});

test('passes on an out-of-range value for the field to refuse', () => {
  expect(parseRecord('T=850;CO2=-1')).toMatchObject({tempC: 850, co2Pct: -1});
});

test.each([
  ['empty', ''],
  ['too long', 'P'.repeat(61)],
  ['not printable', 'P\u0007-07'],
])('keeps the values when the ID is %s', (_, id) => {
  expect(parseRecord(`T=64.2;ID=${id}`)).toMatchObject({
    tempC: 64.2,
    probeId: null,
  });
});
