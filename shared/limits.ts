/** What the phone's forms and the server both refuse to go past. */
export const LIMITS = {
  nameLength: 200,
  lineLength: 500,
  linkLength: 2_000,
  textLength: 20_000,
  wholeDigits: 12,
  decimalPlaces: 8,
  count: 1_000_000,
  marginPct: 90,
  orderPhotos: 30,
  orderExtras: 50,
  listLength: 1_000,
  bookingPhotos: 3,
  photoBytes: 5 * 1024 * 1024,
  photoPixels: 120_000_000,
  /** A progressive image is decoded whole, where any other is read a strip at a time. */
  progressivePhotoPixels: 25_000_000,
  recipeTextLength: 20_000,
  recipeLines: 100,
  pushRecords: 2_000,
  pushBytes: 5 * 1024 * 1024,
  clockAheadMs: 60_000,
} as const;
