import type {LogContent, LogEntry} from '../../domain/log';
import type {UnsentEntry} from '../services/outbox/storedEntries';
import {newestFirst} from './windrowState';

export type TimelineEntry =
  | (LogEntry & {status: 'sent'})
  | (LogContent & {status: 'pending'})
  | (LogContent & {status: 'failed'; failure: string});

const fromLog = (entry: LogEntry): TimelineEntry => ({
  ...entry,
  status: 'sent',
});

const fromOutbox = ({content, failure}: UnsentEntry): TimelineEntry =>
  failure
    ? {...content, status: 'failed', failure}
    : {...content, status: 'pending'};

/** A windrow's entries, each once and newest first. One that the server has counts as sent. */
export const timelineOf = (
  log: LogEntry[],
  unsent: UnsentEntry[],
): TimelineEntry[] => {
  const entries = [...unsent.map(fromOutbox), ...log.map(fromLog)];
  const lastById = new Map(entries.map(entry => [entry.id, entry]));
  return newestFirst([...lastById.values()]);
};

/** Neither struck out nor turned down by the server. */
export const isCounted = (entry: TimelineEntry): boolean =>
  entry.status === 'sent' ? entry.struck === null : entry.status === 'pending';
