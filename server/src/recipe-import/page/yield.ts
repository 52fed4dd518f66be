import { ROUGHLY } from '../line/vocabulary';
import { pattern } from '../words';
import type { Line } from './lines';

const NUMBER = `[:= -]{0,3}(?:${ROUGHLY}\\.? )?(\\d{1,4})\\b`;
const LABEL_ALONE = /^(serves|servings|makes|yields?):?\n/gm;
const A_SIZE = ' ?x |[ -]?(?:in\\b|inch|cm|"|cups?\\b|[./]\\d)';

/** In order of trust: "makes 2" may be loaves, where "serves 16" is always people. */
const WORDINGS = [
  pattern`\b(?:serves|servings?|portions|feeds)${NUMBER}(?! ?g\b)`,
  /(?<![\d./])(\d{1,4})(?:(?: ?[-–] ?| to )\d{1,4})? (?:servings|portions|people)\b/,
  pattern`\b(?:makes|yields?|cuts into)${NUMBER}(?!${A_SIZE})( dozen)?`,
];

/** A range reads as its lower end, so that the cost of a serving isn't low. */
export function findYield(page: Line[]): number | undefined {
  const text = page
    .map(line => line.text.toLowerCase())
    .join('\n')
    .replace(LABEL_ALONE, '$1 ');
  for (const wording of WORDINGS) {
    const [, number, dozen] = wording.exec(text) ?? [];
    if (Number(number) > 0) return Number(number) * (dozen ? 12 : 1);
  }
  return undefined;
}
