import type {LogContent, LogEntry} from '../../../domain/log';
import {NoAnswer, Refused} from '../backend/failures';
import type {UnsentEntry} from './storedEntries';

export type Send = (
  windrowId: string,
  content: LogContent,
) => Promise<LogEntry>;

/** The entry as the server saved it, or its final refusal. Throws if the entry has to stay pending. */
export const answerFor = async (
  {windrowId, content}: UnsentEntry,
  send: Send,
): Promise<LogEntry | Refused> => {
  try {
    const saved = await send(windrowId, content);
    if (saved.id !== content.id) {
      throw new NoAnswer();
    }
    return saved;
  } catch (error) {
    if (error instanceof Refused && error.isFinal) {
      return error;
    }
    throw error;
  }
};
