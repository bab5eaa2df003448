import {tz} from '@date-fns/tz';
import {addDays} from 'date-fns/addDays';
import {parseISO} from 'date-fns/parseISO';
import {daysBetween} from '../../../../domain/days';
import type {Day} from '../../../../domain/fields';
import {atSite} from '../../siteTime';

export type Axis = {
  min: number;
  max: number;
  ticks: {value: number; label: string}[];
};

const maxDayTicks = 8;

const steps = (from: number, to: number, step: number) =>
  Array.from(
    {length: Math.floor((to - from) / step) + 1},
    (_, index) => from + index * step,
  );

/** From 0 at the start of the axis to 1 at its end. */
export const shareOf = ({min, max}: Axis, value: number): number =>
  (value - min) / (max - min);

/** In milliseconds, from the start of the first day at the site to the end of the last. */
export const timeAxis = (first: Day, last: Day, timeZone: string): Axis => {
  const start = parseISO(first, {in: tz(timeZone)});
  const days = daysBetween(first, last) + 1;
  const leastStep = Math.ceil(days / maxDayTicks);
  const step = leastStep > 3 ? Math.ceil(leastStep / 7) * 7 : leastStep;
  return {
    min: start.getTime(),
    max: addDays(start, days).getTime(),
    ticks: steps(0, days - 1, step)
      .map(day => addDays(start, day))
      .map(midnight => ({
        value: midnight.getTime(),
        label: atSite(timeZone, midnight, 'd MMM'),
      })),
  };
};

/** In whole tens, with room beyond the coldest and the hottest value. */
export const temperatureAxis = (tempsC: number[]): Axis => {
  const min = Math.floor((Math.min(...tempsC) - 1) / 10) * 10;
  const max = Math.ceil((Math.max(...tempsC) + 1) / 10) * 10;
  const ticks = steps(min, max, 10).map(value => ({
    value,
    label: `${value} °C`,
  }));
  return {min, max, ticks};
};
