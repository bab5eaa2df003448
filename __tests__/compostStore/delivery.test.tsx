import {screen} from '@testing-library/react-native';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {maxDaysAhead} from '../../domain/deliveries';
import {
  aCustomer,
  aDeclaredBatch,
  aDelivery,
  aDraftBatch,
  anAdmin,
} from '../../server/__tests__/support/builders';
import {itemsAt} from '../../server/__tests__/support/caller';
import {today} from '../../src/utils/phoneTime';
import {goToArchive, shownText} from '../documents/archive';
import {pick, tap, type} from '../support/hands';
import {server} from '../support/server';
import {openStore, savedBatch} from './store';

const startDelivery = async (qtyT = 20) => {
  const admin = await anAdmin(server);
  const batch = await aDeclaredBatch(admin, {qtyT});
  await aCustomer(admin);
  const phone = await openStore(admin);
  await tap('New delivery');
  await pick('Customer', 'Valley farm');
  return {admin, batch, phone};
};

const issue = async () => {
  await tap('Save');
  await tap('Issue');
};

const deliver = async quantity => {
  await type('Quantity', quantity);
  await issue();
};

const slipsOf = admin => itemsAt(admin, '/documents?type=deliverySlip');

const deliverAndRestart = async quantity => {
  const {phone} = await startDelivery(20);
  await deliver(quantity);
  await phone.shownPdf();
  phone.restart();
};

it('leaves 15 t of 20 t after a delivery of 5 t', async () => {
  await deliverAndRestart('5');
  await tap('Compost store');
  expect(await screen.findByText('15.0 t')).toBeVisible();
});

it('files a delivery’s slip and data sheet in Documents', async () => {
  await deliverAndRestart('5');
  await goToArchive();
  expect(await screen.findByText(/^DL-\d+-0001$/)).toBeVisible();
  expect(screen.getByText(/^DS-\d+-0001$/)).toBeVisible();
});

it.each([
  [5, 15],
  [20, 0],
])(
  'opens the one slip for %d t when the reply is lost and Save is pressed again',
  async (qtyT, remainingT) => {
    const {admin, batch, phone} = await startDelivery(20);
    phone.network.loseReply('POST /deliveries');
    await deliver(String(qtyT));
    await screen.findByText(/The server did not answer/);
    await issue();
    expect(await shownText(phone)).toMatch(/DL-\d+-0001/);
    expect(await slipsOf(admin)).toHaveLength(1);
    expect(await savedBatch(admin, batch)).toMatchObject({remainingT});
  },
);

describe('after a lost reply', () => {
  const anUnansweredDelivery = async () => {
    const {admin, phone} = await startDelivery();
    phone.network.loseReply('POST /deliveries');
    await deliver('5');
    await screen.findByText(/The server did not answer/);
    return {admin, phone};
  };

  it('a new delivery leads to the slip that was issued', async () => {
    const {phone} = await anUnansweredDelivery();
    phone.restart();
    await tap('Compost store');
    await tap('New delivery');
    await tap('Open slip');
    expect(await shownText(phone)).toMatch(/DL-\d+-0001/);
  });

  it('a Save with another quantity leads to the first slip', async () => {
    const {admin, phone} = await anUnansweredDelivery();
    await deliver('6');
    await tap('Open slip');
    await phone.shownPdf();
    expect(await slipsOf(admin)).toMatchObject([{qty: 5}]);
  });
});

it('names the slip of a delivery that a colleague has already issued', async () => {
  const admin = await anAdmin(server);
  const {delivery} = await aDelivery(admin, {at: today()});
  await openStore(admin);
  await tap(delivery.batchCode);
  await screen.findByText('Valley farm');
  await tap('New delivery');
  await pick('Customer', 'Valley farm');
  await type('Quantity', '5');
  await tap('Save');
  expect(
    await screen.findByText(/^DL-\d+-0001 already says the same/),
  ).toBeVisible();
});

it('has the customer and quantity confirmed before a number is used', async () => {
  const {admin} = await startDelivery();
  await type('Quantity', '5,5');
  await tap('Save');
  expect(await screen.findByText('5.5 t')).toBeVisible();
  expect(await slipsOf(admin)).toEqual([]);
});

it('refuses more than is left', async () => {
  await startDelivery(20);
  await type('Quantity', '20,1');
  await tap('Save');
  expect(
    await screen.findByText('Not enough stock: the batch has 20.0 t left'),
  ).toBeVisible();
});

it('offers what is left after a colleague has delivered first', async () => {
  const {admin, batch} = await startDelivery(20);
  await aDelivery(admin, {batchId: batch.id, qtyT: 18});
  await deliver('5');
  expect(await screen.findByText(/^Not enough stock/)).toBeVisible();
  expect(await screen.findByText('All that is left: 2.0 t')).toBeVisible();
});

it('sells a batch out with all that is left', async () => {
  const {admin, batch, phone} = await startDelivery(3.125);
  await tap(/^All that is left/);
  await issue();
  await phone.shownPdf();
  expect((await savedBatch(admin, batch)).status).toBe('soldOut');
});

it('offers no draft for delivery', async () => {
  const admin = await anAdmin(server);
  await aDraftBatch(admin);
  await openStore(admin);
  await tap('New delivery');
  await tap('Batch');
  expect(await screen.findByText(/^Only a declared batch/)).toBeVisible();
});

it('lets a slip be dated ahead, as far as the server allows', async () => {
  await startDelivery();
  await tap('Date');
  const {maximumDate} = (await screen.findByTestId('date-picker')).props;
  expect(differenceInCalendarDays(maximumDate, new Date())).toBe(maxDaysAhead);
});

it('needs a connection to deliver', async () => {
  const {phone} = await startDelivery();
  phone.goOffline();
  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  expect(screen.getByText('Needs connection')).toBeVisible();
});
