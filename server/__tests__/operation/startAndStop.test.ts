import {npmRun} from '../../../dev/programs';
import {anAdmin, aPlace} from '../support/builders';
import {callerAt} from '../support/caller';
import {holdSites} from '../support/holdSites';
import {workbench} from '../support/workbench';

const {aDatabase, aRelayTo, aServerOn} = workbench();
let database;
beforeAll(async () => {
  database = await aDatabase();
});

const healthOf = async ({url}) => (await callerAt(url).get('/health')).status;

describe('starting', () => {
  it('works for two processes together on an empty database', async () => {
    const empty = await aDatabase();

    const servers = await Promise.all([aServerOn(empty), aServerOn(empty)]);

    expect(await Promise.all(servers.map(healthOf))).toEqual([200, 200]);
  });

  it('names a database that it cannot reach, but not its password', async () => {
    const relay = await aRelayTo(database);
    relay.cut();
    const url = Object.assign(new URL(relay.url), {password: 'hunter2'});

    const {message} = await aServerOn({url: url.href}).catch(error => error);

    expect(message).toContain(`@${url.host}/${database.name}`);
    expect(message).not.toContain('hunter2');
  });
});

describe('SIGTERM', () => {
  it('stops the server cleanly when it goes to npm', async () => {
    const server = await aServerOn(database, {commandLine: npmRun('server')});

    expect(await server.stop()).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining('"msg":"Stopped"'),
    });
  });

  it('lets a request that is under way finish', async () => {
    const server = await aServerOn(database);
    const admin = await anAdmin(server);
    const hold = await holdSites(database.url);
    const saving = aPlace(admin, {name: 'North'});
    await hold.untilRequestsWait(1);

    const stopping = server.stop();
    await server.untilLogged('Stopping');
    await hold.release();

    expect((await saving).name).toBe('North');
    expect((await stopping).exitCode).toBe(0);
  });
});
