import {screen, waitFor} from '@testing-library/react-native';
import {
  aCorrection,
  voidDocument,
} from '../../server/__tests__/support/builders';
import {tap, type} from '../support/hands';
import {
  aSiteWithDelivery,
  aSiteWithIntake,
  goToArchive,
  goToDocument,
  openArchive,
  openDocument,
  restartOffline,
  sharedNames,
  shownText,
} from './archive';

const keepSlipOf = async pendingSite => {
  const site = await pendingSite;
  const phone = await openDocument(site.admin, site.slip);
  return {...site, phone};
};

/** The phone holds the slip unmarked, and has not heard that it was voided. */
const voidKeptSlipOf = async pendingSite => {
  const site = await keepSlipOf(pendingSite);
  await voidDocument(site.admin, site.slip);
  return site;
};

const markedCopyOf = ({id}) => `${id}-VOID.pdf`;

const expectKept = ({device}, names) =>
  waitFor(() =>
    expect(new Set(device.files.contents.keys())).toEqual(new Set(names)),
  );

it('opens a document offline that was opened before', async () => {
  const {phone, slip} = await keepSlipOf(aSiteWithIntake());
  restartOffline(phone);
  await goToDocument(slip);
  expect(await shownText(phone)).toContain(slip.number);
});

it('opens a data sheet offline whose slip was opened before', async () => {
  const {phone, sheet} = await keepSlipOf(aSiteWithDelivery());
  restartOffline(phone);
  await goToDocument(sheet);
  expect(await shownText(phone)).toContain('Organic matter');
});

it('offers a retry offline for a document that was never opened', async () => {
  const {admin, slip} = await aSiteWithIntake();
  const phone = await openArchive(admin);
  await screen.findByText(slip.number);
  phone.goOffline();
  await tap(slip.number);
  expect(await screen.findByText('Try again')).toBeVisible();
});

it('replaces a kept copy when the list shows it as void', async () => {
  const {phone, slip} = await voidKeptSlipOf(aSiteWithIntake());
  phone.restart();
  await goToArchive();
  await expectKept(phone, [markedCopyOf(slip)]);
});

it('replaces a kept pair when its batch shows the delivery as void', async () => {
  const {phone, batch, slip, sheet} = await voidKeptSlipOf(aSiteWithDelivery());
  phone.restart();
  await tap('Compost store');
  await tap(batch.code);
  await expectKept(phone, [slip, sheet].map(markedCopyOf));
});

it('replaces the copy on screen when its details say that it is void', async () => {
  const {phone} = await voidKeptSlipOf(aSiteWithIntake());
  phone.leaveAndReturn();
  await screen.findByText(/Voided by/);
  expect(await shownText(phone)).toContain('VOID');
});

it('downloads the marked copy only once while it is on screen', async () => {
  const {phone} = await voidKeptSlipOf(aSiteWithIntake());
  const save = jest.spyOn(phone.device.files, 'save');
  phone.leaveAndReturn();
  await screen.findByText(/Voided by/);
  await shownText(phone);
  expect(save).toHaveBeenCalledTimes(1);
});

it('drops the old slip’s copy on a correction’s reply alone', async () => {
  const {phone} = await keepSlipOf(aSiteWithIntake());
  await tap('Correct');
  await type('Reason', 'Wrong plate');
  phone.network.drop('GET /documents');
  await tap('Save');
  await tap('Replace slip');
  await expectKept(phone, []);
});

it('shares the marked copy of a voided document', async () => {
  const {phone, slip} = await voidKeptSlipOf(aSiteWithIntake());
  phone.restart();
  await goToDocument(slip);
  await tap('Share');
  expect(await sharedNames(phone)).toEqual([`${slip.number}-VOID.pdf`]);
});

it('neither shows nor shares an unmarked copy that could not be replaced', async () => {
  const {phone, slip} = await voidKeptSlipOf(aSiteWithIntake());
  jest.spyOn(phone.device.files, 'remove').mockRejectedValue(new Error('Busy'));
  phone.restart();
  await goToArchive();
  await screen.findByText('Void');
  restartOffline(phone);
  await goToDocument(slip);
  await screen.findByText('This could not be loaded');
  expect(screen.queryByTestId('pdf')).toBeNull();
  expect(screen.getByRole('button', {name: 'Share'})).toBeDisabled();
});

it('keeps a document void when an older reply says that it is not', async () => {
  const {phone, slip} = await voidKeptSlipOf(aSiteWithIntake());
  const older = {...slip, companion: null, replaces: null, replacedBy: null};
  phone.network.answer(`GET /documents/${slip.id}$`, 200, older);
  phone.restart();
  await goToDocument(slip);
  expect(await shownText(phone)).toContain('VOID');
});

it.each([
  ['Share', 'shared'],
  ['Print', 'printed'],
])(
  'refuses %s for a slip that was voided while it lay open',
  async (button, handedOver) => {
    const {slip, phone} = await voidKeptSlipOf(aSiteWithIntake());
    await tap(button);
    await screen.findByText(new RegExp(`${slip.number} has been voided`));
    expect(phone.device.sharing[handedOver]).toEqual([]);
  },
);

it('shares a kept copy offline', async () => {
  const {phone, slip} = await keepSlipOf(aSiteWithIntake());
  phone.goOffline();
  await tap('Share');
  expect(await sharedNames(phone)).toEqual([`${slip.number}.pdf`]);
});

it('replaces a kept copy when the raw store shows a colleague’s correction', async () => {
  const {admin, lot, phone, slip} = await keepSlipOf(aSiteWithIntake());
  await aCorrection(admin, lot);
  phone.restart();
  await tap('Raw store');
  await expectKept(phone, [markedCopyOf(slip)]);
});
