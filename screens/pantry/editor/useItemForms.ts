import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useAct } from '../../../hooks/useAct';
import { useAppStore } from '../../../hooks/useStore';
import {
  changedFields,
  ingredientForm,
  ingredientValues,
  newIngredientValues,
  newSupplyValues,
  supplyForm,
  supplyValues,
  type IngredientFields,
  type IngredientValues,
  type ItemChecks,
  type SupplyFields,
  type SupplyValues,
} from '../../../shared/forms/pantryForms';
import { baseUnitOf } from '../../../shared/pantry/units';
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

/** Calls `then` only once the item is saved. */
export type SaveItem = (then: (itemId: string) => void) => Promise<void>;

export type IngredientFormState = UseFormReturn<IngredientValues, unknown, IngredientFields>;
export type SupplyFormState = UseFormReturn<SupplyValues, unknown, SupplyFields>;

const checksFor = (store: AppStore, itemId: string): ItemChecks => ({
  name: name => selectNameRefusal(store.getState(), name, itemId),
  unit: unit => selectUnitRefusal(store.getState(), baseUnitOf(unit), itemId),
});

/** Edits the ingredient with this id, or without one makes a new one. */
export function useIngredientForm(
  itemId = '',
  name = '',
): { form: IngredientFormState; save: SaveItem } {
  const store = useAppStore();
  const act = useAct();
  const [{ schema, defaultValues }] = useState(() => {
    const state = store.getState();
    const style = selectMoneyStyle(state);
    const saved = selectRecord(state, 'ingredients', itemId);
    return {
      schema: ingredientForm(style.locale, checksFor(store, itemId)),
      defaultValues: saved
        ? ingredientValues(saved, selectStock(state, itemId), style)
        : newIngredientValues(name),
    };
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  const save: SaveItem = then =>
    form.handleSubmit(fields => {
      const edits = changedFields(schema.safeParse(defaultValues).data, fields);
      const saved = act(itemId ? editIngredient(itemId, edits) : addIngredient(fields));
      if (saved) then(saved.value.id);
    })();
  return { form, save };
}

/** Edits the supply with this id, or without one makes a new one. */
export function useSupplyForm(itemId = '', name = ''): { form: SupplyFormState; save: SaveItem } {
  const store = useAppStore();
  const act = useAct();
  const [{ schema, defaultValues }] = useState(() => {
    const state = store.getState();
    const style = selectMoneyStyle(state);
    const saved = selectRecord(state, 'supplies', itemId);
    return {
      schema: supplyForm(style.locale, checksFor(store, itemId)),
      defaultValues: saved
        ? supplyValues(saved, selectStock(state, itemId), style)
        : newSupplyValues(name),
    };
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  const save: SaveItem = then =>
    form.handleSubmit(fields => {
      const edits = changedFields(schema.safeParse(defaultValues).data, fields);
      const saved = act(itemId ? editSupply(itemId, edits) : addSupply(fields));
      if (saved) then(saved.value.id);
    })();
  return { form, save };
}
