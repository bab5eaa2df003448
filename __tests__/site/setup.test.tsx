import {screen} from '@testing-library/react-native';
import {anAdminWithoutSite} from '../../server/__tests__/support/builders';
import {tap, type} from '../support/hands';
import {openApp} from '../support/phone';
import {server} from '../support/server';

const setUpSite = async () => {
  await openApp(await anAdminWithoutSite(server));
  await type('Site name', 'North yard');
  await tap('Create site');
};

const addPlace = async name => {
  await tap('Add place');
  await type('Name', name);
  await tap('Save');
};

it('leads from Site setup to Windrow places', async () => {
  await setUpSite();
  expect(
    await screen.findByText('No windrow places yet – add one'),
  ).toBeVisible();
});

it('keeps what was typed when the server refuses a name', async () => {
  await setUpSite();
  await addPlace('Row 1');
  await addPlace('ROW 1');
  expect(await screen.findByText(/Another place has this name/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('ROW 1');
});

it('asks before a form with changes is left', async () => {
  await setUpSite();
  await tap('Add place');
  await type('Name', 'Row 1');
  await tap('Cancel');
  expect(await screen.findByText('Leave without saving?')).toBeVisible();
});
