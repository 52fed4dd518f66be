import type { Files } from '../services/files';
import { LIMITS } from '../shared/limits';
import { mediaUrl } from '../shared/records/fields';
import type { LocalCopy } from './persistence/localCopy';
import type { Upload } from './persistence/storedShapes';
import { uploadsChanged } from './slices/sync';
import { openCopy, type Thunk } from './state';
import { checkWritable, DISK_FULL, type Refusal } from './writing/defineAction';

const MEDIA_PATH = '/media/';

const TOO_LARGE: Refusal = {
  ok: false,
  reason: 'rule',
  message: 'That photo is over 5 MB. Choose a smaller one.',
};

export const mediaUrlOf = (mediaId: string): string => MEDIA_PATH + mediaId;

const mediaIdOf = (url: string): string => url.slice(MEDIA_PATH.length);

export const mediaFileName = (copy: LocalCopy, mediaId: string): string =>
  `${copy.filePrefix}photo-${mediaId}`;

/** Every photo that this phone took or downloaded. A half-written file has a longer name. */
export async function heldPhotoIds(files: Files, copy: LocalCopy): Promise<string[]> {
  const prefix = mediaFileName(copy, '');
  return (await files.list(prefix))
    .map(name => name.slice(prefix.length))
    .filter(mediaId => mediaUrl.safeParse(mediaUrlOf(mediaId)).success);
}

/** The name under which to keep a file, so that it goes when its account is erased. */
export const ownFileName =
  (name: string): Thunk<string> =>
  (_dispatch, _getState, workspace) =>
    openCopy(workspace).filePrefix + name;

/** Throws a DiskFullError. */
export const changeUploads =
  (change: (uploads: readonly Upload[]) => Upload[]): Thunk =>
  (dispatch, getState, workspace) => {
    const uploads = change(getState().sync.uploads);
    openCopy(workspace).saveUploads(uploads);
    dispatch(uploadsChanged(uploads));
  };

/** Keeps a photo on the phone and queues its upload. A record can hold the address at once. */
export const keepPhoto =
  (bytes: Uint8Array): Thunk<Promise<{ ok: true; url: string } | Refusal>> =>
  async (dispatch, _getState, workspace) => {
    const { files, ids } = workspace.services;
    const refusal = dispatch(checkWritable());
    if (refusal) return refusal;
    if (bytes.length > LIMITS.photoBytes) return TOO_LARGE;

    const mediaId = ids.random();
    try {
      await files.write(mediaFileName(openCopy(workspace), mediaId), bytes);
      dispatch(changeUploads(uploads => [...uploads, { mediaId, refusal: null }]));
    } catch {
      return DISK_FULL;
    }
    return { ok: true, url: mediaUrlOf(mediaId) };
  };

/** The name of the file that holds a photo, downloaded first if this phone lacks it. */
export const fetchPhoto =
  (url: string): Thunk<Promise<string>> =>
  async (_dispatch, _getState, workspace) => {
    const { files, api } = workspace.services;
    const copy = openCopy(workspace);
    const mediaId = mediaIdOf(url);
    const fileName = mediaFileName(copy, mediaId);
    if (await files.exists(fileName)) return fileName;

    const bytes = await api.media.download(mediaId);
    if (workspace.copy === copy) await files.write(fileName, bytes);
    return fileName;
  };

/** A photo's bytes, or null if this phone has not downloaded it. */
export const readPhoto =
  (url: string): Thunk<Promise<Uint8Array | null>> =>
  async (_dispatch, _getState, workspace) => {
    const { files } = workspace.services;
    const fileName = mediaFileName(openCopy(workspace), mediaIdOf(url));
    return (await files.exists(fileName)) ? files.read(fileName) : null;
  };
