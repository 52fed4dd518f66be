import { groupChanges, type Change } from '../../shared/sync/changes';
import { changesQueued } from '../slices/events';
import { openCopy, type Thunk } from '../state';

/** One storage write, made before any screen shows the changes. Throws a DiskFullError. */
export const enqueue =
  (list: readonly Change[]): Thunk =>
  (dispatch, _, workspace) => {
    if (list.length === 0) return;
    const { queue } = openCopy(workspace);
    const changes = groupChanges(list);
    queue.add(changes);
    dispatch(changesQueued({ changes, unsent: queue.size }));
  };
