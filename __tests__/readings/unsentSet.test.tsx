import {screen} from '@testing-library/react-native';
import {
  daysAgo,
  reading,
  readingSetRequest,
} from '../../server/__tests__/support/requests';
import {readingSetSchema} from '../../domain/log';
import {storedEntriesOf} from '../../src/services/outbox/storedEntries';
import {ownerOf} from '../../src/services/storedSession';
import {pickDate, tap, type} from '../support/hands';
import {aYard} from './yard';

const fromProbe = position =>
  reading({position, source: 'probe', probeId: 'P-07'});

/** Opens a set that the server turned down because the phone's clock said 2099. */
const editingFailedSet = async () => {
  const yard = await aYard();
  const {admin, phone, windrows} = yard;
  const set = readingSetSchema.parse(
    readingSetRequest({
      takenAt: '2099-01-01T12:00:00Z',
      readings: [fromProbe('bottom'), fromProbe('top')],
    }),
  );
  const owner = ownerOf({serverUrl: phone.network.url, userId: admin.user.id});
  await storedEntriesOf(owner).write([
    {
      windrowId: windrows[0].id,
      windrowLabel: 'Row 1',
      content: {kind: 'reading', ...set},
      order: 1,
      failure: null,
    },
  ]);
  phone.open();
  await tap('1 unsent');
  await tap('Edit');
  return yard;
};

const twoDaysAgo = new Date(daysAgo(2));

it('sends a failed set again under its corrected date', async () => {
  const {savedSets} = await editingFailedSet();
  await pickDate('Date', twoDaysAgo);
  await tap('Save');
  const [{takenAt}] = await savedSets();
  expect(new Date(takenAt).toDateString()).toBe(twoDaysAgo.toDateString());
});

it('stores only the position that was changed as manual', async () => {
  const {savedReadings} = await editingFailedSet();
  await pickDate('Date', twoDaysAgo);
  await type('Temperature', '58,5');
  await tap('Save');
  expect(await savedReadings()).toMatchObject([
    {position: 'bottom', tempC: 64.2, source: 'probe', probeId: 'P-07'},
    {position: 'top', tempC: 58.5, source: 'manual', probeId: null},
  ]);
});

it('refuses a value out of range at its field', async () => {
  await editingFailedSet();
  await type('Temperature', '585');
  await tap('Save');
  expect(
    await screen.findByText('Must be between -20 and 100 °C'),
  ).toBeVisible();
});
