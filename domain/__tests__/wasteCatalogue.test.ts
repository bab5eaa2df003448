import {
  findWasteKey,
  wasteGroupName,
  wasteKeyField,
  wasteKeyLabel,
  wasteKeys,
} from '../wasteCatalogue';
import {problemOf} from './builders';

const keys = wasteKeys.map(({key}) => key);
const names = wasteKeys.map(({name}) => name);

describe('the catalogue', () => {
  it('holds the 880 keys of the European List of Waste', () => {
    expect(new Set(keys).size).toBe(880);
  });

  it('marks 435 of them hazardous', () => {
    expect(wasteKeys.filter(({hazardous}) => hazardous)).toHaveLength(435);
  });

  it('has a named group for every key', () => {
    expect(keys.filter(key => wasteGroupName(key) === '')).toEqual([]);
  });

  it('gives no two keys the same name', () => {
    expect(new Set(names).size).toBe(names.length);
  });

  it('keeps every name short enough for a phone', () => {
    expect(names.filter(name => name.length > 64)).toEqual([]);
  });

  it('never contradicts a hazard mark in a name', () => {
    const contradictions = wasteKeys
      .filter(({name}) => name.includes('hazardous'))
      .filter(
        ({name, hazardous}) => name.includes('non-hazardous') === hazardous,
      );
    expect(contradictions).toEqual([]);
  });

  it('finds an entry by its key', () => {
    expect(findWasteKey('200201')?.name).toMatch('garden and park waste');
  });
});

describe('a waste key', () => {
  it.each([
    ['200138', false, '20 01 38'],
    ['200137', true, '20 01 37*'],
  ])('%s is printed as in the official list', (key, hazardous, label) => {
    expect(wasteKeyLabel({key, name: 'Wood', hazardous})).toBe(label);
  });

  it.each(['200137', '20 01 37', ' 20 01 37* ', '20.01.37', '20-01-37'])(
    'may be typed as %j',
    typed => {
      expect(wasteKeyField.parse(typed)).toBe('200137');
    },
  );

  it.each(['999999', '2002', '2002011', 'garden'])('%j is unknown', typed => {
    expect(problemOf(wasteKeyField, typed)).toMatch('Unknown waste key');
  });
});
