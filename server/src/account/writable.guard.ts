import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { callerOf } from '../auth/caller';
import { ApiError } from '../common/api-error';

/** Keeps an expired account from a route that writes. */
@Injectable()
export class WritableGuard implements CanActivate {
  canActivate(context: ExecutionContext): boolean {
    if (callerOf(context).account.subscriptionStatus === 'expired') {
      throw new ApiError('trial_expired', 'Your trial has ended. Upgrade to keep making changes.');
    }
    return true;
  }
}
