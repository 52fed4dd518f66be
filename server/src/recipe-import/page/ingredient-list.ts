import { findCommonIngredient } from '../../../../shared/pantry/commonItems';
import { mentionsFood } from '../line/foods';
import { anyOf, countWords, lastWord, pattern } from '../words';
import type { PageLine } from './classify';
import { namesFoodOrPart, namesPart } from './headings';
import type { Found } from './prose';
import { isInstruction } from './sentences';

/** An unbroken stretch of lines that could each be an entry. */
interface Run {
  lines: PageLine[];
  above?: PageLine;
  below?: PageLine;
}

const PURPOSE = anyOf(`optional to_(?:taste|serve|decorate|garnish|dust|finish) for_\\w+ing
  (?:as|if)_(?:needed|desired|required)`);
const A_LITTLE = anyOf('some a_few a_little (?:a_)?(?:handful|splash|dash|knob)');
const AS_NEEDED = pattern`[ (]${PURPOSE}\b|^${A_LITTLE} | ${A_LITTLE}$`;

/** Sure to be an ingredient wherever in the list's area it stands. */
function isCertain({ found: [item] }: PageLine): boolean {
  if (!item?.amount) return false;
  if (item.amount.unit !== 'each') return item.amountLeads || mentionsFood(item.name);
  return mentionsFood(item.name) && (item.amountLeads || !namesPart(item.name));
}

/** A blog may discuss its ingredients under one heading and list them under a later one. */
function listHeadingAt(page: PageLine[]): number {
  const isListed = (line: PageLine): boolean => line.section === 'ingredients';
  let at = page.findIndex(line => isListed(line) && isCertain(line));
  if (at < 0 && !page.some(isCertain)) at = page.findIndex(line => isListed(line) && line.found[0]);
  while (at > 0 && page[at]?.kind !== 'heading') at -= 1;
  return at;
}

/** The lines of the page on which its list may stand. */
function listArea(page: PageLine[]): PageLine[] {
  const start = listHeadingAt(page);
  let resumed = false;
  return page.filter((line, at) => {
    if (at < start || (start >= 0 && line.section === 'notes')) return false;
    if (line.kind === 'sentence' || line.kind === 'heading') resumed = false;
    if (!line.section || line.section === 'ingredients' || line.kind === 'heading') return true;
    // A later part, such as the icing, may list its own ingredients after the cake's method.
    if (!resumed && line.marker !== 'number' && isCertain(line)) {
      const above = page[at - 1]?.kind;
      resumed = above === 'subheading' || above === 'bare' || start < 0;
    }
    return resumed;
  });
}

function runsOf(area: PageLine[]): Run[] {
  let run: Run = { lines: [] };
  const runs = [run];
  for (const line of area) {
    if (line.found.length > 0) run.lines.push(line);
    else if (run.lines.length === 0) run.above = line;
    else {
      run.below = line;
      run = { lines: [], above: line };
      runs.push(run);
    }
  }
  return runs;
}

const isHeading = (line?: PageLine): boolean =>
  line?.kind === 'heading' || line?.kind === 'subheading';

/** "Whipped cream" does, where "lovely with cream" only mentions it. */
const namesFood = (name: string): boolean => isName(name) && mentionsFood(lastWord(name));

const isName = (name: string): boolean => countWords(name) < 6 && !name.includes(' with ');

const isWeighed = ({ name, amount }: Found): boolean =>
  amount !== undefined && amount.unit !== 'each' && isName(name);

/** A doubtful line is an entry if it is marked like the certain ones and reads like a name. */
function entriesIn({ lines, above, below }: Run, pageHasAmounts: boolean): PageLine[] {
  const certain = lines.map(isCertain);
  const [first, last] = [certain.indexOf(true), certain.lastIndexOf(true)];
  const isUnderListHeading = above?.section === 'ingredients' && !isInstruction(above.spelled);
  const isExpected = isUnderListHeading || isHeading(above) || !pageHasAmounts;
  if (first < 0 && !isExpected) return [];
  const isEnclosed = isUnderListHeading && isHeading(below);
  const listMarker = (lines[first] ?? lines.at(-1))?.marker;

  return lines.filter(({ marker, spelled, found: [item] }, at) => {
    if (certain[at]) return true;
    if (!item || marker !== listMarker || marker === 'heading') return false;
    if (item.amountLeads || (first >= 0 && isWeighed(item))) return true;
    const mayBeSubheading =
      marker === 'bullet' ? at < last && !AS_NEEDED.test(spelled) : at < last || first < 0;
    if (mayBeSubheading && namesPart(item.name) && !findCommonIngredient(item.name)) return false;
    if (listMarker !== 'none' || AS_NEEDED.test(spelled)) return true;
    // A list that opens with an unmarked sub-heading is likely to have more.
    if (first > 0 && certain[at + 1] && namesFoodOrPart(spelled)) return false;
    const endsLikeRemark = /[.!]$/.test(spelled);
    if (namesFood(item.name)) return (first < at && at < last) || !endsLikeRemark;
    return at > first && (at < last || isEnclosed) && isName(item.name) && !endsLikeRemark;
  });
}

/** The lines that make up the list of ingredients. */
export function findIngredientList(page: PageLine[]): PageLine[] {
  if (page.length === 1) return page.filter(line => line.found.length > 0);
  const hasAmounts = page.some(isCertain);
  return runsOf(listArea(page)).flatMap(run => entriesIn(run, hasAmounts));
}
