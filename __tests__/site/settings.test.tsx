import {screen} from '@testing-library/react-native';
import {anAdmin} from '../../server/__tests__/support/builders';
import {ok} from '../../server/__tests__/support/caller';
import {tap, type, untilGone} from '../support/hands';
import {server} from '../support/server';
import {openFromMore} from './fromMore';

const ownProfile = {kind: 'own', tempC: 57.5, days: 10, turns: 3};

const openSettings = async (hygieneProfile = {kind: 'eu'}) => {
  const admin = await anAdmin(server);
  await ok(admin.patch('/site', {hygieneProfile}));
  await openFromMore(admin, 'Site settings');
  return admin;
};

const siteAfterSave = async admin => {
  await tap('Save');
  await screen.findByText('Settings saved');
  return (await ok(admin.get('/me'))).site;
};

it('shows a new name above the tabs', async () => {
  await openSettings();
  await type('Site name', 'South yard');
  await tap('Save');
  expect(await screen.findByText('South yard')).toBeVisible();
});

it('leaves alone a setting that a colleague changed meanwhile', async () => {
  const admin = await openSettings();
  await type('Site name', 'South yard');
  await ok(admin.patch('/site', {overheatC: 70}));
  expect((await siteAfterSave(admin)).overheatC).toBe(70);
});

it('saves the address, time zone and threshold as people type them', async () => {
  const admin = await openSettings();
  await type('Address', ' 1 Mill Lane ');
  await type('Time zone', 'america/new york');
  await type('Overheating threshold', '72,5');
  expect(await siteAfterSave(admin)).toMatchObject({
    addressText: '1 Mill Lane',
    timeZone: 'America/New_York',
    overheatC: 72.5,
  });
});

it('does not take an empty threshold for 0', async () => {
  await openSettings();
  await type('Overheating threshold', '');
  await tap('Save');
  expect(await screen.findByText('Enter a value')).toBeVisible();
});

it('leaves without asking when nothing was changed', async () => {
  await openSettings();
  await tap('Own');
  await tap('EU');
  await tap('Cancel');
  expect(await screen.findByText('Records')).toBeVisible();
});

describe('the hygiene profile', () => {
  it('shows the steps of the one that is chosen', async () => {
    await openSettings();
    await tap('BioAbfV');
    expect(await screen.findByText('6 days at 60 °C')).toBeVisible();
    expect(screen.queryByText('7 days at 60 °C')).toBeNull();
  });

  it('can be the site’s own', async () => {
    const admin = await openSettings();
    await tap('Own');
    await type('Temperature', '57,5');
    await type('Days', '10');
    await type('Turns', '3');
    expect((await siteAfterSave(admin)).hygieneProfile).toEqual(ownProfile);
  });

  it('needs all three of its own values', async () => {
    await openSettings();
    await tap('Own');
    await tap('Save');
    expect(await screen.findAllByText('Enter a value')).toHaveLength(3);
  });

  it('drops the errors of its own fields along with the fields', async () => {
    await openSettings();
    await tap('Own');
    await tap('Save');
    await screen.findByText('Check the marked fields');
    await tap('EU');
    await untilGone('Check the marked fields');
  });

  it('keeps its own values through a save of something else', async () => {
    const admin = await openSettings(ownProfile);
    await type('Site name', 'South yard');
    expect((await siteAfterSave(admin)).hygieneProfile).toEqual(ownProfile);
  });

  it('can go back to a legal one, whatever its own fields hold', async () => {
    const admin = await openSettings(ownProfile);
    await type('Days', 'many');
    await tap('BioAbfV');
    expect((await siteAfterSave(admin)).hygieneProfile).toEqual({
      kind: 'bioAbfV',
    });
  });
});
