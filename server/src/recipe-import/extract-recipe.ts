import type { ExtractedLine, ExtractedRecipe } from '../../../shared/contract';
import { LIMITS } from '../../../shared/limits';
import { measureFinder, type FindMeasures } from './line/measures';
import { classify, type PageLine } from './page/classify';
import { findIngredientList } from './page/ingredient-list';
import { splitRows } from './page/lines';
import { findMethod } from './page/method';
import { readProse, type Found } from './page/prose';
import { findRegion } from './page/region';
import { joinSplitAmounts } from './page/split-amounts';
import { readRows } from './page/tables';
import { findTitle, titleText } from './page/title';
import { joinWrappedLines } from './page/wrapped';
import { findYield } from './page/yield';
import { clip } from './words';

const QTY_STEPS = 10_000;

function toExtractedLine({ name, amount, text }: Found): ExtractedLine {
  const qty = Math.round((amount?.qty ?? 0) * QTY_STEPS) / QTY_STEPS;
  const isUsable = amount && qty > 0 && qty <= LIMITS.count;
  return {
    name: clip(name, LIMITS.nameLength),
    qty: isUsable ? qty : null,
    unit: isUsable ? amount.unit : null,
    text,
  };
}

/** With no list of amounts, the recipe is in its sentences. */
function findIngredients(page: PageLine[], list: PageLine[], findMeasures: FindMeasures): Found[] {
  const listed = list.flatMap(line => line.found);
  if (listed.some(item => item.amount)) return listed;
  const sentences = page.filter(line => line.kind === 'sentence' && line.section !== 'notes');
  const told = readProse(sentences.map(line => line.text).join('\n'), findMeasures);
  return told.length > listed.length ? told : listed;
}

export function extractRecipe(paste: string): ExtractedRecipe {
  const pastedLines = joinWrappedLines(joinSplitAmounts(readRows(splitRows(paste))));
  const findMeasures = measureFinder(findRegion(pastedLines));
  const page = classify(pastedLines, findMeasures);
  const title = findTitle(page);
  const body = page.filter(line => line !== title);
  const list = findIngredientList(body);

  const lines = findIngredients(body, list, findMeasures).map(toExtractedLine);
  if (lines.length === 0) return { lines };
  return {
    lines,
    title: clip(title ? titleText(title) : '', LIMITS.nameLength) || undefined,
    yieldServings: findYield(page),
    method: clip(findMethod(body, list), LIMITS.textLength) || undefined,
  };
}
