import {
  aDeclaredBatch,
  aDelivery,
  aDraftBatch,
  anAdmin,
  anIntake,
  aReadingSet,
  aTemperature,
  aTurn,
  aWatering,
  aWindrow,
  strike,
} from '../support/builders';
import {ok} from '../support/caller';
import {pdfText} from '../support/pdfText';
import {batchNow, fileOf, windrowNow} from '../support/readBack';
import {lineFrom, reading} from '../support/requests';
import {serverForTests} from '../support/testServer';

const server = serverForTests();
let admin;
let windrow;

// Berlin's clocks went back on 26 October 2025.
beforeEach(async () => {
  server.setClock('2025-10-28T12:00:00+01:00');
  admin = await anAdmin(server, {overheatC: 90});
  const {lot} = await anIntake(admin, {receivedAt: '2025-10-01'});
  windrow = await aWindrow(admin, {
    builtAt: '2025-10-01',
    lines: [lineFrom(lot, 4)],
  });
});

const noonOn = dayOfOctober => `2025-10-${dayOfOctober}T10:00:00Z`;

const measure = async (tempC, daysOfOctober) => {
  for (const day of daysOfOctober) {
    await aTemperature(admin, windrow, tempC, noonOn(day));
  }
};

const hygieneNow = async () => (await windrowNow(admin, windrow)).hygiene;

const pickProfile = hygieneProfile =>
  ok(admin.patch('/site', {hygieneProfile}));

const dataSheetText = async batch => {
  const {documents} = await aDelivery(admin, {
    batchId: batch.id,
    at: '2025-10-28',
  });
  return pdfText(await fileOf(admin, documents[1]));
};

describe('a windrow’s hygiene', () => {
  test('is met by three days at exactly 70 °C', async () => {
    await measure(70, [20, 21, 22]);

    expect(await hygieneNow()).toMatchObject({
      met: true,
      metOn: '2025-10-22',
      profile: {kind: 'eu'},
    });
  });

  test('is the same when the entries arrive out of order', async () => {
    await measure(70, [22, 20, 21]);

    expect(await hygieneNow()).toMatchObject({met: true, metOn: '2025-10-22'});
  });

  test('does not count a hot middle over a cold bottom', async () => {
    const readings = [
      reading({tempC: 72}),
      reading({position: 'bottom', tempC: 40}),
    ];

    await aReadingSet(admin, windrow, {takenAt: noonOn(27), readings});

    expect((await hygieneNow()).days).toBe(0);
  });

  test('leaves a struck entry out', async () => {
    await measure(70, [20, 21, 22]);
    const cold = await aTemperature(admin, windrow, 15, noonOn(21));
    expect((await hygieneNow()).met).toBe(false);

    await strike(admin, cold);

    expect((await hygieneNow()).met).toBe(true);
  });

  test('counts a day across a clock change once', async () => {
    await aTemperature(admin, windrow, 70, '2025-10-26T00:10:00+02:00');
    await aTemperature(admin, windrow, 70, '2025-10-26T23:50:00+01:00');

    expect((await hygieneNow()).days).toBe(1);
  });

  test('starts a new day at the site’s midnight', async () => {
    await aTemperature(admin, windrow, 70, '2025-10-26T23:50:00+01:00');
    await aTemperature(admin, windrow, 70, '2025-10-27T00:10:00+01:00');

    expect((await hygieneNow()).days).toBe(2);
  });

  test('loses its run after four days without a reading', async () => {
    await measure(70, [22, 23]);

    expect(await hygieneNow()).toMatchObject({
      days: 0,
      lastRunEnd: {cause: 'gap', lastReadingOn: '2025-10-23'},
    });
  });

  test('stays as it was on the day of closing', async () => {
    await measure(70, [26, 27]);
    await aDraftBatch(admin, {windrow});

    server.setClock('2025-12-01T12:00:00Z');

    expect(await hygieneNow()).toMatchObject({days: 2, lastRunEnd: null});
  });

  test('needs the turns of the site’s own profile, and water is no turn', async () => {
    await pickProfile({kind: 'own', tempC: 55, days: 2, turns: 1});
    await measure(56, [26, 27]);
    await aWatering(admin, windrow, {at: noonOn(26)});
    expect((await hygieneNow()).met).toBe(false);

    await aTurn(admin, windrow, {at: noonOn(26)});

    expect((await hygieneNow()).met).toBe(true);
  });
});

describe('a result that was shown before', () => {
  beforeEach(async () => {
    await aTemperature(admin, windrow, 70, '2025-10-26T23:50:00+01:00');
    await aTemperature(admin, windrow, 70, '2025-10-27T00:10:00+01:00');
    await hygieneNow();
  });

  test('follows a new reading', async () => {
    await measure(70, [28]);

    expect((await hygieneNow()).met).toBe(true);
  });

  test('follows a change of profile', async () => {
    await pickProfile({kind: 'own', tempC: 55, days: 2, turns: 0});

    expect((await hygieneNow()).met).toBe(true);
  });

  test('follows a change of time zone', async () => {
    await ok(admin.patch('/site', {timeZone: 'Europe/London'}));

    expect((await hygieneNow()).days).toBe(1);
  });

  test('follows the calendar', async () => {
    server.setClock('2025-11-05T12:00:00Z');

    expect((await hygieneNow()).lastRunEnd).toMatchObject({cause: 'gap'});
  });
});

describe('a batch’s hygiene', () => {
  const stricter = {kind: 'own', tempC: 80, days: 10, turns: 0};

  test('follows a change of profile while it is a draft', async () => {
    await measure(70, [20, 21, 22]);
    const draft = await aDraftBatch(admin, {windrow});

    await pickProfile(stricter);

    expect((await batchNow(admin, draft)).windrows).toMatchObject([
      {hygiene: {met: false, profile: stricter}},
    ]);
  });

  test('is frozen against a change of profile by the declaration', async () => {
    await measure(70, [20, 21, 22]);
    const declared = await aDeclaredBatch(admin, {windrow});

    await pickProfile(stricter);

    expect(await batchNow(admin, declared)).toEqual(declared);
    expect(await hygieneNow()).toMatchObject({
      met: true,
      profile: {kind: 'eu'},
    });
  });

  test('is frozen against entries that arrive after the declaration', async () => {
    const declared = await aDeclaredBatch(admin, {windrow});

    await measure(70, [20, 21, 22]);

    expect(await batchNow(admin, declared)).toEqual(declared);
  });
});

describe('a data sheet', () => {
  test('names the profile that the records met when declared', async () => {
    await measure(70, [20, 21, 22]);
    const batch = await aDeclaredBatch(admin, {windrow});
    await pickProfile({kind: 'bioAbfV'});

    expect(await dataSheetText(batch)).toContain(
      'The records meet this profile: Regulation (EU)',
    );
  });

  test('claims no profile if one of the windrows falls short', async () => {
    await measure(70, [20, 21, 22]);
    const {id: batchId} = await aDraftBatch(admin, {windrow});
    const unmeasured = await aWindrow(admin, {
      builtAt: '2025-10-02',
      lines: windrow.lines,
    });
    const batch = await aDeclaredBatch(admin, {windrow: unmeasured, batchId});

    const text = await dataSheetText(batch);

    expect(text).toMatch(/Confirmed by/i);
    expect(text).not.toContain('profile');
  });
});
