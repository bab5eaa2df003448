import {useState, useSyncExternalStore} from 'react';
import {createStore} from '../../../utils/store';

export type GuardedButton = {disabled: boolean; onPress: () => void};

export type TapGuard = (action: () => unknown) => GuardedButton;

/** Longer than a double tap, and shorter than it takes to move a probe. */
const restMs = 700;

/**
 * Lets a group of buttons rest after any of them is tapped. A glove often taps
 * twice, and by the second tap the same button stands for the next position or
 * windrow.
 */
export const useTapGuard = (): TapGuard => {
  // A store and not state: the second tap may come before the next render.
  const [resting] = useState(() => createStore(false));
  const disabled = useSyncExternalStore(resting.subscribe, resting.getSnapshot);

  return action => ({
    disabled,
    onPress: async () => {
      if (resting.getSnapshot()) {
        return;
      }
      resting.set(true);
      try {
        await action();
      } finally {
        setTimeout(() => resting.set(false), restMs);
      }
    },
  });
};
