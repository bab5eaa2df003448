import {lastReadingsOf, type LogContent, timeOf} from '../../domain/log';
import {overheatedReading} from '../../domain/overheating';
import type {Place} from '../../domain/places';
import type {Windrow} from '../../domain/windrows';

/** A windrow without its composition, which the overview has no use for. */
export type WindrowState = Omit<Windrow, 'lines'>;

export type PlaceState = {place: Place; windrow: WindrowState | null};

export const windrowsOn = (places: PlaceState[]): WindrowState[] =>
  places.flatMap(({windrow}) => windrow ?? []);

const laterFirst = (a: string, b: string) => Date.parse(b) - Date.parse(a);

export const newestFirst = <Entry extends LogContent>(
  entries: Entry[],
): Entry[] => [...entries].sort((a, b) => laterFirst(timeOf(a), timeOf(b)));

/** The windrow as it stands with entries that the server had not yet counted. */
export const withEntries = <State extends WindrowState>(
  windrow: State,
  entries: LogContent[],
  overheatC: number,
): State => {
  const sets = newestFirst(entries.filter(entry => entry.kind === 'reading'));
  const [newest] = sets;
  if (!newest) {
    return windrow;
  }
  const knownSets = windrow.lastReadings.map(reading => ({
    takenAt: reading.takenAt,
    readings: [reading],
  }));
  const lastReadings = lastReadingsOf(
    [...knownSets, ...sets].sort((a, b) => laterFirst(a.takenAt, b.takenAt)),
  );
  if (windrow.lastMeasuredAt && windrow.lastMeasuredAt >= newest.takenAt) {
    return {...windrow, lastReadings};
  }
  const isTooHot = overheatedReading(newest.readings, overheatC) !== undefined;
  return {
    ...windrow,
    lastReadings,
    lastMeasuredAt: newest.takenAt,
    overheating: isTooHot && windrow.stage !== 'closed',
    warningId: null,
  };
};
