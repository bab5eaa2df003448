import {screen} from '@testing-library/react-native';
import {
  aDeclaredBatch,
  aDelivery,
  aDraftBatch,
  aMaterialType,
  anAdmin,
  anIntake,
  aWindrow,
  voidDocument,
} from '../../server/__tests__/support/builders';
import {pdfText} from '../../server/__tests__/support/pdfText';
import {lineFrom} from '../../server/__tests__/support/requests';
import {tap} from '../support/hands';
import {server} from '../support/server';
import {openRawStore} from './steps';

const row = name => screen.findByRole('button', {name});
const heading = name => screen.findByRole('heading', {name});

describe('the raw store', () => {
  it('says when there is no stock', async () => {
    await openRawStore(await anAdmin(server));
    expect(await screen.findByText('No stock')).toBeVisible();
  });

  it('totals a material type exactly, in each unit', async () => {
    const admin = await anAdmin(server);
    const materialTypeId = (await aMaterialType(admin)).id;
    await anIntake(admin, {materialTypeId, grossT: 0.1, tareT: 0});
    await anIntake(admin, {materialTypeId, grossT: 0.2, tareT: 0});
    await anIntake(admin, {materialTypeId, unit: 'm3', volumeM3: 12});
    await openRawStore(admin);
    expect(await heading(/Green waste/)).toHaveTextContent(
      /3 lots0\.3 t12\.0 m³/,
    );
  });

  it('lists a lot without a material type under its waste key’s name', async () => {
    const admin = await anAdmin(server);
    await anIntake(admin, {wasteKey: '020106'});
    await openRawStore(admin);
    expect(await heading(/Manure, dung/)).toHaveTextContent(/8\.0 t/);
  });

  it('shows a lot with its supplier and what is left of it', async () => {
    const admin = await anAdmin(server);
    await aWindrow(admin);
    await openRawStore(admin);
    expect(await row(/Town gardens/)).toHaveTextContent(/3\.0 t/);
  });

  it('needs a connection for a new intake', async () => {
    const phone = await openRawStore(await anAdmin(server));
    await screen.findByText('No stock');
    phone.goOffline();
    expect(await screen.findByText('Needs connection')).toBeVisible();
    expect(await row('New intake')).toBeDisabled();
  });
});

describe('a lot', () => {
  const aDeliveredLot = async () => {
    const admin = await anAdmin(server);
    const windrow = await aWindrow(admin);
    const batch = await aDeclaredBatch(admin, {windrow});
    const {documents} = await aDelivery(admin, {batchId: batch.id});
    return {admin, windrow, batch, deliverySlip: documents[0]};
  };

  const openLot = async caller => {
    const phone = await openRawStore(caller);
    await tap(/Town gardens/);
    return phone;
  };

  it('shows what was weighed at the gate', async () => {
    const admin = await anAdmin(server);
    await anIntake(admin);
    await openLot(admin);
    expect(await screen.findByText('12.4 t')).toBeVisible();
    expect(screen.getByText('4.4 t')).toBeVisible();
  });

  it('leads to its intake slip', async () => {
    const admin = await anAdmin(server);
    const {document} = await anIntake(admin);
    const phone = await openLot(admin);
    await tap(document.number);
    expect(await pdfText(await phone.shownPdf())).toContain(document.number);
  });

  it('leads to a windrow that took it, though that is closed', async () => {
    const {admin, windrow} = await aDeliveredLot();
    await openLot(admin);
    await tap(windrow.name);
    expect(await screen.findByText('Composition')).toBeVisible();
  });

  it('leads to the batch that it became', async () => {
    const {admin, batch} = await aDeliveredLot();
    await openLot(admin);
    await tap(batch.code);
    expect(await screen.findByText(/Finished compost/)).toBeVisible();
  });

  it('names a batch once, though two of its windrows went into it', async () => {
    const admin = await anAdmin(server);
    const lines = [lineFrom((await anIntake(admin)).lot, 2)];
    const batch = await aDraftBatch(admin, {
      windrow: await aWindrow(admin, {lines}),
    });
    await aDraftBatch(admin, {
      windrow: await aWindrow(admin, {lines}),
      batchId: batch.id,
    });
    await openLot(admin);
    expect(await screen.findAllByText(batch.code)).toHaveLength(1);
  });

  it('leads to the slip of a customer who got it', async () => {
    const {admin, deliverySlip} = await aDeliveredLot();
    const phone = await openLot(admin);
    await tap(/Valley farm/);
    expect(await pdfText(await phone.shownPdf())).toContain(
      deliverySlip.number,
    );
  });

  it('marks a delivery that was voided', async () => {
    const {admin, deliverySlip} = await aDeliveredLot();
    await voidDocument(admin, deliverySlip);
    await openLot(admin);
    expect(await row(/Valley farm/)).toHaveTextContent(/Void/);
  });

  it('says that it has left the store once its slip is voided', async () => {
    const admin = await anAdmin(server);
    const {document} = await anIntake(admin);
    await openRawStore(admin);
    await row(/Town gardens/);
    await voidDocument(admin, document);
    await tap(/Town gardens/);
    expect(await screen.findByText(/has left the store/)).toBeVisible();
  });

  it('offers a retry offline if it was never opened before', async () => {
    const admin = await anAdmin(server);
    await anIntake(admin);
    const phone = await openRawStore(admin);
    await row(/Town gardens/);
    phone.goOffline();
    await tap(/Town gardens/);
    expect(await row('Try again')).toBeVisible();
  });
});
