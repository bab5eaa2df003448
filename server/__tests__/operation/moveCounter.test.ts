import {npmRun, runToEnd} from '../../../dev/programs';
import {aDelivery, anAdmin, anEmail, anIntake} from '../support/builders';
import {today} from '../support/requests';
import {serverForTests} from '../support/testServer';

const server = serverForTests();
const year = today().slice(0, 4);
let admin;
beforeEach(async () => {
  admin = await anAdmin(server);
});

const run = (...words) =>
  runToEnd(npmRun('move-counter', ...words), {
    DATABASE_URL: server.database.url,
  });

const move = (prefix, next) =>
  run(admin.user.email, prefix, next, 'Paper slips until June');

const nextIntakeNumber = async () => (await anIntake(admin)).document.number;

describe('npm run move-counter', () => {
  it('sets the next number of that type alone', async () => {
    await move('dl', '413');

    const {documents} = await aDelivery(admin);
    expect(documents.map(({number}) => number)).toEqual([
      `DL-${year}-0413`,
      `DS-${year}-0001`,
    ]);
  });

  it('records the skipped numbers and the reason', async () => {
    await anIntake(admin);

    await move('IN', '50');

    const {rows} = await server.resources.pool.query(
      'select first_skipped, last_skipped, reason from counter_moves',
    );
    expect(rows).toContainEqual({
      first_skipped: `IN-${year}-0002`,
      last_skipped: `IN-${year}-0049`,
      reason: 'Paper slips until June',
    });
  });

  it('never moves a counter back', async () => {
    await anIntake(admin);
    await anIntake(admin);

    const {stderr} = await move('IN', '2');

    expect(stderr).toContain('A counter only moves forward');
    expect(await nextIntakeNumber()).toBe(`IN-${year}-0003`);
  });

  it('names each argument that is wrong', async () => {
    expect(await move('XX', 'many')).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^type: .*\nnext: /),
    });
  });

  it('refuses an address that belongs to no site', async () => {
    expect(await run(anEmail(), 'IN', '50', 'Restore')).toMatchObject({
      exitCode: 1,
      stderr: 'This user does not exist\n',
    });
  });
});
