import {coldestOf, countHygiene} from '../hygiene';
import {
  bioAbfV,
  daily,
  eu,
  heldAt,
  march,
  measuredOn,
  threeDaysTwoTurns,
  turnedOn,
} from './hygieneLogs';

describe.each([
  {profile: eu, tempC: 70, days: 3},
  {profile: eu, tempC: 65, days: 5},
  {profile: eu, tempC: 60, days: 7},
  {profile: eu, tempC: 55, days: 14},
  {profile: bioAbfV, tempC: 65, days: 3},
  {profile: bioAbfV, tempC: 60, days: 6},
  {profile: bioAbfV, tempC: 55, days: 14},
])('$profile.kind, $days days at $tempC °C', ({profile, tempC, days}) => {
  const lastDay = march(days);

  it('is met at exactly the temperature', () => {
    expect(countHygiene(heldAt(tempC, days), profile, lastDay)).toMatchObject({
      met: true,
      metOn: lastDay,
      step: {tempC, days},
    });
  });

  it('is not met just below it', () => {
    const log = heldAt(tempC - 0.01, days);
    expect(countHygiene(log, profile, lastDay).met).toBe(false);
  });

  it('is not met a day short', () => {
    const log = heldAt(tempC, days - 1);
    expect(countHygiene(log, profile, lastDay).met).toBe(false);
  });
});

describe('a day', () => {
  it('does not count with a hot middle over a cold bottom', () => {
    const log = daily(coldestOf([{tempC: 68}, {tempC: 41}]));
    expect(countHygiene(log, eu, march(1)).days).toBe(0);
  });

  it('does not count when one of its sets was cold', () => {
    const log = [measuredOn(1, 58), measuredOn(1, 50), measuredOn(1, 58)];
    expect(countHygiene(log, eu, march(1)).days).toBe(0);
  });

  it('counts once, however often it was measured', () => {
    const log = [measuredOn(1, 71), measuredOn(1, 72), measuredOn(1, 73)];
    expect(countHygiene(log, eu, march(1)).days).toBe(1);
  });

  it('does not count for a turn alone', () => {
    const log = [...daily(56), ...turnedOn(2)];
    expect(countHygiene(log, eu, march(2)).days).toBe(1);
  });
});

describe('a run', () => {
  it('goes on over a weekend, which does not count', () => {
    const log = daily(56, 56, 56, 56, 56, null, null, 56);
    expect(countHygiene(log, eu, march(8)).days).toBe(6);
  });

  it('goes on after three days without a reading', () => {
    const log = daily(56, 56, null, null, null, 56);
    expect(countHygiene(log, eu, march(6)).days).toBe(3);
  });

  it('starts again after four days without a reading', () => {
    const log = daily(56, 56, null, null, null, null, 56);
    expect(countHygiene(log, eu, march(7))).toMatchObject({
      days: 1,
      lastRunEnd: {cause: 'gap', lastReadingOn: march(2), afterDays: 2},
    });
  });

  it('can still be saved by a reading on the fourth day', () => {
    expect(countHygiene(daily(56), eu, march(5)).days).toBe(1);
  });

  it('is over once the fourth day has passed unmeasured', () => {
    expect(countHygiene(daily(56), eu, march(6)).days).toBe(0);
  });

  it('starts again after a cold day', () => {
    expect(countHygiene(daily(56, 56, 54.9, 56), eu, march(4))).toMatchObject({
      days: 1,
      lastRunEnd: {cause: 'cold', day: march(3), tempC: 54.9, afterDays: 2},
    });
  });

  it('has not ended while the windrow is still warming up', () => {
    expect(countHygiene(daily(30, 45), eu, march(2)).lastRunEnd).toBeNull();
  });

  it('is the same when entries arrive out of order', () => {
    const late = [
      measuredOn(4, 58),
      measuredOn(1, 56),
      measuredOn(3, 57),
      measuredOn(2, 40),
    ];
    const inOrder = daily(56, 40, 57, 58);
    expect(countHygiene(late, eu, march(4))).toEqual(
      countHygiene(inOrder, eu, march(4)),
    );
  });
});

describe('the step that is shown', () => {
  it('is the coolest one before any reading', () => {
    expect(countHygiene([], eu, march(1)).step.tempC).toBe(55);
  });

  it.each([
    {log: daily(56, 56, 66, 66), today: march(4), tempC: 65},
    {log: [...heldAt(56, 11), measuredOn(12, 66)], today: march(12), tempC: 55},
  ])('has the fewest days to go, here at $tempC °C', ({log, today, tempC}) => {
    expect(countHygiene(log, eu, today).step.tempC).toBe(tempC);
  });

  it('is the one that was met first', () => {
    expect(countHygiene(heldAt(71, 14), eu, march(14))).toMatchObject({
      metOn: march(3),
      step: {tempC: 70},
    });
  });

  it('stays met when the windrow cools down', () => {
    expect(countHygiene(daily(71, 71, 71, 40), eu, march(31)).met).toBe(true);
  });
});

describe('the site’s own profile', () => {
  it('is met with its turns within its days', () => {
    const log = [...heldAt(55, 3), ...turnedOn(1, 3)];
    expect(countHygiene(log, threeDaysTwoTurns, march(3)).met).toBe(true);
  });

  it('is not met a turn short', () => {
    const log = [...heldAt(55, 3), ...turnedOn(2)];
    expect(countHygiene(log, threeDaysTwoTurns, march(3)).met).toBe(false);
  });

  it('does not count watering as a turn', () => {
    const water = {day: march(2), kind: 'water', coldestC: null} as const;
    const log = [...heldAt(55, 3), water];
    expect(countHygiene(log, threeDaysTwoTurns, march(3)).turns).toBe(0);
  });

  it('does not count a turn from before its days', () => {
    const log = [...daily(40, 55, 55, 55), ...turnedOn(1, 3)];
    expect(countHygiene(log, threeDaysTwoTurns, march(4)).turns).toBe(1);
  });

  it('does not count a turn from after its days', () => {
    const log = [...heldAt(55, 3), ...turnedOn(1, 4)];
    expect(countHygiene(log, threeDaysTwoTurns, march(4)).turns).toBe(1);
  });

  it('counts today’s turn while days are still to come', () => {
    const log = [...heldAt(55, 2), ...turnedOn(3)];
    expect(countHygiene(log, threeDaysTwoTurns, march(3)).turns).toBe(1);
  });

  it('is met by later days of a run that hold the turns', () => {
    const log = [...heldAt(55, 6), ...turnedOn(1, 4, 5)];
    expect(countHygiene(log, threeDaysTwoTurns, march(6)).metOn).toBe(march(5));
  });
});
