import pluralize from 'pluralize';

const PLAIN_ASCII = /^[ -~]*$/;
const ACCENTS = /[\u0300-\u036F]/g;
// Unicode does not take these apart into a letter and an accent.
const UNACCENTED: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ɛ: 'e',
  ɔ: 'o',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '”': '"',
  '“': '"',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(UNACCENTED).join('')}]`, 'g');

/** Without case or accents, for searching, matching and sorting. */
export function fold(text: string): string {
  if (PLAIN_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(SPECIAL_LETTERS, letter => UNACCENTED[letter] ?? letter);
}

const wordsOf = (text: string): string[] => text.split(/\s+/).filter(Boolean);

export const searchWords = (query: string): string[] => wordsOf(fold(query));

/** A test of whether folded text holds every word of the query, in any order. */
export function searchFor(query: string): (folded: string) => boolean {
  const words = searchWords(query);
  return folded => words.every(word => folded.includes(word));
}

/** For sorting instants, plain dates, ids and folded names. */
export function compareText(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

export const firstNameOf = (name: string): string => wordsOf(name)[0] ?? '';

/** "WW" for "Wren & Whisk". */
export function initialsOf(name: string): string {
  const letters = wordsOf(name.normalize('NFC')).flatMap(word => /[\p{L}\d]/u.exec(word) ?? []);
  const last = letters.length > 1 ? letters.at(-1) : '';
  return `${letters[0] ?? ''}${last}`.toUpperCase();
}

/** "flour, butter and eggs", or past `most`, "flour, butter and 3 more". */
export function listOf(names: readonly string[], most = names.length): string {
  const shown =
    names.length > most ? [...names.slice(0, most), `${names.length - most} more`] : names;
  return shown.length < 2 ? shown.join('') : `${shown.slice(0, -1).join(', ')} and ${shown.at(-1)}`;
}

/** From `{ quote: 1, invoice: 0, payment: 2 }`, "1 quote" and "2 payments". */
export const countsInWords = (counts: Record<string, number>): string[] =>
  Object.entries(counts).flatMap(([noun, count]) =>
    count > 0 ? pluralize(noun, count, true) : [],
  );

/** "Delivery · 60 servings", without the parts that are empty. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');
