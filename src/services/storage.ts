import AsyncStorage from '@react-native-async-storage/async-storage';
import {inBatches} from '../utils/inBatches';

// JSON in the phone's storage. A failed read rejects: it never passes for "nothing stored".

export const readStored = async <Value>(key: string): Promise<Value | null> =>
  JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');

export const writeStored = (key: string, value: unknown): Promise<void> =>
  AsyncStorage.setItem(key, JSON.stringify(value));

export const keysUnder = async (prefix: string): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix));

// Up to Android 11, one query takes at most 999 keys.
const keysPerQuery = 500;

export const readUnder = async <Value>(prefix: string) => {
  const stored: {key: string; value: Value}[] = [];
  for (const batch of inBatches(await keysUnder(prefix), keysPerQuery)) {
    const texts = await AsyncStorage.getMany(batch);
    for (const [key, text] of Object.entries(texts)) {
      if (text) {
        stored.push({key, value: JSON.parse(text)});
      }
    }
  }
  return stored;
};

export const removeStored = async (keys: string[]) => {
  for (const batch of inBatches(keys, keysPerQuery)) {
    await AsyncStorage.removeMany(batch);
  }
};
