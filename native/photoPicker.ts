import type { ImagePickerResponse } from 'react-native-image-picker';
import { LOGO_PIXELS, PHOTO_PIXELS, type PhotoPick, type PhotoPicker } from '../services/photos';

export interface PhotoLibrary {
  isDenied(): Promise<boolean>;
  choose(most: number, longerSide: number): Promise<ImagePickerResponse>;
  /** The cropped copy's address. Rejects with the cropper's error code. */
  crop(uri: string, side: number): Promise<string>;
  /** The address of an upright JPEG copy. */
  toJpeg(uri: string): Promise<string>;
  read(uri: string): Promise<Uint8Array>;
  discard(uri: string): Promise<void>;
}

const UNREADABLE = "Couldn't read that picture. Choose a JPEG or PNG.";
const JPEG_AND_PNG_SIGNATURES = [
  [0xff, 0xd8, 0xff],
  [0x89, 0x50, 0x4e, 0x47],
];

/** By its bytes, because iOS labels whatever it does not recognise as a JPEG. */
function isJpegOrPng(bytes: Uint8Array): boolean {
  return JPEG_AND_PNG_SIGNATURES.some(start => start.every((byte, at) => bytes[at] === byte));
}

function outcomeOfRejection(error: unknown): PhotoPick {
  const code = error instanceof Object && 'code' in error ? error.code : null;
  if (code === 'E_PICKER_CANCELLED') return { outcome: 'cancelled' };
  if (code === 'E_NO_LIBRARY_PERMISSION') return { outcome: 'denied' };
  throw new Error(UNREADABLE, { cause: error });
}

export function createPhotoPicker(library: PhotoLibrary): PhotoPicker {
  async function load(uris: string[]): Promise<PhotoPick> {
    const photos = await Promise.all(uris.map(uri => library.read(uri)));
    if (!photos.every(isJpegOrPng)) throw new Error(UNREADABLE);
    return { outcome: 'picked', photos };
  }

  function discard(uris: string[]): Promise<unknown> {
    return Promise.allSettled(uris.map(uri => library.discard(uri)));
  }

  function loadAfter(edit: (uri: string) => Promise<string>): typeof load {
    return uris =>
      Promise.all(uris.map(edit)).then(
        edited => load(edited).finally(() => discard(edited)),
        outcomeOfRejection,
      );
  }

  const loadCropped = loadAfter(uri => library.crop(uri, LOGO_PIXELS));
  // A screenshot left as a PNG takes seconds to draw into a PDF.
  const loadAsJpeg = loadAfter(uri => library.toJpeg(uri));

  async function pick(most: number, longerSide: number, finish: typeof load): Promise<PhotoPick> {
    const response = await library.choose(most, longerSide);
    if (response.didCancel) return { outcome: 'cancelled' };
    if (response.errorCode === 'permission') return { outcome: 'denied' };

    const uris = response.assets?.flatMap(asset => asset.uri ?? []) ?? [];
    if (uris.length === 0) throw new Error(UNREADABLE, { cause: response.errorMessage });
    // Older Android pickers ignore the limit.
    return finish(uris.slice(0, most)).finally(() => discard(uris));
  }

  return {
    isDenied: () => library.isDenied(),
    pickLogo: ({ crop }) =>
      crop ? pick(1, PHOTO_PIXELS, loadCropped) : pick(1, LOGO_PIXELS, load),
    pickPhotos: most => pick(most, PHOTO_PIXELS, loadAsJpeg),
  };
}
