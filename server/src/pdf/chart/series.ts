import {daysBetween} from '../../../../domain/days';
import type {Day} from '../../../../domain/fields';
import {maxDaysWithoutReading} from '../../../../domain/hygiene';
import type {LogEntry, Position} from '../../../../domain/log';
import {dayAtSite} from '../../siteTime';

export type Sample = {
  position: Position;
  time: number;
  day: Day;
  tempC: number;
};

/** Every temperature that is not struck out, in the log's order. */
export const samplesOf = (log: LogEntry[], timeZone: string): Sample[] =>
  log.flatMap(entry => {
    if (entry.kind !== 'reading' || entry.struck) {
      return [];
    }
    const time = Date.parse(entry.takenAt);
    const day = dayAtSite(timeZone, entry.takenAt);
    return entry.readings.map(({position, tempC}) => ({
      position,
      time,
      day,
      tempC,
    }));
  });

/** No line bridges a gap long enough to end a hygiene run: it would show heat that nobody measured. */
export const unbrokenStretches = (samples: Sample[]): Sample[][] => {
  const stretches: Sample[][] = [];
  for (const sample of samples) {
    const stretch = stretches.at(-1) ?? [];
    const last = stretch.at(-1);
    if (
      last &&
      daysBetween(last.day, sample.day) - 1 <= maxDaysWithoutReading
    ) {
      stretch.push(sample);
    } else {
      stretches.push([sample]);
    }
  }
  return stretches;
};
