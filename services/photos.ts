export const LOGO_PIXELS = 512;
export const PHOTO_PIXELS = 1600;

export type PhotoPick =
  { outcome: 'picked'; photos: Uint8Array[] } | { outcome: 'cancelled' } | { outcome: 'denied' };

export interface PhotoPicker {
  /** Whether the baker has refused access to her photos. */
  isDenied(): Promise<boolean>;
  /** One JPEG, cropped to a square of LOGO_PIXELS. Without `crop`, a JPEG or PNG that fits it. */
  pickLogo(options: { crop: boolean }): Promise<PhotoPick>;
  /** JPEGs or PNGs, at most PHOTO_PIXELS on the longer side. */
  pickPhotos(most: number): Promise<PhotoPick>;
}
