import {codeIn} from '../../../dev/mailbox';
import {npmRun, runToEnd} from '../../../dev/programs';
import {connectAlone} from '../../src/db/migrate';
import {aColleague, anAdmin, anEmail} from '../support/builders';
import {ok} from '../support/caller';
import {aResetCode, enterCode, signIn} from '../support/visits';
import {workbench} from '../support/workbench';

const {aDatabase, aServerOn} = workbench();
let database, server, usersAtStart, admin;

const countUsers = async () => {
  const client = await connectAlone(database.url);
  const {rowCount} = await client.query('select from users');
  await client.end();
  return rowCount;
};

beforeAll(async () => {
  database = await aDatabase();
  server = await aServerOn(database);
  usersAtStart = await countUsers();
  admin = await anAdmin(server);
});

describe('a production server', () => {
  it('starts with no account', () => {
    expect(usersAtStart).toBe(0);
  });

  it('lets an operator join the first admin’s site by the mailed code', async () => {
    const operator = await aColleague(server, admin, 'operator');

    expect(await ok(operator.get('/me'))).toMatchObject({
      user: {role: 'operator'},
      site: {name: 'Test site'},
    });
  });

  it('lets an operator reset the password by mail', async () => {
    const {email} = (await aColleague(server, admin, 'operator')).user;
    const password = 'a new long password';

    await ok(enterCode(server, await aResetCode(server, email), {password}));

    expect((await signIn(server, email, password)).status).toBe(200);
  });
});

describe('npm run invite-admin', () => {
  const inviteAdmin = (email, {url} = database) =>
    runToEnd(npmRun('invite-admin', email), {DATABASE_URL: url});

  it('prints the code of an admin who has no site yet', async () => {
    const {stdout} = await inviteAdmin('First@Example.com');

    const {user} = await ok(enterCode(server, codeIn(stdout)));
    expect(user).toMatchObject({
      email: 'first@example.com',
      role: 'admin',
      siteId: null,
    });
  });

  it('works before the server has ever run', async () => {
    const {stdout} = await inviteAdmin(anEmail(), await aDatabase());

    expect(codeIn(stdout)).toBeDefined();
  });

  it('replaces the code when it is run again', async () => {
    const email = anEmail();
    const first = await server.inviteAdmin(email);
    const second = await server.inviteAdmin(email);

    expect((await enterCode(server, first)).status).toBe(422);
    expect((await enterCode(server, second)).status).toBe(200);
  });

  it('refuses an address that has an account', async () => {
    expect(await inviteAdmin(admin.user.email)).toMatchObject({
      exitCode: 1,
      stderr: 'This address already has an account\n',
    });
  });

  it('shows how to call it when it is given no address', async () => {
    expect(await inviteAdmin('admin')).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^Usage: /),
    });
  });
});
