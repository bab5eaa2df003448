import {act, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {
  aColleague,
  aTemperature,
} from '../../server/__tests__/support/builders';
import {itemsAt} from '../../server/__tests__/support/caller';
import {
  aYard,
  openWindrow,
  openYard,
  takeReading,
  untilOverview,
} from '../care/yard';
import {signInAs, signOut} from '../outbox/users';
import {pressBack} from '../readings/yard';
import {tap, untilGone} from '../support/hands';
import {server} from '../support/server';

const noticesOn = ({device}, options) =>
  waitFor(() => {
    expect(device.notifier.shown).not.toEqual([]);
    return device.notifier.shown;
  }, options);

const openHotYard = async () => {
  const yard = await aYard();
  await aTemperature(yard.admin, yard.windrow, 78);
  yard.phone.open();
  await screen.findByText('Overheating');
  await noticesOn(yard.phone);
  return yard;
};

const openWarnings = async () => {
  await tap('More');
  await tap(/Warnings/);
};

const backToOverview = async () => {
  pressBack();
  await tap('Windrows');
  await untilOverview();
};

describe('saving a reading of 78 °C', () => {
  it('brings a notification', async () => {
    const {phone} = await openWindrow();
    await takeReading('78');
    expect(await noticesOn(phone)).toMatchObject([
      {title: 'Row 1 is overheating: 78.0 °C'},
    ]);
  });

  it('puts the red badge on the card, and lists a warning', async () => {
    await openWindrow();
    await takeReading('78');
    pressBack();
    await screen.findByText(/measured today/);
    expect(await screen.findByText('Overheating')).toBeVisible();
    await openWarnings();
    expect(await screen.findByText('Bottom, above 75 °C')).toBeVisible();
  });
});

describe('a warning from another phone', () => {
  it('arrives by itself while the app is open', async () => {
    const {admin, windrow, phone} = await openYard();
    await openWarnings();
    await screen.findByText('No open warnings');
    await aTemperature(admin, windrow, 78);
    expect(await noticesOn(phone, {timeout: 45_000})).toHaveLength(1);
  });

  it('arrives on return to the app', async () => {
    const {admin, windrow, phone} = await openYard();
    await openWarnings();
    await screen.findByText('No open warnings');
    await aTemperature(admin, windrow, 78);
    phone.leaveAndReturn();
    expect(await noticesOn(phone, {timeout: 15_000})).toHaveLength(1);
  });

  it('takes its badge along when it is acknowledged there', async () => {
    const {admin} = await openHotYard();
    const [warning] = await itemsAt(admin, '/warnings');
    await admin.post(`/warnings/${warning.id}/acknowledge`);
    await openWarnings();
    await screen.findByText('No open warnings');
    await backToOverview();
    await waitFor(() => expect(screen.queryByText('Overheating')).toBeNull());
  });
});

describe('a notification', () => {
  it('opens its windrow when tapped', async () => {
    const {notifier} = (await openHotYard()).phone.device;
    act(() => notifier.tap(notifier.shown[0]));
    expect(
      await screen.findByRole('button', {name: 'Add water'}),
    ).toBeVisible();
  });

  it('does not come again after a restart', async () => {
    const {admin, windrow, phone} = await openHotYard();
    await phone.device.notifier.clear();
    const newSet = await aTemperature(admin, windrow, 80);
    phone.restart();
    expect(await noticesOn(phone)).toMatchObject([{id: newSet.id}]);
  });

  it('also comes for the next user of the phone', async () => {
    const {admin, phone} = await openHotYard();
    const colleague = await aColleague(server, admin, 'operator');
    await phone.device.notifier.clear();
    await signOut();
    await signInAs(colleague);
    expect(await noticesOn(phone)).toHaveLength(1);
  });
});

describe('the list of warnings', () => {
  it('drops a warning, and its badge, on Acknowledge', async () => {
    const {admin} = await openHotYard();
    await openWarnings();
    await tap('Acknowledge');
    await screen.findByText('No open warnings');
    await backToOverview();
    await untilGone('Overheating');
    expect(await itemsAt(admin, '/warnings')).toEqual([]);
  });

  it('opens a row’s windrow', async () => {
    await openHotYard();
    await openWarnings();
    await tap('Middle, above 75 °C');
    expect(
      await screen.findByRole('button', {name: 'Add water'}),
    ).toBeVisible();
  });

  it('needs a connection to acknowledge', async () => {
    const {phone} = await openHotYard();
    phone.goOffline();
    await openWarnings();
    expect(
      await screen.findByRole('button', {name: 'Acknowledge'}),
    ).toBeDisabled();
  });
});

describe('when notifications are not allowed', () => {
  const openWarningsWithoutNotices = async () => {
    const {phone} = await aYard();
    phone.device.notifier.isAllowed = async () => false;
    phone.open();
    await openWarnings();
    await screen.findByText(/Notifications are off/);
    return phone;
  };

  it('Warnings leads to the settings', async () => {
    await openWarningsWithoutNotices();
    await tap('Open settings');
    await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  });

  it('the note goes once they are allowed there', async () => {
    const phone = await openWarningsWithoutNotices();
    await tap('Open settings');
    phone.device.notifier.isAllowed = async () => true;
    phone.leaveAndReturn();
    await waitFor(() =>
      expect(screen.queryByText(/Notifications are off/)).toBeNull(),
    );
  });
});
