import {dayLabel} from './days';
import {type Hygiene, maxDaysWithoutReading, type RunEnd} from './hygiene';
import {
  type HygieneProfile,
  hygieneProfileLabels,
  type HygieneStep,
} from './hygieneProfiles';
import {countLabel} from './quantities';

/** 14 days at 55 °C with 2 turns */
export const stepLabel = ({days, tempC, turns}: HygieneStep): string => {
  const held = `${countLabel(days, 'day')} at ${tempC} °C`;
  return turns > 0 ? `${held} with ${countLabel(turns, 'turn')}` : held;
};

export const profileLabel = (profile: HygieneProfile): string =>
  profile.kind === 'own'
    ? `${hygieneProfileLabels.own} (${stepLabel(profile)})`
    : hygieneProfileLabels[profile.kind];

/** "9 of 14 days at 55 °C", or when the step was met. */
export const progressLabel = ({step, metOn, days, turns}: Hygiene): string => {
  if (metOn) {
    return `Met on ${dayLabel(metOn)}: ${stepLabel(step)}`;
  }
  const held = `${days} of ${countLabel(step.days, 'day')} at ${step.tempC} °C`;
  return step.turns > 0
    ? `${held}, ${Math.min(turns, step.turns)} of ${countLabel(step.turns, 'turn')}`
    : held;
};

export const runEndLabel = (end: RunEnd): string => {
  const run = `A run of ${countLabel(end.afterDays, 'day')} ended`;
  return end.cause === 'cold'
    ? `${run} on ${dayLabel(end.day)}: the coldest reading was ${end.tempC} °C`
    : `${run} after ${dayLabel(end.lastReadingOn)}: more than ${maxDaysWithoutReading} days without a reading`;
};

/** The app reports what the records show. Compliance is for the quality officer to confirm. */
export const verdictLabel = (met: boolean): string =>
  met
    ? 'The records meet this profile'
    : 'The records do not meet this profile';
