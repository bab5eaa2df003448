import {aCustomer, anAdmin, aSupplier} from '../support/builders';
import {itemsAt, ok} from '../support/caller';
import {serverForTests} from '../support/testServer';

const server = serverForTests();
let admin;
beforeEach(async () => {
  admin = await anAdmin(server);
});

describe.each([
  {path: '/suppliers', otherPath: '/customers', aContact: aSupplier},
  {path: '/customers', otherPath: '/suppliers', aContact: aCustomer},
])('$path', ({path, otherPath, aContact}) => {
  const names = async () => (await itemsAt(admin, path)).map(({name}) => name);

  it('are listed by their present name, whatever its letter case', async () => {
    const {id} = await aContact(admin, {name: 'Ash'});
    await aContact(admin, {name: 'birch'});

    await ok(admin.patch(`${path}/${id}`, {name: 'Cedar'}));

    expect(await names()).toEqual(['birch', 'Cedar']);
  });

  it('keep the fields that a change leaves out', async () => {
    const contact = await aContact(admin, {addressText: 'Mill Lane 1\nTown'});

    await ok(admin.patch(`${path}/${contact.id}`, {contactText: 'Gate 2'}));

    expect(await itemsAt(admin, path)).toEqual([
      {...contact, contactText: 'Gate 2'},
    ]);
  });

  it('are saved once when a request is repeated', async () => {
    const contact = await aContact(admin);

    expect((await admin.post(path, contact)).status).toBe(200);
    expect(await itemsAt(admin, path)).toEqual([contact]);
  });

  it(`are not listed among ${otherPath}`, async () => {
    await aContact(admin);

    expect(await itemsAt(admin, otherPath)).toEqual([]);
  });

  it(`cannot be changed through ${otherPath}`, async () => {
    const {id} = await aContact(admin, {name: 'Ash'});

    const reply = await admin.patch(`${otherPath}/${id}`, {name: 'Birch'});

    expect(reply.status).toBe(404);
    expect(await names()).toEqual(['Ash']);
  });
});
