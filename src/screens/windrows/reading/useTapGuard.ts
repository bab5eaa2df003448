import {useRef} from 'react';

/** Makes a button's `onPress` of an action. */
export type TapGuard = (action: () => unknown) => () => void;

/** Longer than a double tap, and shorter than it takes to move a probe. */
export const restMs = 700;

/**
 * Makes a group of buttons ignore taps just after the screen opens and just
 * after any of them has acted. A glove often taps twice, and by the second tap
 * the same spot stands for the next position or windrow.
 */
export const useTapGuard = (): TapGuard => {
  const isActing = useRef(false);
  const restingSince = useRef(Date.now());

  return action => async () => {
    // The distance either way, since the phone's clock can be set back.
    const isResting = Math.abs(Date.now() - restingSince.current) < restMs;
    if (isActing.current || isResting) {
      return;
    }
    isActing.current = true;
    try {
      await action();
    } finally {
      isActing.current = false;
      restingSince.current = Date.now();
    }
  };
};
