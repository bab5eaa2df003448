import {seedSampleSite} from '../../dev/sampleSite/seedSampleSite';
import {testLogins, testPassword} from '../../dev/testLogins';
import {callerAt, itemsAt, ok} from './support/caller';
import {storedRows} from './support/storedRows';
import {serverForTests} from './support/testServer';

const server = serverForTests();
let operator;

const signInAs = async ({email}) => {
  const reply = callerAt(server.url).post('/auth/login', {
    email,
    password: testPassword,
  });
  return callerAt(server.url, await ok(reply));
};

const seedUntilTheFirstTurn = async () => {
  const {pool} = server.resources;
  await pool.query(
    `alter table log_entries add constraint no_turns check (kind <> 'turn')`,
  );
  await expect(seedSampleSite(server.resources)).rejects.toThrow('log_entries');
  await pool.query('alter table log_entries drop constraint no_turns');
};

const activeWindrows = async () =>
  (await itemsAt(operator, '/overview')).flatMap(item => item.windrow ?? []);

describe('the sample site, finished after an interruption,', () => {
  beforeAll(async () => {
    await seedUntilTheFirstTurn();
    await seedSampleSite(server.resources);
    operator = await signInAs(testLogins.operator);
  });

  test.each(['admin', 'quality'])('has a login for the role %s', async role => {
    const {user} = await signInAs(testLogins[role]);

    expect(user).toMatchObject({role, siteId: operator.user.siteId});
  });

  test('comes with an admin who has no site', async () => {
    const {user} = await signInAs(testLogins.newAdmin);

    expect(user).toMatchObject({role: 'admin', siteId: null});
  });

  test('has 14 active windrows, one of them overheating', async () => {
    const windrows = await activeWindrows();

    expect(windrows).toHaveLength(14);
    expect(windrows.filter(windrow => windrow.overheating)).toHaveLength(1);
  });

  test('has a batch of each status', async () => {
    const batches = await itemsAt(operator, '/batches');

    expect(batches.map(batch => batch.status)).toEqual([
      'draft',
      'declared',
      'soldOut',
    ]);
  });

  test('is left as it is by seeding again', async () => {
    const before = await storedRows(server);

    await seedSampleSite(server.resources);

    expect(await storedRows(server)).toEqual(before);
  });
});
