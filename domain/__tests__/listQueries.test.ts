import {documentFilterSchema} from '../documents';
import {pageQuerySchema} from '../replies';
import {problemsOf} from './builders';

it('gives 100 items a page unless told', () => {
  expect(pageQuerySchema.parse({})).toEqual({limit: 100});
});

it.each(['0', '201'])('refuses a page of %s items', limit => {
  expect(problemsOf(pageQuerySchema, {limit})).toEqual({
    limit: 'Must be between 1 and 200',
  });
});

it('refuses a page number as the cursor', () => {
  expect(problemsOf(pageQuerySchema, {cursor: '2'})).toEqual({
    cursor: 'Pass the last page’s “next” as the cursor',
  });
});

it('takes empty document filters for no filter', () => {
  const filter = documentFilterSchema.parse({type: '', from: '', q: ' '});
  expect(filter).toEqual({type: null, from: null, to: null, q: null});
});

it('refuses an unknown document type', () => {
  expect(problemsOf(documentFilterSchema, {type: 'invoice'})).toEqual({
    type: 'Unknown document type',
  });
});
