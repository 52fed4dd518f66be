import { z } from 'zod';
import { rejectionSchema } from '../../shared/sync/replies';
import type { Tables } from '../tables/table';

/** Raise it, with a migration, whenever what is stored changes shape. */
export const FORMAT_VERSION = 1;

/** Where this phone stands with the server. Saved after the records that it covers. */
export const bookmarkSchema = z.object({
  cursor: z.number(),
  epoch: z.string().nullable(),
  /** When a pull last reached the end. Null until the first sync has finished. */
  syncedAt: z.string().nullable(),
  /** The server's clock less the phone's. */
  clockOffsetMs: z.number(),
  /** The latest stamp or stock-event time that the server is known to hold. */
  latestStamp: z.string(),
  rejections: z.array(rejectionSchema),
  /** Part of the store could not be read, and is being fetched again. */
  isRepairing: z.boolean(),
  /** The server may lack photos that this phone holds and has not queued. */
  owesPhotos: z.boolean(),
});
export type Bookmark = z.output<typeof bookmarkSchema>;

export const FIRST_BOOKMARK: Bookmark = {
  cursor: 0,
  epoch: null,
  syncedAt: null,
  clockOffsetMs: 0,
  latestStamp: '',
  rejections: [],
  isRepairing: false,
  owesPhotos: false,
};

/** A photo that is on the phone but not yet on the server. */
export const uploadSchema = z.object({
  mediaId: z.string(),
  /** Why the server will not take it. It is not tried again until the baker asks. */
  refusal: z.string().nullable(),
  /** The server probably has it already, so the phone asks before spending data on it. */
  mayBeStored: z.boolean().optional(),
});
export type Upload = z.output<typeof uploadSchema>;

/** Choices that belong to this phone. They never sync, and can change after the trial ends. */
export interface Preferences {
  shoppingDays: number;
  /** The quotes and invoices that this phone handed to a share sheet. */
  sharedCopyIds: string[];
  /** What has been typed in Business Setup, by field, until it is finished. */
  setupDraft: Record<string, string>;
}

export const savedPreferencesSchema: z.ZodType<Partial<Preferences>> = z.looseObject({});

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
