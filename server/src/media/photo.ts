import { readFile } from 'node:fs/promises';
import sharp, { type Metadata } from 'sharp';
import { LIMITS } from '../../../shared/limits';
import { ApiError } from '../common/api-error';
import { redraw } from './redraw';

const JPEG_SIGNATURE = Buffer.from('ffd8ff', 'hex');
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

export const PHOTO_MEGABYTES = LIMITS.photoBytes / 2 ** 20;
export const PHOTO_ADVICE = {
  format: 'Choose a JPEG or PNG photo.',
  size: `Choose a photo of at most ${PHOTO_MEGABYTES} MB.`,
};

const startsWith = (bytes: Buffer, signature: Buffer): boolean =>
  signature.equals(bytes.subarray(0, signature.length));

/** The type of a photo that `preparePhoto` made. */
export const photoType = (photo: Buffer): 'image/png' | 'image/jpeg' =>
  startsWith(photo, PNG_SIGNATURE) ? 'image/png' : 'image/jpeg';

function refuseAsDamaged(): never {
  throw new ApiError('unsupported_image', 'That photo is damaged and couldn’t be opened.');
}

function mostPixelsFor({ format, isProgressive, depth, chromaSubsampling }: Metadata): number {
  if (format === 'jpeg' && !isProgressive) return LIMITS.photoPixels;
  // Each of these doubles the memory that a pixel takes.
  const costs =
    format === 'jpeg' ? [chromaSubsampling !== '4:2:0'] : [depth !== 'uchar', isProgressive];
  return LIMITS.wholePhotoPixels / 2 ** costs.filter(Boolean).length;
}

function refuseIfTooLarge(photo: Metadata): void {
  const mostPixels = mostPixelsFor(photo);
  if (photo.width * photo.height > mostPixels) {
    throw new ApiError('too_large', `Choose a photo of at most ${mostPixels / 1e6} megapixels.`);
  }
  if (Math.max(photo.width, photo.height) > LIMITS.photoSidePixels) {
    const side = LIMITS.photoSidePixels.toLocaleString('en');
    throw new ApiError('too_large', `Choose a photo of at most ${side} pixels along each side.`);
  }
}

async function prepare(upload: Buffer): Promise<Buffer> {
  // Checked first so that none of the decoders for other formats ever sees an upload.
  if (!startsWith(upload, JPEG_SIGNATURE) && !startsWith(upload, PNG_SIGNATURE)) {
    throw new ApiError('unsupported_image', PHOTO_ADVICE.format);
  }
  const header = sharp(upload, { failOn: 'error', limitInputPixels: false }).metadata();
  refuseIfTooLarge(await header.catch(refuseAsDamaged));
  return (await redraw(upload)) ?? refuseAsDamaged();
}

/** Photos are decoded one at a time, so that a burst of them cannot use up the memory. */
let lastInLine: Promise<unknown> = Promise.resolve();

/**
 * Judges an upload by its bytes, and returns it upright, at a sensible size and without metadata.
 * Given a path, it reads the file only when its turn comes.
 */
export function preparePhoto(upload: Buffer | string): Promise<Buffer> {
  const photo = lastInLine.then(async () =>
    prepare(typeof upload === 'string' ? await readFile(upload) : upload),
  );
  lastInLine = photo.catch(() => null);
  return photo;
}
