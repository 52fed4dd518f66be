import { RefusedError } from '../../services/api';
import { LIMITS } from '../../shared/limits';
import type { Instant } from '../../shared/records/fields';
import {
  groupChanges,
  keyOf,
  listChanges,
  recordKey,
  type Change,
} from '../../shared/sync/changes';
import { lowerTimes } from '../../shared/sync/clockAhead';
import { shiftInstant } from '../../shared/time/days';
import { enqueue } from '../persistence/enqueue';
import { selectIsReadOnly } from '../selectors/account';
import { serverTimeHeard } from '../slices/events';
import { pushAnswered } from '../slices/sync';
import { firstBatch } from './batches';
import { followEpoch } from './epoch';
import { hear, noteStamps, takeRecords, type Link } from './link';
import { pullToEnd } from './pull';

/** Sends the queue. After the trial has ended it waits, untouched. */
export async function pushQueue(link: Link): Promise<void> {
  let hasLowered = false;
  let mostRecords: number = LIMITS.pushRecords;
  while (link.copy.queue.size > 0 && !selectIsReadOnly(link.getState())) {
    const batch = firstBatch(link.copy.queue, mostRecords);
    try {
      await pushBatch(link, batch);
    } catch (error) {
      link.assertOpen();
      const refusal = error instanceof RefusedError ? error.reply : undefined;
      if (refusal?.code === 'trial_expired') return pullToEnd(link);
      if (refusal?.code === 'too_large' && batch.length > 1) {
        mostRecords = Math.ceil(batch.length / 2);
      } else if (refusal?.code === 'clock_ahead' && refusal.serverTime && !hasLowered) {
        lowerQueuedTimes(link, refusal.serverTime);
        hasLowered = true;
      } else {
        throw error;
      }
    }
  }
}

async function pushBatch(link: Link, batch: readonly Change[]): Promise<void> {
  const { dispatch, getState, copy } = link;
  const pushed = groupChanges(batch);
  const epoch = getState().sync.bookmark.epoch ?? undefined;
  const reply = await hear(link, server => server.push({ changes: pushed, epoch }));
  copy.queue.markAnswered(batch);

  const refused = new Set(reply.rejected.map(({ table, id }) => recordKey(table, id)));
  const isRefused = (change: Change): boolean => refused.size > 0 && refused.has(keyOf(change));

  // Nothing is left to fix in a record that has since been edited, or replaced by the server's.
  const editedSince = batch.filter(change => isRefused(change) && copy.queue.holds(change));
  const replaced = new Set([...listChanges(reply.current), ...editedSince].map(keyOf));
  const rejections = reply.rejected.filter(({ table, id }) => !replaced.has(recordKey(table, id)));
  dispatch(pushAnswered({ pushed, rejections, unsent: copy.queue.size }));
  takeRecords(link, reply.current);
  noteStamps(
    link,
    batch.filter(change => !isRefused(change)),
  );
  followEpoch(link, reply.epoch);
}

function lowerQueuedTimes({ dispatch, getState, services, copy }: Link, serverTime: Instant): void {
  dispatch(serverTimeHeard({ serverTime, phoneTime: services.clock.now() }));
  // An edit must stay later than the version that it changed, which may itself be a little ahead.
  const { latestStamp } = getState().sync.bookmark;
  const isJustAhead =
    latestStamp > serverTime && latestStamp <= shiftInstant(serverTime, LIMITS.clockAheadMs);
  dispatch(enqueue(lowerTimes([...copy.queue], isJustAhead ? latestStamp : serverTime)));
}
