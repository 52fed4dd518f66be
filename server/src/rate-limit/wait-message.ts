function inWords(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  if (minutes <= 1) return 'a minute';
  return minutes <= 90 ? `${minutes} minutes` : `${Math.ceil(minutes / 60)} hours`;
}

export const waitMessage = (seconds: number): string =>
  `Too many tries. Try again in ${inWords(seconds)}.`;
