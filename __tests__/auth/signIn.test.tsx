import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  aColleague,
  anAdmin,
  password,
} from '../../server/__tests__/support/builders';
import {tap, type} from '../support/hands';
import {aPhone, openApp} from '../support/phone';
import {server} from '../support/server';

/** A phone on Sign in, with an admin's address and password typed. */
const aFilledForm = async () => {
  const {user} = await anAdmin(server);
  const phone = await openApp();
  await type('Server address', phone.network.url);
  await type('E-mail', user.email);
  await type('Password', password);
  return {...phone, user};
};

const aSignedInPhone = async () => {
  const phone = await aFilledForm();
  await tap('Sign in');
  await screen.findByText('Test site');
  return phone;
};

const signOut = async () => {
  await tap('More');
  await tap('Sign out');
  await screen.findByLabelText('Password');
};

describe('signing in', () => {
  it('opens the user’s site, however the e-mail address is cased', async () => {
    const {user} = await aFilledForm();
    await type('E-mail', ` ${user.email.toUpperCase()} `);
    await tap('Sign in');
    expect(await screen.findByText('Test site')).toBeVisible();
  });

  it('takes the password’s return key for the button', async () => {
    await aFilledForm();
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    expect(await screen.findByText('Test site')).toBeVisible();
  });

  it('lasts through a restart', async () => {
    const phone = await aSignedInPhone();
    phone.restart();
    expect(await screen.findByText('Test site')).toBeVisible();
  });

  it('says that a password is wrong, and keeps what was typed', async () => {
    const {user} = await aFilledForm();
    await type('Password', 'not the password');
    await tap('Sign in');
    expect(
      await screen.findByText('Wrong e-mail address or password'),
    ).toBeVisible();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(user.email);
  });

  it('hides the password until asked to show it', async () => {
    await openApp();
    expect(await screen.findByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      true,
    );
    await tap('Show password');
    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      false,
    );
  });
});

describe('the server address', () => {
  it('is remembered after a success', async () => {
    const phone = await aSignedInPhone();
    await signOut();
    phone.restart();
    expect(await screen.findByLabelText('Server address')).toHaveDisplayValue(
      phone.network.url,
    );
  });

  it('is not remembered after a failure', async () => {
    const phone = await aFilledForm();
    phone.network.drop();
    await tap('Sign in');
    await screen.findByText(/did not answer/);
    phone.restart();
    expect(await screen.findByLabelText('Server address')).toHaveDisplayValue(
      '',
    );
  });

  it('must be https in a release, or nothing is sent', async () => {
    const {device, network, open} = await aPhone();
    device.allowsPlainHttp = false;
    open();
    await type('Server address', network.url);
    await type('E-mail', 'name@example.com');
    await type('Password', password);
    await tap('Sign in');
    expect(await screen.findByText(/must start with https/)).toBeVisible();
    expect(network.requests).toEqual([]);
  });

  it.each([
    ['a web page', 200, '<h1>Welcome</h1>'],
    ['an error page', 404, '<h1>Not found</h1>'],
    ['other JSON', 200, {token: 'abc'}],
    ['another program’s refusal', 401, {code: 'denied', message: 'No entry'}],
  ])(
    'is not taken for Turnwell if it answers with %s',
    async (_what, status, body) => {
      const {network} = await aFilledForm();
      network.answer('', status, body);
      await tap('Sign in');
      expect(await screen.findByText(/not as a Turnwell server/)).toBeVisible();
      expect(network.requests).not.toContain('POST /auth/login');
    },
  );
});

describe('without an answer', () => {
  it('gives up waiting and offers a retry', async () => {
    const {network} = await aFilledForm();
    network.stall();
    await tap('Sign in');
    expect(
      await screen.findByRole('button', {name: 'Try again'}, {timeout: 40_000}),
    ).toBeVisible();
  });

  it('signs in on a retry', async () => {
    const {network} = await aFilledForm();
    network.drop();
    await tap('Sign in');
    await screen.findByText(/did not answer/);
    network.mend();
    await tap('Try again');
    expect(await screen.findByText('Test site')).toBeVisible();
  });

  it('does not blame the address for a proxy’s 502', async () => {
    const {network} = await aFilledForm();
    network.answer('', 502, '<h1>Bad gateway</h1>');
    await tap('Sign in');
    expect(await screen.findByText(/did not answer/)).toBeVisible();
  });
});

describe('the end of a session', () => {
  it('returns to Sign in on a 401, and says why', async () => {
    const admin = await anAdmin(server);
    const operator = await aColleague(server, admin, 'operator');
    const phone = await openApp(operator);
    await tap('More');
    await tap('Suppliers');
    await screen.findByText('No suppliers yet');
    await admin.patch(`/users/${operator.user.id}`, {active: false});
    phone.leaveAndReturn();
    expect(await screen.findByText(/You were signed out/)).toBeVisible();
  });

  it('makes the token useless on signing out', async () => {
    const admin = await anAdmin(server);
    await openApp(admin);
    await signOut();
    await waitFor(async () =>
      expect((await admin.get('/me')).status).toBe(401),
    );
  });
});
