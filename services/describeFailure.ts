import { RefusedError, UnreachableError, VaultLockedError } from './api';

export const UNREACHABLE = 'Couldn’t reach Crumbcoat. Check your connection and try again.';
export const VAULT_LOCKED = 'Unlock your phone, then try again.';

/** Why a call to the server failed, in words for the baker. */
export function describeFailure(error: unknown): string {
  if (error instanceof VaultLockedError) return VAULT_LOCKED;
  if (error instanceof UnreachableError) return UNREACHABLE;
  return error instanceof RefusedError ? error.message : 'Something went wrong. Please try again.';
}
