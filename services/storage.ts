import type { Tokens } from '../shared/contract';

// For native/, which may not import shared/.
export type { Tokens };

export interface KeyValueStorage {
  get(key: string): string | null;
  /** Writes the whole value or, as on a full disk, throws and leaves the old one. */
  set(key: string, value: string): void;
  remove(key: string): void;
  /** Unlike `remove`, this leaves no trace of the values in the phone's file. */
  clear(): void;
}

export interface TokenVault {
  /** Null when nobody is signed in. Rejects while the keychain is locked. */
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}
