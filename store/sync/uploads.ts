import { RefusedError } from '../../services/api';
import type { ErrorCode } from '../../shared/contract';
import { changeUploads, heldPhotoIds, mediaFileName } from '../media';
import type { Upload } from '../persistence/storedShapes';
import { selectIsReadOnly } from '../selectors/account';
import { owedPhotosQueued } from '../slices/sync';
import type { Link } from './link';
import { pushQueue } from './push';

/** Trying again would get the same answer. */
const FINAL_REFUSALS: readonly ErrorCode[] = ['too_large', 'unsupported_image', 'invalid_request'];

export async function uploadPhotos(link: Link): Promise<void> {
  if (link.getState().sync.bookmark.owesPhotos) await queueHeldPhotos(link);
  for (const photo of link.getState().sync.uploads.filter(({ refusal }) => !refusal)) {
    if (selectIsReadOnly(link.getState())) return;
    const refusal = await upload(link, photo).catch((error: unknown) => {
      // It goes to the back, so that a photo that always fails holds up no other.
      replaceUpload(link, photo, [photo]);
      throw error;
    });
    replaceUpload(link, photo, refusal ? [{ ...photo, refusal }] : []);
    // Photos can take minutes, and what the baker saves meanwhile should not wait for them all.
    await pushQueue(link);
  }
}

function replaceUpload(link: Link, { mediaId }: Upload, last: Upload[]): void {
  link.assertOpen();
  link.dispatch(
    changeUploads(uploads => [...uploads.filter(other => other.mediaId !== mediaId), ...last]),
  );
}

async function queueHeldPhotos({
  dispatch,
  getState,
  services,
  copy,
  assertOpen,
}: Link): Promise<void> {
  const held = new Set(await heldPhotoIds(services.files, copy));
  assertOpen();
  getState().sync.uploads.forEach(({ mediaId }) => held.delete(mediaId));
  const owed = Array.from(held, mediaId => ({ mediaId, refusal: null, mayBeStored: true }));
  dispatch(changeUploads(uploads => [...uploads, ...owed]));
  dispatch(owedPhotosQueued());
}

/** Gives the reason if the photo can never be uploaded. */
async function upload(
  { services, copy, assertOpen }: Link,
  { mediaId, mayBeStored }: Upload,
): Promise<string | null> {
  if (mayBeStored && (await services.api.media.isStored(mediaId))) return null;
  const fileName = mediaFileName(copy, mediaId);
  if (!(await services.files.exists(fileName))) return 'The photo is no longer on this phone.';
  assertOpen();
  try {
    await services.api.media.upload(mediaId, fileName);
    return null;
  } catch (error) {
    if (error instanceof RefusedError && FINAL_REFUSALS.includes(error.reply.code)) {
      return error.message;
    }
    throw error;
  }
}
