import {endOfDay} from 'date-fns/endOfDay';
import {parseISO} from 'date-fns/parseISO';
import {subDays} from 'date-fns/subDays';
import type {Day} from '../../../../domain/fields';
import {
  type Measure,
  type Position,
  positions,
  type Reading,
} from '../../../../domain/log';
import type {Windrow} from '../../../../domain/windrows';
import {isCounted, type TimelineEntry} from '../../../utils/timeline';

export const ranges = ['recent', 'all'] as const;

export type Range = (typeof ranges)[number];

const recentDays = 14;

export const rangeLabels: Record<Range, string> = {
  recent: `${recentDays} days`,
  all: 'All',
};

/** Times here are milliseconds since 1970, which is what a time axis takes. */
export type Period = {start: number; end: number};

export type TimedReading = Reading & {time: number};

export type Line = {
  position: Position;
  points: [time: number, value: number][];
};

/** The last day of a closed windrow is the one on which it was closed. */
export const periodOf = (
  range: Range,
  {builtAt, closedAt}: Pick<Windrow, 'builtAt' | 'closedAt'>,
  today: Day,
): Period => {
  const lastDay = parseISO(closedAt ?? today);
  const built = parseISO(builtAt).getTime();
  const recently = subDays(lastDay, recentDays - 1).getTime();
  return {
    start: range === 'all' ? built : Math.max(built, recently),
    end: endOfDay(lastDay).getTime(),
  };
};

/** The readings that count, from this time on, oldest first. */
export const readingsSince = (
  since: number,
  timeline: TimelineEntry[],
): TimedReading[] =>
  timeline
    .filter(isCounted)
    .filter(entry => entry.kind === 'reading')
    .flatMap(({takenAt, readings}) =>
      readings.map(reading => ({...reading, time: Date.parse(takenAt)})),
    )
    .filter(({time}) => time >= since)
    .reverse();

/** A line for each position at which this was measured. */
export const linesOf = (readings: TimedReading[], measure: Measure): Line[] =>
  positions
    .map(position => ({
      position,
      points: readings
        .filter(reading => reading.position === position)
        .flatMap((reading): Line['points'] => {
          const value = reading[measure];
          return value === null ? [] : [[reading.time, value]];
        }),
    }))
    .filter(({points}) => points.length > 0);
