import {createHash} from 'node:crypto';
import {
  aDeclaredBatch,
  aDelivery,
  anAdmin,
  anIntake,
  aSupplier,
  aWindrow,
  voidDocument,
} from '../support/builders';
import {ok} from '../support/caller';
import {documentNow, fileOf, numbersListed} from '../support/readBack';
import {refusalOf} from '../support/refusalOf';
import {lineFrom} from '../support/requests';
import {serverForTests} from '../support/testServer';

const server = serverForTests();
let admin;

beforeAll(async () => {
  admin = await anAdmin(server);
});

describe('the archive', () => {
  let owner;

  const anIntakeAt = async (instant, name) => {
    server.setClock(instant);
    const supplier = await aSupplier(owner, {name});
    return anIntake(owner, {supplierId: supplier.id, receivedAt: '2025-03-01'});
  };

  beforeAll(async () => {
    owner = await anAdmin(server);
    await anIntakeAt('2025-03-09T23:59:59+01:00', 'Müller Gartenbau');
    await anIntakeAt('2025-03-10T00:00:00+01:00', '100% Green');
    const {lot} = await anIntakeAt('2025-03-10T23:59:59+01:00', 'Town gardens');
    server.setClock('2025-03-11T00:00:00+01:00');
    const windrow = await aWindrow(owner, {
      builtAt: '2025-03-01',
      lines: [lineFrom(lot, 5)],
    });
    const batch = await aDeclaredBatch(owner, {windrow});
    await aDelivery(owner, {batchId: batch.id, at: '2025-03-11'});
  });

  test.each([1, 2, 100])(
    'lists the newest first, in pages of %d',
    async limit => {
      expect(await numbersListed(owner, {limit})).toEqual([
        'DS-2025-0001',
        'DL-2025-0001',
        'IN-2025-0003',
        'IN-2025-0002',
        'IN-2025-0001',
      ]);
    },
  );

  test.each([
    ['a type', {type: 'dataSheet'}, ['DS-2025-0001']],
    [
      'the site’s day of issue, both ends included',
      {from: '2025-03-10', to: '2025-03-10'},
      ['IN-2025-0003', 'IN-2025-0002'],
    ],
    ['a number in lower case', {q: 'in-2025-0002'}, ['IN-2025-0002']],
    ['part of a number', {q: '0003'}, ['IN-2025-0003']],
    [
      'a party’s words in any order, without accents',
      {q: ' garten  MULLER'},
      ['IN-2025-0001'],
    ],
    ['one letter inside a word', {q: 'Ü'}, ['IN-2025-0001']],
    ['the last two digits of a number', {q: '03'}, ['IN-2025-0003']],
    ['a quote or a brace, as letters', {q: '" {'}, []],
    ['a percent sign, as a letter', {q: '%'}, ['IN-2025-0002']],
    ['an underscore or a backslash, as letters', {q: '_ \\'}, []],
    [
      'several filters together',
      {q: 'valley', type: 'deliverySlip', from: '2025-03-11'},
      ['DL-2025-0001'],
    ],
  ])('finds by %s', async (_case, query, numbers) => {
    expect(await numbersListed(owner, {...query, limit: 1})).toEqual(numbers);
  });

  test('refuses a day that does not exist', async () => {
    const {status, body} = await owner.get('/documents?from=2025-02-30');

    expect([status, body.field]).toEqual([422, 'from']);
  });
});

describe('an issued document', () => {
  test('is a PDF named by its number', async () => {
    const {document} = await anIntake(admin);

    const {headers} = await admin.get(document.fileRef);

    expect(headers.get('content-type')).toBe('application/pdf');
    expect(headers.get('content-disposition')).toContain(
      `${document.number}.pdf`,
    );
  });

  test('has the SHA-256 of its file', async () => {
    const {document} = await anIntake(admin);

    const file = await fileOf(admin, document);

    expect(createHash('sha256').update(file).digest('hex')).toBe(
      document.sha256,
    );
  });

  test('knows the other half of its delivery', async () => {
    const [slip, sheet] = (await aDelivery(admin)).documents;

    expect((await documentNow(admin, slip)).companion).toEqual(sheet);
    expect((await documentNow(admin, sheet)).companion).toEqual(slip);
  });

  test('stays as it is when its supplier is renamed', async () => {
    const {lot, document} = await anIntake(admin);
    const file = await fileOf(admin, document);

    await ok(admin.patch(`/suppliers/${lot.supplierId}`, {name: 'City parks'}));

    expect(await documentNow(admin, document)).toMatchObject(document);
    expect(file.equals(await fileOf(admin, document))).toBe(true);
  });

  test('has no route that deletes it', async () => {
    const {document} = await anIntake(admin);

    const refusal = await refusalOf(server, () =>
      admin.send('DELETE', `/documents/${document.id}`),
    );

    expect(refusal.status).toBe(404);
  });
});

describe('the database itself', () => {
  beforeAll(async () => {
    await voidDocument(admin, (await anIntake(admin)).document);
  });

  test.each([
    `update documents set party_name = 'Someone else'`,
    'delete from documents',
    'truncate documents cascade',
    `update voidings set reason = 'Another reason'`,
    'delete from voidings',
  ])('refuses to %s', async statement => {
    await expect(server.resources.pool.query(statement)).rejects.toThrow(
      'cannot be changed or deleted',
    );
  });
});
