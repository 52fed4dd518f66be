import { findCommonIngredient } from '../../../../shared/pantry/commonItems';
import { mentionsFood } from '../line/foods';
import { countWords } from '../words';
import type { PageLine } from './classify';
import { namesPart } from './headings';
import { isInstruction } from './sentences';

const TOP_OF_PAGE = 100;
const LONGEST_TITLE_WORDS = 12;
const NEVER_A_TITLE = /^(?:for|to|makes|yields?|here)\b|\brecipes\b|[»›>|]|: /;
const LABELLED = /^(?:title|recipe|cookbook): ?["']?(.+?)["']?$/i;
// "3 ingredient fudge", "5 minute mug cake", "1-2-3-4 cake"
const NUMBERED_TITLE = /^\d+[ -](?:ingredient|minute|hour|layer|bowl|\d-\d)[\d-]* [a-z]/;

function startsList({ section, found: [item], spelled }: PageLine): boolean {
  if (section === 'ingredients') return true;
  if (!item?.amount || NUMBERED_TITLE.test(spelled)) return false;
  // "Banana cake 2" is a second recipe for it, not two of them.
  return item.amountLeads || item.amount.unit !== 'each' || !namesPart(item.name);
}

function couldBeTitle(line: PageLine, listHasHeading: boolean): boolean {
  const { kind, found, spelled, section, marker } = line;
  if (section || countWords(spelled) > LONGEST_TITLE_WORDS) return false;
  if (LABELLED.test(spelled)) return true;
  if (NEVER_A_TITLE.test(spelled)) return false;
  if (marker === 'heading' || NUMBERED_TITLE.test(spelled)) return true;
  if (found[0]) return listHasHeading || !findCommonIngredient(found[0].name);
  const words = spelled.replace(/:$/, '');
  return kind !== 'aside' && countWords(words) > 1 && namesPart(words) && !isInstruction(words);
}

const namesBake = ({ spelled }: PageLine): boolean =>
  countWords(spelled) > 1 && (namesPart(spelled) || mentionsFood(spelled));

/** The first short line above the list that names a bake, which skips a site's menus. */
export function findTitle(page: PageLine[]): PageLine | undefined {
  const listStart = page.findIndex(startsList);
  const end = listStart < 0 ? Math.min(1, page.length - 1) : Math.min(listStart, TOP_OF_PAGE);
  const listHasHeading = page[listStart]?.kind === 'heading';
  const candidates = page.slice(0, end).filter(line => couldBeTitle(line, listHasHeading));
  return (
    candidates.find(line => line.marker === 'heading') ??
    candidates.find(namesBake) ??
    candidates[0]
  );
}

export const titleText = ({ text }: PageLine): string =>
  text.replace(LABELLED, '$1').replace(/:$/, '');
