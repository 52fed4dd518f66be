const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

function letterAt(index: number): string {
  const laps = Math.floor(index / ALPHABET.length);
  return (laps > 0 ? letterAt(laps - 1) : '') + ALPHABET.charAt(index % ALPHABET.length);
}

/** A to Z, then AA, AB and so on. */
export function firstFreeLetter(taken: ReadonlySet<string>): string {
  let index = 0;
  while (taken.has(letterAt(index))) index += 1;
  return letterAt(index);
}
