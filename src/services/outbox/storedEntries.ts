import AsyncStorage from '@react-native-async-storage/async-storage';
import type {LogContent} from '../../../domain/log';
import {keysUnder, readStored} from '../storage';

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

/** Reads each by itself, so that a damaged entry hides no other. */
const readEach = async (keys: string[]) => {
  const values = await Promise.all(
    keys.map(key => readStored<UnsentEntry>(key).catch(() => null)),
  );
  const readable = values.filter(value => value !== null);
  return {readable, isWhole: readable.length === keys.length};
};

/** One owner's entries in the phone's storage, each under a key of its own. */
export const storedEntriesOf = (owner: string) => {
  const prefix = `outbox/1/${owner}/`;
  return {
    readAll: async () => readEach(await keysUnder(prefix)),
    write: (entries: UnsentEntry[]) =>
      AsyncStorage.setMany(
        Object.fromEntries(
          entries.map(entry => [
            prefix + entry.content.id,
            JSON.stringify(entry),
          ]),
        ),
      ),
    remove: (ids: string[]) =>
      AsyncStorage.removeMany(ids.map(id => prefix + id)),
  };
};
