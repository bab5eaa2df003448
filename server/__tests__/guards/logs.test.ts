import {anAdmin, anIntake, aSupplier, password} from '../support/builders';
import {ok} from '../support/caller';
import {intakeRequest} from '../support/requests';
import {serverForTests} from '../support/testServer';
import {anInvitedUser, enterCode, signIn} from '../support/visits';

const server = serverForTests();
let admin;
beforeAll(async () => {
  admin = await anAdmin(server);
});
beforeEach(() => {
  server.logLines.length = 0;
});

const log = () => server.logLines.join('');

/** PostgreSQL's error then quotes the row, and Drizzle's every parameter. */
const whileWritesFail = async (table, send) => {
  const {pool} = server.resources;
  await pool.query(
    `alter table ${table} add constraint broken check (false) not valid`,
  );
  await send();
  await pool.query(`alter table ${table} drop constraint broken`);
};

describe('the log', () => {
  it('has a line of JSON for a request, without its query or headers', async () => {
    await ok(admin.get('/documents?q=valley'));

    const {req, res} = JSON.parse(server.logLines.at(-1));
    expect({req, res}).toEqual({
      req: {method: 'GET', path: '/documents'},
      res: {statusCode: 200},
    });
  });

  it('holds no code, password or token of someone who joins and signs in', async () => {
    const {code, email} = await anInvitedUser(server, admin);
    await ok(enterCode(server, code));
    const {token} = await ok(signIn(server, email));

    const secrets = [
      code,
      code.replaceAll('-', ''),
      password,
      token,
      admin.token,
    ];
    expect(log()).toContain('/auth/login');
    expect(secrets.filter(secret => log().includes(secret))).toEqual([]);
  });

  it('holds no password from a body that could not be read', async () => {
    await fetch(`${server.url}/auth/login`, {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: '{"password": hunter2}',
    });

    expect(log()).toContain('422');
    expect(log()).not.toContain('hunter2');
  });

  it('says why a password could not be stored, without its hash', async () => {
    const {code} = await anInvitedUser(server, admin);

    await whileWritesFail('users', () => enterCode(server, code));

    expect(log()).toContain('violates check constraint');
    expect(log()).not.toContain('$argon2');
  });

  // "%PDF" as text, in hex, in base64 and as JSON writes a Buffer.
  const pdfStart = /%PDF|25504446|JVBER|37,80,68,70/;

  it('says why a slip could not be stored, without its PDF', async () => {
    const request = intakeRequest({supplierId: (await aSupplier(admin)).id});

    await whileWritesFail('documents', () => admin.post('/intakes', request));

    expect(log()).toContain('violates check constraint');
    expect(log()).not.toMatch(pdfStart);
  });

  it('holds no PDF that was downloaded', async () => {
    const {document} = await anIntake(admin);

    await ok(admin.get(document.fileRef));

    expect(log()).toContain(document.fileRef);
    expect(log()).not.toMatch(pdfStart);
  });
});
