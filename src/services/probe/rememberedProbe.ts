import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import type {NearbyDevice} from './probeSource';

const storageKey = 'probe';

const storedProbe = z.object({id: z.string(), name: z.string()});

/** What cannot be read counts as no probe: the user picks it again. */
export const recallProbe = async (): Promise<NearbyDevice | null> => {
  try {
    const stored = await AsyncStorage.getItem(storageKey);
    return stored === null ? null : storedProbe.parse(JSON.parse(stored));
  } catch {
    return null;
  }
};

export const rememberProbe = (probe: NearbyDevice): Promise<void> =>
  AsyncStorage.setItem(storageKey, JSON.stringify(probe));

export const forgetProbe = (): Promise<void> =>
  AsyncStorage.removeItem(storageKey);
