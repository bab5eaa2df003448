export type NumberRule = {
  min: number;
  max: number;
  decimals: number;
  /** Follows the limits in a message: "°C", "t". */
  unit?: string;
  /** Replaces the usual message for a value above `max`. */
  tooLarge?: string;
};

export type NumberResult =
  {value: number; problem?: undefined} | {value?: undefined; problem: string};

const plain = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const oneGroupOfThree = /^[1-9]\d{0,2}[.,]\d{3}$/;
const grouped = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const digitsAndSeparators = /^-?[\d., ]+$/;

const asDecimal = (text: string): number => Number(text.replace(',', '.'));
const digitsOf = (text: string): string => text.replace(/\D/g, '');

/** "1.500" is 1500 to some people and 1.5 to others. */
const readOneGroup = (text: string, rule: NumberRule): NumberResult => {
  const small = asDecimal(text);
  const large = Number(digitsOf(text));
  if (rule.decimals === 0) {
    return {value: large};
  }
  if (large > rule.max) {
    return {value: small};
  }
  const unmistakable = text.endsWith('0') ? small : `${text}0`;
  return {
    problem: `${text} could mean ${small} or ${large}. Type ${unmistakable} or ${large}`,
  };
};

const readText = (typed: string, rule: NumberRule): NumberResult => {
  const text = typed
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/^[-−–] ?/, '-')
    .replace(/^\+ ?(?=[\d.,])/, '');
  if (text === '') {
    return {problem: 'Enter a value'};
  }
  if (oneGroupOfThree.test(text)) {
    return readOneGroup(text, rule);
  }
  if (plain.test(text)) {
    return {value: asDecimal(text)};
  }
  const [, whole, , fraction = '0'] = grouped.exec(text) ?? [];
  if (whole) {
    return {value: Number(`${digitsOf(whole)}.${fraction}`)};
  }
  return digitsAndSeparators.test(text)
    ? {problem: 'Check the spaces, commas and points in this number'}
    : {problem: 'Enter a number, without letters or units'};
};

const checkValue = (value: number, rule: NumberRule): NumberResult => {
  const {min, max, decimals, unit = '', tooLarge} = rule;
  if (value > max && tooLarge) {
    return {problem: tooLarge};
  }
  if (value < min || value > max) {
    return {problem: `Must be between ${min} and ${max} ${unit}`.trimEnd()};
  }
  if (Number(value.toFixed(decimals)) !== value) {
    return {
      problem:
        decimals === 0
          ? 'Must be a whole number'
          : `Use at most ${decimals} decimals`,
    };
  }
  return {value};
};

/** Reads a number as people type it, and holds it to the rule. */
export const readNumber = (
  input: string | number,
  rule: NumberRule,
): NumberResult => {
  const read: NumberResult =
    typeof input === 'string' ? readText(input, rule) : {value: input};
  return read.value === undefined ? read : checkValue(read.value, rule);
};
