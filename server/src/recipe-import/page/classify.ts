import { remember } from '../../../../shared/remember';
import { mentionsFood } from '../line/foods';
import { readIngredient } from '../line/ingredient';
import type { FindMeasures } from '../line/measures';
import { countWords, hasWord, withoutBrackets } from '../words';
import { isEquipment, isFact, isNutrient } from './asides';
import { introducesPart, sectionOpenedBy, type Section } from './headings';
import { toLine, type Line } from './lines';
import type { Found } from './prose';
import { isInstruction, isSentence } from './sentences';
import { allOnLine } from './several';

/** `bare` is a short line with no amount: an ingredient, a title or a sub-heading, by its place. */
type Kind = 'heading' | 'subheading' | 'measured' | 'bare' | 'sentence' | 'nutrient' | 'aside';

interface Reading {
  kind: Kind;
  /** What the line would add to the list. */
  found: Found[];
}

export interface PageLine extends Line, Reading {
  /** The last heading above it. */
  section?: Section;
}

const HEADING_WITH_TEXT = /^([^:.–—-]{3,30})(?::? ?-|\.?[–—]|:) ?([^\s-].*)/;
const ASKS_FOR = /^(?:.{0,60} need|need|(?:oh,? )?and|also|(?:i )?forgot(?: the)?),? (?=\d)/;
const CONTINUES_A_STEP = /^[^,(]* (?:until|then|minutes)\b.*\.(?: |$)/;
const SUGAR_OR_SALT = /^(?:(?:sugar|salt):? [\d.]+ g|[\d.]+ g (?:sugar|salt))$/;

const plain = (kind: Kind): Reading => ({ kind, found: [] });

function read(line: Line, findMeasures: FindMeasures): Reading {
  const { spelled } = line;
  if (!hasWord(spelled) || isFact(spelled)) return plain('aside');
  if (isNutrient(spelled)) return plain('nutrient');

  const item = readIngredient(spelled.replace(ASKS_FOR, ''), findMeasures);
  if (item?.amountLeads) {
    if (CONTINUES_A_STEP.test(spelled)) return plain('sentence');
  } else if (introducesPart(spelled)) return plain('subheading');
  else if (isSentence(spelled)) return plain('sentence');
  if (!item || isEquipment(item.name)) return plain('aside');

  const { name, amount, amountLeads } = item;
  const found = allOnLine(line, { name, amount, amountLeads, text: line.pasted }, findMeasures);
  return { kind: found.some(each => each.amount) ? 'measured' : 'bare', found };
}

/** "Ingredients: 200g flour, 2 eggs" is a heading and a line. */
function splitHeading(line: Line): Line[] {
  const [, heading, rest] = HEADING_WITH_TEXT.exec(line.text) ?? [];
  if (!heading || !rest) return [line];
  const section = sectionOpenedBy(heading.trim().toLowerCase());
  return section === 'ingredients' || section === 'method' ? [heading, rest].map(toLine) : [line];
}

/** Sugar and salt are nutrients too, when they stand among the others. */
function isAmongNutrients(line: PageLine, above?: PageLine, below?: PageLine): boolean {
  if (above?.kind !== 'nutrient' || !SUGAR_OR_SALT.test(line.spelled)) return false;
  return !line.found[0]?.amountLeads || below?.kind !== 'measured';
}

/** "Whatever nuts you have" reads like chatter, but stands in the middle of the list. */
function isWordyEntry(line: PageLine, above?: PageLine, below?: PageLine): boolean {
  if (line.kind !== 'sentence' || !above?.found.length || above.marker !== line.marker)
    return false;
  const endsList = line.section === 'ingredients' && below?.kind === 'heading';
  const isMidList = below?.marker === line.marker && below.found.length > 0;
  const isInList = line.marker === 'bullet' || above.kind === 'measured';
  const words = withoutBrackets(line.spelled);
  const isPhrase = countWords(words) < 16 && !/[.!?]$/.test(words) && !isInstruction(words);
  return (endsList || isMidList) && isInList && isPhrase && mentionsFood(words);
}

export function classify(lines: Line[], findMeasures: FindMeasures): PageLine[] {
  const readingOf = remember((line: Line) => read(line, findMeasures));
  let section: Section | undefined;
  const page = lines.flatMap(splitHeading).map((line): PageLine => {
    const { pasted, text, spelled, marker } = line;
    const opened = sectionOpenedBy(spelled);
    section = opened ?? section;
    const { kind, found } = opened ? plain('heading') : readingOf(line);
    return { pasted, text, spelled, marker, section, kind, found };
  });

  page.forEach((line, at) => {
    const [above, below] = [page[at - 1], page[at + 1]];
    if (isAmongNutrients(line, above, below)) page[at] = { ...line, ...plain('nutrient') };
    const item = isWordyEntry(line, above, below) && readIngredient(line.spelled, findMeasures);
    if (item) page[at] = { ...line, kind: 'bare', found: [{ ...item, text: line.pasted }] };
  });
  return page;
}
