import {screen} from '@testing-library/react-native';
import {
  aMaterialType,
  anAdmin,
  aSupplier,
} from '../../server/__tests__/support/builders';
import {pick, tap, type} from '../support/hands';
import {openApp} from '../support/phone';
import {server} from '../support/server';
import {goToArchive, restartOffline, shownText} from './archive';

const fillInIntake = async () => {
  const admin = await anAdmin(server);
  await Promise.all([aSupplier(admin), aMaterialType(admin)]);
  const phone = await openApp(admin);
  await tap('Raw store');
  await tap('New intake');
  await pick('Supplier', 'Town gardens');
  await pick('Material type', 'Green waste');
  await type('Gross', '12,4');
  await type('Tare', '4,4');
  return phone;
};

it('offers the next intake after a slip', async () => {
  await fillInIntake();
  await tap('Save');
  await tap('Next intake');
  expect(await screen.findByLabelText('Gross')).toHaveDisplayValue('');
});

it('says that the slip is saved when only its download fails', async () => {
  const {network} = await fillInIntake();
  network.drop('/file');
  await tap('Save');
  expect(await screen.findByText(/^IN-\d+-0001 is saved$/)).toBeVisible();
});

it('retries only the download', async () => {
  const {network, shownPdf} = await fillInIntake();
  network.loseReply('/file');
  await tap('Save');
  await tap('Download again');
  await shownPdf();
  expect(network.requests.filter(line => line.startsWith('POST'))).toEqual([
    'POST /intakes',
  ]);
});

it('shows a new slip whose details cannot be fetched', async () => {
  const phone = await fillInIntake();
  phone.network.drop(/GET \/documents\/[^/]+$/);
  await tap('Save');
  expect(await shownText(phone)).toContain('Town gardens');
});

it('finds and opens a new slip offline', async () => {
  const phone = await fillInIntake();
  await tap('Save');
  await phone.shownPdf();
  restartOffline(phone);
  await goToArchive();
  await tap(/^IN-/);
  expect(await shownText(phone)).toContain('Town gardens');
});
