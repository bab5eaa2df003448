import {useCallback, useEffect, useState, useSyncExternalStore} from 'react';
import {createStore} from '../../../utils/store';

export type GuardedButton = {disabled: boolean; onPress: () => void};

export type TapGuard = (action: () => unknown) => GuardedButton;

/** Longer than a double tap, and shorter than it takes to move a probe. */
const restMs = 700;

/**
 * Lets a group of buttons rest as the screen opens and after any of them is
 * tapped. A glove often taps twice, and by the second tap the same spot stands
 * for the next position or windrow.
 */
export const useTapGuard = (): TapGuard => {
  // A store and not state: the second tap may come before the next render.
  const [resting] = useState(() => createStore(true));
  const disabled = useSyncExternalStore(resting.subscribe, resting.getSnapshot);

  const wakeAfterRest = useCallback(() => {
    setTimeout(() => resting.set(false), restMs);
  }, [resting]);

  useEffect(wakeAfterRest, [wakeAfterRest]);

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
        wakeAfterRest();
      }
    },
  });
};
