import Fuse from 'fuse.js';
import {maxLength} from './fields';
import {
  findWasteKey,
  wasteGroupName,
  type WasteKey,
  wasteKeys,
  withoutKeyMarks,
} from './wasteCatalogue';

/** What composting sites commonly accept, likeliest first, with the yard's other words for it. */
const commonKeys = new Map([
  [
    '200201',
    'grass leaves hedge tree cuttings clippings prunings biodegradable',
  ],
  ['200108', 'catering restaurant leftovers biowaste biodegradable'],
  ['200301', 'biowaste bin municipal'],
  ['020103', 'straw hay silage'],
  ['020106', 'horse cow cattle pig chicken poultry stable bedding muck'],
  ['020107', 'branches stumps'],
  ['030101', 'timber'],
  ['030105', 'timber shavings'],
  ['020304', 'spoiled produce'],
  ['200302', 'fruit vegetables'],
  ['200138', 'untreated timber'],
  ['190606', 'biogas'],
  ['190805', 'biosolids'],
]);

const likeliestFirst = [
  ...[...commonKeys.keys()].flatMap(key => findWasteKey(key) ?? []),
  ...wasteKeys.filter(({key}) => !commonKeys.has(key)),
];

/** A leading space ties a match to the start of a word, so "ash" misses "wash". */
const wordsOf = (text: string): string[] =>
  (text.match(/[\p{L}\d]+/gu) ?? []).map(word => ` ${word}`);

const ownWords = ({key, name}: WasteKey): string =>
  wordsOf(`${name} ${commonKeys.get(key) ?? ''}`).join('');

const ownAndGroupWords = (entry: WasteKey): string =>
  ownWords(entry) + wordsOf(wasteGroupName(entry.key)).join('');

/** `threshold` is the share of a word that may be mistyped. */
const buildIndex = (threshold: number) =>
  new Fuse(likeliestFirst, {
    // A key's own words stand in both fields, and so outrank its group's.
    keys: [
      {name: 'own', getFn: ownWords},
      {name: 'ownAndGroup', getFn: ownAndGroupWords},
    ],
    useTokenSearch: true,
    tokenize: wordsOf,
    tokenMatch: 'all',
    threshold,
    // Long and short names score alike, which leaves ties in the list's order.
    ignoreFieldNorm: true,
  });

let exactIndex: Fuse<WasteKey> | undefined;
let forgivingIndex: Fuse<WasteKey> | undefined;

const exactMatches = (words: string) => {
  exactIndex ??= buildIndex(0);
  return exactIndex.search(words);
};

const nearMatches = (words: string) => {
  forgivingIndex ??= buildIndex(0.25);
  return forgivingIndex.search(words);
};

/** A slip is assumed only when nothing matches as typed, so "grass" never finds "glass". */
const searchByWords = (words: string): WasteKey[] => {
  const exact = exactMatches(words);
  return (exact.length > 0 ? exact : nearMatches(words)).map(({item}) => item);
};

/** Finds keys by their first digits, by words or by both, best first. Empty text gives them all. */
export const searchWasteKeys = (typed: string): WasteKey[] => {
  const digits = typed.replace(/\D/g, '');
  // Each word is a pass over the catalogue: a pasted page would freeze the phone.
  const words = typed.replace(/\d/g, ' ').slice(0, maxLength.name);
  const found = withoutKeyMarks(words) ? searchByWords(words) : likeliestFirst;
  return found.filter(({key}) => key.startsWith(digits));
};
