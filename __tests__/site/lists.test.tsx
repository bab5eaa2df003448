import {screen} from '@testing-library/react-native';
import {
  aColleague,
  aMaterialType,
  anAdmin,
  aSupplier,
} from '../../server/__tests__/support/builders';
import {itemsAt, ok} from '../../server/__tests__/support/caller';
import {tap, type} from '../support/hands';
import {server} from '../support/server';
import {openFromMore} from './fromMore';

const openAs = async (role, row) => {
  const admin = await anAdmin(server);
  await aSupplier(admin, {name: 'Town gardens'});
  const phone = await openFromMore(await aColleague(server, admin, role), row);
  return {...phone, admin};
};

describe('suppliers and customers', () => {
  it('lets an operator add a supplier', async () => {
    await openAs('operator', 'Suppliers');
    await tap('New supplier');
    await type('Name', 'Hedge care');
    await type('Address', '1 Mill Lane\nUpton');
    await tap('Save');
    expect(await screen.findByText('1 Mill Lane, Upton')).toBeVisible();
  });

  it('lets a quality officer add a customer', async () => {
    const {admin} = await openAs('quality', 'Customers');
    await tap('New customer');
    await type('Name', 'Valley farm');
    await tap('Save');
    await screen.findByText('Valley farm');
    expect(await itemsAt(admin, '/customers')).toMatchObject([
      {name: 'Valley farm'},
    ]);
  });

  it('offers an operator no new customer', async () => {
    await openAs('operator', 'Customers');
    await screen.findByText('No customers yet');
    expect(screen.queryByText('New customer')).toBeNull();
  });

  it('lets an admin edit one', async () => {
    const {admin} = await openAs('admin', 'Suppliers');
    await tap('Town gardens');
    await type('Name', 'City gardens');
    await tap('Save');
    await screen.findByText('City gardens');
    expect(await itemsAt(admin, '/suppliers')).toMatchObject([
      {name: 'City gardens'},
    ]);
  });

  it('lets no other role edit one', async () => {
    await openAs('quality', 'Suppliers');
    await screen.findByText('Town gardens');
    expect(screen.queryByRole('button', {name: 'Town gardens'})).toBeNull();
  });

  it('starts a new one with the name that was searched for', async () => {
    await openAs('operator', 'Suppliers');
    await type('Search', 'Hedge care');
    await tap('New supplier');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue(
      'Hedge care',
    );
  });

  it('adds one once when Save is pressed again after a lost reply', async () => {
    const {admin, network} = await openAs('quality', 'Customers');
    network.loseReply('POST /customers');
    await tap('New customer');
    await type('Name', 'Valley farm');
    await tap('Save');
    await screen.findByText(/did not answer/);
    await tap('Save');
    await screen.findByText('Valley farm');
    expect(await itemsAt(admin, '/customers')).toHaveLength(1);
  });
});

describe('material types', () => {
  const openNewType = async () => {
    await openFromMore(await anAdmin(server), 'Material types');
    await tap('New material type');
    await type('Name', 'Hedge cuttings');
  };

  const openGreenWaste = async ({archived = false} = {}) => {
    const admin = await anAdmin(server);
    const {id} = await aMaterialType(admin, {name: 'Green waste'});
    await ok(admin.patch(`/material-types/${id}`, {archived}));
    await openFromMore(admin, 'Material types');
    await tap('Green waste');
    return admin;
  };

  it('adds one with a waste key and a density', async () => {
    await openNewType();
    await type('Waste key', '200201');
    await type('Bulk density', '0,35');
    await tap('Save');
    expect(await screen.findByText('20 02 01 · 0.35 t/m³')).toBeVisible();
  });

  it('needs a waste key', async () => {
    await openNewType();
    await tap('Save');
    expect(await screen.findByText('Pick a waste key')).toBeVisible();
  });

  it('changes a density', async () => {
    await openGreenWaste();
    await type('Bulk density', '0.6');
    await tap('Save');
    expect(await screen.findByText('20 02 01 · 0.6 t/m³')).toBeVisible();
  });

  it('marks an archived one', async () => {
    await openGreenWaste();
    await tap('Archive');
    expect(await screen.findByText('Archived')).toBeVisible();
  });

  it('restores an archived one', async () => {
    const admin = await openGreenWaste({archived: true});
    await tap('Restore');
    await screen.findByText('Green waste restored');
    expect(await itemsAt(admin, '/material-types')).toMatchObject([
      {archived: false},
    ]);
  });
});
