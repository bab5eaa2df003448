import {execFileSync} from 'node:child_process';
import {connectAlone} from '../../src/db/migrate';
import {sha256} from '../../src/sha256';
import {aDelivery, anAdmin, anIntake} from '../support/builders';
import {callerAt, itemsAt, ok} from '../support/caller';
import {signIn} from '../support/visits';
import {workbench} from '../support/workbench';

const {aDatabase, aServerOn} = workbench();
let restored, adminBefore, adminAfter;

const copyDatabase = (from, to) => {
  const dump = execFileSync('pg_dump', ['--format=custom', from.url], {
    maxBuffer: Infinity,
  });
  execFileSync(
    'pg_restore',
    ['--no-owner', '--single-transaction', `--dbname=${to.url}`],
    {input: dump},
  );
};

beforeAll(async () => {
  const original = await aDatabase();
  adminBefore = await anAdmin(await aServerOn(original));
  await aDelivery(adminBefore);
  const {document} = await anIntake(adminBefore);
  await ok(
    adminBefore.post(`/documents/${document.id}/void`, {reason: 'Twice'}),
  );

  restored = await aDatabase();
  copyDatabase(original, restored);
  const server = await aServerOn(restored);
  adminAfter = callerAt(
    server.url,
    await ok(signIn(server, adminBefore.user.email)),
  );
});

const hashesServedTo = async (caller, query = '') => {
  const documents = await itemsAt(caller, '/documents');
  return Promise.all(
    documents.map(async ({fileRef}) =>
      sha256(await ok(caller.get(fileRef + query))),
    ),
  );
};

describe('a dump that is restored into a new database', () => {
  it('serves every PDF with the SHA-256 it was issued with', async () => {
    const issued = await itemsAt(adminBefore, '/documents');

    const served = await hashesServedTo(adminAfter, '?original=true');

    expect(served).toHaveLength(4);
    expect(served).toEqual(issued.map(document => document.sha256));
  });

  it('serves the same copy marked VOID', async () => {
    expect(await hashesServedTo(adminAfter)).toEqual(
      await hashesServedTo(adminBefore),
    );
  });

  it('still refuses to change a document', async () => {
    const client = await connectAlone(restored.url);

    const changing = client
      .query(`update documents set pdf = ''`)
      .finally(() => client.end());

    await expect(changing).rejects.toThrow('cannot be changed or deleted');
  });
});
