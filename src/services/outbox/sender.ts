import type {LogEntry} from '../../../domain/log';
import {inBatches} from '../../utils/inBatches';
import {messageOf} from '../../utils/messageOf';
import {createStore} from '../../utils/store';
import {Refused} from '../backend/failures';
import {answerFor, type Send} from './answerFor';
import type {Queue} from './queue';
import type {UnsentEntry} from './storedEntries';

type SenderState = {
  isBusy: boolean;
  /** Stands until a later try gets through, so that its message does not blink. */
  pauseReason: string | null;
};

export type SenderOptions = {
  send: Send;
  /** Called just before these leave the outbox. */
  onSent: (entries: LogEntry[]) => void;
  /** Called when sending stops, if the server answered for anything. */
  onSendingEnded: () => void;
};

export const retryAfterMs = 10_000;

// Each update of the list makes the screens go through every entry that is
// left. With an update for each entry, a long queue would take quadratic time.
const maxUpdatesPerPass = 10;

const batchesOf = (entries: UnsentEntry[]) =>
  inBatches(entries, Math.ceil(entries.length / maxUpdatesPerPass));

/** Sends a queue's pending entries: one at a time, oldest first. */
export const createSender = (
  queue: Queue,
  {send, onSent, onSendingEnded}: SenderOptions,
) => {
  const state = createStore<SenderState>({isBusy: false, pauseReason: null});
  let isOpen = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let hasAnswers = false;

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
        const answer = await answerFor(entry, send);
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

  const stop = (pauseReason: string | null) => {
    state.set({isBusy: false, pauseReason});
    const isDone =
      pauseReason === null && queue.condition.getSnapshot() === 'sound';
    if (isOpen && !isDone) {
      retryTimer = setTimeout(sendNow, retryAfterMs);
    }
    if (hasAnswers) {
      hasAnswers = false;
      onSendingEnded();
    }
  };

  const sendNow = async () => {
    const {isBusy, pauseReason} = state.getSnapshot();
    if (!isOpen || isBusy) {
      return;
    }
    clearTimeout(retryTimer);
    state.set({isBusy: true, pauseReason});
    try {
      await queue.load();
      while (isOpen && queue.pending().length > 0) {
        for (const batch of batchesOf(queue.pending())) {
          await sendBatch(batch);
          state.set({isBusy: true, pauseReason: null});
        }
      }
      stop(null);
    } catch (error) {
      stop(messageOf(error));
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
