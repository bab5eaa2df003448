import {readNumber} from '../typedNumbers';

const celsius = {min: -20, max: 100, decimals: 2, unit: '°C'};
const litres = {min: 1, max: 100000, decimals: 0, unit: 'litres'};
const tonnes = {min: 0.001, max: 5000, decimals: 3, unit: 't'};

describe('a measured value', () => {
  it.each(['64.2', '64,2', '64,20', '+64.2', ' 64,2 ', 64.2])(
    'reads %j as 64.2',
    typed => {
      expect(readNumber(typed, celsius)).toEqual({value: 64.2});
    },
  );

  it.each(['-5,5', '−5.5', '–5,5', '- 5.5'])(
    'reads the minus sign of %j',
    typed => {
      expect(readNumber(typed, celsius)).toEqual({value: -5.5});
    },
  );

  it.each([
    [',5', 0.5],
    ['64.', 64],
  ])('reads %j, with digits on one side only, as %d', (typed, value) => {
    expect(readNumber(typed, celsius)).toEqual({value});
  });

  it('reads a typed 0 as 0', () => {
    expect(readNumber('0', celsius)).toEqual({value: 0});
  });

  it.each(['', '   ', '\n'])('never reads the empty text %j as 0', typed => {
    expect(readNumber(typed, celsius)).toEqual({problem: 'Enter a value'});
  });

  it.each(['64 °C', 'warm', '1e1', '0x10', 'Infinity'])(
    'refuses the letters in %j',
    typed => {
      expect(readNumber(typed, celsius).problem).toMatch('without letters');
    },
  );

  it.each(['6 4', '64, 2', '6.4.2', '64,,2'])(
    'refuses %j and points at its separators',
    typed => {
      expect(readNumber(typed, celsius).problem).toBe(
        'Check the spaces, commas and points in this number',
      );
    },
  );

  it.each([-20, 100])('takes the limit %d itself', value => {
    expect(readNumber(String(value), celsius)).toEqual({value});
  });

  it.each(['-20,01', '100.01', 1e12])('refuses %j, naming the range', typed => {
    expect(readNumber(typed, celsius).problem).toBe(
      'Must be between -20 and 100 °C',
    );
  });

  it('refuses a third decimal instead of rounding it away', () => {
    expect(readNumber('64,125', celsius).problem).toBe(
      'Use at most 2 decimals',
    );
  });
});

describe('litres', () => {
  it.each(['1500', '1.500', '1,500', '1 500', '1\u202f500', '+1.500'])(
    'reads %j as 1500',
    typed => {
      expect(readNumber(typed, litres)).toEqual({value: 1500});
    },
  );

  it.each(['1.5', '1,50', '1.500,5', 1.5])('refuses the fraction %j', typed => {
    expect(readNumber(typed, litres).problem).toBe('Must be a whole number');
  });
});

describe('a quantity that may run into thousands', () => {
  it.each([
    ['1.500', '1.500 could mean 1.5 or 1500. Type 1.5 or 1500'],
    ['3,125', '3,125 could mean 3.125 or 3125. Type 3,1250 or 3125'],
  ])('refuses the ambiguous %j and says what to type', (typed, problem) => {
    expect(readNumber(typed, tonnes)).toEqual({problem});
  });

  it('takes the spelling that the refusal suggests', () => {
    expect(readNumber('3,1250', tonnes)).toEqual({value: 3.125});
  });

  it('finds nothing ambiguous in a JSON number', () => {
    expect(readNumber(3.125, tonnes)).toEqual({value: 3.125});
  });

  it.each([
    ['12.400', 12.4],
    ['0,500', 0.5],
  ])('reads %j as %d, since it cannot mean thousands', (typed, value) => {
    expect(readNumber(typed, tonnes)).toEqual({value});
  });

  it.each(['1.500,25', '1,500.25', '1 500,25'])(
    'tells thousands from decimals in %j',
    typed => {
      expect(readNumber(typed, tonnes)).toEqual({value: 1500.25});
    },
  );
});
