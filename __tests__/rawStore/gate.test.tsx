import {screen} from '@testing-library/react-native';
import {
  aMaterialType,
  anAdmin,
  anIntake,
} from '../../server/__tests__/support/builders';
import {pick, tap, type, untilGone} from '../support/hands';
import {server} from '../support/server';
import {field, lotsOf, openIntakeForm, untilSlipOpens} from './steps';

describe('a plate seen before', () => {
  const aReturningLorry = async () => {
    const admin = await anAdmin(server);
    const {lot} = await anIntake(admin, {
      plate: 'B-TW 123',
      materialTypeId: (await aMaterialType(admin)).id,
    });
    await openIntakeForm(admin);
    await type('Vehicle plate', 'btw123');
    return {admin, lot};
  };

  it('gives its last supplier, key and material in one tap', async () => {
    const {admin, lot} = await aReturningLorry();
    await tap('Same as last time');
    await type('Gross', '10');
    await type('Tare', '4');
    await tap('Save');
    await untilSlipOpens();
    expect((await lotsOf(admin))[1]).toMatchObject({
      plate: 'B-TW 123',
      supplierId: lot.supplierId,
      materialTypeId: lot.materialTypeId,
      wasteKey: '200201',
      description: 'Hedge cuttings',
      densityTPerM3: 0.4,
    });
  });

  it('carries no weight over', async () => {
    await aReturningLorry();
    await tap('Same as last time');
    await untilGone('Same as last time');
    expect(field('Gross')).toHaveDisplayValue('');
    expect(field('Tare')).toHaveDisplayValue('');
  });

  it('withdraws its offer as soon as the plate is changed', async () => {
    await aReturningLorry();
    await screen.findByText('Same as last time');
    await type('Vehicle plate', 'btw1234');
    expect(screen.queryByText('Same as last time')).toBeNull();
  });
});

describe('the material type', () => {
  it('fills in key, description and density', async () => {
    const admin = await anAdmin(server);
    await aMaterialType(admin);
    await openIntakeForm(admin);
    await pick('Material type', /Green waste/);
    expect(field('Waste key')).toHaveDisplayValue('200201');
    expect(field('Description')).toHaveDisplayValue('Green waste');
    expect(field('Bulk density')).toHaveDisplayValue('0.4');
  });

  it('leaves the density at 0.5 until one is picked', async () => {
    await openIntakeForm(await anAdmin(server));
    expect(await screen.findByLabelText('Bulk density')).toHaveDisplayValue(
      '0.5',
    );
  });

  it('can be taken off again', async () => {
    const admin = await anAdmin(server);
    await aMaterialType(admin);
    await openIntakeForm(admin);
    await pick('Material type', /Green waste/);
    await pick('Material type', /None/);
    expect(field('Material type')).toHaveTextContent(/Optional/);
  });

  it('is not offered once it is archived', async () => {
    const admin = await anAdmin(server);
    await aMaterialType(admin);
    const {id} = await aMaterialType(admin, {name: 'Bark'});
    await admin.patch(`/material-types/${id}`, {archived: true});
    await openIntakeForm(admin);
    await tap('Material type');
    await screen.findByText('Green waste');
    expect(screen.queryByText('Bark')).toBeNull();
  });
});

describe('the waste catalogue', () => {
  const search = async words => {
    await openIntakeForm(await anAdmin(server));
    await tap('Search waste keys');
    await type('Number, name or group', words);
    await untilGone('20 01 08');
  };

  const firstRow = () =>
    screen.getAllByRole('button', {name: /^\d\d \d\d \d\d/})[0];

  it.each([
    ['number', '19 08 05', /19 08 05/],
    ['name', 'garden', /20 02 01/],
    ['group', 'sawmills', /03 01 01/],
  ])('finds a key by %s', async (_way, words, key) => {
    await search(words);
    expect(firstRow()).toHaveTextContent(key);
  });

  it('puts the picked key in the form', async () => {
    await search('manure');
    await tap(/02 01 06/);
    expect(field('Waste key')).toHaveDisplayValue('020106');
  });

  it('says at once that 999999 is unknown', async () => {
    await search('999999');
    expect(screen.getByText('Unknown waste key')).toBeVisible();
  });

  it('marks a hazardous key in words', async () => {
    await search('200137');
    expect(firstRow()).toHaveTextContent(/Hazardous/);
  });

  it('lists recently used keys first', async () => {
    const admin = await anAdmin(server);
    await anIntake(admin, {wasteKey: '190805'});
    await openIntakeForm(admin);
    await tap('Search waste keys');
    await screen.findByText('Recently used');
    expect(firstRow()).toHaveTextContent(/19 08 05/);
  });
});
