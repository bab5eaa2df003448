import type {LogContent, LogEntry} from '../../../domain/log';
import {messageOf} from '../../utils/messageOf';
import {createStore} from '../../utils/store';
import {NoAnswer, Refused} from '../backend/failures';
import type {Queue} from './queue';
import type {UnsentEntry} from './storedEntries';

type Standing =
  | {status: 'idle' | 'sending' | 'unreadable'}
  | {status: 'paused'; reason: string};

/** A problem stands until a later try gets through, so that its message does not blink. */
export type SenderState = Standing & {isBusy: boolean};

export type SenderOptions = {
  send: (windrowId: string, content: LogContent) => Promise<LogEntry>;
  /** Called just before these leave the outbox. */
  onSent: (entries: LogEntry[]) => void;
  /** Called when sending stops, if the server answered for anything. */
  onSendingEnded: () => void;
};

const sending: SenderState = {status: 'sending', isBusy: true};

export const retryAfterMs = 10_000;

// Each update of the list makes the screens go through every entry that is
// left. With an update for each entry, a long queue would take quadratic time.
const maxUpdatesPerPass = 10;

const inBatches = (entries: UnsentEntry[]): UnsentEntry[][] => {
  const size = Math.ceil(entries.length / maxUpdatesPerPass);
  const batches = [];
  for (let start = 0; start < entries.length; start += size) {
    batches.push(entries.slice(start, start + size));
  }
  return batches;
};

/** Sends a queue's pending entries: one at a time, oldest first. */
export const createSender = (
  queue: Queue,
  {send, onSent, onSendingEnded}: SenderOptions,
) => {
  const state = createStore<SenderState>({status: 'idle', isBusy: false});
  let isOpen = false;
  let isAllRead = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let hasAnswers = false;

  const pending = () =>
    queue.entries.getSnapshot().filter(entry => entry.failure === null);

  /** The server's answer for an entry. Throws if the entry has to stay pending. */
  const answerFor = async ({windrowId, content}: UnsentEntry) => {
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

  // If the app is closed before this, the entries go again and the server answers as before.
  const record = async (sent: LogEntry[], failed: UnsentEntry[]) => {
    if (sent.length > 0) {
      hasAnswers = true;
      onSent(sent);
      await queue.remove(sent.map(entry => entry.id));
    }
    if (failed.length > 0) {
      hasAnswers = true;
      await queue.write(failed);
    }
  };

  const sendBatch = async (batch: UnsentEntry[]) => {
    const sent: LogEntry[] = [];
    const failed: UnsentEntry[] = [];
    try {
      for (const entry of batch) {
        if (!isOpen) {
          return;
        }
        const answer = await answerFor(entry);
        if (answer instanceof Refused) {
          failed.push({...entry, failure: answer.message});
        } else {
          sent.push(answer);
        }
      }
    } finally {
      await record(sent, failed);
    }
  };

  const stop = (outcome: Standing) => {
    const standing: Standing = isAllRead ? outcome : {status: 'unreadable'};
    state.set({...standing, isBusy: false});
    if (isOpen && standing.status !== 'idle') {
      retryTimer = setTimeout(sendNow, retryAfterMs);
    }
    if (hasAnswers) {
      hasAnswers = false;
      onSendingEnded();
    }
  };

  const sendNow = async () => {
    const before = state.getSnapshot();
    if (!isOpen || before.isBusy) {
      return;
    }
    clearTimeout(retryTimer);
    state.set(before.status === 'idle' ? sending : {...before, isBusy: true});
    try {
      isAllRead ||= await queue.load();
      while (isOpen && pending().length > 0) {
        for (const batch of inBatches(pending())) {
          await sendBatch(batch);
          state.set(sending);
        }
      }
      stop({status: 'idle'});
    } catch (error) {
      stop({status: 'paused', reason: messageOf(error)});
    }
  };

  return {
    state,
    sendNow,
    open: () => {
      isOpen = true;
      return sendNow();
    },
    close: () => {
      isOpen = false;
      clearTimeout(retryTimer);
    },
  };
};
