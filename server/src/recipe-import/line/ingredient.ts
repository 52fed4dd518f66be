import { anyOf, hasWord, pattern } from '../words';
import { readCounted, readRun } from './amount';
import { mentionsFood } from './foods';
import { findCount, UNIT, type Amount, type FindMeasures, type Measure } from './measures';
import { readName } from './name';
import { ROUGHLY, SIZE } from './vocabulary';

export interface Ingredient {
  name: string;
  amount?: Amount;
  /** "200g flour" is surely an ingredient, where "flour 200g" might be part of a sentence. */
  amountLeads: boolean;
}

const HEDGE = anyOf(`\\(?optional\\)?:? an? plus and`);
const OPENING = pattern`^(?:(?:${HEDGE}|${ROUGHLY}\.?|${SIZE}) |[~≈] ?){1,3}(?=\.?\d)`;
const PART = '(?:zest|juice|rind|peel|seeds(?: scraped)?|pulp)(?: \\([^()]*\\))?';
const PART_OF_FRUIT = pattern`^[a-z ,&/+-]{0,40}\b${PART}(?: of| from)?(?: about)? (?=\d)`;
const LABEL = /^[^\d:]{1,40}(?::| -) ?(?=\d)/;
const PURPOSE_LABEL = /^(?:(?:for|to) [^:]{1,40}|toppings?|garnish|decorations?): /;
const COUNT = `\\d[\\d ./-]{0,8}(?:${SIZE}|whole|x)?`;
const TRAILING_COUNT = pattern`(?:[:=,-] ?| x | \(| )(?=${COUNT}(?:\)|,| \(|$))`;
const MEASURE_START = pattern`(?<![^ (:=,~-])\d(?:[\d ./x-]|to ){0,16}\b${UNIT}\b`;
const ENDS_NAME = pattern`(?:[:=,(~-] ?|\bx |\b${ROUGHLY}\.? )$`;
const INSIDE_REMARK = /\b(?:with|in|into|to|plus|or|and|of|for|from|make|an?) $/;

/**
 * The line from `from` onward, less any bracket that the amount opened and any later measure. One
 * that starts another thing ("or 2 cups fresh cherries") leaves a number, at which the name ends.
 */
function remainder(line: string, from: number, measures: Measure[]): string {
  const rest = measures
    .filter(measure => measure.start >= from)
    .reduceRight((text, { start, end }) => {
      const startsAnother = INSIDE_REMARK.test(text.slice(Math.max(0, start - 6), start));
      return text.slice(0, start) + (startsAnother ? '1' : '') + text.slice(end);
    }, line)
    .slice(from);
  const insideBracket = line.lastIndexOf('(', from - 1) > line.lastIndexOf(')', from - 1);
  return insideBracket ? rest.slice(rest.indexOf(')') + 1) : rest;
}

function readAmountFirst(line: string, findMeasures: FindMeasures): Ingredient | undefined {
  if (!/^\(?\.?\d/.test(line)) return;
  const measures = findMeasures(line);
  const [first, ...later] = measures;
  const count = first && first.start <= 1 ? undefined : findCount(line, findMeasures);
  let amount: Measure;
  if (count) amount = readCounted(line, count, measures);
  else if (first && first.start <= 1) amount = readRun(line, first, later);
  else return;
  return { name: readName(remainder(line, amount.end, measures)), amount, amountLeads: true };
}

/** "Zest of 2 lemons" is 2 lemons, and "Topping: 50g almonds" is almonds. */
function readAfterPrefix(line: string, findMeasures: FindMeasures): Ingredient | undefined {
  const prefix = PART_OF_FRUIT.exec(line) ?? LABEL.exec(line);
  const found = prefix && readAmountFirst(line.slice(prefix[0].length), findMeasures);
  if (!found?.name) return;
  return / (?:of|from) $/.test(prefix?.[0] ?? '') || mentionsFood(found.name) ? found : undefined;
}

/** "Flour: 250g", "Butter (100 g), softened" or "Eggs x 3". */
function readNameFirst(line: string, findMeasures: FindMeasures): Ingredient | undefined {
  if (!/\d/.test(line)) return;
  const starts = [MEASURE_START.exec(line)?.index];
  const count = TRAILING_COUNT.exec(line) ?? LABEL.exec(line);
  if (count) starts.push(count.index + count[0].length);
  const start = Math.min(...starts.map(at => at ?? Infinity));
  if (start === Infinity) return;

  const before = line.slice(0, start);
  if (!ENDS_NAME.test(before) && INSIDE_REMARK.test(before)) return;
  const amount = readAmountFirst(line.slice(start).replace(/[),]/, ' $&'), findMeasures)?.amount;
  const name = readName(before.replace(ENDS_NAME, ''));
  return amount && { name, amount, amountLeads: false };
}

/** Reads one line, in standard spelling, on the assumption that it names an ingredient. */
export function readIngredient(
  spelled: string,
  findMeasures: FindMeasures,
): Ingredient | undefined {
  const line = spelled.replace(OPENING, '');
  const found = readAmountFirst(line, findMeasures) ??
    readAfterPrefix(line, findMeasures) ??
    readNameFirst(line, findMeasures) ?? {
      name: readName(line.replace(PURPOSE_LABEL, '')),
      amountLeads: false,
    };
  return hasWord(found.name) ? found : undefined;
}
