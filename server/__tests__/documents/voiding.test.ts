import {
  aCorrection,
  aDelivery,
  anAdmin,
  anIntake,
  aWindrow,
  voidDocument,
} from '../support/builders';
import {itemsAt, ok} from '../support/caller';
import {pdfText} from '../support/pdfText';
import {batchNow, documentNow, fileOf, lotNow} from '../support/readBack';
import {refusalOf} from '../support/refusalOf';
import {correctionRequest, lineFrom, minutesAgo} from '../support/requests';
import {serverForTests} from '../support/testServer';

const server = serverForTests();
let admin;

beforeAll(async () => {
  admin = await anAdmin(server);
});

const refusedVoid = (document, reason = 'Wrong site') =>
  refusalOf(server, () =>
    admin.post(`/documents/${document.id}/void`, {reason}),
  );

const refusedCorrection = (lot, fields) =>
  refusalOf(server, () =>
    admin.post(`/intakes/${lot.id}/correct`, correctionRequest(lot, fields)),
  );

/** 5 t of its 8 t are in a windrow. */
const aUsedIntake = async () => {
  const intake = await anIntake(admin);
  const windrow = await aWindrow(admin, {lines: [lineFrom(intake.lot, 5)]});
  return {...intake, windrow};
};

describe('voiding', () => {
  test('keeps the number in the archive, with who, when and why', async () => {
    const {document} = await anIntake(admin);
    const at = minutesAgo(-60);
    server.setClock(at);

    await voidDocument(admin, document, 'Entered twice');

    const voided = {at, userName: 'Test admin', reason: 'Entered twice'};
    expect(await itemsAt(admin, '/documents')).toContainEqual({
      ...document,
      voided,
    });
  });

  test('turns the file into a marked copy of what was issued', async () => {
    const {lot, document} = await anIntake(admin);
    await ok(admin.patch(`/suppliers/${lot.supplierId}`, {name: 'City parks'}));

    await voidDocument(admin, document, 'Entered twice');

    const text = await pdfText(await fileOf(admin, document));
    for (const words of ['VOID', 'Entered twice', 'Town gardens']) {
      expect(text).toContain(words);
    }
  });

  test('keeps the original bytes', async () => {
    const {document} = await anIntake(admin);
    const issued = await fileOf(admin, document);

    await voidDocument(admin, document);

    const original = await ok(admin.get(`${document.fileRef}?original=true`));
    expect(original.equals(issued)).toBe(true);
  });

  test('needs a reason', async () => {
    const {document} = await anIntake(admin);

    expect(await refusedVoid(document, ' ')).toMatchObject({
      status: 422,
      field: 'reason',
    });
  });

  test('gives the first result when it is sent again', async () => {
    const voided = await voidDocument(admin, (await anIntake(admin)).document);

    expect(await voidDocument(admin, voided)).toEqual(voided);
  });

  test('keeps the first reason', async () => {
    const voided = await voidDocument(admin, (await anIntake(admin)).document);

    expect(await refusedVoid(voided, 'Another reason')).toMatchObject({
      status: 409,
      code: 'alreadyVoided',
    });
  });
});

describe('voiding an intake slip', () => {
  test('takes its lot out of the store', async () => {
    const {lot, document} = await anIntake(admin);

    await voidDocument(admin, document);

    expect(await lotNow(admin, lot)).toMatchObject({
      voided: true,
      remainingQty: 0,
    });
  });

  test('is refused while some is in a windrow, naming it and offering Correct', async () => {
    const {document, windrow} = await aUsedIntake();

    const {status, message} = await refusedVoid(document);

    expect(status).toBe(409);
    expect(message).toMatch(new RegExp(`${windrow.name}.*Correct`));
  });

  test('that has been corrected leaves the lot alone', async () => {
    const {lot, document} = await anIntake(admin);
    await aCorrection(admin, lot);

    expect((await refusedVoid(document)).code).toBe('alreadyVoided');
  });
});

describe('voiding a delivery', () => {
  test.each(['deliverySlip', 'dataSheet'])(
    'by its %s voids both documents',
    async type => {
      const {documents} = await aDelivery(admin);

      const voided = await voidDocument(
        admin,
        documents.find(document => document.type === type),
        'Not collected',
      );

      const mark = {voided: {reason: 'Not collected'}};
      expect(voided).toMatchObject({...mark, companion: mark});
    },
  );

  test('returns the quantity and lifts sold out', async () => {
    const {batch, documents} = await aDelivery(admin, {qtyT: 20});

    await voidDocument(admin, documents[0]);

    expect(await batchNow(admin, batch)).toMatchObject({
      status: 'declared',
      remainingT: 20,
    });
  });

  test('returns nothing more by way of the other document', async () => {
    const [slip, sheet] = (await aDelivery(admin)).documents;
    await voidDocument(admin, slip);

    expect((await refusedVoid(sheet)).code).toBe('alreadyVoided');
  });
});

describe('correcting an intake', () => {
  test('gives the same lot new values and a new slip', async () => {
    const {lot} = await anIntake(admin);

    const corrected = await aCorrection(admin, lot, {
      grossT: 13.4,
      wasteKey: '200108',
    });

    expect(corrected.lot).toMatchObject({
      id: lot.id,
      remainingQty: 9,
      wasteKey: '200108',
      slipNumber: corrected.document.number,
    });
  });

  test('voids the old slip, and links it to the slips before and after', async () => {
    const {lot, document: first} = await anIntake(admin);
    const {document: second} = await aCorrection(admin, lot);
    const {document: third} = await aCorrection(admin, lot, {
      reason: 'Wrong again',
    });

    expect(await documentNow(admin, second)).toMatchObject({
      voided: {reason: 'Wrong again'},
      replaces: {number: first.number},
      replacedBy: {number: third.number},
    });
  });

  test('prints each slip’s number on the other', async () => {
    const {lot, document: old} = await anIntake(admin);

    const {document: replacement} = await aCorrection(admin, lot);

    expect(await pdfText(await fileOf(admin, old))).toContain(
      replacement.number,
    );
    expect(await pdfText(await fileOf(admin, replacement))).toContain(
      old.number,
    );
  });

  test('can go down to exactly what is used', async () => {
    const {lot} = await aUsedIntake();

    await aCorrection(admin, lot, {grossT: 9.4, tareT: 4.4});

    expect(await lotNow(admin, lot)).toMatchObject({
      receivedQty: 5,
      remainingQty: 0,
    });
  });

  test('cannot go below what is used', async () => {
    const {lot} = await aUsedIntake();

    const refusal = await refusedCorrection(lot, {grossT: 9.399, tareT: 4.4});

    expect(refusal).toMatchObject({
      status: 409,
      field: 'grossT',
      message: expect.stringContaining('5.0 t'),
    });
  });

  test('can change the unit of an unused lot', async () => {
    const {lot} = await anIntake(admin);

    const corrected = await aCorrection(admin, lot, {unit: 'm3', volumeM3: 30});

    expect(corrected.lot).toMatchObject({
      unit: 'm3',
      remainingQty: 30,
      grossT: null,
    });
  });

  test('cannot change the unit of a used lot', async () => {
    const {lot} = await aUsedIntake();

    const refusal = await refusedCorrection(lot, {unit: 'm3', volumeM3: 30});

    expect(refusal).toMatchObject({status: 409, field: 'unit'});
  });

  test('cannot bring a voided lot back', async () => {
    const {lot, document} = await anIntake(admin);
    await voidDocument(admin, document);

    expect(await refusedCorrection(lot)).toMatchObject({
      status: 409,
      code: 'alreadyVoided',
    });
  });
});
