import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useAct } from '../../../hooks/useAct';
import { useSaveOnce } from '../../../hooks/useSaveOnce';
import { useAppStore } from '../../../hooks/useStore';
import {
  ingredientForm,
  ingredientValues,
  newIngredientValues,
  type IngredientFields,
  type IngredientValues,
} from '../../../shared/forms/ingredientForm';
import type { ItemChecks } from '../../../shared/forms/itemChecks';
import {
  newSupplyValues,
  supplyForm,
  supplyValues,
  type SupplyFields,
  type SupplyValues,
} from '../../../shared/forms/supplyForm';
import type { MoneyStyle } from '../../../shared/money/money';
import { baseUnitOf } from '../../../shared/pantry/units';
import { changedFields } from '../../../shared/records/changedFields';
import {
  addIngredient,
  addSupply,
  editIngredient,
  editSupply,
} from '../../../store/actions/pantry';
import type { AppStore } from '../../../store/createStore';
import { selectMoneyStyle } from '../../../store/selectors/account';
import { selectNameRefusal, selectUnitRefusal } from '../../../store/selectors/pantry';
import { selectStock } from '../../../store/selectors/stock';
import { selectRecord } from '../../../store/tables/views';
import type { Action } from '../../../store/writing/defineAction';

export type SaveItem = (onSaved: (itemId: string) => void) => Promise<void>;

export type IngredientFormState = UseFormReturn<IngredientValues, unknown, IngredientFields>;
export type SupplyFormState = UseFormReturn<SupplyValues, unknown, SupplyFields>;

const checksFor = (store: AppStore, itemId: string): ItemChecks => ({
  name: name => selectNameRefusal(store.getState(), name, itemId),
  unit: unit => selectUnitRefusal(store.getState(), baseUnitOf(unit), itemId),
});

interface ItemFormPlan<Values, Fields> {
  schema: z.ZodType<Fields, Values>;
  defaultValues: DefaultValues<Values>;
  /** `edits` holds only those of the fields that the baker changed. */
  saving: (fields: Fields, edits: Partial<Fields>) => Action<{ id: string }>;
}

function useItemForm<Values extends FieldValues, Fields extends object>(
  plan: (store: AppStore, style: MoneyStyle) => ItemFormPlan<Values, Fields>,
): { form: UseFormReturn<Values, unknown, Fields>; save: SaveItem } {
  const store = useAppStore();
  const act = useAct();
  const [{ schema, defaultValues, saving }] = useState(() =>
    plan(store, selectMoneyStyle(store.getState())),
  );
  const form = useForm<Values, unknown, Fields>({ resolver: zodResolver(schema), defaultValues });

  const saveOnce = useSaveOnce((fields: Fields, onSaved: (itemId: string) => void) => {
    const saved = act(saving(fields, changedFields(schema.safeParse(defaultValues).data, fields)));
    if (saved) onSaved(saved.value.id);
    return saved !== null;
  });
  const save: SaveItem = onSaved => form.handleSubmit(fields => saveOnce(fields, onSaved))();
  return { form, save };
}

/** Edits the ingredient with this id, or without one makes a new one. */
export function useIngredientForm(
  itemId = '',
  name = '',
): { form: IngredientFormState; save: SaveItem } {
  return useItemForm((store, style) => {
    const saved = selectRecord(store.getState(), 'ingredients', itemId);
    const stock = selectStock(store.getState(), itemId);
    return {
      schema: ingredientForm(style.locale, checksFor(store, itemId)),
      defaultValues: saved
        ? ingredientValues(saved, stock, style)
        : newIngredientValues(name, style.locale),
      saving: (fields, edits) => (itemId ? editIngredient(itemId, edits) : addIngredient(fields)),
    };
  });
}

/** Edits the supply with this id, or without one makes a new one. */
export function useSupplyForm(itemId = '', name = ''): { form: SupplyFormState; save: SaveItem } {
  return useItemForm((store, style) => {
    const saved = selectRecord(store.getState(), 'supplies', itemId);
    const stock = selectStock(store.getState(), itemId);
    return {
      schema: supplyForm(style.locale, checksFor(store, itemId)),
      defaultValues: saved ? supplyValues(saved, stock, style) : newSupplyValues(name),
      saving: (fields, edits) => (itemId ? editSupply(itemId, edits) : addSupply(fields)),
    };
  });
}
