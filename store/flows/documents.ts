import { RefusedError, UnreachableError } from '../../services/api';
import type { DocumentImage } from '../../shared/documents/content';
import { documentNumber } from '../../shared/documents/numbering';
import type { DocumentKind, OrderDocument } from '../../shared/records/document';
import { createDraft, freezeDraft } from '../actions/documents';
import { saveToDisk } from '../persistence/saveToDisk';
import { selectAccount } from '../selectors/account';
import {
  selectLastPlaceUsed,
  selectPaperwork,
  selectUnansweredShares,
} from '../selectors/documents';
import { preferencesChanged } from '../slices/preferences';
import type { Thunk } from '../state';
import type { Action, Refusal } from '../writing/defineAction';

const takeNumber =
  (documentId: string, kind: DocumentKind): Thunk<Promise<string>> =>
  async (_dispatch, getState, { services: { api, connectivity } }) => {
    const nextKnown = (): number => selectLastPlaceUsed(getState(), kind) + 1;
    if (connectivity.isOnline()) {
      try {
        return (await api.sync.takeNumber({ documentId, kind, atLeast: nextKnown() })).number;
      } catch (error) {
        if (!(error instanceof UnreachableError || error instanceof RefusedError)) throw error;
      }
    }
    const account = selectAccount(getState());
    const letter = account?.otherDeviceInUse ? account.deviceLetter : undefined;
    return documentNumber(kind, nextKnown(), letter);
  };

/** The order's unsent document of that kind, which is made and numbered if there is none. */
export const findOrMakeDraft =
  (
    orderId: string,
    kind: DocumentKind,
  ): Thunk<Promise<{ ok: true; value: OrderDocument } | Refusal>> =>
  async (dispatch, getState, { services }) => {
    const unsent = selectPaperwork(getState(), orderId).unsent[kind];
    if (unsent) return { ok: true, value: unsent };
    const id = services.ids.random();
    const number = await dispatch(takeNumber(id, kind));
    return dispatch(createDraft({ id, orderId, kind, number }));
  };

/** Notes the copy on this phone first, so that after a kill it is the one that asks about it. */
export const freezeForSharing =
  (draftId: string, leftOut: readonly DocumentImage[]): Action<OrderDocument> =>
  (dispatch, getState, { services }) => {
    const copyId = services.ids.random();
    const sharedCopyIds = [...selectUnansweredShares(getState()).map(({ id }) => id), copyId];
    dispatch(preferencesChanged({ sharedCopyIds }));
    dispatch(saveToDisk());
    return dispatch(freezeDraft(draftId, copyId, leftOut));
  };
