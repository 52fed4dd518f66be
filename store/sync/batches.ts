import { LIMITS } from '../../shared/limits';
import type { Change } from '../../shared/sync/changes';

// A character of JSON is at most three bytes; the fourth leaves room for what surrounds them.
const MOST_CHARACTERS = LIMITS.pushBytes / 4;

/** As many of the first changes as one push may hold. */
export function firstBatch(changes: Iterable<Change>, mostRecords: number): Change[] {
  const batch: Change[] = [];
  let characters = 0;
  for (const change of changes) {
    if (batch.length === mostRecords) break;
    characters += JSON.stringify(change.record).length;
    if (characters > MOST_CHARACTERS && batch.length > 0) break;
    batch.push(change);
  }
  return batch;
}
