import { findCommonIngredient } from '../../../../shared/pantry/commonItems';
import { mentionsFood } from '../line/foods';
import { UNIT } from '../line/measures';
import { SIZE } from '../line/vocabulary';
import { countWords, pattern } from '../words';
import { isFact, isNutrient } from './asides';
import { sectionOpenedBy } from './headings';
import { join, type Line } from './lines';
import { isSentence } from './sentences';

const EQUIVALENT = ` [(/] ?\\d[\\d ./]{0,8}${UNIT}\\)?`;
const AMOUNT_ALONE = pattern`^\d[\d ./-]{0,10}(?:x|${SIZE}|${UNIT}\.?(?:${EQUIVALENT})?)?$`;
const UNIT_ALONE = pattern`^(?:${SIZE}|${UNIT}\.?)$`;

const isAmount = (line?: Line): boolean => AMOUNT_ALONE.test(line?.spelled ?? '');
/** Several in a row are a page's scaling switch. */
const isMultiplier = (line?: Line): boolean => /^[\d./]+ x$/.test(line?.spelled ?? '');
const isName = (line?: Line): line is Line =>
  line !== undefined && /^[a-z]/.test(line.spelled) && !isSentence(line.spelled);
const isLabel = ({ spelled }: Line): boolean =>
  !/\d/.test(spelled) &&
  !isFact(spelled.replace(/:$/, '')) &&
  (isFact(`${spelled} 1`) || isNutrient(`${spelled} 1`));

function foodScore(line?: Line): number {
  if (!isName(line) || !mentionsFood(line.spelled)) return 0;
  return countWords(line.spelled) < 6 && findCommonIngredient(line.spelled) ? 2 : 1;
}

/** A name stands between one amount of a run and the next, and sometimes a remark too. */
function nextInRun(lines: Line[], at: number): number | undefined {
  if (!isAmount(lines[at])) return;
  if (isAmount(lines[at + 2])) return at + 2;
  const [above, below] = [lines[at - 1], lines[at + 1]];
  if (!below || !isAmount(lines[at + 3])) return;
  return (above && isLabel(above)) || sectionOpenedBy(below.spelled) ? undefined : at + 3;
}

/** In a run of alternating amounts and names, the name left over at one end shows the order. */
function namesComeFirst(lines: Line[], firstAmount: number): boolean {
  let last = firstAmount;
  for (let next = nextInRun(lines, last); next; next = nextInRun(lines, last)) last = next;
  // A lone number under "Lemon bars" is a yield or a rating.
  const isLoneNumber = last === firstAmount && !/[a-z]/.test(lines[last]?.spelled ?? '');
  const toBeat = Math.max(foodScore(lines[last + 1]), Number(isLoneNumber));
  return foodScore(lines[firstAmount - 1]) > toBeat;
}

function joinUnits(lines: Line[]): Line[] {
  const joined: Line[] = [];
  for (const line of lines) {
    const previous = joined.at(-1);
    if (previous && UNIT_ALONE.test(line.spelled) && isAmount(previous)) {
      joined.splice(-1, 1, join(previous, line, ' '));
    } else joined.push(line);
  }
  return joined;
}

/** Some pages copy with each amount on a line of its own, above or below its name. */
export function joinSplitAmounts(pastedLines: Line[]): Line[] {
  const lines = joinUnits(pastedLines);
  const joined: Line[] = [];
  let namesFirst = false;
  let taken = -1;
  lines.forEach((line, at) => {
    if (at === taken) return;
    const [earlier, previous, next] = [lines[at - 2], lines[at - 1], lines[at + 1]];
    if (!isAmount(line)) {
      joined.push(line);
      return;
    }
    if (isMultiplier(line) && isMultiplier(previous)) return;
    const followsTwoLines = nextInRun(lines, at - 3) === at;
    if (!isAmount(lines[at - 2]) && !followsTwoLines) namesFirst = namesComeFirst(lines, at);

    const hasRemark = namesFirst && followsTwoLines && foodScore(earlier) > foodScore(previous);
    if (hasRemark && earlier && previous) {
      joined.splice(-2, 2, join(join(earlier, previous, '; '), line, ': '));
    } else if (at - 1 !== taken && isName(previous) && (namesFirst || isLabel(previous))) {
      joined.splice(-1, 1, join(previous, line, ': '));
      namesFirst ||= isNutrient(`${previous.spelled} 1`);
    } else if (isName(next) && (/[a-z]/.test(line.spelled) || mentionsFood(next.spelled))) {
      joined.push(join(line, next, ' '));
      taken = at + 1;
    }
  });
  return joined;
}
