import AsyncStorage from '@react-native-async-storage/async-storage';
import type {LogContent} from '../../../domain/log';
import {readUnder} from '../storage';

export type NewEntry = {
  windrowId: string;
  /** Names the windrow on the outbox screen, even after it is closed. */
  windrowLabel: string;
  content: LogContent;
};

/** This shape is stored on phones, so every later release must read it. */
export type UnsentEntry = NewEntry & {
  /** Rises with each entry added. */
  order: number;
  /** Why the server turned it down. Null while it is pending. */
  failure: string | null;
};

export const oldestFirst = (entries: UnsentEntry[]): UnsentEntry[] =>
  [...entries].sort((a, b) => a.order - b.order);

/** One owner's entries in the phone's storage, each under a key of its own. */
export const storedEntriesOf = (owner: string) => {
  const prefix = `outbox/1/${owner}/`;
  return {
    readAll: async () =>
      (await readUnder<UnsentEntry>(prefix)).map(({value}) => value),
    write: (entries: UnsentEntry[]) =>
      AsyncStorage.setMany(
        Object.fromEntries(
          entries.map(entry => [
            prefix + entry.content.id,
            JSON.stringify(entry),
          ]),
        ),
      ),
    remove: (id: string) => AsyncStorage.removeItem(prefix + id),
  };
};
