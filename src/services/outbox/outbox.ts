import type {LogContent, LogEntry} from '../../../domain/log';
import {messageOf} from '../../utils/messageOf';
import {createStore} from '../../utils/store';
import {NoAnswer, Refused} from '../backend/failures';
import {
  type NewEntry,
  oldestFirst,
  storedEntriesOf,
  type UnsentEntry,
} from './storedEntries';

export type SenderState =
  | {status: 'idle' | 'sending'}
  | {status: 'paused' | 'unreadable'; reason: string};

type OutboxOptions = {
  owner: string;
  send: (windrowId: string, content: LogContent) => Promise<LogEntry>;
  onSent: (entry: LogEntry) => void;
  /** Called when sending stops, if anything was sent. */
  onSendingEnded: () => void;
};

export const retryAfterMs = 10_000;

/** Stores each entry first and then sends it: one at a time, oldest first, until the server has answered for it. */
export const createOutbox = ({
  owner,
  send,
  onSent,
  onSendingEnded,
}: OutboxOptions) => {
  const stored = storedEntriesOf(owner);
  const entries = createStore<UnsentEntry[]>([]);
  const sender = createStore<SenderState>({status: 'idle'});
  let isRead = false;
  let isOpen = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const allBut = (ids: string[]) =>
    entries.getSnapshot().filter(entry => !ids.includes(entry.content.id));

  const show = (changed: UnsentEntry[]) => {
    const others = allBut(changed.map(entry => entry.content.id));
    entries.set(oldestFirst([...others, ...changed]));
  };

  const write = async (changed: UnsentEntry[]) => {
    await stored.write(changed).catch(() => {
      throw new Error(
        'This could not be stored on the phone. Free some space and try again',
      );
    });
    show(changed);
  };

  const remove = async (id: string) => {
    await stored.remove(id);
    entries.set(allBut([id]));
  };

  const nextPending = () =>
    isOpen ? entries.getSnapshot().find(entry => !entry.failure) : undefined;

  /** Settles an entry as sent or as failed. Throws if it has to stay pending. */
  const settle = async (entry: UnsentEntry) => {
    try {
      const saved = await send(entry.windrowId, entry.content);
      if (saved?.id !== entry.content.id) {
        throw new NoAnswer();
      }
      onSent(saved);
      await remove(saved.id);
    } catch (error) {
      if (!(error instanceof Refused && error.isFinal)) {
        throw error;
      }
      await write([{...entry, failure: error.message}]);
    }
  };

  const sendNow = async () => {
    if (!isOpen || sender.getSnapshot().status === 'sending') {
      return;
    }
    clearTimeout(retryTimer);
    sender.set({status: 'sending'});
    let hasSettledAny = false;
    try {
      if (!isRead) {
        show(await stored.readAll());
        isRead = true;
      }
      for (let entry = nextPending(); entry; entry = nextPending()) {
        await settle(entry);
        hasSettledAny = true;
      }
      sender.set({status: 'idle'});
    } catch (error) {
      sender.set({
        status: isRead ? 'paused' : 'unreadable',
        reason: messageOf(error),
      });
      retryTimer = isOpen ? setTimeout(sendNow, retryAfterMs) : undefined;
    }
    if (hasSettledAny) {
      onSendingEnded();
    }
  };

  return {
    entries,
    sender,
    sendNow,
    open: () => {
      isOpen = true;
      return sendNow();
    },
    close: () => {
      isOpen = false;
      clearTimeout(retryTimer);
    },
    /** Resolves once all of them are stored, and rejects if none could be. */
    add: async (added: NewEntry[]) => {
      // The clock alone could be set back, and the list alone is empty until it is read.
      const last = Math.max(
        Date.now(),
        entries.getSnapshot().at(-1)?.order ?? 0,
      );
      await write(
        added.map((entry, index) => ({
          ...entry,
          order: last + 1 + index,
          failure: null,
        })),
      );
      void sendNow();
    },
    /** Makes a failed entry pending again, as it was or with edited content under the same id. */
    retry: async (entry: UnsentEntry, content = entry.content) => {
      await write([
        {...entry, content: {...content, id: entry.content.id}, failure: null},
      ]);
      void sendNow();
    },
    discard: (entry: UnsentEntry) => remove(entry.content.id),
  };
};

export type Outbox = ReturnType<typeof createOutbox>;
