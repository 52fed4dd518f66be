import { createAction } from '@reduxjs/toolkit';
import type { Account } from '../../shared/contract';
import type { Instant } from '../../shared/records/fields';
import type { Changes } from '../../shared/records/tables';
import type { StoredBakery } from '../persistence/storedShapes';

/** What happens to more than one slice at once. */

export const bakeryOpened = createAction<StoredBakery & { account: Account }>('bakeryOpened');

export const bakeryClosed = createAction<'byChoice' | 'signInExpired' | 'deleted'>('bakeryClosed');

/** One of the baker's actions, already safe in the queue. */
export const changesQueued = createAction<{ changes: Changes; unsent: number }>('changesQueued');

export const changesReceived = createAction<Changes>('changesReceived');

export const accountReceived = createAction<Account>('accountReceived');

/** The server read its clock at some moment in the `waitedMs` before `phoneTime`. */
export const serverTimeHeard = createAction<{
  serverTime: Instant;
  phoneTime: number;
  waitedMs?: number;
}>('serverTimeHeard');
