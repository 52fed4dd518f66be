import { anyOf, everyMatch, pattern } from '../words';
import { PACK, SIZE } from './vocabulary';

type Rewrite = [from: RegExp, to: string];

const MEASURE = anyOf(`cups? c tsp tbsp teaspoo?ns? tablespoons? dessertspoons? t pounds? ounces?
  pints? quarts? litres? liters? kilos? sticks? pinch(?:es)? dash dozen`);
const HEAPED = anyOf(`${SIZE} additional extra more full tiny us metric (?:\\w+ly_)?packed`);
const COUNTED = anyOf(`${PACK} egg lemon lime orange apple banana`);
const NUMBER_WORDS = `one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const NUMBER_WORD = NUMBER_WORDS.join('|');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const BELOW_100 = `(?:(?:${TENS.join('|')})(?:[ -](?:${NUMBER_WORD}))?)`;
const LONG_NUMBER = everyMatch(
  pattern`\b(?:(?:a|${NUMBER_WORD}) hundred(?:(?: and)? (?:${BELOW_100}|${NUMBER_WORD}))?|${BELOW_100})\b`,
);
const OF_A = '(?: of)?(?: an?\\b)?';

const SYMBOLS: Rewrite[] = [
  [/[®™]/g, ''],
  [/[⁄∕]/g, '/'],
  [/[‐-―−]/g, '-'],
  [/[×✕]/g, 'x'],
  [/…/g, '...'],
];

const PUNCTUATION: Rewrite[] = [
  [/[[{(] ?/g, '('],
  [/ ?[\]})]/g, ')'],
  [/\(e?s\)/g, ''],
  [/\b([a-z])[./]([a-z])\.?(?= flour)/g, '$1$2'],
  [/ ?\.{2,} ?(?=\d)/g, ': '],
  [/([a-z.)]) ?([/+=])(?=[\d.])/g, '$1 $2 '],
  // A comma before three digits groups thousands, unless they are kilos or litres.
  [/\b([1-9]\d?),(\d{3})(?!\d| ?(?:kg|kilo|l\b|lit))/g, '$1$2'],
  [/(\d),(\d)/g, '$1.$2'],
  [/(\d)- (?=to |or )/g, '$1 '],
  [/(\d) ?\/ ?(?=\d\b)/g, '$1/'],
  [/(?<![\d/])(\d{1,2})(?:-| and | ?& ?)(\d\/\d)/g, '$1 $2'],
  [/ \+ /g, ' plus '],
  // "One 1/4-ounce envelope" holds a quarter of an ounce, not one and a quarter.
  [pattern`^(\w+) (?=\d/\d-ounce ${PACK}\b)`, '$1 x '],
  [pattern`^(${NUMBER_WORD}) (?=\d/\d)`, '$1 x '],
];

const WORDS_TO_DIGITS: Rewrite[] = [
  [everyMatch(pattern`\b(?:one|a)[- ]third\b${OF_A}`), '1/3'],
  [everyMatch(pattern`\btwo[- ]thirds\b${OF_A}`), '2/3'],
  [everyMatch(pattern`\bthree[- ]quarters?\b${OF_A}`), '3/4'],
  [everyMatch(pattern`(?:^|\b(?:one|a)[- ])quarter\b${OF_A}`), '1/4'],
  [everyMatch(pattern`(?:^|\b(?:one|a)[- ])half(?= (?!and |& |fat ))${OF_A}|\bhalf an?\b`), '1/2'],
  ...NUMBER_WORDS.map((word, index): Rewrite => [
    everyMatch(pattern`(?<![\w-])${word}(?= (?!spice)|-(?:inch|ounce|pound))`),
    String(index + 1),
  ]),
  [/(\d) (?:and|&) (?=\d\/\d)/g, '$1 '],
  [everyMatch(pattern`\b${HEAPED} (?=${MEASURE}\b)`), ''],
  [everyMatch(pattern`(\d) (?:of )?an?(?= ${MEASURE}\b)`), '$1'],
  [everyMatch(pattern`(?<!\d |\d of )\ban?(?= (?:${MEASURE}|(?:${SIZE} )?${COUNTED})\b)`), '1'],
  [everyMatch(pattern`\ban?(?= [\d.]+[ -]\w+ ${PACK}\b)`), '1 x'],
  [/^(?=(?:pinch|dash|(?:cup|teaspoon|tablespoon|tsp|tbsp|pint|stick) of) )/, '1 '],
  [/(?<=[a-z][,:]? (?:- )?)pinch$/, '1 pinch'],
];
const AMOUNT_WORD = pattern`\b(?:an?|half|quarter|pinch|dash|of|${NUMBER_WORD}|${HEAPED})\b`;

// parse-ingredient wants a space on each side of a number: "225g", "2x400g", "1lb4oz".
const SPACING: Rewrite[] = [
  [/\d(?=[a-z])/g, '$& '],
  [/\b(?:lb|x|to|approx\.)(?=\d)/g, '$& '],
  [/\bfl\.? ?oz\b/g, 'floz'],
  // In a table that has lost its tabs, "eggs 2 100 g" is a count and a weight.
  [/\b(?:egg|yolk|white)s? \d{1,2}(?= \d+ g\b)/g, '$&,'],
  [everyMatch(pattern`(?<![\d/.])([1-9])[ .](\d{3})(?= (?:g|grams|ml)\b(?! ${PACK}\b))`), '$1$2'],
];

const TRAILING_PRICE = /(?: [=@-])? \(?(?:[£$€] ?\d[\d.,]{0,8}|\d{1,2}p)\)?$/;

function rewrite(text: string, rewrites: Rewrite[]): string {
  return rewrites.reduce((result, [from, to]) => result.replace(from, to), text);
}

/** "Two hundred and fifty", as dictation writes it. */
function inDigits(words: string): string {
  const total = words.split(/[ -]/).reduce((sum, word) => {
    if (word === 'hundred') return (sum || 1) * 100;
    return (
      sum + (TENS.includes(word) ? (TENS.indexOf(word) + 2) * 10 : NUMBER_WORDS.indexOf(word) + 1)
    );
  }, 0);
  return String(total);
}

function withPlainSymbols(text: string): string {
  const expanded = text
    .replace(/\d(?=[¼-¾⅐-⅞¹²³])/g, '$& ')
    .replace(/[¼-¾⅐-⅞¹²³⁴-₉！-～ﬁﬂ]+/g, symbols => symbols.normalize('NFKC'));
  return rewrite(expanded, SYMBOLS);
}

/** Lower case, with every way of writing a number turned into the one that the readers expect. */
export function standardSpelling(line: string): string {
  let text = /[^ -~]/.test(line) ? withPlainSymbols(line) : line;
  // The one place where a capital matters: T is a tablespoon and t a teaspoon.
  text = text.replace(/(\d ?|\d [a-z]{4,10} )T\b(?!-)/g, '$1tbsp').toLowerCase();
  text = text.replace(LONG_NUMBER, inDigits);
  if (/\d/.test(text)) text = rewrite(text.replace(TRAILING_PRICE, ''), SPACING);
  if (/[^\w ]/.test(text)) text = rewrite(text, PUNCTUATION);
  return AMOUNT_WORD.test(text) ? rewrite(text, WORDS_TO_DIGITS) : text;
}
