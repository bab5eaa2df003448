import {randomUUID} from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';
import {subDays} from 'date-fns';
import {times} from '../../server/__tests__/support/caller';
import {
  daysAgo,
  reading,
  readingSetRequest,
  turnRequest,
  waterRequest,
} from '../../server/__tests__/support/requests';
import {keysUnder} from '../../src/services/storage';
import {aYard, untilAllSent} from '../care/yard';
import {pickDate, tap, type, untilGone} from '../support/hands';
import {storeOn} from './storeOn';

const databaseDown = {code: 'databaseDown', message: 'The database is down'};
const failed = {failure: 'Your role does not allow this'};
const tooEarly = daysAgo(90);

const openOutbox = async (entries, prepare = () => {}) => {
  const yard = await aYard();
  await Promise.all(entries.map(entry => storeOn(yard, entry)));
  prepare(yard.phone.network);
  yard.phone.open();
  await tap('More');
  await tap(/Outbox/);
  return yard;
};

const serverFails = network => network.answer('POST', 503, databaseDown);

const untilEmpty = () => screen.findByText('Everything is sent');

describe('the outbox screen', () => {
  it('counts pending and failed entries', async () => {
    await openOutbox([{}, {}, failed], serverFails);
    expect(await screen.findByLabelText('Pending: 2')).toBeVisible();
    expect(screen.getByLabelText('Failed: 1')).toBeVisible();
  });

  it('names the server', async () => {
    const {phone} = await openOutbox([]);
    expect(await screen.findByText(phone.network.url)).toBeVisible();
  });

  it('says why sending is paused', async () => {
    await openOutbox([{}], serverFails);
    expect(await screen.findByText(/The database is down/)).toBeVisible();
  });

  it('starts sending at once on Send now', async () => {
    await openOutbox([{}], serverFails);
    await tap('Send now');
    expect(screen.getByRole('button', {name: 'Send now'})).toBeBusy();
  });

  it('draws only the first rows of a thousand', async () => {
    await openOutbox(
      times(1000, order => ({order})),
      serverFails,
    );
    await screen.findByLabelText('Pending: 1000');
    expect(screen.getAllByText('500 L').length).toBeLessThan(50);
  });

  it('does not show an unreadable outbox as an empty one', async () => {
    const keys = jest.spyOn(AsyncStorage, 'getAllKeys');
    await openOutbox([{}], () => keys.mockRejectedValue(new Error('EIO')));
    const problem = await screen
      .findByText(/could not be read/)
      .finally(() => keys.mockRestore());
    expect(problem).toBeVisible();
    expect(screen.queryByText(/All sent|Everything is sent|^0$/)).toBeNull();
  });
});

describe('a failed entry', () => {
  const redate = async () => {
    await pickDate('Date', subDays(new Date(), 2));
    await tap('Save');
    await untilEmpty();
  };

  it('shows the server’s reason', async () => {
    await openOutbox([{content: waterRequest({at: tooEarly})}]);
    expect(
      await screen.findByText(/before the windrow was built/),
    ).toBeVisible();
  });

  it('is sent as it was on Retry', async () => {
    const {log} = await openOutbox([failed]);
    await tap('Retry');
    await untilEmpty();
    expect(await log()).toMatchObject([{litres: 500}]);
  });

  it('is sent under its own id after its water is edited', async () => {
    const content = waterRequest({at: tooEarly});
    const {log} = await openOutbox([{content}]);
    await tap('Edit');
    await type('Litres', '750');
    await redate();
    expect(await log()).toMatchObject([{id: content.id, litres: 750}]);
  });

  it('keeps a turn’s machine when its date is edited', async () => {
    const content = turnRequest({at: tooEarly, machine: 'Loader', note: null});
    const {log} = await openOutbox([{content}]);
    await tap('Edit');
    await redate();
    expect(await log()).toMatchObject([{machine: 'Loader', note: null}]);
  });

  it('keeps a set’s readings when its date is edited', async () => {
    const readings = [reading({o2Pct: null, ch4Pct: null, probeId: null})];
    const content = readingSetRequest({
      kind: 'reading',
      takenAt: tooEarly,
      readings,
    });
    const {log} = await openOutbox([{content}]);
    await tap('Edit');
    await redate();
    expect(await log()).toMatchObject([{readings}]);
  });

  it('stays if the user thinks better of discarding it', async () => {
    await openOutbox([failed]);
    await tap('Discard');
    await tap('Keep');
    await untilGone('Discard this entry?');
    expect(screen.getByLabelText('Failed: 1')).toBeVisible();
  });

  it('is gone for good once discarding is confirmed', async () => {
    const {phone, log} = await openOutbox([failed]);
    await tap('Discard');
    await screen.findByText('Discard this entry?');
    await tap('Discard');
    await untilEmpty();
    phone.restart();
    await tap('All sent');
    await untilEmpty();
    expect(await log()).toEqual([]);
  });
});

it('stops asking to check the outbox once a damaged entry is discarded', async () => {
  const yard = await aYard();
  await storeOn(yard, {});
  const [key] = await keysUnder('outbox/');
  await AsyncStorage.setItem(key, '{"windrowId":');
  yard.phone.open();
  await tap('Check outbox');
  await tap('Discard what is damaged');
  await screen.findByText('Discard what is damaged?');
  await tap('Discard');
  await untilAllSent();
  expect(await keysUnder('outbox/')).toEqual([]);
});

// Phones hold these texts. Add a case for a new format, and never change these.
describe('an entry stored by release 1', () => {
  const at = daysAgo(1);

  it.each([
    ['turn', `"at":"${at}","machine":"Wheel loader","note":null`],
    ['water', `"at":"${at}","litres":500,"source":"Well"`],
    [
      'reading',
      `"takenAt":"${at}","readings":[{"position":"middle","tempC":64.2,"co2Pct":12.5,"o2Pct":8.1,"ch4Pct":null,"source":"probe","probeId":"P-07"}]`,
    ],
  ])('opens and is sent: %s', async (kind, values) => {
    const {phone, admin, windrow, log} = await aYard();
    const id = randomUUID();
    const {port} = new URL(phone.network.url);
    await AsyncStorage.setItem(
      `outbox/1/http%3A%2F%2F127.0.0.1%3A${port}/${admin.user.id}/${id}`,
      `{"windrowId":"${windrow.id}","windrowLabel":"Row 1 · W-2027-001","content":{"id":"${id}","kind":"${kind}",${values}},"order":1799355600001,"failure":null}`,
    );
    serverFails(phone.network);
    phone.open();
    await tap('1 unsent');
    await screen.findByText('Row 1 · W-2027-001');
    phone.network.mend();
    phone.leaveAndReturn();
    await untilEmpty();
    expect(await log()).toMatchObject([
      {id, kind, ...JSON.parse(`{${values}}`)},
    ]);
  });
});
