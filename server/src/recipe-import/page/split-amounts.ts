import { findCommonIngredient } from '../../../../shared/pantry/commonItems';
import { mentionsFood } from '../line/foods';
import { UNIT } from '../line/measures';
import { SIZE } from '../line/vocabulary';
import { countWords, pattern } from '../words';
import { isFact, isNutrient } from './asides';
import type { Line } from './lines';
import { isSentence } from './sentences';

const EQUIVALENT = ` [(/] ?\\d[\\d ./]{0,8}${UNIT}\\)?`;
const AMOUNT_ALONE = pattern`^\d[\d ./-]{0,10}(?:x|${SIZE}|${UNIT}\.?(?:${EQUIVALENT})?)?$`;
const UNIT_ALONE = pattern`^(?:${SIZE}|${UNIT}\.?)$`;

function join(first: Line, second: Line, separator: string): Line {
  return {
    pasted: `${first.pasted} ${second.pasted}`,
    text: `${first.text} ${second.text}`,
    spelled: `${first.spelled.replace(/:$/, '')}${separator}${second.spelled}`,
    marker: first.marker,
  };
}

const isAmount = (line?: Line): boolean => AMOUNT_ALONE.test(line?.spelled ?? '');
const isName = (line?: Line): line is Line =>
  line !== undefined && /^[a-z]/.test(line.spelled) && !isSentence(line.spelled);
const isLabel = ({ spelled }: Line): boolean =>
  !/\d/.test(spelled) && (isFact(`${spelled} 1`) || isNutrient(`${spelled} 1`));

function foodScore(line?: Line): number {
  if (!isName(line) || !mentionsFood(line.spelled)) return 0;
  return countWords(line.spelled) < 6 && findCommonIngredient(line.spelled) ? 2 : 1;
}

/** In a run of alternating amounts and names, the name left over at one end shows the order. */
function namesComeFirst(lines: Line[], firstAmount: number): boolean {
  let last = firstAmount;
  while (isAmount(lines[last + 2])) last += 2;
  return foodScore(lines[firstAmount - 1]) > foodScore(lines[last + 1]);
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
    const [previous, next] = [lines[at - 1], lines[at + 1]];
    if (!isAmount(line)) {
      joined.push(line);
      return;
    }
    if (!isAmount(lines[at - 2])) namesFirst = namesComeFirst(lines, at);

    if (at - 1 !== taken && isName(previous) && (namesFirst || isLabel(previous))) {
      joined.splice(-1, 1, join(previous, line, ': '));
      namesFirst ||= isNutrient(`${previous.spelled} 1`);
    } else if (isName(next) && (/[a-z]/.test(line.spelled) || mentionsFood(next.spelled))) {
      joined.push(join(line, next, ' '));
      taken = at + 1;
    }
  });
  return joined;
}
