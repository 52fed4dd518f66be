import { findCommonIngredient } from '../../../../shared/pantry/commonItems';
import { mentionsFood } from '../line/foods';
import { UNIT } from '../line/measures';
import { MANNER, PREPARED } from '../line/vocabulary';
import { anyOf, countWords, lastWord, pattern } from '../words';
import { sectionOpenedBy } from './headings';
import { join, READ_LENGTH, type Line } from './lines';

const FULL_LINE_WORDS = 8;

const AMOUNT = pattern`^\d[\d ./-]*(?:${UNIT} )?`;
const LEFT_HANGING = pattern` ${anyOf('an? and at for from in into of or plus room the to with')}$`;
const OPEN_BRACKET = /\([^()]*$/;
const PART_OF_FRUIT = /\b(?:zest|juice|rind|seeds) (?:of|from)$/;
const REMARK = pattern`^(?:${[
  `(?:at |${MANNER} ){0,2}${PREPARED}(?:$|,| (?:and|or|then|in|into|to|\\w+ly)\\b)`,
  '(?:plus|and) (?:extra|more|a little)\\b',
  'or \\D+$',
  '\\([^()]*\\)$',
].join('|')})`;

/** "225 g dark brown" is only part of a name, which "sugar" completes. */
const completesName = (entry: string, below: string): boolean =>
  !mentionsFood(lastWord(entry)) &&
  mentionsFood(below) &&
  findCommonIngredient(`${entry.replace(AMOUNT, '')} ${below}`) !== undefined;

function continuesEntry(entry: string, below: string): boolean {
  if (REMARK.test(below) || (OPEN_BRACKET.test(entry) && /^[^(]*\)/.test(below))) return true;
  if (/^\d|:$/.test(below)) return false;
  if (LEFT_HANGING.test(entry)) return !(entry.endsWith(' and') && mentionsFood(below));
  return completesName(entry, below);
}

function continues(above: string, below: string): boolean {
  if (above.length >= READ_LENGTH) return false;
  if (/^\d/.test(above)) return continuesEntry(above, below);
  if (PART_OF_FRUIT.test(above)) return true;
  return LEFT_HANGING.test(above) && countWords(above) >= FULL_LINE_WORDS;
}

/** A PDF wraps long entries and sentences, and some pages put "softened" on a line of its own. */
export function joinWrappedLines(lines: Line[]): Line[] {
  const joined: Line[] = [];
  for (const line of lines) {
    const { marker, spelled } = line;
    const above = joined.at(-1);
    if (
      above &&
      marker === 'none' &&
      continues(above.spelled, spelled) &&
      !sectionOpenedBy(spelled)
    ) {
      joined.splice(-1, 1, join(above, line, ' '));
    } else joined.push(line);
  }
  return joined;
}
