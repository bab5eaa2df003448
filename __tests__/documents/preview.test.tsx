import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {aColleague} from '../../server/__tests__/support/builders';
import {ok} from '../../server/__tests__/support/caller';
import {tap} from '../support/hands';
import {server} from '../support/server';
import {
  aSiteWithDelivery,
  aSiteWithIntake,
  openDocument,
  sharedNames,
  shownText,
} from './archive';

const openIntakeSlip = async () => {
  const {admin, slip} = await aSiteWithIntake();
  return {phone: await openDocument(admin, slip), slip};
};

it('shows the PDF that the server issued', async () => {
  const {admin, slip} = await aSiteWithIntake();
  const phone = await openDocument(admin, slip);
  const issued = await ok(admin.get(slip.fileRef));
  expect(issued.equals(await phone.shownPdf())).toBe(true);
});

it('shares a slip under its number', async () => {
  const {phone, slip} = await openIntakeSlip();
  await tap('Share');
  expect(await sharedNames(phone)).toEqual([`${slip.number}.pdf`]);
});

it('shares a delivery slip and its data sheet in one step', async () => {
  const {admin, slip, sheet} = await aSiteWithDelivery();
  const phone = await openDocument(admin, sheet);
  await tap('Share both');
  expect(await sharedNames(phone)).toEqual([
    `${slip.number}.pdf`,
    `${sheet.number}.pdf`,
  ]);
});

it('goes from a delivery slip to its data sheet in one tap', async () => {
  const {admin, slip} = await aSiteWithDelivery();
  const phone = await openDocument(admin, slip);
  await tap('Data sheet');
  expect(await shownText(phone)).toContain('Organic matter');
});

it('prints the half of a pair that is on screen', async () => {
  const {admin, sheet} = await aSiteWithDelivery();
  const {device} = await openDocument(admin, sheet);
  await tap('Print');
  await waitFor(() =>
    expect(device.sharing.printed).toMatchObject([
      {name: `${sheet.number}.pdf`},
    ]),
  );
});

it.each([
  ['Share', 'share'],
  ['Print', 'print'],
])('says why %s failed', async (button, verb) => {
  const {phone} = await openIntakeSlip();
  jest
    .spyOn(phone.device.sharing, verb)
    .mockRejectedValue(new Error('No app takes a PDF'));
  await tap(button);
  expect(
    await screen.findByText(`Could not ${verb}: No app takes a PDF`),
  ).toBeOnTheScreen();
});

it('downloads a damaged copy again', async () => {
  const {phone, slip} = await openIntakeSlip();
  const view = screen.getByTestId('pdf');
  await phone.device.files.save(view.props.path, new Uint8Array());
  fireEvent(view, 'error');
  await tap('Download again');
  expect(await shownText(phone)).toContain(slip.number);
});

it('offers neither Void nor Correct to a quality officer', async () => {
  const {admin, slip} = await aSiteWithIntake();
  await openDocument(await aColleague(server, admin, 'quality'), slip);
  expect(screen.queryByText(/Void|Correct/)).toBeNull();
});

it('offers no next intake on a slip from the archive', async () => {
  await openIntakeSlip();
  expect(screen.queryByText('Next intake')).toBeNull();
});

it('traces a delivery slip back to an intake slip', async () => {
  const {admin, batch, slip} = await aSiteWithDelivery();
  const phone = await openDocument(admin, slip);
  await tap('Show batch');
  await tap(batch.windrows[0].name);
  await tap('Hedge cuttings');
  await tap(/^IN-/);
  expect(await shownText(phone)).toContain('Town gardens');
});

it('leads from an intake slip to its lot', async () => {
  await openIntakeSlip();
  await tap('Show lot');
  expect(await screen.findByText('Hedge cuttings')).toBeVisible();
});
