import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import type {Day} from './fields';

const millisecondsInDay = 24 * 60 * 60 * 1000;

/** 7 Jan 2027 */
export const dayLabel = (day: Day): string =>
  format(parseISO(day), 'd MMM yyyy');

/** Both days parse to a UTC midnight, so no clock change lies between them. */
export const daysBetween = (earlier: Day, later: Day): number =>
  (Date.parse(later) - Date.parse(earlier)) / millisecondsInDay;
