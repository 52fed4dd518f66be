import { pagePulled } from '../slices/sync';
import { followEpoch } from './epoch';
import { hear, takeRecords, type Link } from './link';

export async function pullToEnd(link: Link): Promise<void> {
  for (;;) {
    const { cursor, epoch } = link.getState().sync.bookmark;
    const reply = await hear(link, server =>
      server.pull({ since: cursor, epoch: epoch ?? undefined }),
    );
    if (followEpoch(link, reply.epoch)) continue;

    takeRecords(link, reply.changes);
    link.dispatch(pagePulled(reply));
    if (!reply.more) return;
  }
}
