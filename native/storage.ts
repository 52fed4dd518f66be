import type { MMKVInstance } from 'react-native-mmkv-storage';
import type { KeyValueStorage } from '../services/storage';

type Mmkv = Pick<MMKVInstance, 'getString' | 'setString' | 'removeItem' | 'clearStore'>;

export function createStorage(mmkv: Mmkv): KeyValueStorage {
  function get(key: string): string | null {
    const value = mmkv.getString(key);
    // A missing key is null. Undefined must not be mistaken for an empty store.
    if (value === undefined) throw new Error("The phone's storage could not be opened.");
    return value;
  }

  // The library reports success even on a full disk, so only reading back can tell.
  function confirm(key: string, expected: string | null): void {
    if (get(key) !== expected) throw new Error("The phone's storage refused the change.");
  }

  return {
    get,
    set(key, value) {
      mmkv.setString(key, value);
      confirm(key, value);
    },
    remove(key) {
      mmkv.removeItem(key);
      confirm(key, null);
    },
    clear() {
      if (!mmkv.clearStore()) throw new Error("The phone's storage could not be emptied.");
    },
  };
}
