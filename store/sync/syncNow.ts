import { RefusedError, SignedOutError, VaultLockedError } from '../../services/api';
import { saveToDisk } from '../persistence/saveToDisk';
import { DiskFullError } from '../persistence/shelf';
import { closeBakery } from '../session';
import { syncEnded, syncStarted, type SyncProblem } from '../slices/sync';
import type { Thunk } from '../state';
import type { Link } from './link';
import { pullToEnd } from './pull';
import { pushQueue } from './push';
import { uploadPhotos } from './uploads';

/** Resolves after a whole round that began after the call. Rounds never overlap, and never reject. */
export const syncNow =
  (): Thunk<Promise<void>> =>
  (dispatch, _, { rounds }) => {
    rounds.next ??= rounds.running = rounds.running.then(() => {
      rounds.next = null;
      return dispatch(runRound());
    });
    return rounds.next;
  };

const runRound = (): Thunk<Promise<void>> => async (dispatch, getState, workspace) => {
  const { services, copy } = workspace;
  if (!copy) return;
  const isOpen = (): boolean => workspace.copy === copy;
  const assertOpen = (): void => {
    if (!isOpen()) throw new Error('The bakery was closed');
  };

  dispatch(syncStarted());
  const failure = await exchange({ dispatch, getState, services, copy, assertOpen }).then(
    () => null,
    nameFailure,
  );
  if (!isOpen()) return;
  if (failure === 'deleted' || failure === 'signInExpired') return dispatch(closeBakery(failure));
  dispatch(syncEnded(dispatch(saveToDisk()) ? failure : 'diskFull'));
};

async function exchange(link: Link): Promise<void> {
  await pushQueue(link);
  await pullToEnd(link);
  // The pull may have brought news of an upgrade or a restore, and with it more to send.
  await pushQueue(link);
  await uploadPhotos(link);
}

function nameFailure(error: unknown): SyncProblem | 'deleted' | 'signInExpired' {
  if (error instanceof SignedOutError) return 'signInExpired';
  if (error instanceof RefusedError) {
    return error.reply.code === 'account_deleted' ? 'deleted' : 'refused';
  }
  if (error instanceof VaultLockedError) return 'keychainLocked';
  return error instanceof DiskFullError ? 'diskFull' : 'unreachable';
}
