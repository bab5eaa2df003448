import {
  aDraftBatch,
  anAdmin,
  anIntake,
  aPlace,
  aTurn,
  aWindrow,
} from '../support/builders';
import {itemsAt, ok} from '../support/caller';
import {lotNow, stockOf} from '../support/readBack';
import {refusalOf} from '../support/refusalOf';
import {dayOf, daysAgo, lineFrom, windrowRequest} from '../support/requests';
import {serverForTests} from '../support/testServer';

const server = serverForTests();
let admin;

beforeAll(async () => {
  admin = await anAdmin(server);
});

const refusedBuild = async fields => {
  const place = await aPlace(admin);
  const request = windrowRequest({placeId: place.id, ...fields});
  return refusalOf(server, () => admin.post('/windrows', request));
};

const undo = windrow => admin.post(`/windrows/${windrow.id}/undo`);

const setStage = (windrow, change) =>
  admin.post(`/windrows/${windrow.id}/stage`, change);

describe('building a windrow', () => {
  test('takes each line from its lot', async () => {
    const {lot: first} = await anIntake(admin);
    const {lot: second} = await anIntake(admin);

    await aWindrow(admin, {
      lines: [lineFrom(first, 5), lineFrom(second, 1.25)],
    });

    expect(await stockOf(admin, first)).toBe(3);
    expect(await stockOf(admin, second)).toBe(6.75);
  });

  test('can take exactly what a lot holds, whatever floating point says', async () => {
    const {lot} = await anIntake(admin, {grossT: 8.2, tareT: 4.4});

    await aWindrow(admin, {lines: [lineFrom(lot, 3.8)]});

    expect(await stockOf(admin, lot)).toBe(0);
  });

  test('converts a line in m³ by the lot’s density', async () => {
    const {lot} = await anIntake(admin, {densityTPerM3: 0.4});

    const {lines} = await aWindrow(admin, {lines: [lineFrom(lot, 15, 'm3')]});

    expect(lines).toMatchObject([
      {qty: 15, unit: 'm3', lotQty: 6, lotUnit: 't'},
    ]);
    expect(await stockOf(admin, lot)).toBe(2);
  });

  test('starts intensive, with the volume of its lines', async () => {
    const {lot} = await anIntake(admin, {densityTPerM3: 0.4});

    const windrow = await aWindrow(admin, {
      lines: [lineFrom(lot, 4), lineFrom(lot, 3, 'm3')],
    });

    expect(windrow).toMatchObject({stage: 'intensive', volumeM3: 13});
  });

  test('keeps a volume that was typed', async () => {
    expect((await aWindrow(admin, {volumeM3: 42})).volumeM3).toBe(42);
  });

  test('names it by its year and a running number', async () => {
    await aWindrow(admin, {builtAt: '2021-05-01'});

    const second = await aWindrow(admin, {builtAt: '2021-05-02'});

    expect(second.name).toBe('W-2021-002');
  });

  test('is refused whole if one line asks for more than its lot holds', async () => {
    const {lot: first} = await anIntake(admin);
    const {lot: second} = await anIntake(admin);

    const refusal = await refusedBuild({
      lines: [lineFrom(first, 5), lineFrom(second, 9)],
    });

    expect(refusal).toMatchObject({
      status: 409,
      field: 'lines.1.qty',
      message: 'Not enough stock: the lot has 8.0 t left',
    });
  });

  test('says what the earlier lines leave of a lot that is listed twice', async () => {
    const {lot} = await anIntake(admin);

    const refusal = await refusedBuild({
      lines: [lineFrom(lot, 5), lineFrom(lot, 5)],
    });

    expect(refusal.message).toBe('Not enough stock: the lot has 3.0 t left');
  });

  test('is refused for a line that rounds to nothing', async () => {
    const {lot} = await anIntake(admin, {densityTPerM3: 0.1});

    const refusal = await refusedBuild({lines: [lineFrom(lot, 0.001, 'm3')]});

    expect(refusal).toMatchObject({status: 422, field: 'lines.0.qty'});
  });

  test('is refused on a place that holds one, naming it', async () => {
    const {placeId, name} = await aWindrow(admin);
    const {lot} = await anIntake(admin);

    const refusal = await refusedBuild({placeId, lines: [lineFrom(lot, 1)]});

    expect(refusal).toMatchObject({
      status: 409,
      message: expect.stringContaining(name),
    });
  });

  test('is refused on an archived place', async () => {
    const {id: placeId} = await aPlace(admin);
    await ok(admin.patch(`/places/${placeId}`, {archived: true}));
    const {lot} = await anIntake(admin);

    const refusal = await refusedBuild({placeId, lines: [lineFrom(lot, 1)]});

    expect(refusal.code).toBe('placeArchived');
  });

  test('is refused for a day to come', async () => {
    const {lot} = await anIntake(admin);

    const refusal = await refusedBuild({
      builtAt: dayOf(daysAgo(-2)),
      lines: [lineFrom(lot, 1)],
    });

    expect(refusal).toMatchObject({status: 422, field: 'builtAt'});
  });
});

describe('undoing a build', () => {
  test('returns the stock', async () => {
    const {lot} = await anIntake(admin);
    const windrow = await aWindrow(admin, {
      lines: [lineFrom(lot, 2), lineFrom(lot, 7, 'm3')],
    });

    await ok(undo(windrow));

    expect(await lotNow(admin, lot)).toMatchObject({remainingQty: 8, uses: []});
  });

  test('frees the place', async () => {
    const place = await aPlace(admin);

    await ok(undo(await aWindrow(admin, {placeId: place.id})));

    expect(await itemsAt(admin, '/overview')).toContainEqual({
      place,
      windrow: null,
    });
  });

  test('is refused once the log has an entry', async () => {
    const windrow = await aWindrow(admin);
    await aTurn(admin, windrow);

    const refusal = await refusalOf(server, () => undo(windrow));

    expect(refusal).toMatchObject({status: 409, code: 'logNotEmpty'});
  });

  test('is refused once the windrow is closed', async () => {
    const windrow = await aWindrow(admin);
    await aDraftBatch(admin, {windrow});

    const refusal = await refusalOf(server, () => undo(windrow));

    expect(refusal).toMatchObject({status: 409, code: 'windrowClosed'});
  });
});

describe('setting the stage', () => {
  test('can overwrite the volume', async () => {
    const windrow = await aWindrow(admin);

    const changed = await ok(
      setStage(windrow, {stage: 'rotting', volumeM3: 7.5}),
    );

    expect(changed).toMatchObject({stage: 'rotting', volumeM3: 7.5});
  });

  test('keeps the volume if that is left empty', async () => {
    const windrow = await aWindrow(admin, {volumeM3: 42});

    const changed = await ok(
      setStage(windrow, {stage: 'mature', volumeM3: ''}),
    );

    expect(changed).toMatchObject({stage: 'mature', volumeM3: 42});
  });

  test('cannot close a windrow', async () => {
    const windrow = await aWindrow(admin);

    const refusal = await refusalOf(server, () =>
      setStage(windrow, {stage: 'closed'}),
    );

    expect(refusal).toMatchObject({status: 422, field: 'stage'});
  });

  test('cannot reopen a closed windrow', async () => {
    const windrow = await aWindrow(admin);
    await aDraftBatch(admin, {windrow});

    const refusal = await refusalOf(server, () =>
      setStage(windrow, {stage: 'mature'}),
    );

    expect(refusal).toMatchObject({status: 409, code: 'windrowClosed'});
  });
});
