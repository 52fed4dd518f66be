import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Tokens, TokenVault } from '../services/storage';

const service = 'com.crumbcoat.tokens';

export const keychain: TokenVault = {
  async read() {
    const entry = await getGenericPassword({ service });
    return entry ? (JSON.parse(entry.password) as Tokens) : null;
  },
  async write(tokens) {
    const saved = await setGenericPassword('baker', JSON.stringify(tokens), {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) throw new Error('The keychain refused the sign-in.');
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
