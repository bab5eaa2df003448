import {screen, waitFor} from '@testing-library/react-native';
import {pdfText} from '../../server/__tests__/support/pdfText';
import {
  aDelivery,
  anAdmin,
  anIntake,
} from '../../server/__tests__/support/builders';
import {tap} from '../support/hands';
import {openApp} from '../support/phone';
import {server} from '../support/server';

export const aSiteWithIntake = async () => {
  const admin = await anAdmin(server);
  const {lot, document: slip} = await anIntake(admin);
  return {admin, lot, slip};
};

export const aSiteWithDelivery = async fields => {
  const admin = await anAdmin(server);
  const {batch, documents} = await aDelivery(admin, fields);
  const [slip, sheet] = documents;
  return {admin, batch, slip, sheet};
};

export const goToArchive = async () => {
  await tap('More');
  await tap('Documents');
};

export const goToDocument = async ({number}) => {
  await goToArchive();
  await tap(number);
};

export const openArchive = async caller => {
  const phone = await openApp(caller);
  await goToArchive();
  return phone;
};

/** Gives the phone once the PDF is on its screen. */
export const openDocument = async (caller, document) => {
  const phone = await openApp(caller);
  await goToDocument(document);
  await phone.shownPdf();
  return phone;
};

export const restartOffline = phone => {
  phone.goOffline();
  phone.restart();
};

export const shownText = async phone => pdfText(await phone.shownPdf());

/** The names of the files in the first share sheet, once it has opened. */
export const sharedNames = ({device}) =>
  waitFor(() => device.sharing.shared[0].map(file => file.name));

export const expectListed = documents =>
  waitFor(() =>
    expect(
      screen.queryAllByText(/^(IN|DL|DS)-/).map(row => row.props.children),
    ).toEqual(documents.map(({number}) => number)),
  );
