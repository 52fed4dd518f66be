import { pagePulled } from '../slices/sync';
import { followEpoch } from './epoch';
import { hear, takeRecords, type Link } from './link';

export async function pullToEnd(link: Link): Promise<void> {
  for (;;) {
    const { cursor, epoch } = link.getState().sync.bookmark;
    const request = link.services.api.sync.pull({ since: cursor, epoch: epoch ?? undefined });
    const reply = await hear(link, request);
    if (followEpoch(link, reply.epoch)) continue;

    takeRecords(link, reply.changes);
    link.dispatch(pagePulled(reply));
    if (!reply.more) return;
  }
}
