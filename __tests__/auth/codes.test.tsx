import {randomUUID} from 'node:crypto';
import {screen} from '@testing-library/react-native';
import {anAdmin, anEmail} from '../../server/__tests__/support/builders';
import {callerAt, ok} from '../../server/__tests__/support/caller';
import {tap, type} from '../support/hands';
import {openApp} from '../support/phone';
import {server} from '../support/server';

const newPassword = 'a brand new password';

const anInvitationCode = async () => {
  const admin = await anAdmin(server);
  const email = anEmail();
  await ok(admin.post('/users', {id: randomUUID(), email, role: 'operator'}));
  return server.takeCode(email);
};

const openCodeScreen = async ({name = 'Test user'} = {}) => {
  const {network} = await openApp();
  await tap('I have a code');
  await type('Server address', network.url);
  await type('Your name', name);
};

const askForReset = async email => {
  const {network} = await openApp();
  await type('Server address', network.url);
  await type('E-mail', email);
  await tap('Forgot password?');
  await tap('Send code');
};

const enterCode = async (code, password = newPassword) => {
  await type('Code', code);
  await type('New password', password);
  await tap('Set password');
};

describe('joining', () => {
  it('signs the invited person in under the name they give', async () => {
    await openCodeScreen({name: 'Test newcomer'});
    await enterCode(await anInvitationCode());
    await tap('More');
    expect(await screen.findByText('Test newcomer')).toBeVisible();
  });

  it('needs a name', async () => {
    await openCodeScreen({name: ' '});
    await enterCode(await anInvitationCode());
    expect(await screen.findByText('Enter your name')).toBeVisible();
  });

  it('takes a code in small letters and with spaces', async () => {
    const code = await anInvitationCode();
    await openCodeScreen();
    await enterCode(code.toLowerCase().replaceAll('-', ' '));
    expect(await screen.findByText('Test site')).toBeVisible();
  });

  it('leads a first admin to Site setup', async () => {
    await openCodeScreen();
    await enterCode(await server.inviteAdmin(anEmail()));
    expect(await screen.findByLabelText('Site name')).toBeVisible();
  });

  it('says that a code is wrong', async () => {
    await openCodeScreen();
    await enterCode('AAAA-BBBB-CCCC');
    expect(await screen.findByText(/wrong, used or expired/)).toBeVisible();
  });

  it('refuses a short password', async () => {
    await openCodeScreen();
    await enterCode('AAAA-BBBB-CCCC', 'short');
    expect(await screen.findByText('Use at least 10 characters')).toBeVisible();
  });
});

describe('a forgotten password', () => {
  it('is replaced with the mailed code, and the name stays', async () => {
    const {email} = (await anAdmin(server)).user;
    await askForReset(email);
    await screen.findByLabelText('Code');
    await enterCode(await server.takeCode(email));
    await screen.findByText('Test site');
    const {user} = await ok(
      callerAt(server.url).post('/auth/login', {email, password: newPassword}),
    );
    expect(user.name).toBe('Test admin');
  });

  it('does not tell whether the address has an account', async () => {
    const email = anEmail();
    await askForReset(email);
    expect(
      await screen.findByText(
        `If ${email} has an account, a code is on its way.`,
      ),
    ).toBeVisible();
  });

  it('needs no name', async () => {
    await askForReset(anEmail());
    await screen.findByLabelText('Code');
    expect(screen.queryByLabelText('Your name')).toBeNull();
  });
});
