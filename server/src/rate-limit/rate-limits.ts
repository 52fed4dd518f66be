import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../shared/time/days';

/** Sync has no limit here: counting would cost it a write on every request. */
export const STANDARD_RATE_LIMITS = {
  // For each network address. Many phones may share one.
  codeRequests: { limit: 60, windowMs: 15 * MINUTE_MS },
  codeChecks: { limit: 150, windowMs: 15 * MINUTE_MS },
  tokenRequests: { limit: 600, windowMs: 15 * MINUTE_MS },
  bookingAttempts: { limit: 60, windowMs: 10 * MINUTE_MS },
  // For each account.
  uploads: { limit: 1_000, windowMs: HOUR_MS },
  documentNumbers: { limit: 1_000, windowMs: HOUR_MS },
  recipeImports: { limit: 120, windowMs: MINUTE_MS },
  receipts: { limit: 30, windowMs: HOUR_MS },
  // In pairs. The second is over twice the first, so that no one visitor can close a baker's form
  // or keep her from signing in.
  bookingsPerVisitor: { limit: 15, windowMs: HOUR_MS },
  bookingsPerBusiness: { limit: 100, windowMs: HOUR_MS },
  codesPerVisitor: { limit: 10, windowMs: HOUR_MS },
  codesPerEmail: { limit: 30, windowMs: HOUR_MS },
  guessesPerVisitor: { limit: 20, windowMs: DAY_MS },
  guessesPerEmail: { limit: 50, windowMs: DAY_MS },
};

export type RateLimits = typeof STANDARD_RATE_LIMITS;
export type RateLimitName = keyof RateLimits;
export const RATE_LIMITS = Symbol('rate limits');
