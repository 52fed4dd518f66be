import type { SubscriptionStatus } from '../shared/contract';

/** The app store's billing. The server checks each receipt; it never takes the app's word. */
export interface Billing {
  status(): Promise<SubscriptionStatus>;
  /** The receipt, or null when the baker backs out. */
  purchase(): Promise<string | null>;
  /** The receipt of an earlier purchase, or null when there is none. */
  restore(): Promise<string | null>;
}
