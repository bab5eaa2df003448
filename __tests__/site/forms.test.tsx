import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo, ScrollView} from 'react-native';
import {anAdmin} from '../../server/__tests__/support/builders';
import {tap, type} from '../support/hands';
import {openApp} from '../support/phone';
import {server} from '../support/server';
import {openFromMore} from './fromMore';

const noAnswer =
  'The server did not answer. Check the connection and try again';

const aChangedForm = async () => {
  const phone = await openFromMore(await anAdmin(server), 'Site settings');
  await type('Site name', 'Renamed site');
  return phone;
};

const expectSpoken = text =>
  waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      text,
    ),
  );

beforeEach(() => jest.clearAllMocks());

describe('a form', () => {
  it('cannot be left while its save is on the way', async () => {
    const {network} = await aChangedForm();
    network.stall('PATCH /site');
    await tap('Save');
    await screen.findByRole('button', {name: 'Save', busy: true});
    await tap('Cancel');
    expect(await screen.findByText(/Still saving/)).toBeOnTheScreen();
  });

  it('closes the form even if the outbox was opened while it was saving', async () => {
    const {network} = await aChangedForm();
    const release = network.stall('PATCH /site');
    await tap('Save');
    await tap('All sent');
    await screen.findByText('Everything is sent');
    release();
    expect(await screen.findByText('Sign out')).toBeVisible();
  });

  it('keeps Save in sight under the reason for a failure', async () => {
    const {network} = await aChangedForm();
    network.drop('PATCH /site');
    await tap('Save');
    fireEvent(await screen.findByText(noAnswer), 'layout');
    expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalled();
  });

  it('keeps a half-typed supplier when its sheet is closed', async () => {
    await openApp(await anAdmin(server));
    await tap('Raw store');
    await tap('New intake');
    await tap('Supplier');
    await tap('New supplier');
    await type('Name', 'Half typed');
    await tap('Close');
    await tap('Supplier');
    expect(await screen.findByDisplayValue('Half typed')).toBeVisible();
  });
});

describe('a screen reader', () => {
  it('is told of a save', async () => {
    await aChangedForm();
    await tap('Save');
    await expectSpoken('Settings saved');
  });

  it('is told why a save failed', async () => {
    const {network} = await aChangedForm();
    network.drop('PATCH /site');
    await tap('Save');
    await expectSpoken(noAnswer);
  });
});
