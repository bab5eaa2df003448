import {
  aCustomer,
  aMaterialType,
  anAdmin,
  anIntake,
  aSupplier,
  aWindrow,
  voidDocument,
} from '../support/builders';
import {idsOf, itemsAt, ok} from '../support/caller';
import {pdfText} from '../support/pdfText';
import {fileOf, lotNow} from '../support/readBack';
import {refusalOf} from '../support/refusalOf';
import {dayOf, daysAgo, intakeRequest, lineFrom} from '../support/requests';
import {serverForTests} from '../support/testServer';

const server = serverForTests();
let admin;

beforeAll(async () => {
  admin = await anAdmin(server);
});

const postIntake = fields => admin.post('/intakes', intakeRequest(fields));

describe('an intake', () => {
  test('puts its net weight into the store, under its supplier', async () => {
    const {lot} = await anIntake(admin, {grossT: 12.4, tareT: 4.4});

    expect(await itemsAt(admin, '/lots')).toContainEqual(lot);
    expect(lot).toMatchObject({
      remainingQty: 8,
      unit: 't',
      supplierName: 'Town gardens',
    });
  });

  test('gets a slip that prints the load', async () => {
    const {document} = await anIntake(admin, {plate: 'b-tw 123'});

    const text = await pdfText(await fileOf(admin, document));

    for (const fact of [
      document.number,
      'Town gardens',
      '20 02 01',
      '8.0 t',
      'B-TW 123',
    ]) {
      expect(text).toContain(fact);
    }
  });

  test('prints letters of other alphabets as typed', async () => {
    const supplier = await aSupplier(admin, {name: 'Łąka Yılmaz Компост'});
    const {document} = await anIntake(admin, {
      supplierId: supplier.id,
      description: 'CO₂ m³',
    });

    const text = await pdfText(await fileOf(admin, document));

    expect(text).toContain('Łąka Yılmaz Компост');
    expect(text).toContain('CO₂ m³');
  });

  test('can be measured by volume instead', async () => {
    const {lot} = await anIntake(admin, {unit: 'm3', volumeM3: 30});

    expect(lot).toMatchObject({
      remainingQty: 30,
      unit: 'm3',
      grossT: null,
      tareT: null,
    });
  });

  test('takes a key with spaces and weights with a decimal comma', async () => {
    const {lot} = await anIntake(admin, {
      wasteKey: '20 02 01',
      grossT: '12.400',
      tareT: '4,4',
    });

    expect(lot).toMatchObject({wasteKey: '200201', receivedQty: 8});
  });

  test.each([
    [
      'an unknown waste key',
      {wasteKey: '999999'},
      'wasteKey',
      'Unknown waste key',
    ],
    ['a tare as high as the gross', {tareT: 12.4}, 'tareT', 'less than gross'],
    ['a weight in kilograms', {grossT: 12400}, 'grossT', 'in tonnes'],
    ['an empty tare', {tareT: ''}, 'tareT', 'Enter'],
    [
      'a day to come',
      {receivedAt: dayOf(daysAgo(-2))},
      'receivedAt',
      'cannot be later',
    ],
  ])('is refused for %s', async (_case, fields, field, words) => {
    const supplier = await aSupplier(admin);

    const refusal = await refusalOf(server, () =>
      postIntake({supplierId: supplier.id, ...fields}),
    );

    expect(refusal).toMatchObject({
      status: 422,
      field,
      message: expect.stringContaining(words),
    });
  });

  test('cannot come from a customer', async () => {
    const customer = await aCustomer(admin);

    const refusal = await refusalOf(server, () =>
      postIntake({supplierId: customer.id}),
    );

    expect(refusal.status).toBe(404);
  });
});

describe('a lot’s density', () => {
  test('is 0.5 t/m³ unless told', async () => {
    const {lot} = await anIntake(admin);

    expect(lot.densityTPerM3).toBe(0.5);
  });

  test('comes from its material type, and stays when that changes', async () => {
    const {id} = await aMaterialType(admin, {
      name: 'Leaves',
      densityTPerM3: 0.3,
    });
    const {lot} = await anIntake(admin, {materialTypeId: id});

    await ok(admin.patch(`/material-types/${id}`, {densityTPerM3: 0.9}));

    expect(await lotNow(admin, lot)).toMatchObject({densityTPerM3: 0.3});
  });

  test('can be typed over the material type’s', async () => {
    const {id} = await aMaterialType(admin, {
      name: 'Grass',
      densityTPerM3: 0.3,
    });

    const {lot} = await anIntake(admin, {
      materialTypeId: id,
      densityTPerM3: 0.6,
    });

    expect(lot.densityTPerM3).toBe(0.6);
  });
});

describe('the raw store', () => {
  test('lists the oldest lot first, page by page', async () => {
    const owner = await anAdmin(server);
    const newest = await anIntake(owner);
    const oldest = await anIntake(owner, {receivedAt: dayOf(daysAgo(9))});
    const between = await anIntake(owner, {receivedAt: dayOf(daysAgo(4))});

    expect(await itemsAt(owner, '/lots?limit=2')).toEqual([
      oldest.lot,
      between.lot,
      newest.lot,
    ]);
  });

  test('leaves out a lot that is used up', async () => {
    const {lot} = await anIntake(admin);

    await aWindrow(admin, {lines: [lineFrom(lot, 8)]});

    expect(idsOf(await itemsAt(admin, '/lots'))).not.toContain(lot.id);
  });
});

describe('hints at the gate', () => {
  const hintsFor = (caller, plate = '') =>
    ok(caller.get(`/intakes/hints?plate=${plate}`));

  test('offer a plate’s last load, however the plate is spaced', async () => {
    await anIntake(admin, {plate: 'M-AB 1', wasteKey: '200201'});
    const {lot} = await anIntake(admin, {plate: 'M-AB 1', wasteKey: '200108'});

    expect((await hintsFor(admin, 'mab1')).lastLoad).toEqual(lot);
  });

  test('know nothing of a plate that only another site has seen', async () => {
    await anIntake(await anAdmin(server), {plate: 'K-XY 2'});

    expect((await hintsFor(admin, 'K-XY 2')).lastLoad).toBeNull();
  });

  test('give each recent waste key once, the latest first', async () => {
    const owner = await anAdmin(server);
    for (const wasteKey of ['200108', '200201', '200108']) {
      await anIntake(owner, {wasteKey});
    }

    expect((await hintsFor(owner)).recentWasteKeys).toEqual([
      '200108',
      '200201',
    ]);
  });

  test('forget a voided intake', async () => {
    const owner = await anAdmin(server);
    const {document} = await anIntake(owner, {plate: 'M-AB 1'});

    await voidDocument(owner, document);

    expect(await hintsFor(owner, 'M-AB 1')).toEqual({
      recentWasteKeys: [],
      lastLoad: null,
    });
  });
});
