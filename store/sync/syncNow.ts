import {
  isAccountDeleted,
  RefusedError,
  SignedOutError,
  VaultLockedError,
} from '../../services/api';
import { finishLoading } from '../persistence/finishLoading';
import type { LocalCopy } from '../persistence/localCopy';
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
  (dispatch, _, { rounds, copy }) => {
    if (!copy) return Promise.resolve();
    rounds.next ??= rounds.running = rounds.running.then(() => {
      rounds.next = null;
      return dispatch(runRound(copy));
    });
    return rounds.next;
  };

const runRound =
  (copy: LocalCopy): Thunk<Promise<void>> =>
  async (dispatch, getState, workspace) => {
    const { services } = workspace;
    const isOpen = (): boolean => workspace.copy === copy;
    const assertOpen = (): void => {
      if (!isOpen()) throw new Error('The bakery was closed');
    };

    if (!isOpen()) return;
    dispatch(finishLoading());
    dispatch(syncStarted());
    const failure = await exchange({ dispatch, getState, services, copy, assertOpen }).then(
      () => null,
      nameFailure,
    );
    if (!isOpen()) return;
    if (failure === 'deleted') return dispatch(closeBakery(copy, failure));
    if (failure === 'signInExpired') {
      return dispatch(closeBakery(copy, workspace.leaving === copy ? 'byChoice' : failure));
    }
    dispatch(syncEnded(dispatch(saveToDisk()) ? failure : 'diskFull'));
  };

/**
 * The pull comes first. It proves that the tokens are this bakery's before anything is sent, and
 * shows what became of a push whose answer was lost.
 */
async function exchange(link: Link): Promise<void> {
  await pullToEnd(link);
  await pushQueue(link);
  await uploadPhotos(link);
}

function nameFailure(error: unknown): SyncProblem | 'deleted' | 'signInExpired' {
  if (error instanceof SignedOutError) return 'signInExpired';
  if (isAccountDeleted(error)) return 'deleted';
  if (error instanceof RefusedError) return 'refused';
  if (error instanceof VaultLockedError) return 'keychainLocked';
  return error instanceof DiskFullError ? 'diskFull' : 'unreachable';
}
