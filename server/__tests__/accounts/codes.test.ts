import {anAdmin} from '../support/builders';
import {callerAt, ok} from '../support/caller';
import {daysAgo} from '../support/requests';
import {storedRows} from '../support/storedRows';
import {serverForTests} from '../support/testServer';
import {anInvitedUser, enterCode, signIn} from '../support/visits';

const server = serverForTests();
let admin;
beforeAll(async () => {
  admin = await anAdmin(server);
});

const wrongCode = {status: 422, body: {field: 'code'}};

describe('an invitation code', () => {
  it('signs the person in, with their name and the role they were given', async () => {
    const {code, siteId} = await anInvitedUser(server, admin, {
      role: 'quality',
    });

    const joined = await ok(enterCode(server, code, {name: 'Lab'}));

    const {user} = await ok(callerAt(server.url, joined).get('/me'));
    expect(user).toMatchObject({
      name: 'Lab',
      role: 'quality',
      siteId,
      joined: true,
    });
  });

  it.each([
    ['in lower case', code => code.toLowerCase()],
    ['without dashes', code => code.replaceAll('-', '')],
    ['with spaces', code => ` ${code.replaceAll('-', ' ')}\n`],
  ])('may be typed %s', async (_how, typed) => {
    const {code} = await anInvitedUser(server, admin);

    expect((await enterCode(server, typed(code))).status).toBe(200);
  });

  it('works once', async () => {
    const {code} = await anInvitedUser(server, admin);
    await ok(enterCode(server, code));

    expect(await enterCode(server, code)).toMatchObject(wrongCode);
  });

  it('sets one password when it is sent five times at once', async () => {
    const {code, email} = await anInvitedUser(server, admin);
    const passwords = [1, 2, 3, 4, 5].map(count => `password number ${count}`);

    const replies = await Promise.all(
      passwords.map(password => enterCode(server, code, {password})),
    );

    const taken = passwords.filter((_, at) => replies[at].status === 200);
    expect(taken).toHaveLength(1);
    expect((await signIn(server, email, taken[0])).status).toBe(200);
  });

  it.each([
    [6.9, 200],
    [7.1, 422],
  ])('that is %d days old is answered with %i', async (days, status) => {
    server.setClock(daysAgo(days));
    const {code} = await anInvitedUser(server, admin);
    server.setClock(daysAgo(0));

    expect((await enterCode(server, code)).status).toBe(status);
  });

  it('is not used up by a password that is too short', async () => {
    const {code} = await anInvitedUser(server, admin);

    const refused = await enterCode(server, code, {password: 'short'});

    expect(refused).toMatchObject({status: 422, body: {field: 'password'}});
    expect((await enterCode(server, code)).status).toBe(200);
  });

  it('ends when its holder is deactivated', async () => {
    const {id, code} = await anInvitedUser(server, admin);

    await ok(admin.patch(`/users/${id}`, {active: false}));

    expect(await enterCode(server, code)).toMatchObject(wrongCode);
  });

  it('does not work if its holder was deactivated while it was being mailed', async () => {
    const {id, email} = await anInvitedUser(server, admin);
    jest.spyOn(server.mailbox, 'send').mockImplementationOnce(async letter => {
      await ok(admin.patch(`/users/${id}`, {active: false}));
      server.mailbox.letters.push(letter);
    });
    await admin.post(`/users/${id}/invitation`);

    const reply = await enterCode(server, await server.takeCode(email));

    expect(reply).toMatchObject(wrongCode);
  });

  it('is not in the database', async () => {
    const {code} = await anInvitedUser(server, admin);

    const stored = (await storedRows(server)).join();

    expect(stored).not.toContain(code);
    expect(stored).not.toContain(code.replaceAll('-', ''));
  });
});
