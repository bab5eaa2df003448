import {anAdmin, anEmail, password} from '../support/builders';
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

const aPhone = async () =>
  callerAt(server.url, await ok(signIn(server, admin.user.email)));

const wrongCredentials = {
  status: 401,
  body: {code: 'wrongCredentials', message: 'Wrong e-mail address or password'},
};

describe('signing in', () => {
  it('gives a token that stands for the user and their site', async () => {
    const phone = await aPhone();

    expect(await ok(phone.get('/me'))).toMatchObject({
      user: {id: admin.user.id, role: 'admin'},
      site: {id: phone.user.siteId, name: 'Test site'},
    });
  });

  it('takes the address in any letter case and with outer spaces', async () => {
    const reply = await signIn(server, ` ${admin.user.email.toUpperCase()} `);

    expect(reply.status).toBe(200);
  });

  it('takes an accent in the password however the keyboard composes it', async () => {
    const {email, code} = await anInvitedUser(server, admin);
    await ok(enterCode(server, code, {password: 'Gr\u00fcnschnitt 7'}));

    const reply = await signIn(server, email, 'Gru\u0308nschnitt 7');

    expect(reply.status).toBe(200);
  });

  it('refuses a wrong password', async () => {
    const reply = await signIn(server, admin.user.email, 'something else');

    expect(reply).toMatchObject(wrongCredentials);
  });

  it('refuses an unknown address in the same words', async () => {
    expect(await signIn(server, anEmail())).toMatchObject(wrongCredentials);
  });

  it('refuses someone who has not joined in the same words', async () => {
    const {email} = await anInvitedUser(server, admin);

    expect(await signIn(server, email)).toMatchObject(wrongCredentials);
  });
});

describe('a sign-in', () => {
  it.each([
    [179, 200],
    [181, 401],
  ])('that is %i days old is answered with %i', async (days, status) => {
    server.setClock(daysAgo(days));
    const phone = await aPhone();
    server.setClock(daysAgo(0));

    expect((await phone.get('/me')).status).toBe(status);
  });

  it('ends on signing out', async () => {
    const phone = await aPhone();

    await ok(phone.post('/auth/logout'));

    expect((await phone.get('/me')).status).toBe(401);
  });

  it('outlives signing out on another phone', async () => {
    const [phone, tablet] = [await aPhone(), await aPhone()];

    await ok(phone.post('/auth/logout'));

    expect((await tablet.get('/me')).status).toBe(200);
  });
});

describe('the database', () => {
  it('holds no token', async () => {
    expect((await storedRows(server)).join()).not.toContain(admin.token);
  });

  it('holds a password only as its argon2id hash', async () => {
    const stored = (await storedRows(server)).join();

    expect(stored).toContain('$argon2id$');
    expect(stored).not.toContain(password);
  });
});
