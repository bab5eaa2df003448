import AsyncStorage from '@react-native-async-storage/async-storage';
import {createStandInDevice} from '../../dev/standInDevice';
import {idsOf, times} from '../../server/__tests__/support/caller';
import {createAnnouncer} from '../../src/services/warnings/announcer';

/** A higher number is a later warning. */
const aWarning = (number, fields) => ({
  id: `warning ${number}`,
  readingId: `set ${number}`,
  windrowId: `windrow ${number}`,
  windrowName: 'W-2027-001',
  placeName: `Row ${number}`,
  position: 'middle',
  tempC: 78,
  thresholdC: 75,
  createdAt: new Date(Date.UTC(2027, 0, 1, 0, number)).toISOString(),
  ...fields,
});

const newestFirst = count => times(count, index => aWarning(count - index));

const anAnnouncer = () => {
  const {notifier} = createStandInDevice({});
  return {notifier, announce: createAnnouncer(notifier, 'owner')};
};

const noticesAfter = async (...polls) => {
  const {notifier, announce} = anAnnouncer();
  await Promise.all(polls.map(announce));
  return notifier.shown;
};

afterEach(() => {
  jest.restoreAllMocks();
  return AsyncStorage.clear();
});

it('asks for permission before there is any warning, and only once', async () => {
  const {notifier, announce} = anAnnouncer();
  const ask = jest.spyOn(notifier, 'askPermission');
  await announce([]);
  await announce([]);
  expect(ask).toHaveBeenCalledTimes(1);
});

it('names the place, the temperature, the position and the threshold', async () => {
  expect(await noticesAfter([aWarning(1)])).toMatchObject([
    {
      title: 'Row 1 is overheating: 78.0 °C',
      body: 'W-2027-001 · Middle, above 75 °C',
    },
  ]);
});

it('announces each set once over several polls', async () => {
  const notices = await noticesAfter(...[1, 1, 2].map(newestFirst));
  expect(idsOf(notices)).toEqual(['set 1', 'set 2']);
});

it('sums up dozens of warnings in one notice, which leads to the hottest', async () => {
  const warnings = [...newestFirst(35), aWarning(0, {tempC: 84})];
  expect(await noticesAfter(warnings)).toMatchObject([
    {title: '36 new overheating warnings', windrowId: 'windrow 0'},
  ]);
});

it('keeps quiet about an old warning that moves up onto the first page', async () => {
  const warnings = newestFirst(101);
  const notices = await noticesAfter(warnings.slice(0, 100), warnings.slice(1));
  expect(notices).toHaveLength(1);
});

it('announces a warning that shows up after a later one', async () => {
  const notices = await noticesAfter([aWarning(2)], newestFirst(2));
  expect(idsOf(notices)).toEqual(['set 2', 'set 1']);
});

it('still announces once when storage fails', async () => {
  jest.spyOn(AsyncStorage, 'getItem').mockRejectedValue(new Error('EIO'));
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValue(new Error('EIO'));
  expect(await noticesAfter([aWarning(1)], [aWarning(1)])).toHaveLength(1);
});
