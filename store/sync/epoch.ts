import { LIMITS } from '../../shared/limits';
import { TABLE_NAMES, type AnyRecord } from '../../shared/records/tables';
import { enqueue } from '../persistence/enqueue';
import { epochBegan } from '../slices/sync';
import type { Chunk } from '../tables/table';
import type { Link } from './link';

/**
 * A new epoch means that the server was restored from a backup. The phone offers every record that
 * it holds, stamps unchanged, and starts pulling again. Says whether that happened.
 */
export function followEpoch({ dispatch, getState, copy }: Link, epoch: string): boolean {
  const { tables, sync } = getState();
  if (sync.bookmark.epoch === epoch) return false;

  const held = TABLE_NAMES.flatMap(table =>
    tables[table].flatMap((chunk: Chunk<AnyRecord>) =>
      Array.from(chunk.values(), record => ({ table, record })),
    ),
  ).filter(change => !copy.queue.holds(change));
  for (let from = 0; from < held.length; from += LIMITS.pushRecords) {
    dispatch(enqueue(held.slice(from, from + LIMITS.pushRecords)));
  }
  dispatch(epochBegan(epoch));
  return sync.bookmark.epoch !== null;
}
