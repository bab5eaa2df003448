import {screen} from '@testing-library/react-native';
import {anAdminWithoutSite} from '../../server/__tests__/support/builders';
import {ok} from '../../server/__tests__/support/caller';
import {tap, type} from '../support/hands';
import {openApp} from '../support/phone';
import {server} from '../support/server';

const openSetup = async () => {
  const admin = await anAdminWithoutSite(server);
  const phone = await openApp(admin);
  await type('Site name', 'North yard');
  return {...phone, admin};
};

const findPlacesScreen = () => screen.findByRole('button', {name: 'Done'});

it('leads from Site setup to Windrow places', async () => {
  await openSetup();
  await tap('Create site');
  expect(
    await screen.findByText('No windrow places yet – add one'),
  ).toBeVisible();
});

it('gives the site the phone’s time zone and a threshold of 75 °C', async () => {
  const phoneZone = jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({timeZone: 'Europe/Vienna'});
  const {admin} = await openSetup();
  phoneZone.mockRestore();
  await tap('Create site');
  await findPlacesScreen();
  const {site} = await ok(admin.get('/me'));
  expect(site).toMatchObject({timeZone: 'Europe/Vienna', overheatC: 75});
});

it('goes on to the tabs with Done', async () => {
  await openSetup();
  await tap('Create site');
  await tap('Done');
  expect(await screen.findByText('North yard')).toBeVisible();
});

it('goes on when the site was made and the reply was lost', async () => {
  const {network} = await openSetup();
  network.loseReply('POST /site');
  await tap('Create site');
  expect(await findPlacesScreen()).toBeVisible();
});

it('says that a time zone is unknown', async () => {
  await openSetup();
  await type('Time zone', 'Berlin time');
  await tap('Create site');
  expect(await screen.findByText(/Unknown time zone/)).toBeVisible();
});

it('lets an admin sign out without a site', async () => {
  await openSetup();
  await tap('Sign out');
  expect(await screen.findByLabelText('Password')).toBeVisible();
});
