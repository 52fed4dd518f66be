import { type RateLimits, STANDARD_RATE_LIMITS } from '../../server/src/rate-limit/rate-limits';

/** Test runs sign in hundreds of times from one address. */
export function roomyLimits(): RateLimits {
  const limits = structuredClone(STANDARD_RATE_LIMITS);
  for (const rule of Object.values(limits)) rule.limit *= 1_000;
  return limits;
}
