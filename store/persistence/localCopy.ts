import type { KeyValueStorage } from '../../services/storage';
import type { Account } from '../../shared/contract';
import { groupChanges } from '../../shared/sync/changes';
import { withChanges } from '../tables/table';
import { ChangeQueue } from './changeQueue';
import { SavedTables } from './savedTables';
import { Shelf } from './shelf';
import {
  FIRST_BOOKMARK,
  FORMAT_VERSION,
  USUAL_PREFERENCES,
  type StoredBakery,
  type Upload,
} from './storedShapes';

const SIGNED_IN_KEY = 'account';
/** The ids of the businesses that have data on this phone. */
const KEPT_KEY = 'businesses';

export const signedInAccount = (storage: KeyValueStorage): Account | null =>
  new Shelf(storage).readOr<Account | null>(SIGNED_IN_KEY, null);

type Snapshot = Pick<StoredBakery, 'tables' | 'bookmark' | 'preferences'> & { account: Account };

/** One business's data on this phone. Every key and file starts with its id, so no other sees it. */
export class LocalCopy {
  readonly queue: ChangeQueue;
  readonly filePrefix: string;
  private readonly phoneShelf: Shelf;
  private readonly shelf: Shelf;
  private readonly savedTables: SavedTables;
  private readonly lastWritten = new Map<string, unknown>();
  private needsRewind = false;

  constructor(
    private readonly storage: KeyValueStorage,
    readonly businessId: string,
  ) {
    this.filePrefix = `${businessId}-`;
    this.phoneShelf = new Shelf(storage);
    this.shelf = new Shelf(storage, `${businessId}/`);
    if (this.shelf.readOr('format', FORMAT_VERSION) > FORMAT_VERSION) {
      throw new Error('Your bakery was saved by a newer Crumbcoat. Update the app to open it.');
    }
    this.queue = new ChangeQueue(this.shelf);
    this.savedTables = new SavedTables(this.shelf);
  }

  /** The queue is replayed over the tables, so a kill leaves the whole of an action or none. */
  load(): StoredBakery {
    const { tables, isWhole } = this.savedTables.load();
    const bookmark = this.shelf.readOr('bookmark', FIRST_BOOKMARK);
    this.needsRewind = !isWhole;
    return {
      tables: withChanges(tables, groupChanges(this.queue.list())),
      bookmark: isWhole ? bookmark : { ...bookmark, cursor: 0, isRepairing: true },
      preferences: { ...USUAL_PREFERENCES, ...this.shelf.readOr('preferences', {}) },
      uploads: this.shelf.readOr('uploads', []),
      unsent: this.queue.size,
    };
  }

  /** In this order, a kill between any two writes loses nothing. */
  save({ tables, bookmark, preferences, account }: Snapshot): void {
    if (this.lastWritten.size === 0) {
      this.phoneShelf.write(KEPT_KEY, [...this.othersKept(), this.businessId]);
    }
    this.write(this.shelf, 'format', FORMAT_VERSION);
    if (this.needsRewind) {
      // Overwriting the damaged chunk removes the only sign that records are missing.
      this.write(this.shelf, 'bookmark', { ...bookmark, cursor: 0, isRepairing: true });
      this.needsRewind = false;
    }
    this.savedTables.save(tables);
    this.write(this.shelf, 'bookmark', bookmark);
    this.queue.dropAnswered();
    this.write(this.shelf, 'preferences', preferences);
    this.write(this.phoneShelf, SIGNED_IN_KEY, account);
  }

  saveUploads(uploads: readonly Upload[]): void {
    this.shelf.write('uploads', uploads);
  }

  /** Everything stays, for this account's next sign-in. */
  close(): void {
    this.phoneShelf.remove(SIGNED_IN_KEY);
  }

  erase(): void {
    const isAlone = this.othersKept().every(id => this.phoneShelf.read(`${id}/format`) === null);
    if (isAlone) return this.storage.clear();

    // The bookmark goes first: a cursor must never outlive the records that it covers.
    this.shelf.remove('bookmark');
    this.savedTables.erase();
    this.queue.erase();
    ['uploads', 'preferences', 'format'].forEach(key => this.shelf.remove(key));
  }

  private othersKept(): string[] {
    return this.phoneShelf.readOr<string[]>(KEPT_KEY, []).filter(id => id !== this.businessId);
  }

  private write(shelf: Shelf, key: string, value: unknown): void {
    if (this.lastWritten.get(key) === value) return;
    shelf.write(key, value);
    this.lastWritten.set(key, value);
  }
}
