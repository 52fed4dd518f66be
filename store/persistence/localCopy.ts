import { z } from 'zod';
import type { KeyValueStorage } from '../../services/storage';
import type { Account } from '../../shared/contract';
import { TABLE_NAMES } from '../../shared/records/tables';
import { groupChanges, keyOf, recordKey } from '../../shared/sync/changes';
import { accountSchema } from '../../shared/sync/replies';
import { lazyTables, withChanges, type Tables } from '../tables/table';
import { ChangeQueue } from './changeQueue';
import { listRecords, SavedTables } from './savedTables';
import { Shelf, UNREADABLE } from './shelf';
import {
  bookmarkSchema,
  FIRST_BOOKMARK,
  FORMAT_VERSION,
  savedPreferencesSchema,
  uploadSchema,
  USUAL_PREFERENCES,
  type Bookmark,
  type StoredBakery,
  type Upload,
} from './storedShapes';

const SIGNED_IN_KEY = 'account';
/** The ids of the businesses that have data on this phone. */
const KEPT_KEY = 'businesses';

const keptSchema = z.array(z.string());
const formatSchema = z.number();
const uploadsSchema = z.array(uploadSchema);

export const signedInAccount = (storage: KeyValueStorage): Account | null | typeof UNREADABLE =>
  new Shelf(storage).read(SIGNED_IN_KEY, accountSchema);

/** Starts the pull again. A rejection goes if the record that it was about was lost. */
function rewound(bookmark: Bookmark, tables: Tables): Bookmark {
  const held = new Set(listRecords(tables).map(keyOf));
  const rejections = bookmark.rejections.filter(({ table, id }) => held.has(recordKey(table, id)));
  return { ...bookmark, rejections, cursor: 0, isRepairing: true };
}

type Snapshot = Pick<StoredBakery, 'tables' | 'bookmark' | 'preferences'> & { account: Account };

/** One business's data on this phone. Every key and file starts with its id, so no other sees it. */
export class LocalCopy {
  readonly queue: ChangeQueue;
  readonly filePrefix: string;
  private readonly phoneShelf: Shelf;
  private readonly shelf: Shelf;
  private readonly savedTables: SavedTables;
  private readonly lastWritten = new Map<string, unknown>();
  /** The bookmark that records what was found damaged, until it is on the disk. */
  private damageNote: Bookmark | null = null;
  private hasReadAll = false;

  constructor(
    storage: KeyValueStorage,
    readonly businessId: string,
  ) {
    this.filePrefix = `${businessId}-`;
    this.phoneShelf = new Shelf(storage);
    this.shelf = new Shelf(storage, `${businessId}/`);
    if (this.shelf.readOr('format', formatSchema, FORMAT_VERSION) > FORMAT_VERSION) {
      throw new Error('Your bakery was saved by a newer Crumbcoat. Update the app to open it.');
    }
    this.queue = new ChangeQueue(this.shelf);
    this.savedTables = new SavedTables(this.shelf);
  }

  /** The queue is replayed over the tables, so a kill leaves the whole of an action or none. */
  load(): StoredBakery {
    const saved = this.savedTables.load();
    const queued = this.queue.load(() => listRecords(saved));
    const tables = withChanges(saved, groupChanges(this.queue), lazyTables);
    const marked = this.shelf.read('bookmark', bookmarkSchema) ?? FIRST_BOOKMARK;
    const uploads = this.shelf.read('uploads', uploadsSchema) ?? [];
    const preferences = this.shelf.readOr('preferences', savedPreferencesSchema, {});

    // With no epoch, the next sync offers the server everything that this phone holds.
    let bookmark = marked === UNREADABLE ? FIRST_BOOKMARK : marked;
    if (!queued.isWhole || marked === UNREADABLE) {
      this.damageNote = bookmark = rewound(bookmark, tables);
    }
    if (uploads === UNREADABLE) this.damageNote = bookmark = { ...bookmark, owesPhotos: true };
    return {
      tables,
      bookmark,
      preferences: { ...USUAL_PREFERENCES, ...preferences },
      uploads: uploads === UNREADABLE ? [] : uploads,
      unsent: this.queue.size,
    };
  }

  /** Reads every table, once. Gives the bookmark to go on from if any of them was damaged. */
  checkTables(tables: Tables, bookmark: Bookmark): Bookmark | null {
    if (this.hasReadAll) return null;
    TABLE_NAMES.forEach(name => tables[name]);
    this.hasReadAll = true;
    return this.savedTables.isWhole ? null : (this.damageNote = rewound(bookmark, tables));
  }

  /** In this order, a kill between any two writes loses nothing. */
  save({ tables, bookmark, preferences, account }: Snapshot): void {
    if (this.lastWritten.size === 0) this.register();
    this.write(this.shelf, 'format', FORMAT_VERSION);
    this.noteDamage();
    this.savedTables.save(tables);
    this.write(this.shelf, 'bookmark', bookmark);
    this.queue.dropAnswered();
    this.write(this.shelf, 'preferences', preferences);
    this.write(this.phoneShelf, SIGNED_IN_KEY, account);
  }

  saveUploads(uploads: readonly Upload[]): void {
    this.noteDamage();
    this.shelf.write('uploads', uploads);
  }

  /** Everything stays, for this account's next sign-in. */
  close(): void {
    this.phoneShelf.remove(SIGNED_IN_KEY);
  }

  erase(): void {
    const isGone = (id: string): boolean =>
      this.phoneShelf.read(`${id}/format`, formatSchema) === null;
    if (this.othersKept()?.every(isGone)) return this.phoneShelf.clearWholeStorage();

    // The bookmark goes first: a cursor must never outlive the records that it covers.
    this.shelf.remove('bookmark');
    this.savedTables.erase();
    this.queue.erase();
    ['uploads', 'preferences', 'format'].forEach(key => this.shelf.remove(key));
  }

  /** Overwriting a damaged value removes the only other sign that something is missing. */
  private noteDamage(): void {
    if (this.damageNote) this.write(this.shelf, 'bookmark', this.damageNote);
    this.damageNote = null;
  }

  private register(): void {
    const others = this.othersKept();
    if (others) this.phoneShelf.write(KEPT_KEY, [...others, this.businessId]);
  }

  /** Null if the list is unreadable. It then stays so, since anyone's unsent work may be here. */
  private othersKept(): string[] | null {
    const kept = this.phoneShelf.read(KEPT_KEY, keptSchema) ?? [];
    return kept === UNREADABLE ? null : kept.filter(id => id !== this.businessId);
  }

  private write(shelf: Shelf, key: string, value: unknown): void {
    if (this.lastWritten.get(key) === value) return;
    shelf.write(key, value);
    this.lastWritten.set(key, value);
  }
}
