import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen, waitFor} from '@testing-library/react-native';
import {recentLogSize} from '../../domain/log';
import {
  anAdmin,
  anIntake,
  aTemperature,
  aTurn,
  aWatering,
  aWindrow,
} from '../../server/__tests__/support/builders';
import {times} from '../../server/__tests__/support/caller';
import {lineFrom} from '../../server/__tests__/support/requests';
import {tap} from '../support/hands';
import {openApp} from '../support/phone';
import {server} from '../support/server';
import {
  aWindrowOn,
  aYard,
  findChart,
  openDetail,
  pullToRefresh,
  untilLogsAreStored,
} from './yard';

const openAndLetSettle = async (admin, windrowCount = 1) => {
  const phone = await openApp(admin);
  await untilLogsAreStored(windrowCount);
  return phone;
};

const startWithoutSignal = async admin => {
  const phone = await openAndLetSettle(admin);
  phone.goOffline();
  phone.restart();
};

const logFetchesOf = ({network}) =>
  network.requests.filter(line => line.startsWith('GET /overview/logs'));

describe('after a cold start without a signal', () => {
  it('shows the timeline of a windrow that was never opened', async () => {
    const {admin, windrow} = await aYard();
    await aWatering(admin, windrow);
    await startWithoutSignal(admin);
    await tap(/^Row 1/);
    expect(await screen.findByText('500 L')).toBeVisible();
  });

  it('shows its charts too', async () => {
    const {admin, windrow} = await aYard();
    await aTemperature(admin, windrow, 64.2);
    await startWithoutSignal(admin);
    await tap(/^Row 1/);
    await tap('Charts');
    expect(await findChart('Temperature')).toHaveAccessibleName(
      /Middle: 1 reading, 64.2 °C/,
    );
  });
});

it('disables only what needs the server', async () => {
  const phone = await openDetail((await aYard()).admin);
  await screen.findByText('Undo build');
  phone.goOffline();
  const disabled = screen.getAllByRole('button', {disabled: true});
  expect(disabled.map(button => button.props.accessibilityLabel)).toEqual([
    'Set stage',
    'Close to compost',
    'Undo build',
  ]);
});

it('refreshes the overview once a minute', async () => {
  const intervals = jest.spyOn(globalThis, 'setInterval').mock.calls;
  const {admin, windrow} = await aYard();
  await openAndLetSettle(admin);
  await aTemperature(admin, windrow, 61);
  intervals.filter(([, ms]) => ms === 60_000).forEach(([tick]) => tick());
  expect(await screen.findByText('61.0 °C')).toBeVisible();
});

describe('the recent logs', () => {
  it('are fetched again when a windrow is built', async () => {
    const {admin} = await aYard();
    const phone = await openAndLetSettle(admin);
    await aWindrowOn(admin, 'Row 2');
    pullToRefresh();
    await untilLogsAreStored(2);
    expect(logFetchesOf(phone)).toHaveLength(2);
  });

  it('are not fetched again on a quick return to the app', async () => {
    const {admin, windrow} = await aYard();
    const phone = await openAndLetSettle(admin);
    await aTemperature(admin, windrow, 61);
    phone.leaveAndReturn();
    await screen.findByText('61.0 °C');
    expect(logFetchesOf(phone)).toHaveLength(1);
  });

  describe('once they are six minutes old', () => {
    const openSixMinutesAgo = async () => {
      const phone = await openAndLetSettle((await aYard()).admin);
      jest
        .spyOn(Date, 'now')
        .mockImplementation(() => new Date().getTime() + 6 * 60_000);
      return phone;
    };

    afterEach(() => Date.now.mockRestore());

    it('are fetched on return to the app', async () => {
      const phone = await openSixMinutesAgo();
      phone.leaveAndReturn();
      await waitFor(() => expect(logFetchesOf(phone)).toHaveLength(2));
    });

    it('are fetched on reconnecting', async () => {
      const phone = await openSixMinutesAgo();
      phone.goOffline();
      phone.goOnline();
      await waitFor(() => expect(logFetchesOf(phone)).toHaveLength(2));
    });
  });
});

describe('on a site of 60 places with 2 MB of recent entries', () => {
  const note = '€'.repeat(500);
  let admin;

  beforeAll(async () => {
    admin = await anAdmin(server);
    const {lot} = await anIntake(admin);
    const windrows = await Promise.all(
      times(60, () => aWindrow(admin, {lines: [lineFrom(lot, 0.1)]})),
    );
    for (const windrow of windrows) {
      await Promise.all(
        times(recentLogSize, () => aTurn(admin, windrow, {note})),
      );
    }
  }, 180_000);

  it('opens with four requests', async () => {
    const {network} = await openAndLetSettle(admin, 60);
    expect(network.requests).toHaveLength(4);
  });

  it('stores no value of 1 MB', async () => {
    await openAndLetSettle(admin, 60);
    const stored = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
    const sizes = Object.values(stored).map(text => Buffer.byteLength(text));
    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  });
});
