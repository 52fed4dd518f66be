import { mentionsFood } from '../line/foods';
import type { FindMeasures } from '../line/measures';
import { withoutBrackets } from '../words';
import type { Line } from './lines';
import { readProse, SHARED_AMOUNT, type Found } from './prose';

const SEVERAL_AMOUNTS = /\d(?=\D{0,12}[a-z]{3})\D{5,}\d/;
const ALTERNATIVE_AMOUNT = /[a-z],? or \d/;

/** "3 eggs, plus 1 yolk" is two ingredients, where "2 oranges, 1 sliced" is one. */
export function allOnLine(line: Line, first: Found, findMeasures: FindMeasures): Found[] {
  const words = withoutBrackets(line.spelled);
  const mayBeSeveral = SEVERAL_AMOUNTS.test(words) && !ALTERNATIVE_AMOUNT.test(words);
  if (!mayBeSeveral && !SHARED_AMOUNT.test(words)) return [first];
  const found = readProse(line.text, findMeasures);
  const measured = found.filter(item => item.amount && mentionsFood(item.name));
  return measured.length > 1 ? found : [first];
}
