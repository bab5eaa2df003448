import AsyncStorage from '@react-native-async-storage/async-storage';
import {fireEvent, screen} from '@testing-library/react-native';
import {addDays, parseISO, set, subDays} from 'date-fns';
import {aColleague} from '../../server/__tests__/support/builders';
import {signInAs, signOut} from '../outbox/users';
import {pickDate, tap, type, untilGone} from '../support/hands';
import {server} from '../support/server';
import {
  addTurn,
  addWater,
  openWindrow,
  openYard,
  saveEntry,
  unsentBadge,
  untilAllSent,
} from './yard';

const {setMany} = AsyncStorage;

/** The next write is reported as failed, after storing this many of its entries. */
const failNextWrite = (storedCount = 0) =>
  jest.spyOn(AsyncStorage, 'setMany').mockImplementationOnce(async entries => {
    const stored = Object.entries(entries).slice(0, storedCount);
    await setMany(Object.fromEntries(stored));
    throw new Error('SQLITE_FULL');
  });

const logLengthsIn = async ({windrows, log}) =>
  (await Promise.all(windrows.map(log))).map(entries => entries.length);

describe('Add water', () => {
  it('shows 500 L as pending offline, and sends it on reconnecting', async () => {
    const {phone, log} = await openWindrow();
    phone.goOffline();
    await addWater('500');
    expect(await screen.findByText('Pending')).toBeVisible();
    phone.goOnline();
    await untilGone('Pending');
    expect(await screen.findByText('500 L')).toBeVisible();
    expect(await log()).toMatchObject([{litres: 500, source: 'Well'}]);
  });

  it('reads 1.500 as 1500 litres', async () => {
    const {log} = await openWindrow();
    await addWater('1.500');
    await untilAllSent();
    expect(await log()).toMatchObject([{litres: 1500}]);
  });

  it('refuses more than 100,000 litres', async () => {
    await openWindrow();
    await tap('Add water');
    await type('Litres', '100001');
    await tap('Save');
    expect(await screen.findByText(/between 1 and 100000/)).toBeVisible();
  });

  it('offers the last source again', async () => {
    await openWindrow();
    await addWater();
    await tap('Add water');
    expect(await screen.findByLabelText('Source')).toHaveDisplayValue('Well');
  });

  it('shows a failed write to storage, and keeps what was typed', async () => {
    await openWindrow();
    await tap('Add water');
    await type('Litres', '500');
    await type('Source', 'Well');
    failNextWrite();
    await tap('Save');
    expect(await screen.findByText(/could not be stored/)).toBeVisible();
    expect(screen.getByLabelText('Litres')).toHaveDisplayValue('500');
  });
});

describe('Add turn', () => {
  it('saves the date, time, machine and note', async () => {
    const {log} = await openWindrow();
    const time = {hours: 7, minutes: 45, seconds: 0, milliseconds: 0};
    const day = subDays(new Date(), 2);
    await tap('Add turn');
    await pickDate('Date', day);
    await pickDate('Time', set(new Date(), time));
    await type('Machine', 'Wheel loader');
    await type('Note', 'Dry core');
    await saveEntry();
    await untilAllSent();
    expect(await log()).toMatchObject([
      {
        at: set(day, time).toISOString(),
        machine: 'Wheel loader',
        note: 'Dry core',
      },
    ]);
  });

  it('offers the last machine again after a restart', async () => {
    const {phone} = await openWindrow();
    await addTurn('Turner 2');
    phone.restart();
    await tap('Add turn');
    expect(await screen.findByLabelText('Machine')).toHaveDisplayValue(
      'Turner 2',
    );
  });

  it('does not offer one user’s machine to the next', async () => {
    const {admin} = await openYard();
    await tap('Add turn');
    await type('Machine', 'Turner 2');
    await tap('Row 1');
    await saveEntry();
    await untilAllSent();
    const colleague = await aColleague(server, admin, 'operator');
    await signOut();
    await signInAs(colleague);
    await tap('Add turn');
    expect(await screen.findByLabelText('Machine')).toHaveDisplayValue('');
  });
});

describe.each(['Add turn', 'Add water'])('the date on %s', action => {
  const saveDated = async dateFor => {
    const {windrow} = await openWindrow();
    await tap(action);
    await pickDate('Date', dateFor(windrow));
    await tap('Save');
  };

  it('cannot be before the build day', async () => {
    await saveDated(({builtAt}) => subDays(parseISO(builtAt), 1));
    expect(await screen.findByText(/before W-.* was built/)).toBeVisible();
  });

  it('cannot be in the future', async () => {
    await saveDated(() => addDays(new Date(), 1));
    expect(await screen.findByText(/is in the future/)).toBeVisible();
  });
});

describe('one turn for several windrows', () => {
  it('takes at most 10 taps for 8 of 9 windrows', async () => {
    const yard = await openYard(9);
    const taps = jest.spyOn(fireEvent, 'press');
    await tap('Add turn');
    for (const {placeName} of yard.windrows.slice(0, 8)) {
      await tap(placeName);
    }
    await saveEntry();
    await untilAllSent();
    expect(taps).toHaveBeenCalledTimes(10);
    expect(await logLengthsIn(yard)).toEqual([1, 1, 1, 1, 1, 1, 1, 1, 0]);
  });

  it('leaves out a windrow that is unticked after Select all', async () => {
    const yard = await openYard(3);
    await tap('Add turn');
    await tap('Select all');
    await tap('Row 2');
    await saveEntry();
    await untilAllSent();
    expect(await logLengthsIn(yard)).toEqual([1, 0, 1]);
  });

  it('works offline', async () => {
    const {phone} = await openYard(2);
    phone.goOffline();
    await tap('Add turn');
    await tap('Select all');
    await saveEntry();
    expect(await unsentBadge('2 unsent')).toBeVisible();
  });

  it('doubles nothing when Save is pressed again after half was stored', async () => {
    const yard = await openYard(2);
    await tap('Add turn');
    await tap('Select all');
    failNextWrite(1);
    await tap(/^Save/);
    await screen.findByText(/could not be stored/);
    await saveEntry();
    yard.phone.restart();
    await tap('All sent');
    await screen.findByText('Everything is sent');
    expect(await logLengthsIn(yard)).toEqual([1, 1]);
  });

  it('refuses a date before a ticked windrow was built', async () => {
    const {windrows} = await openYard(2);
    await tap('Add turn');
    await pickDate('Date', subDays(new Date(), 60));
    await tap('Row 2');
    await tap(/^Save/);
    const message = new RegExp(`before ${windrows[1].name} was built`);
    expect(await screen.findByText(message)).toBeVisible();
  });

  it('cannot be saved for no windrow', async () => {
    await openYard();
    await tap('Add turn');
    expect(await screen.findByRole('button', {name: 'Save'})).toBeDisabled();
  });

  it('asks before ticks are left behind', async () => {
    await openYard();
    await tap('Add turn');
    await tap('Select all');
    await tap('Cancel');
    expect(await screen.findByText('Leave without saving?')).toBeVisible();
  });
});
