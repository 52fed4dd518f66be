import pluralize from 'pluralize';
import { fold } from '../text';

/** A name reduced to what tells one ingredient from another. */
export interface ItemName {
  /** Singular, in British spelling and in alphabetical order. */
  words: string[];
  /** Equal for two names with the same words. */
  key: string;
  /** A size or strength such as "large" or "70%", or empty. */
  grade: string;
}

const PACK_SIZE = /\b\d[\d.,]{0,8} ?(?:k?g|m?l|oz|lbs?)\b/g;
// Joined up so that "chocolate milk" never reads as "milk chocolate", nor "soft cheese" as cheese.
const FIXED_PHRASE =
  /\b(chocolate(?= milk)|hot(?= (?:chocolate|cocoa))|soft(?= cheese)|extra(?=.large)|semi(?=.sweet))[ -]/g;
const WORD = /[^\s!-$&-/:-@[-`{-~®™–—]+/g;
const GRADE = /^(?:small|medium|large|extralarge|jumbo|\d+%)$/;

/** Words for how an ingredient is prepared or praised. The baker buys the same thing either way. */
const INCIDENTAL = new Set(
  `a and at of the beaten best boiling chilled chopped cold cooled cubed diced fairtrade finely
  firmly fresh freshly good grated hot lightly lukewarm mashed melted organic packed peeled pitted
  pure quality ripe room roughly coarsely sifted soft softened squeezed temperature toasted
  unbleached unwaxed very warm`.split(/\s+/),
);

const BRITISH_SPELLING = new Map([
  ['choc', 'chocolate'],
  ['coloring', 'colouring'],
  ['flavoring', 'flavouring'],
  ['gelatin', 'gelatine'],
  ['unflavored', 'unflavoured'],
  ['yogurt', 'yoghurt'],
]);

function standardWord(word: string): string {
  const singular = word.endsWith('s') ? pluralize.singular(word) : word;
  return BRITISH_SPELLING.get(singular) ?? singular;
}

export function readItemName(name: string): ItemName {
  const plain = fold(name)
    .replace(/['’]|free.range/g, '')
    .replace(PACK_SIZE, ' ')
    .replace(FIXED_PHRASE, '$1');
  const all = (plain.match(WORD) ?? []).map(standardWord).sort();
  const telling = all.filter(word => !INCIDENTAL.has(word) && !GRADE.test(word));
  const words = telling.length > 0 ? telling : all;
  return { words, key: words.join(' '), grade: all.filter(word => GRADE.test(word)).join(' ') };
}
