import { useState, type ReactElement } from 'react';
import { PickerSheet, type PickerOption } from '../../../components/overlays/PickerSheet';
import { useAppSelector, useAppStore } from '../../../hooks/useStore';
import type { Ingredient } from '../../../shared/records/pantry';
import { selectIngredients } from '../../../store/selectors/relations';
import { selectRecord } from '../../../store/tables/views';
import { ItemTile } from '../../pantry/ItemTile';
import { NewItemSheet } from '../../pantry/NewItemSheet';

interface IngredientPickerProps {
  title: string;
  /** It stays mounted while closed, since the sheet for a new ingredient outlives the list. */
  isOpen: boolean;
  value?: string | null;
  onPick: (ingredient: Ingredient) => void;
  /** Takes a new ingredient's name, in place of adding it to the pantry there and then. */
  onName?: (name: string) => void;
  onClose: () => void;
}

const optionFor = (ingredient: Ingredient): PickerOption<string> => ({
  value: ingredient.id,
  label: ingredient.name,
  leading: <ItemTile item={ingredient} size="small" />,
  chip: ingredient.needsPrice ? { label: 'Needs price', tone: 'info' } : null,
});

export function IngredientPicker({
  isOpen,
  onPick,
  onName,
  ...sheet
}: IngredientPickerProps): ReactElement {
  const store = useAppStore();
  const ingredients = useAppSelector(selectIngredients);
  const [newName, setNewName] = useState<string | null>(null);

  function pick(id: string): void {
    const ingredient = selectRecord(store.getState(), 'ingredients', id);
    if (ingredient) onPick(ingredient);
  }

  return (
    <>
      {isOpen && (
        <PickerSheet
          options={ingredients.map(optionFor)}
          create={{ label: 'New ingredient', onPress: onName ?? setNewName }}
          onChange={pick}
          {...sheet}
        />
      )}
      {newName !== null && (
        <NewItemSheet
          itemKind="ingredient"
          name={newName}
          onAdded={pick}
          onClose={() => setNewName(null)}
        />
      )}
    </>
  );
}
