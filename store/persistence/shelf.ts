import type { KeyValueStorage } from '../../services/storage';

export class DiskFullError extends Error {}

export const UNREADABLE = Symbol('unreadable');

/** JSON values under one prefix of the phone's storage. */
export class Shelf {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix = '',
  ) {}

  /** What was written is not validated again: that would take most of start-up. */
  read<Value>(key: string): Value | null | typeof UNREADABLE {
    const text = this.storage.get(this.prefix + key);
    try {
      return text === null ? null : (JSON.parse(text) as Value);
    } catch {
      return UNREADABLE;
    }
  }

  readOr<Value>(key: string, fallback: Value): Value {
    const value = this.read<Value>(key);
    return value === null || value === UNREADABLE ? fallback : value;
  }

  write(key: string, value: unknown): void {
    const text = JSON.stringify(value);
    try {
      this.storage.set(this.prefix + key, text);
    } catch (cause) {
      throw new DiskFullError('The phone could not save', { cause });
    }
  }

  remove(key: string): void {
    this.storage.remove(this.prefix + key);
  }
}
