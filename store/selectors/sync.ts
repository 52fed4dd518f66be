import type { RootState } from '../state';

/** Records and photos that will go with the next sync. */
export const selectWaitingCount = ({ sync }: RootState): number =>
  sync.unsent + sync.uploads.filter(({ refusal }) => !refusal).length;

/** Records and photos that the server turned down, and that the baker has to look at. */
export const selectRefusedCount = ({ sync }: RootState): number =>
  sync.bookmark.rejections.length + sync.uploads.filter(({ refusal }) => refusal).length;

/** Everything that is only on this phone. */
export const selectUnsentCount = (state: RootState): number =>
  selectWaitingCount(state) + selectRefusedCount(state);
