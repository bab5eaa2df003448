import {format} from 'date-fns/format';
import {isToday} from 'date-fns/isToday';
import {isYesterday} from 'date-fns/isYesterday';
import {dayLabel} from '../../domain/days';
import type {Day, Instant} from '../../domain/fields';

// The app goes by the phone's clock, which in the yard is the site's. Whatever
// a rule decides by the site's time zone is decided on the server.

export const dayOnPhone = (moment: Date | Instant): Day =>
  format(moment, 'yyyy-MM-dd');

export const today = (): Day => dayOnPhone(new Date());

export const timeLabel = (instant: Instant): string => format(instant, 'HH:mm');

/** Today, 07:45; Yesterday, 16:10; 4 Jan 2027, 08:02 */
export const momentLabel = (instant: Instant): string => {
  const nearDay =
    (isToday(instant) && 'Today') || (isYesterday(instant) && 'Yesterday');
  return `${nearDay || dayLabel(dayOnPhone(instant))}, ${timeLabel(instant)}`;
};
