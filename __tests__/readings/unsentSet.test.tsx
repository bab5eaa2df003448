import {screen} from '@testing-library/react-native';
import {
  daysAgo,
  reading,
  readingSetRequest,
} from '../../server/__tests__/support/requests';
import {readingSetSchema} from '../../domain/log';
import {storeOn} from '../outbox/storeOn';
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
  await storeOn(
    {admin, phone, windrow: windrows[0]},
    {content: {kind: 'reading', ...set}},
  );
  phone.open();
  await screen.findByText('Row 1');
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
  await type('Temperature, top', '58,5');
  await tap('Save');
  expect(await savedReadings()).toMatchObject([
    {position: 'bottom', tempC: 64.2, source: 'probe', probeId: 'P-07'},
    {position: 'top', tempC: 58.5, source: 'manual', probeId: null},
  ]);
});

it('refuses a date that is still in the future', async () => {
  await editingFailedSet();
  await tap('Save');
  expect(await screen.findByText(/^This is in the future/)).toBeVisible();
});

it('refuses a date before the build day', async () => {
  await editingFailedSet();
  await pickDate('Date', new Date(daysAgo(90)));
  await tap('Save');
  expect(await screen.findByText(/before W-.* was built/)).toBeVisible();
});

it('refuses a value out of range at its field', async () => {
  await editingFailedSet();
  await type('Temperature, top', '585');
  await tap('Save');
  expect(
    await screen.findByText('Must be between -20 and 100 °C'),
  ).toBeVisible();
});
