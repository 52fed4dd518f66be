import type { SyncProblem } from '../slices/sync';
import type { RootState } from '../state';
import { selectIsReadOnly } from './account';

export type SyncStanding =
  SyncProblem | 'needsFixing' | 'offline' | 'repairing' | 'awaitsUpgrade' | 'sending' | 'synced';

/** Records and photos that will go with the next sync. */
export const selectWaitingCount = ({ sync }: RootState): number =>
  sync.unsent + sync.uploads.filter(({ refusal }) => !refusal).length;

/** Records and photos that the server turned down, and that the baker has to look at. */
export const selectRefusedCount = ({ sync }: RootState): number =>
  sync.bookmark.rejections.length + sync.uploads.filter(({ refusal }) => refusal).length;

/** Everything that is only on this phone. */
export const selectUnsentCount = (state: RootState): number =>
  selectWaitingCount(state) + selectRefusedCount(state);

/** The one thing about sync that the baker most needs to know. */
export function selectSyncStanding(state: RootState): SyncStanding {
  const { problem, bookmark } = state.sync;
  if (problem === 'diskFull') return problem;
  if (selectRefusedCount(state) > 0) return 'needsFixing';
  if (!state.phone.isOnline) return 'offline';
  if (problem) return problem;
  if (bookmark.isRepairing) return 'repairing';
  if (selectWaitingCount(state) === 0) return 'synced';
  return selectIsReadOnly(state) ? 'awaitsUpgrade' : 'sending';
}
