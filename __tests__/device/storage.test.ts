import AsyncStorage from '@react-native-async-storage/async-storage';
import {keysUnder, readUnder, removeStored} from '../../src/services/storage';

const keys = Array.from({length: 1200}, (_, index) => `many/${index}`);

const limitAsOnAndroid11 = method => {
  const unlimited = AsyncStorage[method];
  AsyncStorage[method] = batch =>
    batch.length > 999
      ? Promise.reject(new Error('too many SQL variables'))
      : unlimited(batch);
};

beforeAll(() => ['getMany', 'removeMany'].forEach(limitAsOnAndroid11));

beforeEach(() =>
  AsyncStorage.setMany(Object.fromEntries(keys.map(key => [key, '1']))),
);

describe('more keys than one query takes', () => {
  it('are all read', async () => {
    expect(await readUnder('many/')).toHaveLength(keys.length);
  });

  it('are all removed', async () => {
    await removeStored(keys);
    expect(await keysUnder('many/')).toEqual([]);
  });
});
