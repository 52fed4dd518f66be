import type { Account, SubscriptionStatus } from '../contract';
import type { Instant } from '../records/fields';
import { DAY_MS } from '../time/days';

export const TRIAL_DAYS = 7;

type Plan = Pick<Account, 'subscriptionStatus' | 'trialEndsAt'>;

/** A trial runs out by the clock, without anyone having to record it. */
export const subscriptionAt = (plan: Plan, now: Instant): SubscriptionStatus =>
  plan.subscriptionStatus === 'trial' && now >= plan.trialEndsAt
    ? 'expired'
    : plan.subscriptionStatus;

export const isReadOnly = (plan: Plan, now: Instant): boolean =>
  subscriptionAt(plan, now) === 'expired';

/** Part of a day counts as a whole one. */
export function trialDaysLeft(plan: Plan, now: Instant): number {
  return Math.max(0, Math.ceil((Date.parse(plan.trialEndsAt) - Date.parse(now)) / DAY_MS));
}
