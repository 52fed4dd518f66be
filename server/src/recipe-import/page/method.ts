import type { PageLine } from './classify';
import { isInstruction } from './sentences';

/** With no heading, the method is the sentences from the list or the first step onward. */
function unheadedSteps(page: PageLine[], listed: Set<PageLine>): PageLine[] {
  const start = page.findIndex(line => listed.has(line) || isStep(line));
  const steps = page
    .slice(start)
    .filter(line => line.section !== 'notes' && (isProse(line) || isStep(line)));
  return start >= 0 && steps.some(isStep) ? steps : [];
}

const isProse = ({ kind, text }: PageLine): boolean =>
  kind === 'sentence' || (kind === 'aside' && text.endsWith('.'));

function isStep({ kind, marker, spelled }: PageLine): boolean {
  if (marker === 'number' || /^bake \d/.test(spelled)) return true;
  return kind === 'sentence' && (isInstruction(spelled) || /\b(?:bake|oven|mix)\b/.test(spelled));
}

/** One step to a line, numbered if the paste numbers them. Empty when there are none. */
export function findMethod(page: PageLine[], list: PageLine[]): string {
  const listed = new Set(list);
  const headed = page.filter(line => line.section === 'method' && line.kind !== 'heading');
  // A blog may talk through the steps before it gives the recipe itself.
  const belowList = new Set(page.slice(page.findIndex(line => listed.has(line))));
  const steps = [headed.filter(line => belowList.has(line)), headed].find(
    lines => lines.length > 0,
  );
  return (steps ?? unheadedSteps(page, listed))
    .filter(line => !listed.has(line) && line.kind !== 'nutrient')
    .map(line => (line.marker === 'number' ? line.pasted : line.text))
    .join('\n');
}
