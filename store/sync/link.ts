import isEqual from 'fast-deep-equal';
import { SignedOutError, type SyncApi } from '../../services/api';
import type { SyncReply } from '../../shared/contract';
import type { Changes } from '../../shared/records/tables';
import {
  groupChanges,
  keyOf,
  listChanges,
  recordKey,
  type Change,
} from '../../shared/sync/changes';
import { latestDecidingTime } from '../../shared/sync/clockAhead';
import { judge } from '../../shared/sync/judge';
import type { LocalCopy } from '../persistence/localCopy';
import { accountReceived, changesReceived, serverTimeHeard } from '../slices/events';
import { stampAccepted } from '../slices/sync';
import type { Dispatch, RootState, StoreServices } from '../state';
import { selectRecord } from '../tables/views';

/** One round of sync's hold on the bakery that it began with. */
export interface Link {
  dispatch: Dispatch;
  getState: () => RootState;
  services: StoreServices;
  copy: LocalCopy;
  /** Throws if that bakery has been closed, so that a late answer never reaches another. */
  assertOpen: () => void;
}

/** Makes a sync request and adopts what the server owns. */
export async function hear<Reply extends SyncReply>(
  { dispatch, services, copy, assertOpen }: Link,
  ask: (server: SyncApi) => Promise<Reply>,
): Promise<Reply> {
  assertOpen();
  const askedAt = services.clock.now();
  const reply = await ask(services.api.sync);
  assertOpen();
  if (reply.account.businessId !== copy.businessId) throw new SignedOutError();
  const phoneTime = services.clock.now();
  dispatch(
    serverTimeHeard({ serverTime: reply.serverTime, phoneTime, waitedMs: phoneTime - askedAt }),
  );
  dispatch(accountReceived(reply.account));
  return reply;
}

export function noteStamps({ dispatch }: Link, onServer: readonly Change[]): void {
  const latest = latestDecidingTime(onServer);
  if (latest) dispatch(stampAccepted(latest));
}

/** Takes every record that the server sent, unless a change to it is still waiting here. */
export function takeRecords(link: Link, changes: Changes): void {
  const state = link.getState();
  const sent = listChanges(changes);
  const rejected = new Set(
    state.sync.bookmark.rejections.map(({ table, id }) => recordKey(table, id)),
  );
  const isNews = (change: Change): boolean => {
    const held = selectRecord(state, change.table, change.record.id);
    // A rejected edit is on this phone alone, and must not give way to the version that it changed.
    if (rejected.has(keyOf(change))) return judge(change.record, held) === 'wins';
    // The echo of this phone's own push would only redraw screens and rewrite chunks.
    return !isEqual(change.record, held);
  };
  const taken = sent.filter(change => !link.copy.queue.holds(change) && isNews(change));
  if (taken.length > 0) link.dispatch(changesReceived(groupChanges(taken)));
  noteStamps(link, sent);
}
