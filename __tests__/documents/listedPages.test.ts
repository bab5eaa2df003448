import {withNewest, withOlder} from '../../src/services/documents/listedPages';

const page = (ids, next = null) => ({items: [...ids].map(id => ({id})), next});

it('keeps the older rows under a fresh first page', () => {
  expect(withNewest(page('bcde', 'e'), page('ab', 'b'))).toEqual(
    page('abcde', 'e'),
  );
});

it('starts again when more than a page is new, and so leaves no gap', () => {
  expect(withNewest(page('defg'), page('ab', 'b'))).toEqual(page('ab', 'b'));
});

it('adds an older page at the end', () => {
  expect(withOlder(page('ab', 'b'), 'b', page('cd'))).toEqual(page('abcd'));
});

it('adds a page once that was asked for twice', () => {
  expect(withOlder(page('abcd'), 'b', page('cd'))).toEqual(page('abcd'));
});
