import {tz} from '@date-fns/tz';
import {format} from 'date-fns/format';
import type {Day, Instant} from '../../domain/fields';

/** An instant as the site's clock showed it, in a date-fns pattern. */
export const atSite = (
  timeZone: string,
  instant: Date | Instant,
  pattern: string,
): string => format(instant, pattern, {in: tz(timeZone)});

export const dayAtSite = (timeZone: string, instant: Date | Instant): Day =>
  atSite(timeZone, instant, 'yyyy-MM-dd');
