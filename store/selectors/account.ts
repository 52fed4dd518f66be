import { createSelector } from '@reduxjs/toolkit';
import { subscriptionAt, trialDaysLeft } from '../../shared/account/access';
import type { Account, SubscriptionStatus } from '../../shared/contract';
import type { MoneyStyle } from '../../shared/money/money';
import { businessSchema, type Business } from '../../shared/records/business';
import { toInstant } from '../../shared/time/days';
import type { RootState } from '../state';
import { selectRecord } from '../tables/views';
import { selectLocale, selectNow } from './phone';

export type Stage = 'signedOut' | 'firstSync' | 'setup' | 'open';

/** What a screen reads for the moment between signing out and leaving. */
const NO_BUSINESS = businessSchema.parse({
  id: '00000000-0000-0000-0000-000000000000',
  updatedAt: toInstant(0),
});

export const selectAccount = (state: RootState): Account | null => state.session.account;

export const selectBusiness = (state: RootState): Business =>
  selectRecord(state, 'businesses', selectAccount(state)?.businessId ?? '') ?? NO_BUSINESS;

export const selectCurrency = (state: RootState): string => selectBusiness(state).currency;

export const selectMoneyStyle = createSelector(
  [selectCurrency, selectLocale],
  (currency, locale): MoneyStyle => ({ currency, locale }),
);

export function selectSubscription(state: RootState): SubscriptionStatus {
  const account = selectAccount(state);
  return account ? subscriptionAt(account, selectNow(state)) : 'expired';
}

export const selectIsReadOnly = (state: RootState): boolean =>
  selectSubscription(state) === 'expired';

/** The booking form closes with the trial, whatever its switch says. */
export const selectTakesBookings = (state: RootState): boolean =>
  selectBusiness(state).bookingEnabled && !selectIsReadOnly(state);

export function selectTrialDaysLeft(state: RootState): number {
  const account = selectAccount(state);
  return account ? trialDaysLeft(account, selectNow(state)) : 0;
}

/** Set-up waits for the first sync, so that an existing business is never sent through it again. */
export function selectStage(state: RootState): Stage {
  if (!selectAccount(state)) return 'signedOut';
  const business = selectBusiness(state);
  const { syncedAt, isRepairing } = state.sync.bookmark;
  if (!(syncedAt || isRepairing) || business === NO_BUSINESS) return 'firstSync';
  return business.name === '' && !selectIsReadOnly(state) ? 'setup' : 'open';
}
