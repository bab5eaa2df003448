import {aColleague, anAdmin, anEmail} from '../support/builders';
import {ok} from '../support/caller';
import {minutesAgo} from '../support/requests';
import {serverForTests} from '../support/testServer';
import {aResetCode, askForReset, enterCode, signIn} from '../support/visits';

const server = serverForTests();
let admin, operator, email;
beforeAll(async () => {
  admin = await anAdmin(server);
});
beforeEach(async () => {
  operator = await aColleague(server, admin, 'operator');
  email = operator.user.email;
});

const resetTo = async password =>
  ok(enterCode(server, await aResetCode(server, email), {password}));

describe('asking for a reset', () => {
  it('is answered alike for a known and an unknown address', async () => {
    const known = await askForReset(server, email);
    const unknown = await askForReset(server, anEmail());

    expect([known.status, known.body]).toEqual([202, {}]);
    expect([unknown.status, unknown.body]).toEqual([202, {}]);
  });

  it('signs nobody out', async () => {
    await aResetCode(server, email);

    expect((await operator.get('/me')).status).toBe(200);
  });

  it('mails nothing to someone who is deactivated', async () => {
    await ok(admin.patch(`/users/${operator.user.id}`, {active: false}));

    await ok(askForReset(server, email));

    // By the time a later letter is here, an earlier one would be too.
    await aResetCode(server, admin.user.email);
    expect(server.mailbox.letters.map(({to}) => to)).not.toContain(email);
  });
});

describe('a reset', () => {
  it('replaces the password', async () => {
    await resetTo('a new long password');

    expect((await signIn(server, email)).status).toBe(401);
    expect((await signIn(server, email, 'a new long password')).status).toBe(
      200,
    );
  });

  it('ends every earlier sign-in at once', async () => {
    await resetTo('a new long password');

    expect((await operator.get('/me')).status).toBe(401);
  });

  it('ends the other codes that were mailed', async () => {
    const earlierCode = await aResetCode(server, email);

    await resetTo('a new long password');

    expect((await enterCode(server, earlierCode)).status).toBe(422);
  });

  it('keeps the name', async () => {
    const {user} = await resetTo('a new long password');

    expect(user.name).toBe('Test operator');
  });

  it.each([
    [59, 200],
    [61, 422],
  ])(
    'by a code that is %i minutes old is answered with %i',
    async (minutes, status) => {
      server.setClock(minutesAgo(minutes));
      const code = await aResetCode(server, email);
      server.setClock(minutesAgo(0));

      expect((await enterCode(server, code)).status).toBe(status);
    },
  );
});
