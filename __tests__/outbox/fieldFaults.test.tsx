import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen, waitFor} from '@testing-library/react-native';
import {aColleague} from '../../server/__tests__/support/builders';
import {itemsAt} from '../../server/__tests__/support/caller';
import {
  minutesAgo,
  reading,
  readingSetRequest,
  waterRequest,
} from '../../server/__tests__/support/requests';
import {keysUnder} from '../../src/services/storage';
import {
  addTurn,
  addWater,
  aYard,
  openWindrow,
  openYard,
  takeReading,
  unsentBadge,
  untilAllSent,
  untilOverview,
} from '../care/yard';
import {tap} from '../support/hands';
import {server} from '../support/server';
import {storeOn} from './storeOn';
import {signInAs, signOut} from './users';

const databaseDown = {code: 'databaseDown', message: 'The database is down'};

describe('the queue', () => {
  it('wakes without a tap when the server is back, though the network never changed', async () => {
    const {phone, log} = await openWindrow();
    phone.network.drop();
    await addWater('500');
    await tap('1 unsent');
    await screen.findByText(/Sending is paused/);
    phone.network.mend();
    await untilAllSent();
    expect(await log()).toMatchObject([{litres: 500}]);
  });

  it('wakes at once on return to the app', async () => {
    const {phone} = await openWindrow();
    phone.network.answer('POST', 503, databaseDown);
    await addWater();
    await tap('1 unsent');
    await screen.findByRole('button', {name: 'Send now', busy: false});
    phone.leaveAndReturn();
    expect(screen.getByRole('button', {name: 'Send now'})).toBeBusy();
  });

  it('wakes at once when the network is back', async () => {
    const {phone} = await openWindrow();
    phone.network.answer('POST', 503, databaseDown);
    await addWater();
    await tap('1 unsent');
    await screen.findByRole('button', {name: 'Send now', busy: false});
    phone.goOffline();
    phone.goOnline();
    expect(screen.getByRole('button', {name: 'Send now'})).toBeBusy();
  });

  it('delivers every entry, in order, after fifty 503s', async () => {
    const yard = await aYard();
    const {phone, log} = yard;
    // The server lists entries of the same instant by their arrival, the last one first.
    const at = minutesAgo(1);
    for (const litres of [1, 2, 3]) {
      await storeOn(yard, {order: litres, content: waterRequest({at, litres})});
    }
    phone.network.answer('POST', 503, databaseDown);
    phone.open();
    await tap('3 unsent');
    const posts = () =>
      phone.network.requests.filter(line => /^POST/.test(line));
    while (posts().length < 50) {
      await tap('Send now');
    }
    phone.network.mend();
    phone.leaveAndReturn();
    await untilAllSent();
    expect(await log()).toMatchObject([{litres: 3}, {litres: 2}, {litres: 1}]);
  });
});

describe('a set dated 2099 by a wrong clock', () => {
  const openWithSetFrom2099 = async () => {
    const yard = await aYard();
    const takenAt = '2099-01-05T07:00:00.000Z';
    const readings = [reading({tempC: 60, o2Pct: null, ch4Pct: null})];
    await storeOn(yard, {
      order: Date.parse(takenAt),
      content: readingSetRequest({kind: 'reading', takenAt, readings}),
    });
    yard.phone.open();
    return yard;
  };

  it('is refused, naming the clock', async () => {
    await openWithSetFrom2099();
    await tap('1 unsent');
    expect(await screen.findByText(/the phone’s clock/)).toBeVisible();
  });

  it('does not hide the badge of 78 °C taken now', async () => {
    const {phone, log} = await openWithSetFrom2099();
    await tap('Row 1');
    await takeReading('78');
    await waitFor(async () => expect(await log()).toHaveLength(1));
    phone.restart();
    await untilOverview();
    expect(await screen.findByText('Overheating')).toBeVisible();
  });
});

describe('a turn that met a 401', () => {
  const queueTurnAndLoseSession = async () => {
    const yard = await openWindrow();
    const colleague = await aColleague(server, yard.admin, 'operator');
    yard.phone.goOffline();
    await addTurn('First user’s loader');
    await yard.admin.post('/auth/logout');
    yard.phone.goOnline();
    const log = () => itemsAt(colleague, `/windrows/${yard.windrow.id}/log`);
    return {admin: yard.admin, colleague, log};
  };

  it('leads to Sign in, which says that it is kept', async () => {
    await queueTurnAndLoseSession();
    expect(await screen.findByText(/unsent entries are kept/)).toBeVisible();
  });

  it('is neither shown to the next user nor sent by them', async () => {
    const {colleague, log} = await queueTurnAndLoseSession();
    await signInAs(colleague);
    await tap('Row 1');
    await addWater();
    await untilAllSent();
    expect(screen.queryByText('First user’s loader')).toBeNull();
    expect(await log()).toMatchObject([{kind: 'water'}]);
  });

  it('arrives as the first user’s when they return', async () => {
    const {admin, colleague, log} = await queueTurnAndLoseSession();
    await signInAs(colleague);
    await signOut();
    await signInAs(admin);
    await untilAllSent();
    expect(await log()).toMatchObject([{kind: 'turn', userId: admin.user.id}]);
  });
});

describe('cached lists and PDFs', () => {
  const keptAfterSignInOf = async nextUser => {
    const {admin, phone} = await openYard();
    const next = await nextUser(admin);
    await phone.device.files.save('IN-2027-0001.pdf', new Uint8Array(1));
    await signOut();
    await signInAs(next);
    const cacheKeys = await keysUnder('cache/');
    return {
      lists: cacheKeys.some(key => key.includes(admin.user.id)),
      pdfs: phone.device.files.contents.size > 0,
    };
  };

  it('are cleared when the user changes', async () => {
    const kept = await keptAfterSignInOf(admin =>
      aColleague(server, admin, 'operator'),
    );
    expect(kept).toEqual({lists: false, pdfs: false});
  });

  it('stay when the same user signs in again', async () => {
    const kept = await keptAfterSignInOf(admin => admin);
    expect(kept).toEqual({lists: true, pdfs: true});
  });

  it('are cleared when the phone cannot tell who the last user was', async () => {
    const {admin, phone} = await openYard();
    await phone.device.files.save('IN-2027-0001.pdf', new Uint8Array(1));
    await signOut();
    await screen.findByLabelText('E-mail');
    await AsyncStorage.setItem('lastUser', '{"serverUrl":');
    await signInAs(admin);
    expect(phone.device.files.contents.size).toBe(0);
  });
});

describe('a start without a network', () => {
  it('keeps the user signed in, at the last known site', async () => {
    const {phone} = await openYard();
    phone.goOffline();
    phone.restart();
    expect(await untilOverview()).toBeVisible();
    expect(await unsentBadge('Offline')).toBeVisible();
  });

  it('still shows what is pending', async () => {
    const {phone} = await openWindrow();
    phone.goOffline();
    await addWater('500');
    phone.restart();
    await tap('Row 1');
    expect(await screen.findByText('Pending')).toBeVisible();
    expect(screen.getByText('500 L')).toBeVisible();
  });
});
