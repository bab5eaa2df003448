import {
  aColleague,
  aDeclaredBatch,
  aDraftBatch,
  anAdmin,
  aTemperature,
  aTurn,
  aWindrow,
  strike,
} from '../support/builders';
import {logOf, windrowNow} from '../support/readBack';
import {refusalOf} from '../support/refusalOf';
import {daysAgo} from '../support/requests';
import {serverForTests} from '../support/testServer';

const server = serverForTests();
let admin;
let windrow;

beforeAll(async () => {
  admin = await anAdmin(server);
});

beforeEach(async () => {
  windrow = await aWindrow(admin);
});

describe('striking out', () => {
  const postStrike = (caller, {windrowId, id}, reason = 'Typed wrongly') =>
    caller.post(`/windrows/${windrowId}/log/${id}/strike`, {reason});

  test('leaves the entry in the log, with who and why', async () => {
    const entry = await aTurn(admin, windrow);
    const officer = await aColleague(server, admin, 'quality');

    await strike(officer, entry, 'Wrong windrow');

    const struck = {
      userName: 'Test quality',
      reason: 'Wrong windrow',
      at: expect.any(String),
    };
    expect(await logOf(admin, windrow)).toEqual([{...entry, struck}]);
  });

  test('brings back the reading before', async () => {
    await aTemperature(admin, windrow, 61, daysAgo(1));

    await strike(admin, await aTemperature(admin, windrow, 16));

    expect((await windrowNow(admin, windrow)).lastReadings).toMatchObject([
      {tempC: 61},
    ]);
  });

  test('is open to an operator for own entries only', async () => {
    const operator = await aColleague(server, admin, 'operator');
    const own = await aTurn(operator, windrow);
    const other = await aTurn(admin, windrow);

    const refusal = await refusalOf(server, () => postStrike(operator, other));

    expect(refusal.status).toBe(403);
    expect((await postStrike(operator, own)).status).toBe(200);
  });

  test('needs a reason', async () => {
    const entry = await aTurn(admin, windrow);

    const refusal = await refusalOf(server, () =>
      postStrike(admin, entry, ' '),
    );

    expect(refusal).toMatchObject({status: 422, field: 'reason'});
  });

  test('gives the first result when it is sent again', async () => {
    const struck = await strike(admin, await aTurn(admin, windrow));

    expect(await strike(admin, struck)).toEqual(struck);
  });

  test('keeps the first reason', async () => {
    const struck = await strike(admin, await aTurn(admin, windrow));

    const refusal = await refusalOf(server, () =>
      postStrike(admin, struck, 'Another reason'),
    );

    expect(refusal).toMatchObject({status: 409, code: 'alreadyStruck'});
  });

  test('is still possible while the batch is a draft', async () => {
    const entry = await aTurn(admin, windrow);
    await aDraftBatch(admin, {windrow});

    expect((await postStrike(admin, entry)).status).toBe(200);
  });

  test('is refused once the batch is declared', async () => {
    const entry = await aTurn(admin, windrow);
    await aDeclaredBatch(admin, {windrow});

    const refusal = await refusalOf(server, () => postStrike(admin, entry));

    expect(refusal).toMatchObject({status: 409, code: 'logLocked'});
  });

  test('cannot reach an entry by way of another windrow', async () => {
    const entry = await aTurn(admin, await aWindrow(admin));

    const refusal = await refusalOf(server, () =>
      postStrike(admin, {...entry, windrowId: windrow.id}),
    );

    expect(refusal.status).toBe(404);
  });
});
