import {findWasteKey, wasteKeyLabel} from '../../../domain/wasteCatalogue';

// A newer server may know a key that this app's catalogue lacks.

export const keyNumber = (key: string): string => {
  const entry = findWasteKey(key);
  return entry ? wasteKeyLabel(entry) : key;
};

export const keyName = (key: string): string => findWasteKey(key)?.name ?? key;
