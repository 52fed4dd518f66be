import { createParamDecorator } from '@nestjs/common';
import { normalizeIp } from '@nestjs/throttler';
import type { Request } from 'express';

/** One household can hold a whole IPv6 network of this size. */
const HOUSEHOLD_PREFIX_BITS = 48;

/** The network address of someone who is not signed in. */
export const Visitor = createParamDecorator((_data, context) =>
  normalizeIp(context.switchToHttp().getRequest<Request>().ip ?? '', HOUSEHOLD_PREFIX_BITS),
);
