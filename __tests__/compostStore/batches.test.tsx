import {screen} from '@testing-library/react-native';
import {
  aColleague,
  aDeclaredBatch,
  aDelivery,
  aDraftBatch,
  anAdmin,
} from '../../server/__tests__/support/builders';
import {aSiteWithDelivery, sharedNames, shownText} from '../documents/archive';
import {tap} from '../support/hands';
import {server} from '../support/server';
import {openBatch, openStore} from './store';

const openAs = async (role, aBatch) => {
  const admin = await anAdmin(server);
  const batch = await aBatch(admin);
  const phone = await openBatch(await aColleague(server, admin, role), batch);
  return {admin, batch, phone};
};

it('says "No stock" on a new site', async () => {
  await openStore(await anAdmin(server));
  expect(await screen.findByText('No stock')).toBeVisible();
});

it('lists a batch with its class, status and quantity', async () => {
  const {admin, batch} = await aSiteWithDelivery();
  await openStore(admin);
  expect(
    await screen.findByRole('button', {name: batch.code}),
  ).toHaveTextContent(/Finished compost.*Declared.*15\.0 t/);
});

it('keeps sold-out batches behind the switch', async () => {
  const {admin, batch} = await aSiteWithDelivery({qtyT: 20});
  await openStore(admin);
  await screen.findByText('No stock');
  await tap('Sold out');
  expect(await screen.findByText(batch.code)).toBeVisible();
});

it('offers an operator no delivery', async () => {
  await openAs('operator', aDeclaredBatch);
  expect(
    screen.queryByText('New delivery', {includeHiddenElements: true}),
  ).toBeNull();
});

it.each([
  ['operator', 'a declared batch', aDeclaredBatch],
  ['operator', 'a draft', aDraftBatch],
  ['admin', 'a declared batch', aDeclaredBatch],
])(
  'gives an %s no way to edit the analysis of %s',
  async (role, _what, aBatch) => {
    await openAs(role, aBatch);
    expect(screen.getByText('pH')).toBeVisible();
    expect(screen.queryByText('Declaration')).toBeNull();
    expect(screen.queryByLabelText('pH')).toBeNull();
  },
);

it('shows the analysis with units and basis', async () => {
  await openAs('operator', aDeclaredBatch);
  expect(screen.getByText('38.0 % of dry matter')).toBeVisible();
  expect(screen.getByText('62.0 % of fresh mass')).toBeVisible();
});

it('shows a source windrow’s hygiene result', async () => {
  await openAs('operator', aDraftBatch);
  expect(screen.getByText(/^0 of \d+ days at/)).toBeVisible();
});

it('leads from a batch’s delivery to its slip', async () => {
  const {admin, batch, slip} = await aSiteWithDelivery();
  const phone = await openBatch(admin, batch);
  await tap('Valley farm');
  expect(await shownText(phone)).toContain(slip.number);
});

it('shares the batch record under the batch’s code', async () => {
  const {phone, batch} = await openAs('operator', aDeclaredBatch);
  await tap('Batch record');
  await tap('Share');
  expect(await sharedNames(phone)).toEqual([`Batch-record-${batch.code}.pdf`]);
});

it('makes the batch record anew each time', async () => {
  const {admin, batch, phone} = await openAs('operator', aDeclaredBatch);
  await tap('Batch record');
  await phone.shownPdf();
  await aDelivery(admin, {batchId: batch.id});
  phone.restart();
  await tap('Compost store');
  await tap(batch.code);
  await tap('Batch record');
  expect(await shownText(phone)).toContain('Valley farm');
});
