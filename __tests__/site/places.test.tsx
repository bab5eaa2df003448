import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {
  anAdmin,
  aPlace,
  aWindrow,
} from '../../server/__tests__/support/builders';
import {itemsAt, ok, times} from '../../server/__tests__/support/caller';
import {placeNameAfter} from '../../src/utils/places';
import {tap, type} from '../support/hands';
import {server} from '../support/server';
import {openFromMore} from './fromMore';

const aSiteWith = async names => {
  const admin = await anAdmin(server);
  const places = [];
  for (const name of names) {
    places.push(await aPlace(admin, {name}));
  }
  return {admin, places};
};

const openPlaces = async (...names) => {
  const {admin} = await aSiteWith(names);
  return {admin, ...(await openFromMore(admin, 'Windrow places'))};
};

const archive = (admin, place) =>
  ok(admin.patch(`/places/${place.id}`, {archived: true}));

const expectListed = names =>
  waitFor(() =>
    expect(
      screen.getAllByText(/^Row \w+$/).map(row => row.props.children),
    ).toEqual(names),
  );

const expectOnOverview = (admin, names) =>
  waitFor(async () =>
    expect(
      (await itemsAt(admin, '/overview')).map(({place}) => place.name),
    ).toEqual(names),
  );

describe('adding', () => {
  it('puts a new place last', async () => {
    await openPlaces('Row B');
    await tap('Add place');
    await type('Name', 'Row A');
    await tap('Save');
    await expectListed(['Row B', 'Row A']);
  });

  it('takes one tap for each further place in a row', async () => {
    await openPlaces();
    await tap('Add place');
    await type('Name', 'Row 1');
    await tap('Add another after this');
    await tap('Save');
    await screen.findByText('Added Row 1');
    await tap('Save');
    await screen.findByText('Added Row 1, Row 2');
    await tap('Back to the list');
    await expectListed(['Row 1', 'Row 2']);
  });

  it.each([
    ['Row 9', 'Row 10'],
    ['A01 east', 'A02 east'],
    ['Hall 2, bay 3', 'Hall 2, bay 4'],
    ['By the gate', ''],
  ])('follows "%s" with "%s"', (name, next) => {
    expect(placeNameAfter(name)).toBe(next);
  });

  it('keeps what was typed when the server refuses a name', async () => {
    await openPlaces('Row 1');
    await tap('Add place');
    await type('Name', 'ROW 1');
    await tap('Save');
    expect(
      await screen.findByText(/Another place has this name/),
    ).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('ROW 1');
  });

  it('asks before a form with changes is left', async () => {
    await openPlaces();
    await tap('Add place');
    await type('Name', 'Row 1');
    await tap('Cancel');
    expect(await screen.findByText('Leave without saving?')).toBeVisible();
  });

  it('needs a connection', async () => {
    const phone = await openPlaces();
    phone.goOffline();
    expect(
      await screen.findByRole('button', {name: 'Add place'}),
    ).toBeDisabled();
  });
});

it('renames a place', async () => {
  await openPlaces('Row 1');
  await tap('Row 1');
  await type('Name', 'Row north');
  await tap('Save');
  await expectListed(['Row north']);
});

describe('moving', () => {
  it('counts every one of several fast taps', async () => {
    const {admin} = await openPlaces('Row 1', 'Row 2', 'Row 3', 'Row 4');
    await tap('Move Row 1');
    times(3, () => fireEvent.press(screen.getByLabelText('Down')));
    await expectOnOverview(admin, ['Row 2', 'Row 3', 'Row 4', 'Row 1']);
    await expectListed(['Row 2', 'Row 3', 'Row 4', 'Row 1']);
  });

  it('shows a move before the server has answered', async () => {
    const {network} = await openPlaces('Row 1', 'Row 2');
    network.stall('PUT /places/order');
    await tap('Move Row 2');
    await tap('Up');
    await expectListed(['Row 2', 'Row 1']);
  });

  it('keeps the moved place in sight', async () => {
    const scroll = jest.spyOn(FlatList.prototype, 'scrollToIndex');
    await openPlaces('Row 1', 'Row 2', 'Row 3');
    await tap('Move Row 2');
    await tap('Down');
    await waitFor(() => expect(scroll.mock.lastCall?.[0].index).toBe(2));
  });

  it('cannot take the first place further up', async () => {
    await openPlaces('Row 1', 'Row 2');
    await tap('Move Row 1');
    expect(screen.getByRole('button', {name: 'Up'})).toBeDisabled();
  });

  it('steps over an archived place', async () => {
    const {admin, places} = await aSiteWith(['Row 1', 'Row 2', 'Row 3']);
    await archive(admin, places[1]);
    await openFromMore(admin, 'Windrow places');
    await tap('Move Row 1');
    await tap('Down');
    await expectOnOverview(admin, ['Row 3', 'Row 1']);
  });

  it('puts the place back, and says why, when the server refuses', async () => {
    const {network} = await openPlaces('Row 1', 'Row 2');
    network.answer('PUT', 403, {code: 'notAllowed', message: 'Not allowed'});
    await tap('Move Row 1');
    await tap('Down');
    await screen.findByText('Not allowed');
    await expectListed(['Row 1', 'Row 2']);
  });
});

describe('archiving', () => {
  it('takes a place off the overview and marks it', async () => {
    const {admin} = await openPlaces('Row 1', 'Row 2');
    await tap('Row 1');
    await tap('Archive');
    expect(await screen.findByText('Archived')).toBeVisible();
    await expectOnOverview(admin, ['Row 2']);
  });

  it('can be undone', async () => {
    const {admin, places} = await aSiteWith(['Row 1']);
    await archive(admin, places[0]);
    await openFromMore(admin, 'Windrow places');
    await tap('Row 1');
    await tap('Restore');
    await screen.findByText('Row 1 restored');
    await expectOnOverview(admin, ['Row 1']);
  });

  it('is ruled out by an active windrow, which is named', async () => {
    const {admin, places} = await aSiteWith(['Row 1']);
    const {name} = await aWindrow(admin, {placeId: places[0].id});
    await openFromMore(admin, 'Windrow places');
    await tap('Row 1');
    expect(
      await screen.findByText(RegExp(`holds the active windrow ${name}`)),
    ).toBeVisible();
    expect(screen.getByRole('button', {name: 'Archive'})).toBeDisabled();
  });
});
