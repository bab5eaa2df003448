import AsyncStorage from '@react-native-async-storage/async-storage';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  anAdmin,
  aPlace,
  aWindrow,
} from '../../server/__tests__/support/builders';
import {
  minutesAgo,
  reading,
  readingSetRequest,
} from '../../server/__tests__/support/requests';
import {readingSetSchema} from '../../domain/log';
import {storedEntriesOf} from '../../src/services/outbox/storedEntries';
import {ownerOf} from '../../src/services/storedSession';
import {tap} from '../support/hands';
import {aPhone} from '../support/phone';
import {server} from '../support/server';

export const aWindrowOn = async (admin, name, fields) =>
  aWindrow(admin, {placeId: (await aPlace(admin, {name})).id, ...fields});

/** A site with one windrow, on Row 1. */
export const aYard = async fields => {
  const admin = await anAdmin(server);
  return {admin, windrow: await aWindrowOn(admin, 'Row 1', fields)};
};

/** A reading set as the outbox stores it: pending, unless it has a `failure`. */
export const unsentTemperature = (
  windrow,
  tempC,
  {takenAt = minutesAgo(0), failure = null} = {},
) => ({
  windrowId: windrow.id,
  windrowLabel: windrow.name,
  content: {
    kind: 'reading',
    ...readingSetSchema.parse(
      readingSetRequest({takenAt, readings: [reading({tempC})]}),
    ),
  },
  order: 1,
  failure,
});

/** Opens the app with these entries in its outbox, where they stay. */
export const openWithUnsent = async (caller, unsent) => {
  const phone = await aPhone(caller);
  const owner = ownerOf({serverUrl: phone.network.url, userId: caller.user.id});
  await storedEntriesOf(owner).write(unsent);
  phone.network.answer(/POST .*readings/, 503, {code: 'busy', message: 'Busy'});
  phone.open();
  return phone;
};

export const openDetail = async (caller, unsent = []) => {
  const phone = await openWithUnsent(caller, unsent);
  await tap(/^Row 1/);
  await screen.findByText('Last readings');
  return phone;
};

export const findCard = placeName =>
  screen.findByRole('button', {name: new RegExp(`^${placeName}`)});

export const findChart = name =>
  screen.findByRole('img', {name: new RegExp(`^${name} chart`)});

export const textsLike = pattern =>
  screen.getAllByText(pattern).map(text => text.children.join(''));

export const storedKeys = async topic =>
  (await AsyncStorage.getAllKeys()).filter(key => key.includes(`["${topic}"`));

export const untilLogsAreStored = count =>
  waitFor(async () => expect(await storedKeys('log')).toHaveLength(count));

export const pullToRefresh = () =>
  fireEvent(screen.getAllByRole('heading').at(-1), 'refresh');
