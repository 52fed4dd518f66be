import { LIMITS } from '../../shared/limits';
import { enqueue } from '../persistence/enqueue';
import { listRecords } from '../persistence/savedTables';
import { epochBegan } from '../slices/sync';
import type { Link } from './link';

/**
 * A new epoch means that the server was restored from a backup. The phone offers every record that
 * it holds, stamps unchanged, and starts pulling again. Says whether that happened.
 */
export function followEpoch({ dispatch, getState, copy }: Link, epoch: string): boolean {
  const { tables, sync } = getState();
  if (sync.bookmark.epoch === epoch) return false;

  const records = listRecords(tables);
  const held = records.filter(change => !copy.queue.holds(change));
  for (let from = 0; from < held.length; from += LIMITS.pushRecords) {
    dispatch(enqueue(held.slice(from, from + LIMITS.pushRecords)));
  }
  dispatch(epochBegan({ epoch, holdsRecords: records.length > 0 }));
  return sync.bookmark.epoch !== null;
}
