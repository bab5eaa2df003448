import {screen} from '@testing-library/react-native';
import {
  aDraftBatch,
  anAdmin,
  aWindrow,
} from '../../server/__tests__/support/builders';
import {itemsAt} from '../../server/__tests__/support/caller';
import {pick, tap, type, untilGone} from '../support/hands';
import {openApp} from '../support/phone';
import {server} from '../support/server';

const openWindrow = async () => {
  const admin = await anAdmin(server);
  const windrow = await aWindrow(admin);
  const phone = await openApp(admin);
  await tap(new RegExp(windrow.name));
  return {admin, phone};
};

const askToClose = async weight => {
  await tap('Close to compost');
  await type('Finished weight', weight);
  await tap('Close windrow');
};

it('closes a windrow into a new draft batch', async () => {
  await openWindrow();
  await askToClose('18,5');
  await tap('Yes, close it');
  expect(await screen.findByText('left of 18.5 t')).toBeVisible();
  expect(screen.getByText('Draft')).toBeVisible();
});

it('adds a windrow to a draft that exists', async () => {
  const {admin} = await openWindrow();
  const draft = await aDraftBatch(admin, {qtyT: 20});
  await tap('Close to compost');
  await type('Finished weight', '4');
  await pick('Batch', draft.code);
  await tap('Close windrow');
  await tap('Yes, close it');
  expect(await screen.findByText('left of 24.0 t')).toBeVisible();
});

it('closes nothing when the question is cancelled', async () => {
  const {admin} = await openWindrow();
  await askToClose('18');
  await screen.findByText(/cannot be undone/);
  await tap('Cancel');
  await untilGone(/cannot be undone/);
  expect(await itemsAt(admin, '/batches')).toEqual([]);
});

it('cautions when the records do not meet the hygiene profile', async () => {
  await openWindrow();
  await askToClose('18');
  expect(
    await screen.findByText(/do not meet the hygiene profile/),
  ).toBeVisible();
});

it('cautions when an entry of the windrow is still unsent', async () => {
  const {phone} = await openWindrow();
  phone.network.answer('/care', 503, {code: 'busy', message: 'Try again'});
  await tap('Add water');
  await type('Litres', '500');
  await type('Source', 'Well');
  await tap('Save');
  await askToClose('18');
  expect(await screen.findByText(/still holds 1 unsent entry/)).toBeVisible();
});

it('leads to the batch when the reply to a closing is lost', async () => {
  const {phone} = await openWindrow();
  phone.network.loseReply('/close');
  await askToClose('18');
  await tap('Yes, close it');
  await tap('Show batch');
  expect(await screen.findByText('left of 18.0 t')).toBeVisible();
});
