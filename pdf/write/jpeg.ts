type Matrix = [number, number, number, number, number, number];

export const UPRIGHT = 1;

const UNCHANGED: Matrix = [1, 0, 0, 1, 0, 0];
/** For each EXIF orientation, what turns a picture in the unit square the right way up. */
const CORRECTIONS: Record<number, Matrix> = {
  2: [-1, 0, 0, 1, 1, 0],
  3: [-1, 0, 0, -1, 1, 1],
  4: [1, 0, 0, -1, 0, 1],
  5: [0, -1, -1, 0, 1, 1],
  6: [0, -1, 1, 0, 0, 1],
  7: [0, 1, 1, 0, 0, 0],
  8: [0, 1, -1, 0, 1, 0],
};

const MARKER = 0xff;
const END_OF_IMAGE = 0xd9;
const APP1_SEGMENT = 0xffe1;
const START_OF_SCAN = 0xffda;
const EXIF_SIGNATURE = 0x45786966;
const LITTLE_ENDIAN = 0x4949;
const ORIENTATION_TAG = 0x0112;
const TAG_BYTES = 12;

export const uprightMatrix = (orientation: number): Matrix => CORRECTIONS[orientation] ?? UNCHANGED;

export const liesOnItsSide = (orientation: number): boolean => uprightMatrix(orientation)[0] === 0;

function orientationTag(view: DataView, tiff: number, end: number): number {
  const little = view.getUint16(tiff) === LITTLE_ENDIAN;
  const firstTag = tiff + view.getUint32(tiff + 4, little) + 2;
  if (firstTag > end) return UPRIGHT;
  const tagsEnd = Math.min(end, firstTag + view.getUint16(firstTag - 2, little) * TAG_BYTES);
  for (let tag = firstTag; tag + TAG_BYTES <= tagsEnd; tag += TAG_BYTES) {
    if (view.getUint16(tag, little) === ORIENTATION_TAG) return view.getUint16(tag + 8, little);
  }
  return UPRIGHT;
}

function hasEndMarker(bytes: Uint8Array, from: number): boolean {
  let at = bytes.length;
  do at = bytes.lastIndexOf(END_OF_IMAGE, at - 1);
  while (at > from && bytes[at - 1] !== MARKER);
  return at > from;
}

export const isJpeg = (bytes: Uint8Array): boolean => bytes[0] === MARKER;

/**
 * Cameras store a JPEG as the sensor saw it, with a note of which way is up that PDFs ignore.
 * Throws for a file that is cut short, which pdf-lib would embed as half a picture.
 */
export function jpegOrientation(bytes: Uint8Array): number {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let orientation = UPRIGHT;
  let segment = 2;
  while (view.getUint16(segment) !== START_OF_SCAN) {
    const end = segment + 2 + view.getUint16(segment + 2);
    if (
      view.getUint16(segment) === APP1_SEGMENT &&
      view.getUint32(segment + 4) === EXIF_SIGNATURE
    ) {
      orientation = orientationTag(view, segment + 10, end);
    }
    segment = end;
  }
  if (!hasEndMarker(bytes, segment)) throw new Error('The JPEG is cut short');
  return orientation;
}
