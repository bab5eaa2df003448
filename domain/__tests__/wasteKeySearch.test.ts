import {wasteKeys} from '../wasteCatalogue';
import {searchWasteKeys} from '../wasteKeySearch';

const keysFor = (typed: string) => searchWasteKeys(typed).map(({key}) => key);

describe('with nothing typed', () => {
  it.each(['', '  '])('gives every key once for %j', typed => {
    expect(keysFor(typed).sort()).toEqual(wasteKeys.map(({key}) => key));
  });

  it('starts with what composting sites commonly accept', () => {
    expect(keysFor('').slice(0, 2)).toEqual(['200201', '200108']);
  });
});

describe('by digits', () => {
  it.each(['200201', '20 02 01', '20 02 01*'])(
    'finds the one key %j',
    typed => {
      expect(keysFor(typed)).toEqual(['200201']);
    },
  );

  it('finds the keys that start with the digits', () => {
    expect(keysFor('20 02')).toEqual(['200201', '200202', '200203']);
  });

  it('puts commonly accepted keys ahead of their neighbours', () => {
    expect(keysFor('2001').slice(0, 3)).toEqual(['200108', '200138', '200101']);
  });

  it('offers no near miss for an unknown key', () => {
    expect(keysFor('200209')).toEqual([]);
  });
});

describe('by words', () => {
  it.each([
    ['garden', '200201'],
    ['green waste', '200201'],
    ['manure', '020106'],
    ['food', '200108'],
    ['kitchen', '200108'],
    ['bark', '030101'],
    ['sludge', '190805'],
    ['wood chips', '030105'],
  ])('answers %j with %s first', (typed, key) => {
    expect(keysFor(typed)[0]).toBe(key);
  });

  it.each([
    ['gardn', '200201'],
    ['manuer', '020106'],
    ['kitchin', '200108'],
  ])('forgives the slip in %j', (typed, key) => {
    expect(keysFor(typed)[0]).toBe(key);
  });

  it.each([
    ['grass', '200201'],
    ['horse', '020106'],
  ])('knows the yard’s word %j', (typed, key) => {
    expect(keysFor(typed)[0]).toBe(key);
  });

  it.each(['dairy sludge', 'sludge dairy', ' SLUDGE,  Dairy '])(
    'needs every word of %j, in any order or case',
    typed => {
      expect(keysFor(typed)).toEqual(['020502']);
    },
  );

  it('finds a word that is still being typed', () => {
    expect(keysFor('gar')[0]).toBe('200201');
  });

  it('finds a key by the name of its group', () => {
    expect(keysFor('cemeteries')).toEqual(['200201', '200202', '200203']);
  });

  it('ranks a key’s own name above its group’s', () => {
    expect(keysFor('distillery')[0]).toBe('020702');
  });

  it('lets commonly accepted keys win a tie', () => {
    expect(keysFor('wood').slice(0, 4)).toEqual([
      '020107',
      '030101',
      '030105',
      '200138',
    ]);
  });

  it.each([
    ['wood', 'food', '200108'],
    ['bark', 'park', '200201'],
    ['grass', 'glass', '200102'],
    ['ash', 'wash', '020101'],
  ])('does not take %j for %j', (typed, _lookalike, key) => {
    expect(keysFor(typed)).not.toContain(key);
  });

  it.each(['xylophone', '?!'])('finds nothing for %j', typed => {
    expect(keysFor(typed)).toEqual([]);
  });
});

describe('by digits and words', () => {
  it.each(['20 01 food', 'food 2001', '20.01, Food'])(
    'answers %j with 200108 first',
    typed => {
      expect(keysFor(typed)[0]).toBe('200108');
    },
  );

  it('leaves out the keys that start otherwise', () => {
    expect(keysFor('20 wood')).not.toContain('030101');
  });
});
