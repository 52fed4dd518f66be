import { LIMITS } from '../../../../shared/limits';
import { ApiError } from '../../common/api-error';
import { PHOTO_ADVICE, preparePhoto } from '../../media/photo';
import type { Upload } from './multipart';

export const TOO_MANY_PHOTOS = `Choose at most ${LIMITS.bookingPhotos} photos.`;

interface CheckedPhotos {
  photos: Buffer[];
  /** Names each photo that was refused. Empty if none was. */
  refusal: string;
}

export async function checkPhotos(uploads: Upload[]): Promise<CheckedPhotos> {
  if (uploads.length > LIMITS.bookingPhotos) return { photos: [], refusal: TOO_MANY_PHOTOS };

  const photos: Buffer[] = [];
  const refusals: string[] = [];
  for (const { name, path, bytes } of uploads) {
    try {
      if (bytes > LIMITS.photoBytes) throw new ApiError('too_large', PHOTO_ADVICE.size);
      photos.push(await preparePhoto(path));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      refusals.push(`We couldn’t use ${name ? `“${name}”` : 'a photo'}. ${error.message}`);
    }
  }
  return { photos, refusal: refusals.join(' ') };
}
