import {anAdmin, anAdminWithoutSite} from '../support/builders';
import {ok} from '../support/caller';
import {serverForTests} from '../support/testServer';

const server = serverForTests();

const siteOf = async caller => (await ok(caller.get('/me'))).site;

describe('site setup', () => {
  let admin;
  beforeEach(async () => {
    admin = await anAdminWithoutSite(server);
  });

  const setUp = fields =>
    admin.post('/site', {name: 'Yard', timeZone: 'Europe/Berlin', ...fields});

  it('has to come before anything else', async () => {
    expect(await admin.get('/overview')).toMatchObject({
      status: 403,
      body: {code: 'noSite'},
    });
  });

  it('starts with a threshold of 75 °C and the EU hygiene profile', async () => {
    await ok(setUp());

    expect(await siteOf(admin)).toMatchObject({
      name: 'Yard',
      overheatC: 75,
      hygieneProfile: {kind: 'eu'},
    });
  });

  it('makes one site when it is sent twice at once', async () => {
    const replies = await Promise.all([setUp(), setUp()]);

    expect(replies.map(({status}) => status).sort()).toEqual([201, 409]);
  });

  it('leaves the admin without a site when it is refused', async () => {
    const reply = await setUp({timeZone: 'Europe/Atlantis'});

    expect(reply.status).toBe(422);
    expect(await siteOf(admin)).toBeNull();
  });
});

describe('site settings', () => {
  let admin;
  beforeAll(async () => {
    admin = await anAdmin(server, {addressText: 'Mill Lane 1', overheatC: 70});
  });

  it.each([
    {name: 'North yard'},
    {addressText: 'Mill Lane 2\n12345 Town'},
    {overheatC: 72.5},
    {hygieneProfile: {kind: 'own', tempC: 60, days: 10, turns: 2}},
  ])('change %j and nothing else', async change => {
    const before = await siteOf(admin);

    await ok(admin.patch('/site', change));

    expect(await siteOf(admin)).toEqual({...before, ...change});
  });

  it('leave other sites alone', async () => {
    const neighbour = await anAdmin(server);

    await ok(admin.patch('/site', {name: 'South yard'}));

    expect((await siteOf(neighbour)).name).toBe('Test site');
  });

  it.each([
    [' europe/vienna ', 'Europe/Vienna'],
    ['America/New York', 'America/New_York'],
    ['utc', 'UTC'],
  ])('read the time zone "%s" as %s', async (timeZone, spelling) => {
    const site = await ok(admin.patch('/site', {timeZone}));

    expect(site.timeZone).toBe(spelling);
  });

  it.each(['Berlin', 'CET', '+01:00', 'posix/Etc/GMT+10'])(
    'refuse the time zone %s',
    async timeZone => {
      expect(await admin.patch('/site', {timeZone})).toMatchObject({
        status: 422,
        body: {field: 'timeZone'},
      });
    },
  );
});
