import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import type {Day} from '../../domain/fields';
import {today} from '../utils/phoneTime';

const watchClock = (check: () => void) => {
  const timer = setInterval(check, 60_000);
  const subscription = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
};

/** For a screen that stays open overnight. */
export const useToday = (): Day => useSyncExternalStore(watchClock, today);
