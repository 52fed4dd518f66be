import type { Region } from '../line/measures';
import { anyOf, everyMatch, pattern } from '../words';
import type { Line } from './lines';

const signsOf = (words: string): RegExp => everyMatch(pattern`\b${anyOf(words)}\b`);

const BRITISH = signsOf(`g kg ml litres? cast[eo]r icing_sugar plain_flour self.raising double_cream
  single_cream bicarb(?:onate)? cornflour sultanas golden_syrup gas_mark imperial
  demerara treacle oz_(?:\\S+_)?(?:flour|sugar) pints?_(?:of_)?(?:\\S+_)?(?:milk|water)`);
const AMERICAN =
  signsOf(`cups? sticks? quarts? all.purpose heavy confectioners? powdered baking_soda
  cornstarch kosher`);

/** Whose pints a recipe means, going by the rest of its wording. */
export function findRegion(lines: Line[]): Region {
  const text = lines.map(line => line.spelled).join('\n');
  const count = (signs: RegExp): number => text.match(signs)?.length ?? 0;
  return count(BRITISH) > count(AMERICAN) ? 'uk' : 'us';
}
