import {randomUUID} from 'node:crypto';
import {fireEvent, screen} from '@testing-library/react-native';
import {
  aColleague,
  anAdmin,
  anEmail,
} from '../../server/__tests__/support/builders';
import {itemsAt, ok} from '../../server/__tests__/support/caller';
import {refusal} from '../../server/src/refusals';
import {tap, type, untilGone} from '../support/hands';
import {server} from '../support/server';
import {openFromMore} from './fromMore';

/** Turns the wheel, as iOS reports it. */
const pickRole = async label => {
  const wheel = await screen.findByLabelText('Role');
  const newIndex = wheel.props.items.findIndex(item => item.label === label);
  fireEvent(wheel, 'change', {nativeEvent: {newIndex}});
};

const openInvitation = async () => {
  const admin = await anAdmin(server);
  const {network} = await openFromMore(admin, 'Users');
  const email = anEmail();
  await tap('Invite user');
  await type('E-mail', email);
  return {admin, network, email};
};

const openOperator = async ({active = true} = {}) => {
  const admin = await anAdmin(server);
  const operator = await aColleague(server, admin, 'operator');
  await ok(admin.patch(`/users/${operator.user.id}`, {active}));
  await openFromMore(admin, 'Users');
  await tap('Test operator');
  return {admin, operator};
};

const openSelf = async admin => {
  await openFromMore(admin, 'Users');
  await tap(admin.user.email);
};

const stepDown = async () => {
  await pickRole('Yard operator');
  await tap('Save');
  await tap('Give up');
};

const deactivate = async () => {
  await tap('Deactivate');
  await screen.findByText(/signed out at once/);
  await tap('Deactivate');
};

describe('inviting', () => {
  it('lists the person as invited, with the chosen role', async () => {
    const {email} = await openInvitation();
    await pickRole('Quality officer');
    await tap('Invite');
    expect(await screen.findByRole('button', {name: email})).toHaveTextContent(
      /Quality officer.*Invited/,
    );
  });

  it('gives the least role unless another is chosen', async () => {
    const {email} = await openInvitation();
    await tap('Invite');
    expect(await screen.findByRole('button', {name: email})).toHaveTextContent(
      /Yard operator/,
    );
  });

  it('says what the chosen role may do', async () => {
    await openInvitation();
    await pickRole('Quality officer');
    expect(await screen.findByText(/declares batches/)).toBeVisible();
  });

  it('says that an address already has an account', async () => {
    const {admin} = await openInvitation();
    await type('E-mail', admin.user.email);
    await tap('Invite');
    expect(
      await screen.findByText('This address already has an account'),
    ).toBeVisible();
  });

  it('says that mail is down, and keeps the address', async () => {
    const {network, email} = await openInvitation();
    const {status, code, message} = refusal.mailDown();
    network.answer('POST /users', status, {code, message});
    await tap('Invite');
    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
  });

  it('mails a new code on Send again', async () => {
    const admin = await anAdmin(server);
    const email = anEmail();
    await ok(admin.post('/users', {id: randomUUID(), email, role: 'operator'}));
    const firstCode = await server.takeCode(email);
    await openFromMore(admin, 'Users');
    await tap(email);
    await tap('Send again');
    await screen.findByText(/A new code was sent/);
    expect(await server.takeCode(email)).not.toBe(firstCode);
  });

  it('is not offered again for someone who has joined', async () => {
    await openOperator();
    await screen.findByText('Deactivate');
    expect(screen.queryByText('Send again')).toBeNull();
  });
});

describe('a role', () => {
  it('can be changed', async () => {
    await openOperator();
    await pickRole('Quality officer');
    await tap('Save');
    expect(
      await screen.findByRole('button', {name: 'Quality officer'}),
    ).toHaveTextContent(/Test operator/);
  });

  it('cannot be given up by the last admin', async () => {
    await openSelf(await anAdmin(server));
    await stepDown();
    expect(await screen.findByText(/the site’s last admin/)).toBeVisible();
  });

  it('takes an admin who gives it up back to More, without the admin’s rows', async () => {
    const admin = await anAdmin(server);
    await aColleague(server, admin, 'admin');
    await openSelf(admin);
    await stepDown();
    await screen.findByText('Yard operator');
    expect(screen.getByText('Records')).toBeVisible();
    expect(screen.queryByText('Users')).toBeNull();
  });
});

describe('deactivating', () => {
  it('marks the user and ends their sign-in', async () => {
    const {operator} = await openOperator();
    await deactivate();
    expect(await screen.findByText('Deactivated')).toBeVisible();
    expect((await operator.get('/me')).status).toBe(401);
  });

  it('is refused for the last admin', async () => {
    await openSelf(await anAdmin(server));
    await deactivate();
    expect(await screen.findByText(/the site’s last admin/)).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    const {admin} = await openOperator({active: false});
    await tap('Reactivate');
    await untilGone('Deactivated');
    expect(await itemsAt(admin, '/users')).toMatchObject([
      {active: true},
      {active: true},
    ]);
  });
});
