import AsyncStorage from '@react-native-async-storage/async-storage';
import type {LogContent} from '../../../domain/log';
import {keysUnder, readStored, removeStored} from '../storage';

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

/** One owner's entries in the phone's storage, each under a key of its own. */
export const storedEntriesOf = (owner: string) => {
  const prefix = `outbox/1/${owner}/`;
  return {
    /** Reads each by itself, so that a damaged entry hides no other. */
    readAll: async () => {
      const keys = await keysUnder(prefix);
      const entries = await Promise.all(
        keys.map(key => readStored<UnsentEntry>(key).catch(() => null)),
      );
      return {
        readable: entries.filter(entry => entry !== null),
        damagedIds: keys
          .filter((_key, index) => entries[index] === null)
          .map(key => key.slice(prefix.length)),
      };
    },
    write: (entries: UnsentEntry[]) =>
      AsyncStorage.setMany(
        Object.fromEntries(
          entries.map(entry => [
            prefix + entry.content.id,
            JSON.stringify(entry),
          ]),
        ),
      ),
    remove: (ids: string[]) => removeStored(ids.map(id => prefix + id)),
  };
};
