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
  /** Several answers share an order's notes. */
  bookingAnswerLength: 5_000,
  photoBytes: 5 * 1024 * 1024,
  photoPixels: 120_000_000,
  /** A PNG or progressive JPEG is held at full size, where a camera's JPEG shrinks as it is read. */
  wholePhotoPixels: 26_000_000,
  photoSidePixels: 20_000,
  recipeTextLength: 20_000,
  recipeLines: 100,
  pushRecords: 2_000,
  pushBytes: 5 * 1024 * 1024,
  clockAheadMs: 60_000,
} as const;
