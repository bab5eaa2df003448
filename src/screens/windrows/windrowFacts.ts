import {daysBetween} from '../../../domain/days';
import type {Day} from '../../../domain/fields';
import type {LastReading} from '../../../domain/log';
import {hottestOf} from '../../../domain/overheating';
import {countLabel} from '../../../domain/quantities';
import {dayOnPhone} from '../../utils/phoneTime';
import type {WindrowState} from '../../utils/windrowState';

/** Days from the build until today, or until it was closed. */
export const ageLabel = (
  {builtAt, closedAt}: WindrowState,
  today: Day,
): string =>
  countLabel(Math.max(0, daysBetween(builtAt, closedAt ?? today)), 'day');

export const isMeasuredOn = (
  {lastMeasuredAt}: WindrowState,
  day: Day,
): boolean => lastMeasuredAt !== null && dayOnPhone(lastMeasuredAt) === day;

export const latestSet = ({
  lastReadings,
  lastMeasuredAt,
}: WindrowState): LastReading[] =>
  lastReadings.filter(reading => reading.takenAt === lastMeasuredAt);

/** The hottest position of the latest set. */
export const latestPeak = (windrow: WindrowState): LastReading | undefined =>
  hottestOf(latestSet(windrow));
