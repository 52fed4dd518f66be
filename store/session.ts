import { isAccountDeleted } from '../services/api';
import type { Account, SignInReply } from '../shared/contract';
import { finishLoading } from './persistence/finishLoading';
import { LocalCopy, signedInAccount } from './persistence/localCopy';
import { saveToDisk } from './persistence/saveToDisk';
import { DiskFullError, UNREADABLE } from './persistence/shelf';
import { selectUnsentCount } from './selectors/sync';
import { accountReceived, bakeryClosed, bakeryOpened, serverTimeHeard } from './slices/events';
import { noRounds, type RootState, type Thunk } from './state';

type Closing = ReturnType<typeof bakeryClosed>['payload'];

const openBakery =
  (account: Account): Thunk =>
  (dispatch, _, workspace) => {
    const copy = new LocalCopy(workspace.services.storage, account.businessId);
    const stored = copy.load();
    workspace.copy = copy;
    // The last bakery's request may hang for minutes, and this one need not wait behind it.
    workspace.rounds = noRounds();
    dispatch(bakeryOpened({ ...stored, account }));
  };

/** Until a repair has ended, the phone cannot tell what the server lacks. */
const isAllOnServer = (state: RootState): boolean =>
  selectUnsentCount(state) === 0 &&
  !state.sync.bookmark.isRepairing &&
  !state.sync.bookmark.owesPhotos;

/** What the server does not have yet stays on the phone, for that account's next sign-in. */
export const closeBakery =
  (copy: LocalCopy | null, reason: Closing): Thunk<Promise<void>> =>
  async (dispatch, getState, workspace) => {
    const { services } = workspace;
    if (!copy || copy !== workspace.copy) return;
    dispatch(finishLoading());
    const erases = reason === 'deleted' || (reason === 'byChoice' && isAllOnServer(getState()));

    try {
      if (erases) copy.erase();
      else dispatch(saveToDisk());
      copy.close();
    } catch (error) {
      // Should the bakery open again, its first sync finds that it has no tokens and closes it.
      if (!(error instanceof DiskFullError)) throw error;
    }
    workspace.copy = null;
    dispatch(bakeryClosed(reason));

    await Promise.allSettled([
      services.vault.clear(),
      services.notifications.clear(),
      ...(erases ? [services.files.clear(copy.filePrefix)] : []),
    ]);
  };

export const resumeSession =
  (): Thunk =>
  (dispatch, _, { services }) => {
    const account = signedInAccount(services.storage);
    if (account === UNREADABLE) dispatch(bakeryClosed('signInExpired'));
    else if (account) dispatch(openBakery(account));
  };

export const beginSession =
  ({ account, serverTime }: Pick<SignInReply, 'account' | 'serverTime'>): Thunk =>
  (dispatch, _, { services }) => {
    dispatch(openBakery(account));
    dispatch(serverTimeHeard({ serverTime, phoneTime: services.clock.now() }));
    dispatch(saveToDisk());
  };

export const signIn =
  (email: string, code: string): Thunk<Promise<void>> =>
  async (dispatch, _, { services }) =>
    dispatch(beginSession(await services.api.account.verifyCode(email, code)));

export const signOut = (): Thunk<Promise<void>> => async (dispatch, _, workspace) => {
  const { services, copy } = workspace;
  workspace.leaving = copy;
  await services.api.account.signOut().finally(() => (workspace.leaving = null));
  await dispatch(closeBakery(copy, 'byChoice'));
};

export const deleteAccount =
  (): Thunk<Promise<void>> =>
  async (dispatch, _, { services, copy }) => {
    await services.api.account.deleteAccount().catch((error: unknown) => {
      // An earlier try worked, and its answer was lost.
      if (!isAccountDeleted(error)) throw error;
    });
    await dispatch(closeBakery(copy, 'deleted'));
  };

export const submitReceipt =
  (receipt: string): Thunk<Promise<void>> =>
  async (dispatch, _, workspace) => {
    const account = await workspace.services.api.account.submitReceipt(receipt);
    if (account.businessId === workspace.copy?.businessId) dispatch(accountReceived(account));
  };
