import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Account } from '../../../shared/contract';

/** The signed-in device behind a request, as the database had it when the request began. */
export interface Caller {
  account: Account;
  deviceId: string;
  head: number;
  epoch: string;
  /** The device's recorded last sync is too old to tell the others that it is in use. */
  lastSyncIsStale: boolean;
}

export const callerOf = (context: ExecutionContext): Caller =>
  context.switchToHttp().getRequest<{ user: Caller }>().user;

export const SignedIn = createParamDecorator((_data, context) => callerOf(context));
