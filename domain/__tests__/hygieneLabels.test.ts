import {countHygiene, type RunEnd} from '../hygiene';
import {
  profileLabel,
  progressLabel,
  runEndLabel,
  verdictLabel,
} from '../hygieneLabels';
import {eu, heldAt, march, threeDaysTwoTurns, turnedOn} from './hygieneLogs';

describe('progress', () => {
  it('counts the days of the nearest step', () => {
    const hygiene = countHygiene(heldAt(56, 9), eu, march(9));
    expect(progressLabel(hygiene)).toBe('9 of 14 days at 55 °C');
  });

  it('says when and how the profile was met', () => {
    const hygiene = countHygiene(heldAt(71, 3), eu, march(9));
    expect(progressLabel(hygiene)).toBe('Met on 3 Mar 2027: 3 days at 70 °C');
  });

  it.each([
    ['1 of 2 turns', turnedOn(1)],
    ['2 of 2 turns', turnedOn(1, 2, 2)],
  ])('counts turns up to the number asked for: %s', (label, turns) => {
    const log = [...heldAt(56, 2), ...turns];
    const hygiene = countHygiene(log, threeDaysTwoTurns, march(2));
    expect(progressLabel(hygiene)).toBe(`2 of 3 days at 55 °C, ${label}`);
  });
});

describe('the end of a run', () => {
  it('names the cold day and its reading', () => {
    const end: RunEnd = {
      cause: 'cold',
      day: march(5),
      tempC: 48.5,
      afterDays: 4,
    };
    expect(runEndLabel(end)).toBe(
      'A run of 4 days ended on 5 Mar 2027: the coldest reading was 48.5 °C',
    );
  });

  it('names the last reading before a gap', () => {
    const end: RunEnd = {cause: 'gap', lastReadingOn: march(1), afterDays: 1};
    expect(runEndLabel(end)).toBe(
      'A run of 1 day ended after 1 Mar 2027: more than 3 days without a reading',
    );
  });
});

describe('a profile', () => {
  it('is named by its law', () => {
    expect(profileLabel(eu)).toBe('Regulation (EU) 2019/1009, Annex II, CMC 3');
  });

  it('is spelt out when it is the site’s own', () => {
    expect(profileLabel(threeDaysTwoTurns)).toBe(
      'The site’s own profile (3 days at 55 °C with 2 turns)',
    );
  });
});

it.each([
  [true, 'The records meet this profile'],
  [false, 'The records do not meet this profile'],
])('speaks of the records, not of compliance, when met is %s', (met, label) => {
  expect(verdictLabel(met)).toBe(label);
});
