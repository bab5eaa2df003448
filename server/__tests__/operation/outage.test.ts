import {randomUUID} from 'node:crypto';
import {anAdmin} from '../support/builders';
import {holdSites} from '../support/holdSites';
import {signIn} from '../support/visits';
import {workbench} from '../support/workbench';
import {onDatabaseServer} from '../../../dev/database';

const {aDatabase, aRelayTo, aServerOn} = workbench();
let database, relay, server, admin;

beforeAll(async () => {
  database = await aDatabase();
  relay = await aRelayTo(database);
  server = await aServerOn(relay);
  admin = await anAdmin(server);
});
afterEach(() => relay.mend());

const databaseDown = {status: 503, body: {code: 'databaseDown'}};

const placeRequest = name => ({id: randomUUID(), name});

describe.each([
  ['the health route', () => admin.get('/health')],
  ['a signed-in request', () => admin.get('/overview')],
  ['signing in', () => signIn(server, admin.user.email)],
])('%s', (_name, send) => {
  it('gets a 503 while the database is away', async () => {
    relay.cut();

    expect(await send()).toMatchObject(databaseDown);
  });

  it('works again once the database is back', async () => {
    relay.cut();
    await Promise.all(Array.from({length: 20}, send));
    relay.mend();

    expect((await send()).status).toBe(200);
  });
});

/** What PostgreSQL does to its clients when it shuts down. */
const endConnections = () =>
  onDatabaseServer(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = $1 and application_name = 'turnwell'`,
    [database.name],
  );

const saveInterruptedBy = async (interrupt, request) => {
  const hold = await holdSites(database.url);
  const saving = admin.post('/places', request);
  await hold.untilRequestsWait(1);
  await interrupt();
  return saving.finally(hold.release);
};

describe('a save in mid-transaction', () => {
  it('gets a 503 when the line is cut', async () => {
    const reply = await saveInterruptedBy(relay.cut, placeRequest('North'));

    expect(reply).toMatchObject(databaseDown);
  });

  it('can be sent again after that', async () => {
    const request = placeRequest('South');
    await saveInterruptedBy(relay.cut, request);
    relay.mend();

    expect((await admin.post('/places', request)).status).toBe(201);
  });

  it('gets a 503 when the database shuts down', async () => {
    const reply = await saveInterruptedBy(endConnections, placeRequest('East'));

    expect(reply).toMatchObject(databaseDown);
  });
});
