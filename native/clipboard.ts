import { getStringAsync, setStringAsync } from 'expo-clipboard';
import type { Clipboard } from '../services/device';

export const clipboard: Clipboard = {
  read: () => getStringAsync(),
  async write(text) {
    await setStringAsync(text);
  },
};
