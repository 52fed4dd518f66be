import type { ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { normalizeIp, type ThrottlerAsyncOptions } from '@nestjs/throttler';
import type { Caller } from '../auth/caller';
import { RateCountersService } from './rate-counters.service';
import { RateLimitModule } from './rate-limit.module';
import { RATE_LIMIT_NAME } from './rate-limited.decorator';
import { RATE_LIMITS, type RateLimitName, type RateLimits } from './rate-limits';
import { waitMessage } from './wait-message';

/** One throttler, which takes its limit from the name that each route gives. */
export const throttlerOptions: ThrottlerAsyncOptions = {
  imports: [RateLimitModule],
  inject: [RateCountersService, RATE_LIMITS, Reflector],
  useFactory: (storage: RateCountersService, limits: RateLimits, reflector: Reflector) => {
    const nameOf = (context: ExecutionContext): RateLimitName =>
      reflector.get(RATE_LIMIT_NAME, context.getHandler());
    return {
      storage,
      throttlers: [
        {
          limit: context => limits[nameOf(context)].limit,
          ttl: context => limits[nameOf(context)].windowMs,
        },
      ],
      getTracker: ({ user, ip = '' }: { user?: Caller; ip?: string }) =>
        user?.account.businessId ?? normalizeIp(ip),
      generateKey: (context, subject) => storage.keyOf([nameOf(context), subject]),
      errorMessage: (_context, { timeToExpire }) => waitMessage(timeToExpire),
    };
  },
};
