import type { KeyValueStorage } from '../services/storage';

/** A fact about this installation. It outlives signing out, and goes when the app is removed. */
export interface InstallFlag {
  isSet(): boolean;
  set(): void;
}

export function installFlag(storage: KeyValueStorage, name: string): InstallFlag {
  return {
    isSet: () => storage.get(name) !== null,
    set: () => storage.set(name, 'yes'),
  };
}
