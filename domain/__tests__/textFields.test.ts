import {idField, linesField, orNull, textField} from '../fields';
import {newPlaceSchema} from '../places';
import {id, problemOf, problemsOf} from './builders';

const name = textField(30, 'Enter a name');
const address = linesField(300);
const unstorable = 'Contains a character that cannot be stored';

describe('a line of text', () => {
  it.each(['Łąka Yılmaz Компост', 'CO₂ m³', 'Bay 🌱', '=1+1', '<b>Bay</b>'])(
    'keeps %j as typed',
    text => {
      expect(name.parse(text)).toBe(text);
    },
  );

  it('tidies spaces and line breaks', () => {
    expect(name.parse('  North \n\t bay ')).toBe('North bay');
  });

  it('joins a letter and its accent, so that equal names compare equal', () => {
    expect(name.parse('Mu\u0308ller')).toBe('M\u00fcller');
  });

  it.each(['', '   ', null, undefined, 7])('asks for text, given %p', input => {
    expect(problemOf(name, input)).toBe('Enter a name');
  });

  it.each([
    ['NUL', 'Bay\u0000'],
    ['an escape character', 'Bay\u001b'],
    ['the first half of an emoji', 'Bay \ud83c'],
    ['the second half of an emoji', '\udf31 Bay'],
  ])('refuses %s', (_what, text) => {
    expect(problemOf(name, text)).toBe(unstorable);
  });

  it('takes text up to the limit, not counting outer spaces', () => {
    expect(name.parse(` ${'a'.repeat(30)} `)).toHaveLength(30);
  });

  it('refuses a place name of 31 characters instead of cutting it', () => {
    expect(problemsOf(newPlaceSchema, {id, name: 'a'.repeat(31)})).toEqual({
      name: 'Use at most 30 characters',
    });
  });
});

describe('text over several lines', () => {
  it('keeps its lines and drops the blank ones', () => {
    expect(address.parse('1  Mill Lane \r\n \r\n Leeds\n')).toBe(
      '1 Mill Lane\nLeeds',
    );
  });

  it('may be empty', () => {
    expect(address.parse(' ')).toBe('');
  });

  it('refuses NUL', () => {
    expect(problemOf(address, 'Mill Lane\n\u0000')).toBe(unstorable);
  });
});

describe('an optional field', () => {
  it.each(['', '  ', null, undefined])('gives null for %p', input => {
    expect(orNull(name).parse(input)).toBeNull();
  });

  it('holds what is typed to the field’s rules', () => {
    expect(problemOf(orNull(name), 'Bay\u0000')).toBe(unstorable);
  });
});

describe('an id', () => {
  it('is given back in lower case', () => {
    expect(idField().parse(id.toUpperCase())).toBe(id);
  });

  it.each(['', '42', `${id}0`])('refuses the malformed %j', text => {
    expect(problemOf(idField(), text)).toBe('Must be a UUID');
  });
});
