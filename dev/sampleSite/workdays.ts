import {addDays} from 'date-fns/addDays';
import {addMinutes} from 'date-fns/addMinutes';
import {eachDayOfInterval} from 'date-fns/eachDayOfInterval';
import {isWeekend} from 'date-fns/isWeekend';
import {setHours} from 'date-fns/setHours';
import type {Day} from '../../domain/fields';
import type {Role} from '../../domain/roles';
import type {Resources, SiteContext} from '../../server/src/services/context';
import {dayAtSite} from '../../server/src/siteTime';
import type {Crew} from './crew';
import type {Dice} from './dice';
import {workdayCount} from './plan';

export const siteAgeDays = 73;

export type Workday = {
  number: number;
  date: Day;
  /** The context of the day's next job, a few minutes after the last. */
  nextJob: (role: Role, minutesLater?: number) => SiteContext;
};

/** Weekdays, and yesterday whatever day it was. */
const datesWorked = (siteCreatedAt: string): Date[] =>
  eachDayOfInterval({
    start: siteCreatedAt,
    end: addDays(siteCreatedAt, siteAgeDays - 1),
  })
    .filter((date, index) => !isWeekend(date) || index === siteAgeDays - 1)
    .slice(-workdayCount);

export const workdaysOf = (
  resources: Resources,
  {site, users}: Crew,
  dice: Dice,
): Workday[] =>
  datesWorked(site.createdAt).map((midnight, number) => {
    let clock = addMinutes(setHours(midnight, 7), dice.between(0, 25));
    return {
      number,
      date: dayAtSite(site.timeZone, clock),
      nextJob: (role, minutesLater = 20) => {
        const time = addMinutes(clock, minutesLater);
        clock = time;
        return {...resources, site, user: users[role], now: () => time};
      },
    };
  });
