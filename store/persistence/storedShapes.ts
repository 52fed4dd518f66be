import type { Rejection } from '../../shared/contract';
import type { Instant } from '../../shared/records/fields';
import type { Tables } from '../tables/table';

/** Raise it, with a migration, whenever what is stored changes shape. */
export const FORMAT_VERSION = 1;

/** Where this phone stands with the server. Saved after the records that it covers. */
export interface Bookmark {
  cursor: number;
  epoch: string | null;
  /** When a pull last reached the end. Null until the first sync has finished. */
  syncedAt: Instant | null;
  /** The server's clock less the phone's. */
  clockOffsetMs: number;
  /** The latest `updatedAt` that the server is known to hold. */
  latestStamp: Instant;
  rejections: Rejection[];
  /** Part of the store could not be read, and is being fetched again. */
  isRepairing: boolean;
}

export const FIRST_BOOKMARK: Bookmark = {
  cursor: 0,
  epoch: null,
  syncedAt: null,
  clockOffsetMs: 0,
  latestStamp: '',
  rejections: [],
  isRepairing: false,
};

/** A photo that is on the phone but not yet on the server. */
export interface Upload {
  mediaId: string;
  /** Why the server will not take it. It is not tried again until the baker asks. */
  refusal: string | null;
}

/** Choices that belong to this phone. They never sync, and can change after the trial ends. */
export interface Preferences {
  shoppingDays: number;
  /** The quotes and invoices that this phone handed to a share sheet. */
  sharedCopyIds: string[];
  /** What has been typed in Business Setup, by field, until it is finished. */
  setupDraft: Record<string, string>;
}

export const USUAL_PREFERENCES: Preferences = {
  shoppingDays: 7,
  sharedCopyIds: [],
  setupDraft: {},
};

export interface StoredBakery {
  tables: Tables;
  bookmark: Bookmark;
  preferences: Preferences;
  uploads: Upload[];
  unsent: number;
}
