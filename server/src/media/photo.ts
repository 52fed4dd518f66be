import sharp from 'sharp';
import { LIMITS } from '../../../shared/limits';
import { ApiError } from '../common/api-error';

const LONGEST_SIDE = 1_600;
const JPEG_SIGNATURE = Buffer.from('ffd8ff', 'hex');
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

const startsWith = (bytes: Buffer, signature: Buffer): boolean =>
  signature.equals(bytes.subarray(0, signature.length));

/** The type of a photo that `preparePhoto` made. */
export const photoType = (photo: Buffer): 'image/png' | 'image/jpeg' =>
  startsWith(photo, PNG_SIGNATURE) ? 'image/png' : 'image/jpeg';

function refuseAsDamaged(): never {
  throw new ApiError('unsupported_image', 'That photo is damaged and couldn’t be opened.');
}

async function redraw(upload: Buffer): Promise<Buffer> {
  const image = sharp(upload, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height, isProgressive } = await image.metadata().catch(refuseAsDamaged);
  const mostPixels = isProgressive ? LIMITS.progressivePhotoPixels : LIMITS.photoPixels;
  if (width * height > mostPixels) {
    throw new ApiError('too_large', `Choose a photo of at most ${mostPixels / 1e6} megapixels.`);
  }
  return image
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 85, force: false })
    .toBuffer()
    .catch(refuseAsDamaged);
}

/** Photos are decoded one at a time, so that a burst of them cannot use up the memory. */
let lastInLine: Promise<unknown> = Promise.resolve();

/** Judges an upload by its bytes, and returns it upright, at a sensible size and without metadata. */
export async function preparePhoto(upload: Buffer): Promise<Buffer> {
  // Checked first so that none of the decoders for other formats ever sees an upload.
  if (!startsWith(upload, JPEG_SIGNATURE) && !startsWith(upload, PNG_SIGNATURE)) {
    throw new ApiError('unsupported_image', 'Choose a JPEG or PNG photo.');
  }
  const photo = lastInLine.then(() => redraw(upload));
  lastInLine = photo.catch(() => null);
  return photo;
}
