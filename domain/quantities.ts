export const units = ['t', 'm3'] as const;

export type Unit = (typeof units)[number];

export type Quantity = {qty: number; unit: Unit};

export const unitLabels: Record<Unit, string> = {t: 't', m3: 'm³'};

// Sums run in whole thousandths, because 8.2 - 4.4 is not 3.8 in floating point.
const toThousandths = (value: number): number => Math.round(value * 1000);

export const exactSum = (values: number[]): number =>
  values.reduce((total, value) => total + toThousandths(value), 0) / 1000;

export const exactDifference = (from: number, taken: number): number =>
  exactSum([from, -taken]);

/** Converts between tonnes and cubic metres, to three decimals. */
export const inUnit = (
  {qty, unit}: Quantity,
  target: Unit,
  densityTPerM3: number,
): number => {
  if (unit === target) {
    return qty;
  }
  const converted = target === 't' ? qty * densityTPerM3 : qty / densityTPerM3;
  return toThousandths(converted) / 1000;
};

/** One decimal at least, and none lost: 8.0, 3.85, 12.125. */
export const decimalLabel = (value: number): string =>
  Number.isInteger(value) ? value.toFixed(1) : String(value);

export const quantityLabel = (qty: number, unit: Unit): string =>
  `${decimalLabel(qty)} ${unitLabels[unit]}`;

export const shortStockLabel = (source: string, left: string): string =>
  `Not enough stock: ${source} has ${left} left`;

/** 1 day, 2 days */
export const countLabel = (
  count: number,
  one: string,
  many = `${one}s`,
): string => `${count} ${count === 1 ? one : many}`;
