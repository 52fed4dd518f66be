import { createStore, entries, promisifyRequest } from 'idb-keyval';
import type { KeyValueStorage } from '../../../services/storage';
import { phoneState } from '../phoneState';

type Write = ['set', key: string, value: string] | ['remove', key: string] | ['clear'];

const JOURNAL = 'journal:';
/** Leaves room in localStorage for the tokens and the switches. */
const JOURNAL_CHARACTERS = 4_000_000;
/** A number, so that it cannot clash with the app's keys. */
const SAVED_COUNT = 0;

const database = createStore('storage', 'values');

function saveBatch(batch: readonly Write[], savedCount: number): Promise<void> {
  return database('readwrite', store => {
    for (const [kind, key, value] of batch) {
      if (kind === 'set') store.put(value, key);
      else if (kind === 'remove') store.delete(key);
      else store.clear();
    }
    store.put(String(savedCount), SAVED_COUNT);
    return promisifyRequest(store.transaction);
  });
}

function readJournal(from: number): Write[] {
  const writes: Write[] = [];
  for (;;) {
    const entry = localStorage.getItem(JOURNAL + (from + writes.length));
    if (entry === null) return writes;
    writes.push(JSON.parse(entry) as Write);
  }
}

/**
 * IndexedDB has the room for a large bakery but answers later; localStorage answers at once but
 * holds 5 MB. So each write is also noted in a localStorage journal until IndexedDB has it.
 */
export async function openStorage(): Promise<KeyValueStorage> {
  const values = new Map(await entries<string | number, string>(database));
  let savedCount = Number(values.get(SAVED_COUNT) ?? 0);
  const unsaved = readJournal(savedCount);
  let journalRoom = JOURNAL_CHARACTERS;

  function apply([kind, key, value]: Write): void {
    if (kind === 'set') values.set(key, value);
    else if (kind === 'remove') values.delete(key);
    else values.clear();
  }

  async function saveAll(): Promise<void> {
    while (unsaved.length > 0) {
      const batch = [...unsaved];
      await saveBatch(batch, savedCount + batch.length);
      batch.forEach((_, index) => localStorage.removeItem(JOURNAL + (savedCount + index)));
      savedCount += batch.length;
      unsaved.splice(0, batch.length);
    }
    journalRoom = JOURNAL_CHARACTERS;
  }

  function write(...change: Write): void {
    apply(change);
    const entry = JSON.stringify(change);
    journalRoom -= entry.length;
    // A reload in the midst of a larger burst loses its last writes, never earlier ones.
    if (journalRoom >= 0) localStorage.setItem(JOURNAL + (savedCount + unsaved.length), entry);
    if (unsaved.push(change) === 1) void saveAll();
  }

  unsaved.forEach(apply);
  await saveAll();
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith(JOURNAL)) localStorage.removeItem(key);
  }

  return {
    get: key => values.get(key) ?? null,
    set(key, value) {
      if (phoneState().diskFull) throw new Error('No space left on the device');
      write('set', key, value);
    },
    remove: key => write('remove', key),
    clear: () => write('clear'),
  };
}
