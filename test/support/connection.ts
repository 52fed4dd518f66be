import type { MediaApi, SyncApi } from '../../services/api';
import type { Account } from '../../shared/contract';

/** A signed-in device's view of a server, in memory or real. */
export interface Connection {
  sync: SyncApi;
  media: MediaApi;
  account: Account;
  serverTime: string;
}
