import {screen} from '@testing-library/react-native';
import {
  aColleague,
  aCorrection,
  anAdmin,
  anIntake,
  aWindrow,
} from '../../server/__tests__/support/builders';
import {pdfText} from '../../server/__tests__/support/pdfText';
import {tap, type, untilGone} from '../support/hands';
import {server} from '../support/server';
import {lotsOf, openRawStore, slipsOf, untilSlipOpens} from './steps';

const openCorrection = async admin => {
  const phone = await openRawStore(admin);
  await tap(/Town gardens/);
  await tap('Correct intake');
  await type('Reason', 'Misread the display');
  return phone;
};

/** The lot came with 8 t, of which 5 t are in a windrow. */
const correctingAUsedLot = async () => {
  const admin = await anAdmin(server);
  await aWindrow(admin);
  return {admin, phone: await openCorrection(admin)};
};

it('states the effect on stock and on the old slip before it is done', async () => {
  const {admin} = await correctingAUsedLot();
  await type('Gross', '13.4');
  await tap('Save');
  expect(await screen.findByText('3.0 t → 4.0 t')).toBeVisible();
  expect(
    screen.getByText(/old slip stays in the archive, marked VOID/),
  ).toBeVisible();
  expect(await lotsOf(admin)).toMatchObject([{remainingQty: 3}]);
});

it('opens a new slip that names the old one', async () => {
  const {phone} = await correctingAUsedLot();
  await tap('Save');
  await tap('Replace slip');
  expect(await pdfText(await phone.shownPdf())).toMatch(
    /IN-\d{4}-0002.*IN-\d{4}-0001/,
  );
});

it('changes the stock by the difference', async () => {
  const {admin} = await correctingAUsedLot();
  await type('Gross', '13.4');
  await tap('Save');
  await tap('Replace slip');
  await untilSlipOpens();
  expect(await lotsOf(admin)).toMatchObject([
    {receivedQty: 9, remainingQty: 4},
  ]);
});

it('keeps the values that were not touched, a volume of 3.125 too', async () => {
  const admin = await anAdmin(server);
  const untouched = {
    unit: 'm3',
    plate: 'B-TW 123',
    densityTPerM3: 0.35,
    receivedAt: '2025-03-04',
  };
  await anIntake(admin, {...untouched, volumeM3: 3.125});
  await openCorrection(admin);
  await type('Description', 'Leaves');
  await tap('Save');
  await tap('Replace slip');
  await untilSlipOpens();
  expect(await lotsOf(admin)).toMatchObject([
    {...untouched, receivedQty: 3.125, description: 'Leaves'},
  ]);
});

it('refuses less than is already in windrows', async () => {
  await correctingAUsedLot();
  await type('Gross', '8.4');
  await tap('Save');
  expect(
    await screen.findByText(/5\.0 t of this lot is already in windrows/),
  ).toBeVisible();
});

it('refuses another unit for a lot that is in windrows', async () => {
  await correctingAUsedLot();
  await tap('Volume');
  await type('Volume', '20');
  await tap('Save');
  expect(await screen.findByText(/its unit cannot change/)).toBeVisible();
});

it('needs a reason', async () => {
  await correctingAUsedLot();
  await type('Reason', ' ');
  await tap('Save');
  expect(await screen.findByText('Give a reason')).toBeVisible();
});

it('starts from a colleague’s correction, not from what the phone last knew', async () => {
  const admin = await anAdmin(server);
  const {lot} = await anIntake(admin);
  await openCorrection(admin);
  await tap('Cancel');
  await tap('Leave');
  await untilGone('Reason');
  await aCorrection(admin, lot, {grossT: 13.4});
  await tap('Correct intake');
  expect(await screen.findByLabelText('Gross')).toHaveDisplayValue('13.4');
});

it('does not undo a correction that a colleague has made meanwhile', async () => {
  const {admin} = await correctingAUsedLot();
  await aCorrection(admin, (await lotsOf(admin))[0]);
  await tap('Save');
  await tap('Replace slip');
  expect(await screen.findByText(/has just replaced this slip/)).toBeVisible();
  expect(await lotsOf(admin)).toMatchObject([{receivedQty: 9}]);
});

it('uses one number when the reply is lost and Save is pressed again', async () => {
  const {admin, phone} = await correctingAUsedLot();
  phone.network.loseReply('/correct');
  await tap('Save');
  await tap('Replace slip');
  await screen.findByText(/The server did not answer/);
  await tap('Save');
  await tap('Replace slip');
  await untilSlipOpens();
  expect(await slipsOf(admin)).toHaveLength(2);
});

it('is offered to admins only', async () => {
  const admin = await anAdmin(server);
  await anIntake(admin);
  await openRawStore(await aColleague(server, admin, 'quality'));
  await tap(/Town gardens/);
  await screen.findByText('Intake slip');
  expect(screen.queryByText('Correct intake')).toBeNull();
});
