import { baseUnitOf, fromBaseUnit, toBaseUnit } from '../../../../shared/pantry/units';
import type { Unit } from '../../../../shared/records/pantry';
import { pattern } from '../words';
import type { Amount, Measure } from './measures';
import { PACK, PIECE, ROUGHLY, SIZE } from './vocabulary';

/** One part of a sum, with any other ways in which the line gives it. */
interface Term {
  sign: number;
  written: Amount;
  equivalents: Amount[];
}

const SAME_AGAIN = pattern`^[ .,;/()=~-]*(?:(?:or|${ROUGHLY})\.? ){0,2}$`;
const PLUS = /^[ ,()]*(?:plus|and|&) ?$/;
const MINUS = /^[ ,()]*(?:minus|less) ?$/;
const RANGE = /^ ?(?:to|-) ?$/;
/** "1 lb 4 oz" is a sum with no "plus". */
const REMAINDER_UNIT: Partial<Record<Unit, Unit>> = { lb: 'oz', kg: 'g', l: 'ml' };

const TIMES = pattern`^ ?(?:${SIZE} )?(?:x )?\(?$`;
const IN_PACKS = pattern`^\)? (?:${SIZE} )?${PACK}\b`;
const IN_PIECES = pattern`^\)? ${PIECE}\b`;
const PACK_SIZE_FOLLOWS = pattern`(?:[(,] ?|${PACK}\.? (?:of )?)(?:${ROUGHLY}\.? )?$`;
const TOTAL_FOLLOWS = pattern`^ squares? |${ROUGHLY}\.? $`;

const isMetricWeight = ({ unit }: Amount): boolean => unit === 'g' || unit === 'kg';

function inUnit({ qty, unit }: Amount, wanted: Unit): number {
  if (unit === wanted) return qty;
  // Spoons are added to ounces only for butter, whose ounce and fluid ounce are alike.
  const target = wanted === 'oz' && baseUnitOf(unit) === 'ml' ? 'floz' : wanted;
  if (baseUnitOf(unit) !== baseUnitOf(target)) return 0;
  return fromBaseUnit(toBaseUnit(qty, unit), target).toNumber();
}

function sum(first: Term, later: Term[], amountOf: (term: Term) => Amount): Amount {
  const { qty, unit } = amountOf(first);
  const added = later.reduce((total, term) => total + term.sign * inUnit(amountOf(term), unit), 0);
  return { qty: qty + added, unit };
}

const weighed = ({ written, equivalents }: Term): Amount =>
  isMetricWeight(written) ? written : (equivalents.find(isMetricWeight) ?? written);

/** Stated millilitres are surer than our guess at whose pint it is. */
function measured({ written, equivalents }: Term): Amount {
  const mayBePints = written.unit === 'ml' || written.unit === 'floz';
  return (mayBePints && equivalents.find(({ unit }) => unit === 'ml')) || written;
}

/** Grams cost most exactly, so they win wherever the line gives them for the whole amount. */
function totalOf(first: Term, later: Term[]): Amount {
  if (first.written.unit === 'each') return first.written;
  if ([first, ...later].map(weighed).every(isMetricWeight)) return sum(first, later, weighed);
  return later.at(-1)?.equivalents.find(isMetricWeight) ?? sum(first, later, measured);
}

/** Reads measures that stand side by side as one amount: "1 cup plus 2 tbsp (140 g)". */
export function readRun(line: string, first: Measure, later: Measure[]): Measure {
  const opening: Term = { sign: 1, written: first, equivalents: [] };
  const added: Term[] = [];
  let previous = first;
  for (const measure of later) {
    const gap = line.slice(previous.end, measure.start);
    const isRemainder = previous === first && REMAINDER_UNIT[first.unit] === measure.unit;
    if (PLUS.test(gap) || MINUS.test(gap) || (isRemainder && gap === ' ')) {
      added.push({ sign: MINUS.test(gap) ? -1 : 1, written: measure, equivalents: [] });
    } else if (RANGE.test(gap) && measure.unit === first.unit) opening.written = measure;
    else if (SAME_AGAIN.test(gap)) (added.at(-1) ?? opening).equivalents.push(measure);
    else break;
    previous = measure;
  }
  const { qty, unit } = totalOf(opening, added);
  return { qty, unit, start: first.start, end: previous.end };
}

/** A count of packs is their contents: "2 x 400g tins", "2 cans milk (14 oz each)". */
export function readCounted(line: string, count: Measure, [next, ...later]: Measure[]): Measure {
  if (!next || next.unit === 'each') return count;
  const size = readRun(line, next, later);
  const gap = line.slice(count.end, size.start);
  const after = line.slice(size.end);
  const contents = { ...count, qty: count.qty * size.qty, unit: size.unit };

  if (TIMES.test(gap)) {
    // "3 (150g) eggs" and "2 large 60g eggs" are still bought by the egg.
    const isPacked = IN_PACKS.test(after) || IN_PIECES.test(after);
    const isCounted = !isPacked && (gap.includes('(') || after.startsWith(' egg'));
    return isCounted ? count : { ...contents, end: size.end };
  }
  if (!(IN_PACKS.test(gap) || gap.startsWith(' square')) || !PACK_SIZE_FOLLOWS.test(gap)) {
    return count;
  }
  const isTotal =
    /^ (?:in )?total/.test(after) || (TOTAL_FOLLOWS.test(gap) && !after.startsWith(' each'));
  return isTotal ? { ...contents, qty: size.qty } : contents;
}
