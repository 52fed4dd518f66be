import { RefusedError } from '../../services/api';
import type { ErrorCode } from '../../shared/contract';
import { changeUploads, mediaFileName } from '../media';
import { selectIsReadOnly } from '../selectors/account';
import type { Link } from './link';

/** Trying again would get the same answer. */
const FINAL_REFUSALS: readonly ErrorCode[] = ['too_large', 'unsupported_image', 'invalid_request'];

export async function uploadPhotos(link: Link): Promise<void> {
  if (selectIsReadOnly(link.getState())) return;
  for (const { mediaId } of link.getState().sync.uploads.filter(({ refusal }) => !refusal)) {
    const refusal = await upload(link, mediaId);
    link.assertOpen();
    link.dispatch(
      changeUploads(uploads => [
        ...uploads.filter(other => other.mediaId !== mediaId),
        ...(refusal ? [{ mediaId, refusal }] : []),
      ]),
    );
  }
}

/** Gives the reason if the photo can never be uploaded. */
async function upload(
  { services, copy, assertOpen }: Link,
  mediaId: string,
): Promise<string | null> {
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
