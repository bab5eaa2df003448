import {
  aColleague,
  anAdmin,
  anEmail,
  aWindrow,
  password,
} from '../support/builders';
import {readingSetRequest} from '../support/requests';
import {anInvitedUser, aResetCode, enterCode} from '../support/visits';
import {workbench} from '../support/workbench';

const {aDatabase, aServerOn} = workbench();
let database, first, second, admin;

beforeAll(async () => {
  database = await aDatabase();
  [first, second] = await Promise.all([
    aServerOn(database),
    aServerOn(database),
  ]);
  admin = await anAdmin(first);
});

let visitorCount = 0;

/** Posts as a proxy would for one IP address, to each of the servers in turn. */
const aVisitor = (servers = [first, second]) => {
  const ip = `192.0.2.${++visitorCount}`;
  let turn = 0;
  return async (path, body) => {
    const {url} = servers[turn++ % servers.length];
    const response = await fetch(url + path, {
      method: 'POST',
      headers: {'content-type': 'application/json', 'x-forwarded-for': ip},
      body: JSON.stringify(body),
    });
    return {status: response.status, body: await response.json()};
  };
};

/** Sends `count` requests at once, and counts the replies by status. */
const statusesOf = async (count, send) => {
  const counts = {};
  for (const {status} of await Promise.all(Array.from({length: count}, send))) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
};

const aKnownEmail = async () =>
  (await aColleague(first, admin, 'operator')).user.email;

const signIn = (visitor, email) => visitor('/auth/login', {email, password});

const guessPassword = (visitor, email) =>
  visitor('/auth/login', {email, password: 'a guess'});

const guessCode = visitor =>
  visitor('/auth/password', {code: 'AAAA-AAAA-AAAA', password});

const useUpSignIns = async email => {
  const visitor = aVisitor();
  await statusesOf(10, () => guessPassword(visitor, email));
};

describe.each([
  ['a known', aKnownEmail],
  ['an unknown', anEmail],
])('across two processes, %s e-mail address', (_kind, makeEmail) => {
  it('gets ten tries at the password', async () => {
    const [visitor, email] = [aVisitor(), await makeEmail()];

    const statuses = await statusesOf(14, () => guessPassword(visitor, email));

    expect(statuses).toEqual({401: 10, 429: 4});
  });

  it('is then told to wait, whatever the password and the IP address', async () => {
    const email = await makeEmail();
    await useUpSignIns(email);

    expect((await signIn(aVisitor(), email)).body).toEqual({
      code: 'tooManyAttempts',
      message: 'Too many attempts. Try again in 15 minutes',
    });
  });

  it('gets five resets', async () => {
    const [visitor, email] = [aVisitor(), await makeEmail()];

    const statuses = await statusesOf(8, () => visitor('/auth/reset', {email}));

    expect(statuses).toEqual({202: 5, 429: 3});
  });
});

describe('across two processes, one IP address', () => {
  it('gets a hundred failed sign-ins', async () => {
    const visitor = aVisitor();

    const statuses = await statusesOf(102, () =>
      guessPassword(visitor, anEmail()),
    );

    expect(statuses).toEqual({401: 100, 429: 2});
  });

  it('gets thirty resets', async () => {
    const visitor = aVisitor();

    const statuses = await statusesOf(32, () =>
      visitor('/auth/reset', {email: anEmail()}),
    );

    expect(statuses).toEqual({202: 30, 429: 2});
  });

  it('gets twenty wrong codes', async () => {
    const visitor = aVisitor();

    const statuses = await statusesOf(22, () => guessCode(visitor));

    expect(statuses).toEqual({422: 20, 429: 2});
  });

  it('does not use up the tries of others behind the same proxy', async () => {
    const {code} = await anInvitedUser(first, admin);
    const [stranger, newcomer] = [aVisitor(), aVisitor()];
    await statusesOf(22, () => guessCode(stranger));

    const reply = await newcomer('/auth/password', {code, password});

    expect(reply.status).toBe(200);
  });
});

it('does not count sign-ins that succeed', async () => {
  const [visitor, email] = [aVisitor(), await aKnownEmail()];
  await statusesOf(10, () => signIn(visitor, email));

  expect((await signIn(visitor, email)).status).toBe(200);
});

it('lets someone who is locked out back in by a reset', async () => {
  const email = await aKnownEmail();
  await useUpSignIns(email);

  await enterCode(first, await aResetCode(first, email));

  expect((await signIn(aVisitor(), email)).status).toBe(200);
});

it('does not throttle a yard that empties its outboxes from one IP address', async () => {
  const {id} = await aWindrow(admin);

  const statuses = await statusesOf(150, () =>
    admin.post(`/windrows/${id}/readings`, readingSetRequest()),
  );

  expect(statuses).toEqual({201: 150});
});

it('believes a forwarded address only from the trusted proxy', async () => {
  const settings = {TRUST_PROXY: '198.51.100.1'};
  const server = await aServerOn(await aDatabase(), {settings});

  const statuses = await statusesOf(22, () => guessCode(aVisitor([server])));

  expect(statuses).toEqual({422: 20, 429: 2});
});
