import { readFile } from 'node:fs/promises';
import type { Files } from '../../services/files';
import type { Notice, Notifications, ScheduledNotice } from '../../services/notifications';
import type { KeyValueStorage, Tokens, TokenVault } from '../../services/storage';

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

export function memoryVault(tokens: Tokens | null = null): TokenVault {
  return {
    read: async () => tokens,
    write: async next => void (tokens = next),
    clear: async () => void (tokens = null),
  };
}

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
    readFont: font => readFile(`assets/fonts/${font}.ttf`),
    async upload({ url, headers, fields, fileName }) {
      const body = new FormData();
      Object.entries(fields).forEach(([name, value]) => body.append(name, value));
      body.append('file', new Blob([Buffer.from(contents.get(fileName)!)]), fileName);
      const response = await fetch(url, { method: 'POST', headers, body });
      return { status: response.status, body: await response.text() };
    },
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
