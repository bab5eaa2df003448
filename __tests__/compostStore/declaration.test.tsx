import {screen, waitFor} from '@testing-library/react-native';
import {
  aColleague,
  aDraftBatch,
  anAdmin,
  declare,
} from '../../server/__tests__/support/builders';
import {ok} from '../../server/__tests__/support/caller';
import {declarationRequest} from '../../server/__tests__/support/requests';
import {tap, type} from '../support/hands';
import {server} from '../support/server';
import {openBatch, savedBatch} from './store';

const confirmation = 'I confirm this batch’s hygiene';

const openDeclaration = async (draft = {}) => {
  const admin = await anAdmin(server);
  const batch = await aDraftBatch(admin);
  await ok(admin.put(`/batches/${batch.id}`, draft));
  const phone = await openBatch(
    await aColleague(server, admin, 'quality'),
    batch,
  );
  await tap('Declaration');
  await screen.findByLabelText('pH');
  return {admin, batch, phone};
};

const saveDraft = async () => {
  await tap('Save draft');
  await screen.findByText('Source windrows');
};

const askToDeclare = async () => {
  await tap('Declare');
  await screen.findByText(/^Declare batch/);
};

it('saves a draft that is half filled', async () => {
  const {admin, batch} = await openDeclaration();
  await type('pH', '7,5');
  await saveDraft();
  expect(await savedBatch(admin, batch)).toMatchObject({
    status: 'draft',
    qualityClass: null,
    analysis: {ph: 7.5, saltGL: null},
  });
});

it('keeps pH 7,5 when the draft is reopened and saved', async () => {
  const {admin, batch} = await openDeclaration();
  await type('pH', '7,5');
  await saveDraft();
  await tap('Declaration');
  await saveDraft();
  expect((await savedBatch(admin, batch)).analysis.ph).toBe(7.5);
});

it('cannot be left while a draft is being saved', async () => {
  const {phone} = await openDeclaration();
  phone.network.stall('PUT /batches');
  await tap('Save draft');
  await waitFor(() =>
    expect(phone.network.requests.join()).toContain('PUT /batches'),
  );
  await tap('Cancel');
  expect(await screen.findByText(/Still saving/)).toBeOnTheScreen();
});

it('marks only the wrong value of a draft', async () => {
  await openDeclaration();
  await type('pH', '75');
  await tap('Save draft');
  expect(await screen.findByText('Must be between 0 and 14')).toBeVisible();
  expect(screen.queryByText('Enter a value')).toBeNull();
});

const typeWhileAColleagueSaves = async () => {
  const {admin, batch, phone} = await openDeclaration();
  await type('pH', '7,5');
  await ok(admin.put(`/batches/${batch.id}`, {analysis: {saltGL: 3.1}}));
  phone.leaveAndReturn();
  await screen.findByDisplayValue('3.1');
};

it('takes in a colleague’s newer values and keeps what was typed', async () => {
  await typeWhileAColleagueSaves();
  expect(screen.getByLabelText('pH')).toHaveDisplayValue('7,5');
});

it('still asks before leaving once newer values have come in', async () => {
  await typeWhileAColleagueSaves();
  await tap('Cancel');
  expect(await screen.findByText('Leave without saving?')).toBeVisible();
});

it('needs every analysis value to declare', async () => {
  await openDeclaration(declarationRequest());
  await type('Salt', '');
  await tap('Declare');
  expect(await screen.findByText('Enter a value')).toBeVisible();
});

it('needs the hygiene confirmation to declare', async () => {
  await openDeclaration(declarationRequest({hygieneOk: false}));
  await tap('Declare');
  expect(
    await screen.findByText('Confirm hygiene to declare the batch'),
  ).toBeVisible();
});

it('tells the officer which windrow’s records fall short', async () => {
  const {batch} = await openDeclaration();
  expect(
    screen.getByText(`The records of ${batch.windrows[0].name} do not meet`, {
      exact: false,
    }),
  ).toBeVisible();
});

it('shows what is about to be fixed before declaring', async () => {
  const {admin, batch} = await openDeclaration(declarationRequest());
  await type('Salt', '2,8');
  await askToDeclare();
  expect(screen.getByText('2.8 g/l')).toBeVisible();
  expect((await savedBatch(admin, batch)).status).toBe('draft');
});

it('declares on the officer’s confirmation though the records fall short', async () => {
  await openDeclaration(declarationRequest({hygieneOk: false}));
  await tap(confirmation);
  await askToDeclare();
  await tap('Declare');
  expect(await screen.findByText(/^Declared by Test quality/)).toBeVisible();
});

it('says so when a colleague has declared the batch meanwhile', async () => {
  const {admin, batch} = await openDeclaration();
  await declare(admin, batch);
  await tap('Save draft');
  expect(await screen.findByText(/^Test admin declared it/)).toBeVisible();
});

it('stops at a windrow that a colleague has added meanwhile', async () => {
  const {admin, batch} = await openDeclaration(declarationRequest());
  await askToDeclare();
  await aDraftBatch(admin, {batchId: batch.id});
  await tap('Declare');
  expect(await screen.findByText(/has just joined this batch/)).toBeVisible();
  expect((await savedBatch(admin, batch)).status).toBe('draft');
});

it('needs a connection to declare', async () => {
  const {phone} = await openDeclaration();
  phone.goOffline();
  expect(screen.getByRole('button', {name: 'Declare'})).toBeDisabled();
});
