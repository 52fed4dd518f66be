import { findCommonIngredient } from '../../../../shared/pantry/commonItems';
import { ingredientKey } from '../../../../shared/recipes/matching';
import { anyOf, everyMatch, pattern, withoutBrackets } from '../words';
import { firstChoice } from './choices';
import { mentionsFood } from './foods';
import { FILLER, MANNER, PACK, PIECE, PREPARED, ROUGHLY, SIZE } from './vocabulary';

// Sliced almonds are bought that way, where sliced apples aren't.
const CUT = '(?:sliced|shredded|slivered|shaved)(?! (?:\\w+ )?(?:almond|coconut|suet|wheat))';
const PREPARATION = `(?:${MANNER} ){0,2}(?:${PREPARED}|${CUT})`;

/** Words that come before a name and are no part of it. */
const PREAMBLE = [
  FILLER,
  ROUGHLY,
  PACK,
  PIECE,
  PREPARATION,
  // Eggs keep their size, since each size has its own price.
  `(?!(?:large|medium|small) (?:free.range )?egg)${SIZE}`,
  `\\w+ed(?= and ${PREPARATION})`,
  `fresh(?= ${PREPARED})`,
  `cold(?= ${SIZE} )`,
  '(?:very )?\\w+ly(?= ground)',
  'extra(?! virgin| strong)',
  'or(?: [\\d./-]+)?',
  'optional|and|to|plus',
].join('|');
const LEADING_WORD = pattern`^(?:[ -/:-@]+|(?:${PREAMBLE})[.,:]? (?!(?:for|to taste)\b))`;

const REMARK_OPENER =
  anyOf(`for to(?!_roll) plus at such_as like preferably ideally if as from in into
  about approx(?:imately)? optional enough depending which that but(?!_firm) i you see per e\\.?g
  i\\.e or_(?:more|less|so|to|as|\\d+) and_(?:extra|more|a|\\d+) with_(?:an?|the|\\d+)
  mixed_(?:with|to|in|into) \\w+_removed a_(?:little|few|handful|splash|dash|knob)`);
const FULL_STOP = '(?<!\\b(?:dr|st|no|mrs?))[.!]+$|(?<!\\b(?:dr|st|no|mrs?))\\. ';
const DASH = ' -|- (?!or|and)';
const REMARK = pattern`[;:(?=]|${FULL_STOP}|${DASH}| ${REMARK_OPENER}(?![\w%'’-])`;

const HOW_PREPARED = anyOf('and then with until or \\w+ly fine thin small up length\\w+');
const TRAILING_PREPARATION = pattern` (?:and )?(?:${PREPARATION}|cold|(?:luke)?warm)(?: ${HOW_PREPARED}\b.*)?$`;

const LENGTH_UNIT = '(?:(?:inch(?:es)?|in|cm|mm)\\b\\.?|["”])';
const LENGTH = everyMatch(
  pattern`(?<![\d./])\d[\d./ x-]{0,12}${LENGTH_UNIT}(?:[- ](?:thick|long))?(?: /)?`,
);
const LIST_OF_CHOICES = pattern`^[\w-]+(?:, (?!${PREPARATION})[\w-]+){1,3},? or [^,]+`;

function withoutPreamble(text: string): string {
  let rest = text;
  for (let word = LEADING_WORD.exec(rest); word; word = LEADING_WORD.exec(rest)) {
    rest = rest.slice(word[0].length);
  }
  return rest;
}

/** Unsalted butter is a variety of butter. Soft butter is just butter, and lemon zest no lemon. */
function isVarietyOf(longer: string, name: string): boolean {
  const variety = findCommonIngredient(longer);
  if (!variety || ingredientKey(longer) === ingredientKey(name)) return false;
  return variety.unit === (findCommonIngredient(name) ?? variety).unit;
}

const couldBeAdjective = (text: string): boolean => !/ |s$/.test(text);

/** A comma usually ends the name, but not in "ripe, sweet plums" or "butter, unsalted". */
function upToComma(text: string): string {
  const parts = text.split(/, ?/, 4);
  const [first = '', second] = parts;
  if (!second) return first;
  const choices = LIST_OF_CHOICES.exec(text)?.[0];
  if (choices && mentionsFood(choices.slice(first.length))) return choices;

  const foodAt = parts.findIndex(mentionsFood);
  if (foodAt > 0 && parts.slice(0, foodAt).every(couldBeAdjective)) {
    return [...parts.slice(0, foodAt), withoutPreamble(parts[foodAt] ?? '')].join(' ');
  }
  return isVarietyOf(`${second} ${first}`, first) ? `${second} ${first}` : first;
}

/** The thing to buy, from what is left of a line once its amount is taken out. */
export function readName(description: string): string {
  const bare = withoutBrackets(description).replace(LENGTH, ' ').replace(/ {2,}/g, ' ').trim();
  const [beforeRemark = ''] = withoutPreamble(bare).split(REMARK, 1);
  return firstChoice(upToComma(beforeRemark).trim().replace(TRAILING_PREPARATION, ''));
}
