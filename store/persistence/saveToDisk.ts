import { diskFilled } from '../slices/sync';
import type { Thunk } from '../state';
import { finishLoading } from './finishLoading';
import { DiskFullError } from './shelf';

/** Says whether it worked. Failing loses nothing: the queue and the server still hold it all. */
export const saveToDisk =
  (): Thunk<boolean> =>
  (dispatch, getState, { copy }) => {
    dispatch(finishLoading());
    const { tables, sync, preferences, session } = getState();
    if (!copy || !session.account) return true;
    try {
      copy.save({ tables, bookmark: sync.bookmark, preferences, account: session.account });
      return true;
    } catch (error) {
      if (!(error instanceof DiskFullError)) throw error;
      dispatch(diskFilled());
      return false;
    }
  };
