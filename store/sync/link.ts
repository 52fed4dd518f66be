import isEqual from 'fast-deep-equal';
import { SignedOutError } from '../../services/api';
import type { SyncReply } from '../../shared/contract';
import type { Changes } from '../../shared/records/tables';
import { groupChanges, listChanges, type Change } from '../../shared/sync/changes';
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

/** Waits for a sync reply and adopts what the server owns. */
export async function hear<Reply extends SyncReply>(
  { dispatch, services, copy, assertOpen }: Link,
  request: Promise<Reply>,
): Promise<Reply> {
  const reply = await request;
  assertOpen();
  if (reply.account.businessId !== copy.businessId) throw new SignedOutError();
  dispatch(serverTimeHeard({ serverTime: reply.serverTime, phoneTime: services.clock.now() }));
  dispatch(accountReceived(reply.account));
  return reply;
}

export function noteStamps({ dispatch }: Link, onServer: readonly Change[]): void {
  const latest = onServer.reduce(
    (stamp, { record }) => (record.updatedAt > stamp ? record.updatedAt : stamp),
    '',
  );
  if (latest) dispatch(stampAccepted(latest));
}

/** Takes every record that the server sent, unless a change to it is still waiting here. */
export function takeRecords(link: Link, changes: Changes): void {
  const state = link.getState();
  const sent = listChanges(changes);
  // The echo of this phone's own push would only redraw screens and rewrite chunks.
  const isNews = ({ table, record }: Change): boolean =>
    !isEqual(record, selectRecord(state, table, record.id));
  const taken = sent.filter(change => !link.copy.queue.holds(change) && isNews(change));
  if (taken.length > 0) link.dispatch(changesReceived(groupChanges(taken)));
  noteStamps(link, sent);
}
