import {createQueue} from './queue';
import {createSender, type SenderOptions} from './sender';
import type {NewEntry, UnsentEntry} from './storedEntries';

/** Stores each entry first and then sends it, until the server has answered for it. */
export const createOutbox = ({
  owner,
  ...options
}: SenderOptions & {owner: string}) => {
  const queue = createQueue(owner);
  const {state, sendNow, open, close} = createSender(queue, options);

  return {
    entries: queue.entries,
    condition: queue.condition,
    sender: state,
    sendNow,
    open,
    close,
    /** Resolves once all of them are stored, and rejects if they could not be. */
    add: async (added: NewEntry[]) => {
      await queue.append(added);
      void sendNow();
    },
    /** Makes a failed entry pending again, as it was or with edited content under the same id. */
    retry: async (entry: UnsentEntry, content = entry.content) => {
      await queue.write([
        {...entry, content: {...content, id: entry.content.id}, failure: null},
      ]);
      void sendNow();
    },
    discard: (entry: UnsentEntry) => queue.remove([entry.content.id]),
    discardDamaged: queue.discardDamaged,
  };
};

export type Outbox = ReturnType<typeof createOutbox>;
