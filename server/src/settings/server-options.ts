import type { ReceiptCheck } from '../account/receipt-check';
import type { RateLimits } from '../rate-limit/rate-limits';
import type { Settings } from './settings';

/** What an entry point hands to the server. */
export interface ServerOptions {
  settings: Settings;
  rateLimits: RateLimits;
  /** Without one, only the operator can change an account's status. */
  receiptCheck: ReceiptCheck | null;
}
