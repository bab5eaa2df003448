import {tz, tzOffset} from '@date-fns/tz';
import {addMinutes} from 'date-fns/addMinutes';
import {format} from 'date-fns/format';
import type {Day, Instant} from '../../domain/fields';

/** An instant as the site's clock showed it, in a date-fns pattern. */
export const atSite = (
  timeZone: string,
  instant: Date | Instant,
  pattern: string,
): string => format(instant, pattern, {in: tz(timeZone)});

/** Every save asks this, and `atSite` takes several times as long. */
export const dayAtSite = (timeZone: string, instant: Date | Instant): Day => {
  const offset = tzOffset(timeZone, new Date(instant));
  return addMinutes(instant, offset).toISOString().slice(0, 10);
};

/** 7 Jan 2027, 14:05 */
export const timeLabel = (timeZone: string, instant: Instant): string =>
  atSite(timeZone, instant, 'd MMM yyyy, HH:mm');
