import { dec, sum, type Decimal } from '../numbers/decimal';
import { findCommonIngredient } from '../pantry/commonItems';
import { findNamesake, MEASURED_BY, nameKey, unpricedIngredient } from '../pantry/itemRules';
import { baseUnitOf, unitMismatch, type UnitMismatch } from '../pantry/units';
import type { DecimalText } from '../records/fields';
import type { BaseUnit, Ingredient, Unit } from '../records/pantry';
import { costLine } from './cost';

/** A line of a recipe that is being written or reviewed. */
export interface LineEntry {
  /** Null until the line has been saved. */
  lineId: string | null;
  /** Null while it is undecided, or when saving is to add an ingredient called `name`. */
  ingredientId: string | null;
  name: string;
  /** The ids of pantry ingredients that fit equally, until the baker picks one. */
  undecided: string[];
  qty: DecimalText;
  unit: Unit;
  /** Saved with the recipe, if the ingredient has none. */
  gramsPerCup: DecimalText | null;
  /** The text that it was imported from. */
  pasted: string | null;
}

type LineProblem = UnitMismatch | 'undecided';

/** What saving would make of a line. */
export interface PlannedLine {
  entry: LineEntry;
  /** Undefined for a new ingredient, and for one that has not reached this phone. */
  stocked: Ingredient | undefined;
  /** As it will be once the recipe is saved. */
  ingredient: Pick<Ingredient, 'name' | 'unit' | 'gramsPerCup'>;
  isNew: boolean;
  /** It goes between weight and volume, and the ingredient has no cup weight of its own. */
  asksCupWeight: boolean;
  /** Why the recipe cannot be saved with this line, if it cannot. */
  problem: LineProblem | null;
  cost: Decimal | null;
}

export interface Pantry {
  ingredients: readonly Ingredient[];
  /** Finds an archived one too. */
  find: (id: string) => Ingredient | undefined;
}

const isMeasured = ({ qty }: LineEntry): boolean => !dec(qty).isZero();

/** The common item's unit, unless that would not suit how the recipe measures it. */
function unitForNew(name: string, uses: readonly LineEntry[]): BaseUnit {
  const common = findCommonIngredient(name);
  const units = uses.filter(isMeasured).map(({ unit }) => unit);
  if (common && units.some(unit => !unitMismatch(unit, common))) return common.unit;
  return baseUnitOf(units[0] ?? common?.unit ?? 'g');
}

function stockedFor(entry: LineEntry, pantry: Pantry): Ingredient | undefined {
  if (entry.ingredientId) return pantry.find(entry.ingredientId);
  return entry.undecided.length > 0 ? undefined : findNamesake(entry.name, pantry.ingredients);
}

const shareIngredient = (a: LineEntry, b: LineEntry): boolean =>
  a.ingredientId === b.ingredientId &&
  (a.ingredientId !== null || nameKey(a.name) === nameKey(b.name));

/** Among `all` of the recipe's lines, since those for one ingredient share its unit and cup weight. */
export function planLine(entry: LineEntry, all: readonly LineEntry[], pantry: Pantry): PlannedLine {
  const stocked = stockedFor(entry, pantry);
  const uses = all.filter(other => shareIngredient(entry, other));
  const known = stocked ?? unpricedIngredient(entry.name, unitForNew(entry.name, uses));
  const given = uses.find(use => use.gramsPerCup)?.gramsPerCup ?? null;
  const gramsPerCup = known.gramsPerCup ?? given;
  const name = stocked || !entry.ingredientId ? known.name : 'Not synced yet';
  const ingredient = { name, unit: known.unit, gramsPerCup };

  const isUndecided = entry.undecided.length > 0;
  const isNew = !stocked && !entry.ingredientId && !isUndecided;
  const isChecked = isMeasured(entry) && (isNew || stocked !== undefined);
  const mismatch = isChecked ? unitMismatch(entry.unit, ingredient) : null;
  return {
    entry,
    stocked,
    ingredient,
    isNew,
    asksCupWeight: isChecked && unitMismatch(entry.unit, known) === 'needsCupWeight',
    problem: isUndecided ? 'undecided' : mismatch,
    cost: stocked
      ? costLine({ ...entry, ingredientId: stocked.id }, { ...stocked, gramsPerCup }).cost
      : null,
  };
}

export const planLines = (entries: readonly LineEntry[], pantry: Pantry): PlannedLine[] =>
  entries.map(entry => planLine(entry, entries, pantry));

/** What saving the line writes to an ingredient that is already in the pantry. */
export const cupWeightToAdd = (line: PlannedLine): DecimalText | null =>
  line.stocked && line.asksCupWeight ? line.ingredient.gramsPerCup : null;

export const batchCostOf = (lines: readonly PlannedLine[]): Decimal =>
  sum(lines.map(({ cost }) => cost ?? 0));

export const newEntry = (ingredientId: string | null, unit: Unit): LineEntry => ({
  lineId: null,
  ingredientId,
  name: '',
  undecided: [],
  qty: '0',
  unit,
  gramsPerCup: null,
  pasted: null,
});

export function describeProblem({ problem, ingredient }: PlannedLine): string | null {
  const way = MEASURED_BY[ingredient.unit];
  const mismatch = `Units don’t match. Your pantry measures “${ingredient.name}” ${way}`;
  switch (problem) {
    case 'undecided':
      return `Which ${ingredient.name.toLowerCase()} do you use?`;
    case 'needsCupWeight':
      return `${mismatch}, so change the unit or add what a cup weighs.`;
    case 'piecesAndMeasures':
      return `${mismatch}, so give this amount ${way} too.`;
    case null:
      return null;
  }
}

/** Puts a line at `index`. The other lines for its ingredient follow the cup weight that it gives. */
export function withLineAt(
  entries: readonly LineEntry[],
  index: number,
  entry: LineEntry,
): LineEntry[] {
  const { gramsPerCup } = entry;
  const all = entries.map(other =>
    gramsPerCup && other.gramsPerCup && shareIngredient(entry, other)
      ? { ...other, gramsPerCup }
      : other,
  );
  all[index] = entry;
  return all;
}
