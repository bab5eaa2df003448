import {randomUUID} from 'node:crypto';
import {aDraftBatch, anAdmin, aPlace, aWindrow} from '../support/builders';
import {itemsAt, ok} from '../support/caller';
import {serverForTests} from '../support/testServer';

const server = serverForTests();
let admin, north, east, south;

beforeEach(async () => {
  admin = await anAdmin(server);
  north = await aPlace(admin, {name: 'North'});
  east = await aPlace(admin, {name: 'East'});
  south = await aPlace(admin, {name: 'Süd'});
});

const add = (name, id = randomUUID()) => admin.post('/places', {id, name});

const change = (place, fields) => admin.patch(`/places/${place.id}`, fields);

const namesInOverview = async () =>
  (await itemsAt(admin, '/overview')).map(({place}) => place.name);

const nameTaken = {status: 409, body: {code: 'nameTaken', field: 'name'}};

describe('places', () => {
  it('stand in the order in which they were entered', async () => {
    expect(await namesInOverview()).toEqual(['North', 'East', 'Süd']);
  });

  it('each get a position of their own when added at once', async () => {
    await Promise.all(['A', 'B', 'C'].map(name => ok(add(name))));

    const places = await itemsAt(admin, '/places');
    expect(places.map(place => place.sortOrder)).toEqual([1, 2, 3, 4, 5, 6]);
  });

  it('can be reordered', async () => {
    await ok(admin.put('/places/order', {ids: [east.id, south.id, north.id]}));

    expect(await namesInOverview()).toEqual(['East', 'Süd', 'North']);
  });

  it('follow in their old order when a new order leaves them out', async () => {
    await ok(admin.put('/places/order', {ids: [south.id]}));

    expect(await namesInOverview()).toEqual(['Süd', 'North', 'East']);
  });
});

describe('a place', () => {
  it('is saved once when its request is repeated', async () => {
    expect(await add('North', north.id)).toMatchObject({
      status: 200,
      body: north,
    });
  });

  it('is named when its id comes again with another name', async () => {
    expect(await add('West', north.id)).toMatchObject({
      status: 409,
      body: {message: 'This was already saved, with other values, as North'},
    });
  });

  it('cannot be added under another’s name in other letter case', async () => {
    expect(await add(' SÜD ')).toMatchObject(nameTaken);
  });

  it('can be renamed', async () => {
    await ok(change(east, {name: 'West'}));

    expect(await namesInOverview()).toEqual(['North', 'West', 'Süd']);
  });

  it('cannot be renamed to another’s name', async () => {
    expect(await change(east, {name: 'north'})).toMatchObject(nameTaken);
  });

  it('leaves the overview but not the list of places when archived', async () => {
    const archived = await ok(change(east, {archived: true}));

    expect(await namesInOverview()).toEqual(['North', 'Süd']);
    expect(await itemsAt(admin, '/places')).toContainEqual(archived);
  });

  it('comes back from the archive at its old position', async () => {
    await ok(change(east, {archived: true}));
    await ok(change(east, {archived: false}));

    expect(await namesInOverview()).toEqual(['North', 'East', 'Süd']);
  });

  it('cannot be archived while it holds a windrow', async () => {
    const {name} = await aWindrow(admin, {placeId: east.id});

    expect(await change(east, {archived: true})).toMatchObject({
      status: 409,
      body: {message: `This place holds the active windrow ${name}`},
    });
  });

  it('can be archived once its windrow is closed', async () => {
    const windrow = await aWindrow(admin, {placeId: east.id});
    await aDraftBatch(admin, {windrow});

    expect((await change(east, {archived: true})).status).toBe(200);
  });
});
