import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PullReply, Rejection } from '../../shared/contract';
import type { Instant } from '../../shared/records/fields';
import type { Changes } from '../../shared/records/tables';
import { keyOf, listChanges, recordKey } from '../../shared/sync/changes';
import { FIRST_BOOKMARK, type Bookmark, type Upload } from '../persistence/storedShapes';
import {
  bakeryClosed,
  bakeryOpened,
  changesQueued,
  changesReceived,
  serverTimeHeard,
} from './events';

export type SyncProblem = 'unreachable' | 'refused' | 'keychainLocked' | 'diskFull';

interface SyncState {
  bookmark: Bookmark;
  /** Records that the server has not answered for. */
  unsent: number;
  uploads: Upload[];
  isRunning: boolean;
  /** From 0 to 1, through a pull of several pages. */
  progress: number;
  problem: SyncProblem | null;
}

interface PushAnswer {
  pushed: Changes;
  rejections: Rejection[];
  unsent: number;
}

const initialState: SyncState = {
  bookmark: FIRST_BOOKMARK,
  unsent: 0,
  uploads: [],
  isRunning: false,
  progress: 0,
  problem: null,
};

/** A rejection is about one version of a record, and goes when that version does. */
function dropRejectionsOf(changes: Changes, bookmark: Bookmark): void {
  if (bookmark.rejections.length === 0) return;
  const replaced = new Set(listChanges(changes).map(keyOf));
  bookmark.rejections = bookmark.rejections.filter(
    ({ table, id }) => !replaced.has(recordKey(table, id)),
  );
}

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStarted(sync) {
      sync.isRunning = true;
    },
    syncEnded(sync, { payload }: PayloadAction<SyncProblem | null>) {
      sync.isRunning = false;
      sync.problem = payload;
    },
    diskFilled(sync) {
      sync.problem = 'diskFull';
    },
    damageFound(sync, { payload }: PayloadAction<Bookmark>) {
      sync.bookmark = payload;
    },
    pushAnswered(sync, { payload }: PayloadAction<PushAnswer>) {
      sync.unsent = payload.unsent;
      dropRejectionsOf(payload.pushed, sync.bookmark);
      sync.bookmark.rejections.push(...payload.rejections);
    },
    pagePulled(sync, { payload }: PayloadAction<PullReply>) {
      sync.bookmark.cursor = payload.cursor;
      sync.progress = payload.more ? payload.cursor / payload.head : 1;
      if (payload.more) return;
      sync.bookmark.syncedAt = payload.serverTime;
      sync.bookmark.isRepairing = false;
    },
    stampAccepted({ bookmark }, { payload }: PayloadAction<Instant>) {
      if (payload > bookmark.latestStamp) bookmark.latestStamp = payload;
    },
    epochBegan({ bookmark }, { payload }: PayloadAction<{ epoch: string; holdsRecords: boolean }>) {
      bookmark.epoch = payload.epoch;
      bookmark.cursor = 0;
      bookmark.owesPhotos ||= payload.holdsRecords;
    },
    owedPhotosQueued({ bookmark }) {
      bookmark.owesPhotos = false;
    },
    uploadsChanged(sync, { payload }: PayloadAction<Upload[]>) {
      sync.uploads = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(bakeryOpened, (_, { payload: { bookmark, unsent, uploads } }) => ({
        ...initialState,
        bookmark,
        unsent,
        uploads,
      }))
      .addCase(bakeryClosed, () => initialState)
      .addCase(changesQueued, (sync, { payload }) => {
        sync.unsent = payload.unsent;
        dropRejectionsOf(payload.changes, sync.bookmark);
      })
      .addCase(changesReceived, (sync, { payload }) => dropRejectionsOf(payload, sync.bookmark))
      .addCase(serverTimeHeard, ({ bookmark }, { payload }) => {
        // A slow answer says little about the time, so the offset moves only as far as it must.
        const least = Date.parse(payload.serverTime) - payload.phoneTime;
        const most = least + (payload.waitedMs ?? 0);
        bookmark.clockOffsetMs = Math.max(least, Math.min(bookmark.clockOffsetMs, most));
      }),
});

export const {
  syncStarted,
  syncEnded,
  diskFilled,
  damageFound,
  pushAnswered,
  pagePulled,
  stampAccepted,
  epochBegan,
  owedPhotosQueued,
  uploadsChanged,
} = syncSlice.actions;
