import {screen, waitFor} from '@testing-library/react-native';
import {addDays} from 'date-fns/addDays';
import {
  anAdmin,
  anIntake,
  voidDocument,
} from '../../server/__tests__/support/builders';
import {ok, times} from '../../server/__tests__/support/caller';
import {pickDate, tap, type} from '../support/hands';
import {server} from '../support/server';
import {
  aSiteWithDelivery,
  aSiteWithIntake,
  expectListed,
  goToArchive,
  openArchive,
  restartOffline,
} from './archive';

const search = text => type('Number, supplier or customer', text);

/** Lists a data sheet, its delivery slip and an intake slip. */
const openFullArchive = async () => {
  const site = await aSiteWithDelivery();
  const phone = await openArchive(site.admin);
  await screen.findByText(site.slip.number);
  return {...site, phone};
};

it('says "No documents yet" on a new site', async () => {
  await openArchive(await anAdmin(server));
  expect(await screen.findByText('No documents yet')).toBeVisible();
});

it('marks a voided document', async () => {
  const {admin, slip} = await aSiteWithIntake();
  await voidDocument(admin, slip);
  await openArchive(admin);
  expect(await screen.findByText('Void')).toBeVisible();
});

describe('an archive of two pages', () => {
  const scrollToSecondPage = async () => {
    const {admin, lot} = await aSiteWithIntake();
    const anotherIntake = () => anIntake(admin, {supplierId: lot.supplierId});
    await Promise.all(times(100, anotherIntake));
    const {next} = await ok(admin.get('/documents'));
    const phone = await openArchive(admin);
    await tap('Show more');
    await waitFor(() =>
      expect(screen.queryAllByLabelText('Show more').length).toBe(0),
    );
    return {phone, anotherIntake, secondPage: `GET /documents?cursor=${next}`};
  };

  it('fetches the page after the newest', async () => {
    const {phone, secondPage} = await scrollToSecondPage();
    expect(phone.network.requests).toContain(secondPage);
  });

  it('gains a new document without fetching the older page again', async () => {
    const {phone, anotherIntake, secondPage} = await scrollToSecondPage();
    const {document} = await anotherIntake();
    phone.leaveAndReturn();
    await screen.findByText(document.number);
    expect(
      phone.network.requests.filter(line => line === secondPage),
    ).toHaveLength(1);
  });
});

it('shows the whole archive again once the phone is back online', async () => {
  const {admin, phone} = await openFullArchive();
  restartOffline(phone);
  await goToArchive();
  await screen.findByText(/The whole archive needs a connection/);
  const {document} = await anIntake(admin);
  phone.goOnline();
  expect(await screen.findByText(document.number)).toBeVisible();
});

const openFullArchiveOffline = async () => {
  const site = await openFullArchive();
  restartOffline(site.phone);
  await goToArchive();
  return site;
};

describe.each([
  ['on the server', openFullArchive],
  ['offline', openFullArchiveOffline],
])('%s', (_where, open) => {
  it('filters by type', async () => {
    const {sheet} = await open();
    await tap('Data sheet');
    await expectListed([sheet]);
  });

  it('finds a document by its number', async () => {
    const {slip} = await open();
    await search(` ${slip.number.toLowerCase()} `);
    await expectListed([slip]);
  });

  it('finds documents by their party', async () => {
    const {slip, sheet} = await open();
    await search('FARM valley');
    await expectListed([sheet, slip]);
  });

  it.each([
    ['From', 2],
    ['To', -2],
  ])('leaves out what lies beyond the %s date', async (field, days) => {
    await open();
    await pickDate(field, addDays(new Date(), days));
    expect(await screen.findByText('No documents found')).toBeVisible();
  });
});
