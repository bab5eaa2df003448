import {screen} from '@testing-library/react-native';
import {aCorrection, aWindrow} from '../../server/__tests__/support/builders';
import {lineFrom} from '../../server/__tests__/support/requests';
import {tap, type} from '../support/hands';
import {
  aSiteWithDelivery,
  aSiteWithIntake,
  openDocument,
  shownText,
} from './archive';

const startVoiding = async pendingSite => {
  const site = await pendingSite;
  const phone = await openDocument(site.admin, site.slip);
  await tap('Void');
  return {...site, phone};
};

const voidFor = async reason => {
  await type('Reason', reason);
  await tap('Void');
};

const aSiteWithUsedLot = async () => {
  const site = await aSiteWithIntake();
  const windrow = await aWindrow(site.admin, {lines: [lineFrom(site.lot, 5)]});
  return {...site, windrow};
};

const aSiteWithCorrection = async () => {
  const {admin, lot, slip} = await aSiteWithIntake();
  const {document} = await aCorrection(admin, lot);
  return {admin, oldSlip: slip, newSlip: document};
};

it('says first what voiding an intake slip takes from the store', async () => {
  await startVoiding(aSiteWithIntake());
  expect(
    await screen.findByText(/8.0 t of Hedge cuttings will leave the raw store/),
  ).toBeVisible();
});

it('says first what voiding a delivery gives back', async () => {
  const {batch} = await startVoiding(aSiteWithDelivery());
  expect(
    await screen.findByText(`5.0 t will go back to batch ${batch.code}`, {
      exact: false,
    }),
  ).toBeVisible();
});

it('voids nothing without a reason', async () => {
  await startVoiding(aSiteWithIntake());
  await voidFor('  ');
  expect(await screen.findByText('Give a reason')).toBeVisible();
});

it('shows who voided a document, when and why', async () => {
  await startVoiding(aSiteWithIntake());
  await voidFor('Entered twice');
  expect(
    await screen.findByText(
      /^Voided by Test admin Today, [\d:]+ · Entered twice$/,
    ),
  ).toBeVisible();
});

it('finds out that a voiding worked when its reply is lost', async () => {
  const {phone, slip} = await startVoiding(aSiteWithIntake());
  phone.network.loseReply('/void');
  await voidFor('Entered twice');
  expect(await screen.findByText(`${slip.number} is void`)).toBeVisible();
});

it('names the windrow that keeps a slip from being voided', async () => {
  const {windrow} = await startVoiding(aSiteWithUsedLot());
  expect(
    await screen.findByText(`went into ${windrow.name}`, {exact: false}),
  ).toBeVisible();
});

it('offers Correct for a lot that is in use', async () => {
  await startVoiding(aSiteWithUsedLot());
  await screen.findByText(/cannot be voided/);
  await tap('Correct');
  expect(await screen.findByLabelText('Gross')).toHaveDisplayValue('12.4');
});

it('offers a voided delivery again, filled in', async () => {
  const {phone} = await startVoiding(aSiteWithDelivery({qtyT: 3.125}));
  await voidFor('Wrong date');
  await tap('New delivery');
  await tap('Save');
  await tap('Issue');
  expect(await shownText(phone)).toMatch(/DL-\d+-0002.*Valley farm.*3\.125/);
});

it('leads from a corrected slip to the one that replaced it', async () => {
  const {admin, oldSlip, newSlip} = await aSiteWithCorrection();
  await openDocument(admin, oldSlip);
  await tap(`Replaced by ${newSlip.number}`);
  expect(await screen.findByText(`Replaces ${oldSlip.number}`)).toBeVisible();
});

it('leads from a correction back to the voided slip', async () => {
  const {admin, oldSlip, newSlip} = await aSiteWithCorrection();
  await openDocument(admin, newSlip);
  await tap(`Replaces ${oldSlip.number}`);
  expect(await screen.findByText(/Gross weight mistyped/)).toBeVisible();
});

it('needs a connection to void', async () => {
  const {admin, slip} = await aSiteWithDelivery();
  const phone = await openDocument(admin, slip);
  phone.goOffline();
  expect(
    await screen.findByRole('button', {name: 'Void', disabled: true}),
  ).toHaveTextContent(/Needs connection/);
});
