import { findCommonIngredient } from '../../../../shared/pantry/commonItems';
import { mentionsFood } from '../line/foods';
import { readIngredient, type Ingredient } from '../line/ingredient';
import { UNIT, type FindMeasures } from '../line/measures';
import { anyOf, ignoringCase, lastWord, pattern } from '../words';
import { isEquipment, isFact, isNutrient } from './asides';
import { spell } from './lines';
import { isInstruction } from './sentences';

export interface Found extends Ingredient {
  /** The words that it was read from. */
  text: string;
}

const ABBREVIATION = anyOf('tsp tbsp tbs oz lbs? c t fl pkg approx');
const SENTENCE_END = ignoringCase(pattern`(?<=[.!?])(?<!\b${ABBREVIATION}\.)\s`);

const PAUSE = '(?:,(?!\\d)|(?<!\\d),|[;:\\n])(?: and| plus| then)? ?';
const CONJUNCTION = anyOf(
  '(?<!hundred_)and(?!_a_half|_\\d/\\d|_juice|_zest) & \\+ plus with then into',
);
const PHRASE_END = ignoringCase(
  pattern`(?:${PAUSE}| ${CONJUNCTION} |(?<=[a-z])\+)(?![^()]{0,60}\))`,
);
const SUM = /\b(cups?|tbsp|tablespoons?),? (plus|\+|and) (?=\d)/gi;
const BEFORE_NUMBER = /(?<=[a-z](?: \/)?) (?=\d+(?![\d%]))/i;
const DUAL_UNIT = pattern`\b${UNIT} /$`;

const AMOUNT_START =
  /(?<![^ ])(?:(?:zest|juice|rind) (?:and \w+ )?of )?(?:\d(?!\d?[ -]?(?:inch|cm|["”]))|pinch\b)/;
/** "1 tsp each cinnamon and ginger" */
export const SHARED_AMOUNT = /^([\d ./-]+[a-z.]+) (?:of )?each\b/;
const LEAD_IN = /^(?:.* )?(?:some|an?|need|add) /;
const AFTERTHOUGHT = pattern` ${anyOf(`together until over on through so is are was will too well
  first last lol x+ please`)}\b.*`;

/** Leaves out "then beat in" before an amount, but keeps "flour" in "flour 200g". */
function withoutLeadIn(spelled: string): string {
  const start = spelled.search(AMOUNT_START);
  if (start <= 0) return start < 0 ? spelled.replace(LEAD_IN, '') : spelled;
  const fromAmount = spelled.slice(start);
  const before = spelled.slice(0, start).replace(/ x $/, '');
  return !mentionsFood(fromAmount) && findCommonIngredient(before) ? spelled : fromAmount;
}

function readPhrase(phrase: string, findMeasures: FindMeasures): Ingredient | undefined {
  if (isFact(phrase) || isNutrient(phrase)) return;
  const found = readIngredient(phrase, findMeasures);
  if (!found || isEquipment(found.name)) return;

  const { amount, amountLeads } = found;
  const name = found.name.replace(AFTERTHOUGHT, '');
  const isMeasured = amount && (amount.unit !== 'each' || mentionsFood(name));
  return isMeasured || findCommonIngredient(name) ? { name, amount, amountLeads } : undefined;
}

/** In "6oz flour 3 eggs", a number after a food or a slash starts the next ingredient. */
function splitUnpunctuated(phrase: string): string[] {
  const parts: string[] = [];
  let part = '';
  for (const piece of phrase.split(BEFORE_NUMBER)) {
    part = part ? `${part} ${piece}` : piece;
    const endsName = piece.endsWith('/')
      ? !DUAL_UNIT.test(spell(piece))
      : mentionsFood(lastWord(piece));
    if (/^\d/.test(piece) && endsName) {
      parts.push(part.replace(/ \/$/, ''));
      part = '';
    }
  }
  return part ? [...parts, part] : parts;
}

function phrasesOf(sentence: string): string[] {
  // Tabs hold a sum such as "1 cup plus 2 tbsp" together through the split.
  return sentence
    .replace(SUM, '$1\t$2\t')
    .split(PHRASE_END)
    .filter(phrase => /[a-z]{3}/i.test(phrase))
    .flatMap(phrase => splitUnpunctuated(phrase.replaceAll('\t', ' ').trim()));
}

function readSentence(sentence: string, findMeasures: FindMeasures): Found[] {
  let shared = '';
  return phrasesOf(sentence).flatMap(text => {
    let phrase = withoutLeadIn(spell(text));
    if (shared && !/\d/.test(phrase) && mentionsFood(phrase) && !isInstruction(phrase)) {
      phrase = `${shared} ${phrase}`;
    } else shared = SHARED_AMOUNT.exec(phrase)?.[1] ?? '';
    const found = readPhrase(phrase, findMeasures);
    return found ? [{ ...found, text }] : [];
  });
}

/** The ingredients in running text: "Cream 200g butter with 200g sugar, then add 4 eggs." */
export function readProse(text: string, findMeasures: FindMeasures): Found[] {
  const all: Found[] = [];
  const mentioned = new Set<string>();
  for (const sentence of text.split(SENTENCE_END)) {
    const found = readSentence(sentence, findMeasures);
    if (!found.some(item => item.amount)) continue;
    for (const item of found) {
      const refersBack = !item.amount && mentioned.has(lastWord(item.name));
      if (!refersBack) all.push(item);
      mentioned.add(lastWord(item.name));
    }
  }
  return all;
}
