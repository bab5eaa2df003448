import {screen} from '@testing-library/react-native';
import {
  anAdmin,
  anIntake,
  aPlace,
  aWindrow,
} from '../../server/__tests__/support/builders';
import {itemsAt, ok} from '../../server/__tests__/support/caller';
import {lineFrom} from '../../server/__tests__/support/requests';
import {pick, tap, type, untilGone} from '../support/hands';
import {openApp} from '../support/phone';
import {server} from '../support/server';
import {field, lotsOf} from './steps';

/** Build windrow, with one line for a lot that holds 8 t at 0.5 t/m³. */
const aBuildFromOneLot = async intake => {
  const admin = await anAdmin(server);
  await aPlace(admin, {name: 'Row 1'});
  await aPlace(admin, {name: 'Row 2'});
  const {lot} = await anIntake(admin, intake);
  await anIntake(admin, {description: 'Bark', unit: 'm3', volumeM3: 30});
  const phone = await openApp(admin);
  await tap('Build windrow on Row 1');
  await pick('Add lot', /Hedge cuttings/);
  const stockLeft = async () =>
    (await ok(admin.get(`/lots/${lot.id}`))).remainingQty;
  return {admin, phone, lot, stockLeft};
};

const saveAndOpen = async () => {
  await tap('Save');
  await screen.findByText('Take reading');
};

const windrowsOf = async admin =>
  (await itemsAt(admin, '/overview')).flatMap(({windrow}) => windrow ?? []);

describe('stock', () => {
  it('is deducted, and the windrow opens', async () => {
    const {stockLeft} = await aBuildFromOneLot();
    await type('Quantity', '5');
    await saveAndOpen();
    expect(await stockLeft()).toBe(3);
  });

  it('is unchanged, with an error, when 9 t are asked of a lot of 8 t', async () => {
    const {phone, stockLeft} = await aBuildFromOneLot();
    await type('Quantity', '9');
    await tap('Save');
    expect(
      await screen.findByText('Not enough stock: the lot has 8.0 t left'),
    ).toBeVisible();
    expect(phone.network.requests).not.toContain('POST /windrows');
    expect(await stockLeft()).toBe(8);
  });

  it('is exactly 0 after 3.8 t are taken from 8.2 t less 4.4 t', async () => {
    const {stockLeft} = await aBuildFromOneLot({grossT: 8.2, tareT: 4.4});
    await type('Quantity', '3,8');
    await saveAndOpen();
    expect(await stockLeft()).toBe(0);
  });

  it('is taken whole in one tap, 3.125 t too', async () => {
    const {stockLeft} = await aBuildFromOneLot({grossT: 7.525});
    await tap('m³');
    await tap('All of it');
    await saveAndOpen();
    expect(await stockLeft()).toBe(0);
  });

  it('that a colleague took meanwhile is refused on its line', async () => {
    const {admin, lot} = await aBuildFromOneLot();
    await type('Quantity', '5');
    await aWindrow(admin, {lines: [lineFrom(lot, 8)]});
    await tap('Save');
    expect(await screen.findByText(/the lot has 0\.0 t left/)).toBeVisible();
    expect(screen.getByText('Check the marked fields')).toBeVisible();
    expect(field('Quantity')).toHaveDisplayValue('5');
  });

  it('is deducted once when a reply is lost and Save is tapped again', async () => {
    const {phone, stockLeft} = await aBuildFromOneLot();
    await type('Quantity', '5');
    phone.network.loseReply('POST /windrows');
    await tap('Save');
    await screen.findByText(/of the lot’s 3\.0 t/);
    await saveAndOpen();
    expect(await stockLeft()).toBe(3);
  });
});

describe('a line', () => {
  it('is needed', async () => {
    await aBuildFromOneLot();
    await tap('Remove Hedge cuttings');
    await tap('Save');
    expect(await screen.findByText('Add at least one lot')).toBeVisible();
  });

  it('in m³ shows the tonnes that it takes', async () => {
    await aBuildFromOneLot();
    await tap('m³');
    await type('Quantity', '9');
    expect(
      await screen.findByText('Takes 4.5 t of the lot’s 8.0 t'),
    ).toBeVisible();
  });

  it('loses its error when another unit makes it fit', async () => {
    await aBuildFromOneLot();
    await type('Quantity', '9');
    await tap('Save');
    expect(await screen.findByText(/Not enough stock/)).toBeVisible();
    await tap('m³');
    await untilGone(/Not enough stock/);
  });

  it('that is removed leaves the next one as it was typed', async () => {
    const {admin} = await aBuildFromOneLot();
    await type('Quantity', '5');
    await pick('Add lot', /Bark/);
    await type('Quantity', '10');
    await tap('Remove Hedge cuttings');
    await saveAndOpen();
    expect(await lotsOf(admin)).toMatchObject([
      {remainingQty: 8},
      {remainingQty: 20},
    ]);
  });
});

describe('the windrow', () => {
  it('gets the volume that was proposed from its lines', async () => {
    const {admin} = await aBuildFromOneLot();
    await type('Quantity', '5');
    await pick('Add lot', /Bark/);
    await tap('All of it');
    expect(await screen.findByText(/The lots make 40\.0 m³/)).toBeVisible();
    await saveAndOpen();
    expect(await windrowsOf(admin)).toMatchObject([{volumeM3: 40}]);
  });

  it('keeps a typed volume when a line changes afterwards', async () => {
    const {admin} = await aBuildFromOneLot();
    await type('Volume', '14');
    await tap('All of it');
    await saveAndOpen();
    expect(await windrowsOf(admin)).toMatchObject([{volumeM3: 14}]);
  });

  it('can be moved to another empty place before it is saved', async () => {
    const {admin} = await aBuildFromOneLot();
    await pick('Place', 'Row 2');
    await tap('All of it');
    await saveAndOpen();
    expect(await windrowsOf(admin)).toMatchObject([{placeName: 'Row 2'}]);
  });
});
