import type { SharedFile } from '../../services/sharing';
import { SPREADSHEETS } from '../../shared/export/spreadsheets';
import { selectAccount, selectSubscription } from '../selectors/account';
import { selectBooks } from '../selectors/books';
import { selectFullCopy } from '../selectors/fullCopy';
import { selectLocale, selectToday } from '../selectors/phone';
import type { Thunk } from '../state';
import { readClock } from '../writing/defineAction';

export type ExportKind = keyof typeof SPREADSHEETS | 'everything';

/** Raise it when a reader of the full copy would have to change. */
const FULL_COPY_FORMAT = 1;

/** Made from this phone's copy alone, so it works offline and after the trial has ended. */
export const makeExport =
  (kind: ExportKind): Thunk<SharedFile> =>
  (dispatch, getState) => {
    const state = getState();
    const file = (extension: string, mimeType: string, text: string): SharedFile => ({
      name: `crumbcoat-${kind}-${selectToday(state)}.${extension}`,
      mimeType,
      bytes: new TextEncoder().encode(text),
    });
    if (kind !== 'everything') {
      return file('csv', 'text/csv', SPREADSHEETS[kind](selectBooks(state), selectLocale(state)));
    }

    const { email, bookingUrl, trialEndsAt } = selectAccount(state) ?? {};
    const everything = {
      format: FULL_COPY_FORMAT,
      exportedAt: dispatch(readClock()),
      account: { email, bookingUrl, trialEndsAt, subscriptionStatus: selectSubscription(state) },
      ...selectFullCopy(state),
    };
    return file('json', 'application/json', JSON.stringify(everything));
  };
