import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {TokenVault} from '../../types/device';

const service = 'app.turnwell.session';

// iOS keeps the keychain when the app is deleted, but not the app's storage.
// A token without this mark was therefore left by an earlier install.
const installMark = 'tokenVault.written';

export const tokenVault: TokenVault = {
  read: async () => {
    try {
      if ((await AsyncStorage.getItem(installMark)) === null) {
        return null;
      }
      const entry = await getGenericPassword({service});
      return entry ? entry.password : null;
    } catch {
      // After a restore, Android has the entry but not the key that opens it.
      return null;
    }
  },

  write: async token => {
    await setGenericPassword('token', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    await AsyncStorage.setItem(installMark, 'yes');
  },

  clear: async () => {
    await resetGenericPassword({service});
  },
};
