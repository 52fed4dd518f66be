import type { z } from 'zod';
import type { KeyValueStorage } from '../../services/storage';

export class DiskFullError extends Error {}

export const UNREADABLE = Symbol('unreadable');

function changeDisk(change: () => void): void {
  try {
    change();
  } catch (cause) {
    throw new DiskFullError('The phone could not save', { cause });
  }
}

/** JSON values under one prefix of the phone's storage. */
export class Shelf {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix = '',
  ) {}

  read<Value>(key: string, shape: z.ZodType<Value>): Value | null | typeof UNREADABLE {
    const text = this.storage.get(this.prefix + key);
    try {
      return text === null ? null : shape.parse(JSON.parse(text));
    } catch {
      return UNREADABLE;
    }
  }

  readOr<Value>(key: string, shape: z.ZodType<Value>, fallback: Value): Value {
    const value = this.read(key, shape);
    return value === null || value === UNREADABLE ? fallback : value;
  }

  write(key: string, value: unknown): void {
    const text = JSON.stringify(value);
    changeDisk(() => this.storage.set(this.prefix + key, text));
  }

  /** The phone's storage notes a removal by appending to its file, so a full disk refuses that too. */
  remove(key: string): void {
    changeDisk(() => this.storage.remove(this.prefix + key));
  }

  clearWholeStorage(): void {
    changeDisk(() => this.storage.clear());
  }
}
