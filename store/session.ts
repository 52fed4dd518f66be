import type { Account, SignInReply } from '../shared/contract';
import { LocalCopy, signedInAccount } from './persistence/localCopy';
import { saveToDisk } from './persistence/saveToDisk';
import { selectUnsentCount } from './selectors/sync';
import { accountReceived, bakeryClosed, bakeryOpened, serverTimeHeard } from './slices/events';
import type { Thunk } from './state';

type Closing = ReturnType<typeof bakeryClosed>['payload'];

const openBakery =
  (account: Account): Thunk =>
  (dispatch, _, workspace) => {
    workspace.copy = new LocalCopy(workspace.services.storage, account.businessId);
    dispatch(bakeryOpened({ ...workspace.copy.load(), account }));
  };

/** What the server does not have yet stays on the phone, for that account's next sign-in. */
export const closeBakery =
  (reason: Closing): Thunk<Promise<void>> =>
  async (dispatch, getState, workspace) => {
    const { copy, services } = workspace;
    if (!copy) return;
    const erases =
      reason === 'deleted' || (reason === 'byChoice' && selectUnsentCount(getState()) === 0);

    if (erases) copy.erase();
    else dispatch(saveToDisk());
    copy.close();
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
    if (account) dispatch(openBakery(account));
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

export const signOut =
  (): Thunk<Promise<void>> =>
  async (dispatch, _, { services }) => {
    await services.api.account.signOut();
    await dispatch(closeBakery('byChoice'));
  };

export const deleteAccount =
  (): Thunk<Promise<void>> =>
  async (dispatch, _, { services }) => {
    await services.api.account.deleteAccount();
    await dispatch(closeBakery('deleted'));
  };

export const submitReceipt =
  (receipt: string): Thunk<Promise<void>> =>
  async (dispatch, _, workspace) => {
    const account = await workspace.services.api.account.submitReceipt(receipt);
    if (account.businessId === workspace.copy?.businessId) dispatch(accountReceived(account));
  };
