import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

// The library has one switch, and a screen opens before the last one closes.
const holds = new Set<symbol>();

export const keepAwake = () => {
  const hold = Symbol();
  holds.add(hold);
  activateKeepAwake();

  return () => {
    holds.delete(hold);
    if (holds.size === 0) {
      deactivateKeepAwake();
    }
  };
};
