import {aColleague, anAdmin, aTurn, aWindrow} from '../support/builders';
import {itemsAt, ok} from '../support/caller';
import {holdSites} from '../support/holdSites';
import {serverForTests} from '../support/testServer';
import {anInvitedUser, signIn} from '../support/visits';

const server = serverForTests();
let admin;
beforeEach(async () => {
  admin = await anAdmin(server);
});

const change = ({user}, fields, by = admin) =>
  by.patch(`/users/${user.id}`, fields);

describe('the list of users', () => {
  it('shows who has yet to join, and no secret', async () => {
    const {id, siteId, email} = await anInvitedUser(server, admin);

    expect(await itemsAt(admin, '/users')).toContainEqual({
      id,
      siteId,
      email,
      name: email,
      role: 'operator',
      active: true,
      joined: false,
    });
  });
});

describe('a change of role', () => {
  it.each([
    ['operator', 'admin', 200],
    ['admin', 'quality', 403],
  ])(
    'from %s to %s counts from the next request',
    async (from, role, status) => {
      const colleague = await aColleague(server, admin, from);

      await ok(change(colleague, {role}));

      expect((await colleague.get('/users')).status).toBe(status);
    },
  );
});

describe('someone who is deactivated', () => {
  let operator;
  beforeEach(async () => {
    operator = await aColleague(server, admin, 'operator');
  });

  it('is signed out at once', async () => {
    await ok(change(operator, {active: false}));

    expect((await operator.get('/me')).status).toBe(401);
  });

  it('cannot sign in', async () => {
    await ok(change(operator, {active: false}));

    expect((await signIn(server, operator.user.email)).status).toBe(401);
  });

  it('keeps their name on their records', async () => {
    const windrow = await aWindrow(admin);
    await aTurn(operator, windrow);

    await ok(change(operator, {active: false}));

    const [entry] = await itemsAt(admin, `/windrows/${windrow.id}/log`);
    expect(entry.userName).toBe('Test operator');
  });

  it('has to sign in anew after being activated again', async () => {
    await ok(change(operator, {active: false}));
    await ok(change(operator, {active: true}));

    expect((await operator.get('/me')).status).toBe(401);
    expect((await signIn(server, operator.user.email)).status).toBe(200);
  });
});

describe('the last admin', () => {
  const lastAdmin = {status: 409, body: {code: 'lastAdmin'}};

  it.each([{active: false}, {role: 'quality'}])(
    'is refused the change %j and stays an admin',
    async fields => {
      expect(await change(admin, fields)).toMatchObject(lastAdmin);
      expect((await admin.get('/users')).status).toBe(200);
    },
  );

  it('is not relieved by an admin who has yet to join', async () => {
    await anInvitedUser(server, admin, {role: 'admin'});

    expect(await change(admin, {active: false})).toMatchObject(lastAdmin);
  });

  it('can step down once another admin has joined', async () => {
    await aColleague(server, admin, 'admin');

    expect((await change(admin, {role: 'operator'})).status).toBe(200);
  });

  it('remains when two admins deactivate each other at once', async () => {
    const other = await aColleague(server, admin, 'admin');
    const hold = await holdSites(server.database.url);
    const racing = Promise.all([
      change(other, {active: false}, admin),
      change(admin, {active: false}, other),
    ]);
    await hold.untilRequestsWait(2);

    await hold.release();

    expect((await racing).map(({status}) => status).sort()).toEqual([200, 409]);
  });
});
