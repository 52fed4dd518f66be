import type { IngredientFields } from '../../shared/forms/ingredientForm';
import type { SupplyFields } from '../../shared/forms/supplyForm';
import type { CommonIngredient } from '../../shared/pantry/commonIngredients';
import { unpricedIngredient } from '../../shared/pantry/itemRules';
import type { PantryItem } from '../../shared/pantry/items';
import { ITEM_TABLES, type Ingredient, type Supply } from '../../shared/records/pantry';
import { selectNameRefusal, selectUnitRefusal } from '../selectors/pantry';
import { createIngredient, recordAdjustment } from '../steps/pantry';
import { defineAction } from '../writing/defineAction';
import { refuseIf } from '../writing/draft';

export const addIngredient = defineAction((draft, fields: IngredientFields): Ingredient => {
  refuseIf(selectNameRefusal(draft.state, fields.name));
  return createIngredient(draft, fields);
});

export const addSupply = defineAction((draft, fields: SupplyFields): Supply => {
  refuseIf(selectNameRefusal(draft.state, fields.name));
  return draft.create('supplies', { ...fields, createdAt: draft.now });
});

/** Adds those that the pantry lacks, each needing a price. */
export const addCommonIngredients = defineAction(
  (draft, chosen: readonly CommonIngredient[]): Ingredient[] =>
    chosen
      .filter(({ name }) => !selectNameRefusal(draft.state, name))
      .map(({ name, unit }) => createIngredient(draft, unpricedIngredient(name, unit))),
);

/** A new `stockQty` is recorded as a count. */
export const editIngredient = defineAction(
  (draft, itemId: string, { stockQty, ...fields }: Partial<IngredientFields>): Ingredient => {
    const before = draft.get('ingredients', itemId);
    const after = draft.update('ingredients', itemId, fields);
    refuseIf(selectNameRefusal(draft.state, after.name, itemId));
    refuseIf(selectUnitRefusal(draft.state, after.unit, itemId));

    if (after.unit !== before.unit) {
      // Without a count here, undoing an old delivery would bring grams back as pieces.
      const note = `Earlier amounts were in ${before.unit === 'each' ? 'pieces' : before.unit}`;
      recordAdjustment(draft, { itemId, reason: 'count', qty: stockQty ?? '0', note });
    } else if (stockQty !== undefined) {
      recordAdjustment(draft, { itemId, reason: 'count', qty: stockQty });
    }
    return after;
  },
);

/** A new `stockQty` is recorded as a count. */
export const editSupply = defineAction(
  (draft, itemId: string, { stockQty, ...fields }: Partial<SupplyFields>): Supply => {
    const supply = draft.update('supplies', itemId, fields);
    refuseIf(selectNameRefusal(draft.state, supply.name, itemId));
    if (stockQty !== undefined) {
      recordAdjustment(draft, { itemId, reason: 'count', qty: String(stockQty) });
    }
    return supply;
  },
);

export const deletePantryItem = defineAction((draft, { id, kind }: PantryItem): void =>
  draft.remove(ITEM_TABLES[kind], id),
);

export const restorePantryItem = defineAction((draft, { id, kind, name }: PantryItem): void => {
  refuseIf(selectNameRefusal(draft.state, name));
  draft.update(ITEM_TABLES[kind], id, { deletedAt: null });
});
