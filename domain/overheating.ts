import type {Instant} from './fields';
import type {Position, Reading} from './log';

/** Raised once for a reading set, by its hottest position. */
export type Warning = {
  id: string;
  windrowId: string;
  windrowName: string;
  placeName: string;
  /** The id of the reading set. */
  readingId: string;
  position: Position;
  tempC: number;
  /** The site's threshold when it was raised. */
  thresholdC: number;
  takenAt: Instant;
  createdAt: Instant;
  /** A user's id. */
  acknowledgedBy: string | null;
};

export const hottestOf = <Item extends Reading>(
  readings: Item[],
): Item | undefined => [...readings].sort((a, b) => b.tempC - a.tempC)[0];

/** The set's hottest reading, if it is above the threshold and not just at it. */
export const overheatedReading = (
  readings: Reading[],
  thresholdC: number,
): Reading | undefined =>
  hottestOf(readings.filter(reading => reading.tempC > thresholdC));
