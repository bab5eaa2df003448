import {Buffer} from 'buffer';
import {nextRecordStart} from './nextRecordStart';

export const quietGapMs = 300;

/**
 * A full packet is seldom a record's last, and "…O2=8" reads as well as
 * "…O2=8.1". This outlasts the five seconds in which a phone either gets the
 * next packet or reports the connection lost.
 */
export const gapAfterFullPacketMs = 6000;

export const maxRecordBytes = 512;

const fullPacketBytes = 20;
const lineEnds = ['\n', '\r', '\0'];

type FramerListener = {
  /** A record's start has been found, so the next record will be heard. */
  onInStep: () => void;
  onRecord: (record: string) => void;
  onOverflow: () => void;
};

export type Framer = {
  push: (packet: Uint8Array) => void;
  /** No record that has begun by now will be reported. */
  discardBegun: () => void;
  close: () => void;
};

/**
 * Puts one connection's packets together into records. A connection may open
 * in the middle of a record, so nothing counts before the first boundary.
 */
export const createFramer = (listener: FramerListener): Framer => {
  let pending: number[] = [];
  let discardedBytes = 0;
  let inStep = false;

  const endRecord = (length: number) => {
    const bytes = pending.splice(0, length);
    const isWanted = length > 0 && discardedBytes === 0;
    discardedBytes = Math.max(0, discardedBytes - length);
    if (!inStep) {
      inStep = true;
      listener.onInStep();
    } else if (isWanted) {
      listener.onRecord(Buffer.from(bytes).toString('utf8'));
    }
  };

  const endRecordIfAnotherBegan = () => {
    // Latin-1 has one character a byte, so a place in the text is one in `pending`.
    const text = Buffer.from(pending).toString('latin1');
    const start = nextRecordStart(text, inStep);
    if (start !== null) {
      endRecord(start);
    }
  };

  const overflow = () => {
    pending = [];
    discardedBytes = 0;
    inStep = false;
    listener.onOverflow();
  };

  const take = (byte: number) => {
    const character = String.fromCharCode(byte);
    if (lineEnds.includes(character)) {
      endRecord(pending.length);
      return;
    }
    if (character === '=') {
      endRecordIfAnotherBegan();
    }
    pending.push(byte);
    if (pending.length > maxRecordBytes) {
      overflow();
    }
  };

  const endRecordAfter = (ms: number) =>
    setTimeout(() => endRecord(pending.length), ms);

  let gapTimer = endRecordAfter(quietGapMs);

  return {
    push: packet => {
      clearTimeout(gapTimer);
      gapTimer = endRecordAfter(
        packet.length === fullPacketBytes ? gapAfterFullPacketMs : quietGapMs,
      );
      packet.forEach(take);
    },
    discardBegun: () => {
      discardedBytes = pending.length;
    },
    close: () => clearTimeout(gapTimer),
  };
};
