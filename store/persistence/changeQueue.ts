import type { Changes } from '../../shared/records/tables';
import { keyOf, listChanges, type Change } from '../../shared/sync/changes';
import { judge } from '../../shared/sync/judge';
import { changesSchema } from '../../shared/sync/replies';
import { UNREADABLE, type Shelf } from './shelf';

const entryKey = (entry: number): string => `queue/${entry}`;

/**
 * The changes that the server has not answered for. Each action is one entry and one storage write.
 * Entries are numbered from 0 without gaps, so the queue needs no index that could be damaged.
 */
export class ChangeQueue {
  /** The latest version of each record, oldest entry first. */
  private readonly waiting = new Map<string, Change & { entry: number }>();
  private length = 0;
  /** Entries before this one have been emptied. */
  private start = 0;

  constructor(private readonly shelf: Shelf) {}

  /** An unreadable entry could have been about any saved record, so it stands for all of them. */
  load(listSaved: () => Change[]): { isWhole: boolean } {
    const isNewer = (change: Change): boolean =>
      judge(change.record, this.waiting.get(keyOf(change))?.record) === 'wins';
    let isWhole = true;
    for (;;) {
      const changes = this.shelf.read(entryKey(this.length), changesSchema);
      if (changes === null) return { isWhole };
      isWhole &&= changes !== UNREADABLE;
      this.track(changes === UNREADABLE ? listSaved().filter(isNewer) : listChanges(changes));
    }
  }

  get size(): number {
    return this.waiting.size;
  }

  [Symbol.iterator](): Iterator<Change> {
    return this.waiting.values();
  }

  holds(change: Change): boolean {
    return this.size > 0 && this.waiting.has(keyOf(change));
  }

  add(changes: Changes): void {
    this.shelf.write(entryKey(this.length), changes);
    this.track(listChanges(changes));
  }

  /** A record that was edited again while its push was under way keeps waiting. */
  markAnswered(pushed: readonly Change[]): void {
    for (const change of pushed) {
      const key = keyOf(change);
      if (this.waiting.get(key)?.record === change.record) this.waiting.delete(key);
    }
  }

  /** Call only once the tables are saved. Oldest first, so that a replay never goes back in time. */
  dropAnswered(): void {
    const [oldest] = this.waiting.values();
    const end = oldest?.entry ?? this.length;
    for (; this.start < end; this.start += 1) this.shelf.write(entryKey(this.start), {});
    if (!oldest) this.erase();
  }

  erase(): void {
    this.start = 0;
    this.waiting.clear();
    for (; this.length > 0; this.length -= 1) this.shelf.remove(entryKey(this.length - 1));
  }

  private track(changes: readonly Change[]): void {
    for (const change of changes) {
      const key = keyOf(change);
      this.waiting.delete(key);
      this.waiting.set(key, { ...change, entry: this.length });
    }
    this.length += 1;
  }
}
