import {batchCode, documentNumber, windrowName} from '../numbering';

it.each([
  ['intakeSlip', 'IN-2027-0001'],
  ['deliverySlip', 'DL-2027-0001'],
  ['dataSheet', 'DS-2027-0001'],
] as const)('numbers the year’s first %s %s', (type, number) => {
  expect(documentNumber(type, '2027-01-01', 1)).toBe(number);
});

it('gives document 10000 a fifth digit instead of cutting it', () => {
  expect(documentNumber('intakeSlip', '2027-12-31', 10000)).toBe(
    'IN-2027-10000',
  );
});

it.each([
  [1, 'W-2027-001'],
  [1000, 'W-2027-1000'],
])('names the year’s windrow %d %s', (count, name) => {
  expect(windrowName('2027-06-15', count)).toBe(name);
});

it('codes a batch by year, month and running number', () => {
  expect(batchCode('2027-03-31', 12)).toBe('2027-03-0012');
});
