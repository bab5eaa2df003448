import {
  countLabel,
  exactDifference,
  exactSum,
  inUnit,
  quantityLabel,
} from '../quantities';

describe('sums', () => {
  it('adds without a floating-point remainder', () => {
    expect(exactSum([0.1, 0.2])).toBe(0.3);
  });

  it('does not drift over many small loads', () => {
    expect(exactSum(Array(10000).fill(0.001))).toBe(10);
  });

  it('leaves exactly 0 when all of a net weight is taken', () => {
    expect(exactDifference(exactDifference(8.2, 4.4), 3.8)).toBe(0);
  });

  it('shows a shortfall of one kilogram', () => {
    expect(exactDifference(8, 8.001)).toBe(-0.001);
  });
});

describe('conversion', () => {
  it('weighs a volume by its density', () => {
    expect(inUnit({qty: 3, unit: 'm3'}, 't', 0.35)).toBe(1.05);
  });

  it('gives the volume of a weight to three decimals', () => {
    expect(inUnit({qty: 2, unit: 't'}, 'm3', 0.3)).toBe(6.667);
  });

  it('leaves a quantity in its own unit alone', () => {
    expect(inUnit({qty: 3.8, unit: 't'}, 't', 0.3)).toBe(3.8);
  });
});

describe('labels', () => {
  it.each([
    [8, 't', '8.0 t'],
    [3.85, 't', '3.85 t'],
    [12.125, 'm3', '12.125 m³'],
  ] as const)('prints %d %s as %j', (qty, unit, label) => {
    expect(quantityLabel(qty, unit)).toBe(label);
  });

  it.each([
    [0, '0 days'],
    [1, '1 day'],
    [2, '2 days'],
  ])('counts %d as %j', (count, label) => {
    expect(countLabel(count, 'day')).toBe(label);
  });

  it('takes an irregular plural', () => {
    expect(countLabel(2, 'entry', 'entries')).toBe('2 entries');
  });
});
