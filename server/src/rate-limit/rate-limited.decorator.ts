import { applyDecorators, SetMetadata, UseGuards } from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import type { RateLimitName } from './rate-limits';

export const RATE_LIMIT_NAME = Symbol('rate limit name');

/** Counts a route's requests for each account or, on a public route, each network address. */
export const RateLimited = (name: RateLimitName): MethodDecorator =>
  applyDecorators(SetMetadata(RATE_LIMIT_NAME, name), UseGuards(ThrottlerGuard));
