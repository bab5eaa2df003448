import {randomUUID} from 'node:crypto';
import {gzipSync} from 'node:zlib';
import {anAdmin} from '../support/builders';
import {serverForTests} from '../support/testServer';
import {signIn} from '../support/visits';

const server = serverForTests();
let admin;
beforeAll(async () => {
  admin = await anAdmin(server);
});

const supplier = fields => ({id: randomUUID(), name: 'Farm', ...fields});

const supplierOfSize = bytes => JSON.stringify(supplier()).padEnd(bytes);

const postBytes = async (body, headers) => {
  const response = await fetch(`${server.url}/suppliers`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${admin.token}`,
      'content-type': 'application/json',
      ...headers,
    },
    body,
  });
  return {status: response.status, body: await response.json()};
};

describe('a body', () => {
  it('may hold 100 KB', async () => {
    expect((await postBytes(supplierOfSize(102_400))).status).toBe(201);
  });

  it('of one byte more is refused with the limit', async () => {
    expect(await postBytes(supplierOfSize(102_401))).toEqual({
      status: 413,
      body: {code: 'tooLarge', message: 'A request may hold at most 100 KB'},
    });
  });

  it('is measured unpacked', async () => {
    const packed = gzipSync(supplierOfSize(1_000_000));

    const reply = await postBytes(packed, {'content-encoding': 'gzip'});

    expect(reply.status).toBe(413);
  });

  it.each([
    ['cut off', '{"name": "Fa', {}],
    ['nested 50,000 deep', '['.repeat(50_000) + ']'.repeat(50_000), {}],
    ['not JSON', 'name=Farm', {'content-type': 'text/plain'}],
    [
      'in another charset',
      '{}',
      {'content-type': 'application/json; charset=latin1'},
    ],
    ['not packed as it says', '{}', {'content-encoding': 'gzip'}],
  ])('that is %s is refused', async (_fault, body, headers) => {
    expect(await postBytes(body, headers)).toMatchObject({
      status: 422,
      body: {code: 'invalid'},
    });
  });
});

describe.each([
  ['name', 100],
  ['addressText', 300],
])('the text in %s', (field, limit) => {
  const postOfLength = length =>
    admin.post('/suppliers', supplier({[field]: 'ü'.repeat(length)}));

  it(`may have ${limit} characters`, async () => {
    expect((await postOfLength(limit)).status).toBe(201);
  });

  it('is refused with the limit when it has one more', async () => {
    expect(await postOfLength(limit + 1)).toMatchObject({
      status: 422,
      body: {field, message: `Use at most ${limit} characters`},
    });
  });
});

it('refuses a password of over 200 characters', async () => {
  const reply = await signIn(server, admin.user.email, 'x'.repeat(201));

  expect(reply).toMatchObject({status: 422, body: {field: 'password'}});
});

it.each([
  [0, 422],
  [1, 200],
  [200, 200],
  [201, 422],
])('answers a page size of %i with %i', async (limit, status) => {
  expect((await admin.get(`/suppliers?limit=${limit}`)).status).toBe(status);
});

it('answers an unknown path in the API’s own form', async () => {
  expect(await admin.get('/nowhere')).toMatchObject({
    status: 404,
    body: {code: 'notFound'},
  });
});

it('tells phones and proxies to keep no reply', async () => {
  const {headers} = await admin.get('/suppliers');

  expect(headers.get('cache-control')).toBe('no-store');
});
