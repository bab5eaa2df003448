import {randomUUID} from 'node:crypto';
import {aMaterialType, anAdmin, anIntake} from '../support/builders';
import {itemsAt, ok} from '../support/caller';
import {serverForTests} from '../support/testServer';

const server = serverForTests();
let admin, greenWaste;

beforeEach(async () => {
  admin = await anAdmin(server);
  greenWaste = await aMaterialType(admin, {densityTPerM3: 0.4});
});

const change = fields =>
  admin.patch(`/material-types/${greenWaste.id}`, fields);

describe('a material type', () => {
  it('takes its waste key and density as people type them', async () => {
    const typed = {name: 'Bark', wasteKey: '03 01 01', densityTPerM3: '0,35'};

    expect(await aMaterialType(admin, typed)).toMatchObject({
      wasteKey: '030101',
      densityTPerM3: 0.35,
    });
  });

  it('needs a waste key from the catalogue', async () => {
    expect(await change({wasteKey: '999999'})).toMatchObject({
      status: 422,
      body: {field: 'wasteKey'},
    });
  });

  it('cannot have another’s name in other letter case', async () => {
    const twin = {...greenWaste, id: randomUUID(), name: 'GREEN WASTE'};

    expect(await admin.post('/material-types', twin)).toMatchObject({
      status: 409,
      body: {code: 'nameTaken'},
    });
  });

  it('stays in the list, marked, when it is archived', async () => {
    await ok(change({archived: true}));

    expect(await itemsAt(admin, '/material-types')).toEqual([
      {...greenWaste, archived: true},
    ]);
  });

  it('leaves the density of earlier lots alone when its own changes', async () => {
    const {lot} = await anIntake(admin, {materialTypeId: greenWaste.id});

    await ok(change({densityTPerM3: 0.9}));

    expect((await ok(admin.get(`/lots/${lot.id}`))).densityTPerM3).toBe(0.4);
  });
});
