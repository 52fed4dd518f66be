import { mentionsFood } from '../line/foods';
import type { FindMeasures } from '../line/measures';
import { readName } from '../line/name';
import { withoutBrackets } from '../words';
import type { Line } from './lines';
import { readProse, type Found } from './prose';

const EACH_OF = /^[\d ./-]+[a-z.]+ (?:of )?each:? (.+)/;
const SEVERAL_AMOUNTS = /\d(?=\D{0,12}[a-z]{3})\D{5,}\d/;
const ALTERNATIVE_AMOUNT = /[a-z],? or \d/;

/** "1 tsp each cinnamon and ginger" */
function shareAmount(first: Found, names: string): Found[] {
  return names
    .split(/,| and | & /)
    .map(readName)
    .filter(mentionsFood)
    .map(name => ({ ...first, name }));
}

/** "3 eggs, plus 1 yolk" is two ingredients, where "2 oranges, 1 sliced" is one. */
export function allOnLine(line: Line, first: Found, findMeasures: FindMeasures): Found[] {
  const words = withoutBrackets(line.spelled);
  const names = EACH_OF.exec(words)?.[1];
  let found: Found[] = [];
  if (names) found = shareAmount(first, names);
  else if (SEVERAL_AMOUNTS.test(words) && !ALTERNATIVE_AMOUNT.test(words)) {
    found = readProse(line.text, findMeasures);
  }
  const measured = found.filter(item => item.amount && mentionsFood(item.name));
  return measured.length > 1 ? found : [first];
}
