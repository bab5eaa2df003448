import AsyncStorage from '@react-native-async-storage/async-storage';
import {NativeModules} from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

// The library's own JavaScript runs, on this stand-in for its native side.
const entries = new Map();
const keychain = {
  setGenericPasswordForOptions: async (options, username, password) =>
    entries.set(options.service, {...options, username, password}),
  getGenericPasswordForOptions: jest.fn(
    async ({service}) => entries.get(service) ?? false,
  ),
  resetGenericPasswordForOptions: async ({service}) => entries.delete(service),
};
NativeModules.RNKeychainManager = keychain;

const {tokenVault} = require('../../src/services/device/tokenVault');

beforeEach(() => tokenVault.write('secret'));

test('gives back the token that was written', async () => {
  expect(await tokenVault.read()).toBe('secret');
});

test('has no token once it is cleared', async () => {
  await tokenVault.clear();

  expect(await tokenVault.read()).toBeNull();
});

test('ties the token to this device', () => {
  const [entry] = entries.values();

  expect(entry.accessible).toMatch(/ThisDeviceOnly$/);
});

test('keeps the token out of plain storage', async () => {
  const stored = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(stored)).not.toContain('secret');
});

test('ignores a token that outlived a reinstall', async () => {
  await AsyncStorage.clear();

  expect(await tokenVault.read()).toBeNull();
});

test('has no token when the entry can no longer be decrypted', async () => {
  keychain.getGenericPasswordForOptions.mockRejectedValueOnce(
    new Error('E_CRYPTO_FAILED'),
  );

  expect(await tokenVault.read()).toBeNull();
});
