import {createStore} from '../../utils/store';
import {
  type NewEntry,
  storedEntriesOf,
  type UnsentEntry,
} from './storedEntries';

/** `damaged`: some entries cannot be read. `unreadable`: the storage itself cannot. */
type Condition = 'sound' | 'damaged' | 'unreadable';

const explainFailedWrite = () => {
  throw new Error(
    'This could not be stored on the phone. Free some space and try again',
  );
};

/** One owner's unsent entries, oldest first. A change shows only once it is stored. */
export const createQueue = (owner: string) => {
  const stored = storedEntriesOf(owner);
  const entries = createStore<UnsentEntry[]>([]);
  const condition = createStore<Condition>('sound');
  let loading: Promise<void> | undefined;
  let damagedIds: string[] = [];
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

  const remove = async (ids: string[]) => {
    await stored.remove(ids).catch(explainFailedWrite);
    entries.set(allBut(ids));
  };

  const read = async () => {
    try {
      const found = await stored.readAll();
      show(found.readable);
      damagedIds = found.damagedIds;
      condition.set(damagedIds.length > 0 ? 'damaged' : 'sound');
    } catch {
      condition.set('unreadable');
      throw new Error(
        'The outbox could not be read. Restart the phone, and do not remove the app or its data',
      );
    }
  };

  // The clock can be set back, and the list lacks what is unreadable or still being written.
  const nextOrder = () => {
    const lastListed = entries.getSnapshot().at(-1)?.order ?? 0;
    lastOrder = Math.max(Date.now(), lastListed, lastOrder) + 1;
    return lastOrder;
  };

  return {
    entries,
    condition,
    write,
    remove,
    pending: () =>
      entries.getSnapshot().filter(entry => entry.failure === null),
    /** Reads the storage once, and again for as long as some of it cannot be read. */
    load: () => {
      if (!loading || condition.getSnapshot() !== 'sound') {
        loading = read();
      }
      return loading;
    },
    /** Puts entries behind all the others, also those that are still being read. */
    append: async (added: NewEntry[]) => {
      await Promise.allSettled([loading]);
      await write(
        added.map(entry => ({...entry, order: nextOrder(), failure: null})),
      );
    },
    /** Removes only what the latest read could not make out. */
    discardDamaged: async () => {
      await remove(damagedIds);
      if (condition.getSnapshot() === 'damaged') {
        condition.set('sound');
      }
    },
  };
};

export type Queue = ReturnType<typeof createQueue>;
