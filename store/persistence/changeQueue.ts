import type { Changes } from '../../shared/records/tables';
import { keyOf, listChanges, type Change } from '../../shared/sync/changes';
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

  constructor(private readonly shelf: Shelf) {
    for (;;) {
      const changes = shelf.read<Changes>(entryKey(this.length));
      if (changes === null) break;
      this.track(changes === UNREADABLE ? {} : changes);
    }
  }

  get size(): number {
    return this.waiting.size;
  }

  list(): Change[] {
    return [...this.waiting.values()];
  }

  holds(change: Change): boolean {
    return this.size > 0 && this.waiting.has(keyOf(change));
  }

  add(changes: Changes): void {
    this.shelf.write(entryKey(this.length), changes);
    this.track(changes);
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
    for (; this.length > 0; this.length -= 1) this.shelf.remove(entryKey(this.length - 1));
    this.start = 0;
    this.waiting.clear();
  }

  private track(changes: Changes): void {
    for (const change of listChanges(changes)) {
      const key = keyOf(change);
      this.waiting.delete(key);
      this.waiting.set(key, { ...change, entry: this.length });
    }
    this.length += 1;
  }
}
