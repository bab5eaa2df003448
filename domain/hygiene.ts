import {daysBetween} from './days';
import type {Day} from './fields';
import {
  type HygieneProfile,
  type HygieneStep,
  stepsOf,
} from './hygieneProfiles';
import type {LogContent, Reading} from './log';

/** A log entry that is not struck out, on the site's day that it was done. */
export type CountedEntry = {
  day: Day;
  kind: LogContent['kind'];
  /** Of a reading set; null for a care action. */
  coldestC: number | null;
};

/** Why a run of hot days came to an end. */
export type RunEnd =
  | {cause: 'cold'; day: Day; tempC: number; afterDays: number}
  | {cause: 'gap'; lastReadingOn: Day; afterDays: number};

type StepProgress = {
  step: HygieneStep;
  metOn: Day | null;
  /** Days and turns of the run that met the step, or of the current run. */
  days: number;
  turns: number;
  /** How the last run at this step ended. Null once the step is met. */
  lastRunEnd: RunEnd | null;
};

/** The step that was met first or, until then, the nearest one. */
export type Hygiene = StepProgress & {profile: HygieneProfile; met: boolean};

type MeasuredDay = {day: Day; coldestC: number};

export const maxDaysWithoutReading = 3;

/** The laws speak of all the material, so a set is as hot as its coldest position. */
export const coldestOf = (readings: Pick<Reading, 'tempC'>[]): number =>
  Math.min(...readings.map(reading => reading.tempC));

const measuredDaysOf = (log: CountedEntry[]): MeasuredDay[] => {
  const coldestByDay = new Map<Day, number>();
  for (const {day, coldestC} of log) {
    if (coldestC !== null) {
      coldestByDay.set(
        day,
        Math.min(coldestC, coldestByDay.get(day) ?? coldestC),
      );
    }
  }
  return [...coldestByDay]
    .map(([day, coldestC]) => ({day, coldestC}))
    .sort((a, b) => (a.day < b.day ? -1 : 1));
};

/** Has the run gone unmeasured for too long before this day? */
const gapBefore = (day: Day, run: Day[]): RunEnd | null => {
  const lastReadingOn = run.at(-1);
  return lastReadingOn &&
    daysBetween(lastReadingOn, day) - 1 > maxDaysWithoutReading
    ? {cause: 'gap', lastReadingOn, afterDays: run.length}
    : null;
};

const turnsWithin = (turnDays: Day[], [first]: Day[], last: Day): number =>
  first ? turnDays.filter(day => day >= first && day <= last).length : 0;

const countStep = (
  step: HygieneStep,
  measuredDays: MeasuredDay[],
  turnDays: Day[],
  today: Day,
): StepProgress => {
  let run: Day[] = [];
  let lastRunEnd: RunEnd | null = null;
  const endRun = (end: RunEnd | null) => {
    if (end && run.length > 0) {
      lastRunEnd = end;
      run = [];
    }
  };

  for (const {day, coldestC} of measuredDays) {
    endRun(gapBefore(day, run));
    if (coldestC < step.tempC) {
      endRun({cause: 'cold', day, tempC: coldestC, afterDays: run.length});
      continue;
    }
    // The turns must fall within the step's days, so older days drop out.
    run = [...run, day].slice(-step.days);
    const turns = turnsWithin(turnDays, run, day);
    if (run.length === step.days && turns >= step.turns) {
      return {step, metOn: day, days: run.length, turns, lastRunEnd: null};
    }
  }

  endRun(gapBefore(today, run));
  // Once a run has all its days, a later turn is not within them.
  const lastDay = run[step.days - 1] ?? today;
  const turns = turnsWithin(turnDays, run, lastDay);
  return {step, metOn: null, days: run.length, turns, lastRunEnd};
};

const daysToGo = ({step, days}: StepProgress) => step.days - days;

const isNearer = (a: StepProgress, b: StepProgress): boolean => {
  if (a.metOn || b.metOn) {
    return a.metOn !== null && (b.metOn === null || a.metOn < b.metOn);
  }
  if (a.days > 0 && b.days > 0) {
    return daysToGo(a) < daysToGo(b);
  }
  // Any run at a hotter step is a run at the cooler one too. With no run at
  // either, the cooler one is the first within reach.
  return a.step.tempC < b.step.tempC;
};

/** Counts a log, in any order, against a profile. For a closed windrow, `today` is its last day. */
export const countHygiene = (
  log: CountedEntry[],
  profile: HygieneProfile,
  today: Day,
): Hygiene => {
  const measuredDays = measuredDaysOf(log);
  const turnDays = log.filter(({kind}) => kind === 'turn').map(({day}) => day);
  const nearest = stepsOf(profile)
    .map(step => countStep(step, measuredDays, turnDays, today))
    .reduce((best, other) => (isNearer(other, best) ? other : best));
  return {...nearest, profile, met: nearest.metOn !== null};
};
