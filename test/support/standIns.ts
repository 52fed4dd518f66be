import { readFileSync } from 'node:fs';
import { postFile } from '../../dev/postFile';
import type { Files } from '../../services/files';
import type { Notice, Notifications, ScheduledNotice } from '../../services/notifications';
import type { KeyValueStorage } from '../../services/storage';

export class MemoryStorage implements KeyValueStorage {
  /** Runs before every write or removal. Throwing from it is a full disk, or a kill. */
  beforeWrite = (key: string): unknown => key;

  constructor(readonly values = new Map<string, string>()) {}

  get(key: string) {
    return this.values.get(key) ?? null;
  }

  set(key: string, value: string) {
    this.beforeWrite(key);
    this.values.set(key, value);
  }

  remove(key: string) {
    this.beforeWrite(key);
    this.values.delete(key);
  }

  clear() {
    this.values.clear();
  }
}

/** Reads at once, since fake timers would not wait for the disk. */
export const readFont: Files['readFont'] = async font =>
  new Uint8Array(readFileSync(`assets/fonts/${font}.ttf`));

export function memoryFiles(): Files & { contents: Map<string, Uint8Array> } {
  const contents = new Map<string, Uint8Array>();
  return {
    contents,
    exists: async name => contents.has(name),
    list: async prefix => [...contents.keys()].filter(name => name.startsWith(prefix)),
    read: async name => contents.get(name) ?? Promise.reject(new Error(`No file ${name}`)),
    write: async (name, bytes) => void contents.set(name, bytes),
    remove: async name => void contents.delete(name),
    clear: async prefix =>
      contents.forEach((_, name) => name.startsWith(prefix) && contents.delete(name)),
    uriOf: async name => `file:///${name}`,
    readFont,
    upload: request => postFile(request, contents.get(request.fileName)!),
  };
}

export class MemoryNotifications implements Notifications {
  scheduled: readonly ScheduledNotice[] = [];
  shown: Notice[] = [];

  permission = async () => 'granted' as const;
  requestPermission = this.permission;
  onTap = () => () => {};

  async schedule(notices: readonly ScheduledNotice[]) {
    this.scheduled = notices;
  }

  async show(notice: Notice) {
    this.shown.push(notice);
  }

  async clear() {
    [this.scheduled, this.shown] = [[], []];
  }
}
