import fc from 'fast-check';
import {serverForTests} from '../support/testServer';
import {requestFor, routeTable, send} from './routeTable';
import {aYard} from './yard';

const server = serverForTests();
let yard;
beforeAll(async () => {
  yard = await aYard(server);
});

const badValues = [
  undefined,
  null,
  true,
  [],
  [null],
  {},
  -1,
  0,
  1e-7,
  1e12,
  '',
  'a\u0000b',
  '\ud83d',
  '0000-01-01',
  '2027-02-30T25:61:00Z',
  '\'";%_\\ <b>🌱堆肥\u202e',
  'x'.repeat(3000),
  ...fc.sample(fc.jsonValue({stringUnit: 'binary'}), {seed: 5, numRuns: 3}),
];

const badUrlParts = [
  '',
  '-1',
  '1e12',
  '0000-01-01',
  '2027-02-30',
  '%',
  '%00',
  '%ED%A0%BD',
  '%27%22%25_%5C',
  'x'.repeat(3000),
  ...fc
    .sample(fc.string({unit: 'binary', minLength: 1}), {seed: 5, numRuns: 3})
    .map(encodeURIComponent),
];

/** The way to a value and to all that it holds: [], ['lines'], ['lines', '0'] … */
const pathsIn = value => {
  const parts = typeof value === 'object' ? Object.entries(value) : [];
  return [
    [],
    ...parts.flatMap(([key, part]) =>
      pathsIn(part).map(path => [key, ...path]),
    ),
  ];
};

const replaceAt = (whole, [key, ...rest], value) =>
  key === undefined
    ? value
    : Object.assign(whole, {[key]: replaceAt(whole[key], rest, value)});

// A spoiler makes a request that is valid but for one value.

const bodySpoilers = row =>
  pathsIn(row.body(yard.ids)).flatMap(path =>
    badValues.map(value => ids => ({
      ...requestFor(row, ids),
      body: replaceAt(row.body(ids), path, value),
    })),
  );

const pathSpoilers = row =>
  row.params.flatMap(kind =>
    badUrlParts.map(part => ids => requestFor(row, {...ids, [kind]: part})),
  );

const querySpoilers = row =>
  [...(row.query ?? []), ...(row.lists ? ['cursor', 'limit'] : [])]
    .flatMap(name => [
      ...badUrlParts.map(part => `${name}=${part}`),
      `${name}=1&${name}=2`,
    ])
    .map(query => ids => {
      const request = requestFor(row, ids);
      return {...request, path: `${request.path}?${query}`};
    });

// A request that is turned away at the door has tried nothing.
const turnedAway = ['notSignedIn', 'notAllowed', 'tooManyAttempts'];

const faultsFrom = async (row, spoilers) => {
  const faults = [];
  for (const spoil of spoilers) {
    const request = spoil(yard.ids);
    const {status, body} = await send(yard.admin, request);
    if (status >= 500 || turnedAway.includes(body.code)) {
      faults.push(request);
    } else if (status < 300) {
      await yard.renew(row.usesUp);
    }
  }
  return faults;
};

describe.each([
  ['body', row => row.body, bodySpoilers],
  ['path', row => row.params, pathSpoilers],
  ['query', row => row.query ?? row.lists, querySpoilers],
])('no bad value in the %s', (_part, hasPart, spoilersFor) => {
  it.each(routeTable.filter(hasPart))('of $route gives a 500', async row => {
    expect(await faultsFrom(row, spoilersFor(row))).toEqual([]);
  });
});
