/** A PNG of one pixel. */
export const A_PHOTO = new Uint8Array(
  Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVQI12Oo1o0GAAIqAQRxNxsfAAAAAElFTkSuQmCC',
    'base64',
  ),
);
