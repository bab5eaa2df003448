import {anAdmin, aSupplier} from '../support/builders';
import {itemsAt, ok} from '../support/caller';
import {serverForTests} from '../support/testServer';

const server = serverForTests();
let admin;
beforeEach(async () => {
  admin = await anAdmin(server);
});

const suppliersNamed = names =>
  Promise.all(names.map(name => aSupplier(admin, {name})));

const page = query => ok(admin.get(`/suppliers?${query}`));

describe('a list', () => {
  it('gives a hundred items unless told', async () => {
    await suppliersNamed(Array(101).fill('Farm'));

    expect((await page('')).items).toHaveLength(100);
  });

  it('gives each item once, also when names are the same', async () => {
    const suppliers = await suppliersNamed(Array(5).fill('Farm'));

    const listed = await itemsAt(admin, '/suppliers?limit=2');

    expect(listed.map(({id}) => id)).toEqual(
      suppliers.map(({id}) => id).sort(),
    );
  });

  it('has no next page after one that is exactly full', async () => {
    await suppliersNamed(['A', 'B']);

    expect((await page('limit=2')).next).toBeNull();
  });

  it('goes on where it was when an item is added in front', async () => {
    await suppliersNamed(['B', 'C', 'D']);
    const {next} = await page('limit=2');
    await suppliersNamed(['A']);

    const {items} = await page(`cursor=${next}`);

    expect(items.map(({name}) => name)).toEqual(['D']);
  });
});
