import type {Instant} from '../../../../domain/fields';
import {atSite} from '../../siteTime';

/** 7 Jan 2027, 14:05 */
export const timeLabel = (timeZone: string, instant: Instant): string =>
  atSite(timeZone, instant, 'd MMM yyyy, HH:mm');
