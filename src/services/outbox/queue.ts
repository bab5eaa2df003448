import {createStore} from '../../utils/store';
import {
  type NewEntry,
  storedEntriesOf,
  type UnsentEntry,
} from './storedEntries';

const explainFailedWrite = () => {
  throw new Error(
    'This could not be stored on the phone. Free some space and try again',
  );
};

/** One owner's unsent entries, oldest first. A change shows only once it is stored. */
export const createQueue = (owner: string) => {
  const stored = storedEntriesOf(owner);
  const entries = createStore<UnsentEntry[]>([]);
  let loading: Promise<boolean> | undefined;
  let lastOrder = 0;

  const allBut = (ids: string[]) => {
    const unwanted = new Set(ids);
    return entries
      .getSnapshot()
      .filter(({content}) => !unwanted.has(content.id));
  };

  const show = (changed: UnsentEntry[]) => {
    const others = allBut(changed.map(({content}) => content.id));
    entries.set([...others, ...changed].sort((a, b) => a.order - b.order));
  };

  const write = async (changed: UnsentEntry[]) => {
    await stored.write(changed).catch(explainFailedWrite);
    show(changed);
  };

  const read = async () => {
    const {readable, isWhole} = await stored.readAll();
    show(readable);
    return isWhole;
  };

  // The clock can be set back, and the list lacks what is unreadable or still being written.
  const nextOrder = () => {
    const lastListed = entries.getSnapshot().at(-1)?.order ?? 0;
    lastOrder = Math.max(Date.now(), lastListed, lastOrder) + 1;
    return lastOrder;
  };

  return {
    entries,
    write,
    /** Lists what can be read from storage, and resolves to whether that was all. */
    load: () => {
      loading = read();
      return loading;
    },
    /** Puts entries behind all the others, also those that are still being read. */
    append: async (added: NewEntry[]) => {
      await Promise.allSettled([loading]);
      await write(
        added.map(entry => ({...entry, order: nextOrder(), failure: null})),
      );
    },
    remove: async (ids: string[]) => {
      await stored.remove(ids).catch(explainFailedWrite);
      entries.set(allBut(ids));
    },
  };
};

export type Queue = ReturnType<typeof createQueue>;
