import {createFramer, type Framer} from './framer';
import {parseRecord, type ProbeValues} from './parseRecord';
import {createStore} from '../../utils/store';

/** Only `live` has values, so old ones cannot be kept by mistake. */
export type ProbeSample =
  | {kind: 'waiting'}
  | {kind: 'live'; values: ProbeValues}
  | {kind: 'incomplete'}
  | {kind: 'stale'};

export const liveValuesOf = (sample: ProbeSample): ProbeValues | undefined =>
  sample.kind === 'live' ? sample.values : undefined;

export const staleAfterMs = 10_000;

const waiting: ProbeSample = {kind: 'waiting'};
const incomplete: ProbeSample = {kind: 'incomplete'};
const stale: ProbeSample = {kind: 'stale'};

/** Turns the packets of one connection after another into the latest sample. */
export const createSampler = () => {
  const sample = createStore<ProbeSample>(waiting);
  let framer: Framer | null = null;
  let staleTimer: ReturnType<typeof setTimeout> | undefined;

  const publish = (next: ProbeSample) => {
    clearTimeout(staleTimer);
    if (next.kind === 'live') {
      staleTimer = setTimeout(() => sample.set(stale), staleAfterMs);
    }
    sample.set(next);
  };

  return {
    sample,
    /** `onListening` is called, at least once, when records can be heard. */
    open: (onListening: () => void) => {
      framer = createFramer({
        onInStep: onListening,
        onRecord: record => {
          const values = parseRecord(record);
          publish(values ? {kind: 'live', values} : incomplete);
        },
        onOverflow: () => {
          onListening();
          publish(incomplete);
        },
      });
    },
    push: (packet: Uint8Array) => framer?.push(packet),
    discard: () => {
      framer?.discardBegun();
      publish(waiting);
    },
    close: () => {
      framer?.close();
      framer = null;
      publish(waiting);
    },
  };
};
