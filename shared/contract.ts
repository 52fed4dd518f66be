import type { DocumentKind } from './records/document';
import type { Instant } from './records/fields';
import type { Unit } from './records/pantry';
import type { Changes } from './records/tables';

export type SubscriptionStatus = 'trial' | 'active' | 'expired';

/** What the server owns. It comes with every sync reply, and the phone always adopts it. */
export interface Account {
  businessId: string;
  ownerId: string;
  email: string;
  bookingSlug: string;
  bookingUrl: string;
  trialEndsAt: Instant;
  subscriptionStatus: SubscriptionStatus;
  deviceLetter: string;
  otherDeviceInUse: boolean;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface SignInReply extends Tokens {
  account: Account;
  serverTime: Instant;
}

export interface SyncReply {
  account: Account;
  epoch: string;
  serverTime: Instant;
}

export interface PushRequest {
  changes: Changes;
  epoch?: string;
}

export interface Rejection {
  table: string;
  id: string;
  reason: string;
}

export interface PushReply extends SyncReply {
  /** The stored version of each pushed record that lost or tied. */
  current: Changes;
  rejected: Rejection[];
}

export interface PullRequest {
  since: number;
  epoch?: string;
}

export interface PullReply extends SyncReply {
  changes: Changes;
  cursor: number;
  more: boolean;
  /** The cursor at which the phone will have everything, for showing progress. */
  head: number;
}

export interface NumberRequest {
  documentId: string;
  kind: DocumentKind;
  /** The lowest place in the sequence that the phone knows to be free. */
  atLeast: number;
}

export interface NumberReply {
  /** As printed, such as "INV-0042". */
  number: string;
}

export interface ExtractedLine {
  name: string;
  qty: number | null;
  unit: Unit | null;
  /** The line as it was pasted. */
  text: string;
}

export interface ExtractedRecipe {
  lines: ExtractedLine[];
  title?: string;
  yieldServings?: number;
  method?: string;
}

export type ErrorCode =
  | 'invalid_request'
  | 'invalid_code'
  | 'unauthorized'
  | 'trial_expired'
  | 'invalid_receipt'
  | 'billing_unavailable'
  | 'not_found'
  | 'clock_ahead'
  | 'account_deleted'
  | 'too_large'
  | 'unsupported_image'
  | 'rate_limited'
  | 'unavailable'
  | 'server_error';

export interface ErrorReply {
  statusCode: number;
  code: ErrorCode;
  message: string;
  /** Sent with `clock_ahead`, so that the phone can lower its queued times. */
  serverTime?: Instant;
}
