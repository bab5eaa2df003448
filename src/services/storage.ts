import AsyncStorage from '@react-native-async-storage/async-storage';

// JSON in the phone's storage. A failed read rejects: it never passes for "nothing stored".

export const readStored = async <Value>(key: string): Promise<Value | null> =>
  JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');

export const writeStored = (key: string, value: unknown): Promise<void> =>
  AsyncStorage.setItem(key, JSON.stringify(value));

export const keysUnder = async (prefix: string): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix));

// Older Android versions take at most 999 keys in one query.
const keysPerRead = 500;

export const readUnder = async <Value>(prefix: string) => {
  const keys = await keysUnder(prefix);
  const stored: {key: string; value: Value}[] = [];
  for (let start = 0; start < keys.length; start += keysPerRead) {
    const texts = await AsyncStorage.getMany(
      keys.slice(start, start + keysPerRead),
    );
    for (const [key, text] of Object.entries(texts)) {
      if (text) {
        stored.push({key, value: JSON.parse(text)});
      }
    }
  }
  return stored;
};
