import {screen} from '@testing-library/react-native';
import {version as serverVersion} from '../../server/package.json';
import {
  aColleague,
  anAdmin,
  aTemperature,
  aWindrow,
} from '../../server/__tests__/support/builders';
import {turnRequest} from '../../server/__tests__/support/requests';
import {storedEntriesOf} from '../../src/services/outbox/storedEntries';
import {ownerOf} from '../../src/services/storedSession';
import {tap} from '../support/hands';
import {aPhone} from '../support/phone';
import {server} from '../support/server';
import {openMore} from './fromMore';

const everyonesRows = [
  'Documents',
  'Warnings',
  'Outbox',
  'Suppliers',
  'Customers',
];
const adminsRows = [
  ...everyonesRows,
  'Windrow places',
  'Material types',
  'Users',
  'Site settings',
];

const openWithUnsentTurn = async ({failure = null} = {}) => {
  const admin = await anAdmin(server);
  const {id: windrowId, name: windrowLabel} = await aWindrow(admin);
  const {network, open} = await aPhone(admin);
  const owner = ownerOf({serverUrl: network.url, userId: admin.user.id});
  await storedEntriesOf(owner).write([
    {windrowId, windrowLabel, content: turnRequest(), order: 1, failure},
  ]);
  network.answer('POST /windrows', 503, {
    code: 'databaseDown',
    message: 'Down',
  });
  open();
  await screen.findAllByText('1 unsent');
  await tap('More');
};

it.each([
  ['operator', everyonesRows],
  ['quality', everyonesRows],
  ['admin', adminsRows],
])('shows the %s role what it may open', async (role, rows) => {
  await openMore(await aColleague(server, await anAdmin(server), role));
  await screen.findByText('Records');
  expect(adminsRows.filter(row => screen.queryByText(row))).toEqual(rows);
});

it('names the app’s and the server’s version', async () => {
  const {device} = await openMore(await anAdmin(server));
  expect(
    await screen.findByText(
      `Turnwell ${device.appVersion} · Server ${serverVersion}`,
    ),
  ).toBeVisible();
});

describe('counts', () => {
  it('open warnings', async () => {
    const admin = await anAdmin(server);
    await aTemperature(admin, await aWindrow(admin), 78);
    await openMore(admin);
    expect(await screen.findByText('1 open')).toBeVisible();
  });

  it('entries that wait in the outbox', async () => {
    await openWithUnsentTurn();
    expect(await screen.findByText('1 waiting')).toBeVisible();
  });

  it('entries that the server turned down', async () => {
    await openWithUnsentTurn({failure: 'The windrow is closed'});
    expect(await screen.findByText('1 of 1 failed')).toBeVisible();
  });
});

describe('signing out', () => {
  it('says that unsent entries are kept for this user', async () => {
    await openWithUnsentTurn();
    await tap('Sign out');
    expect(
      await screen.findByText(/keeps 1 unsent entry for Test admin/),
    ).toBeVisible();
  });

  it('warns that there is no way back in without a connection', async () => {
    const phone = await openMore(await anAdmin(server));
    phone.goOffline();
    await tap('Sign out');
    expect(await screen.findByText(/cannot sign in again/)).toBeVisible();
  });

  it('works without a connection, once agreed to', async () => {
    const phone = await openMore(await anAdmin(server));
    phone.goOffline();
    await tap('Sign out');
    await tap('Sign out');
    expect(await screen.findByLabelText('Password')).toBeVisible();
  });
});

describe.each([
  ['Suppliers', 'GET /suppliers', 'No suppliers yet'],
  ['Customers', 'GET /customers', 'No customers yet'],
  ['Material types', 'GET /material-types', 'No material types yet'],
  ['Windrow places', 'GET /places', 'No windrow places yet – add one'],
  ['Users', 'GET /users', 'Test admin'],
])('%s', (row, request, textOnNewSite) => {
  it('shows that it is loading', async () => {
    const {network} = await openMore(await anAdmin(server));
    network.stall(request);
    await tap(row);
    expect(await screen.findByLabelText('Loading')).toBeVisible();
  });

  it(`shows "${textOnNewSite}" after a retry`, async () => {
    const {network} = await openMore(await anAdmin(server));
    network.answer(request, 500, {code: 'serverFault', message: 'A fault'});
    await tap(row);
    await screen.findByText('A fault');
    network.mend();
    await tap('Try again');
    expect(await screen.findByText(textOnNewSite)).toBeVisible();
  });
});
