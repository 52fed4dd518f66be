import type { ReactElement } from 'react';
import type { PickerOption } from '../../../components/overlays/PickerSheet';
import { useAppSelector, useAppStore } from '../../../hooks/useStore';
import type { Ingredient } from '../../../shared/records/pantry';
import { selectIngredients } from '../../../store/selectors/relations';
import { selectRecord } from '../../../store/tables/views';
import { NEEDS_PRICE } from '../../pantry/itemChips';
import { ItemPicker, type ItemPickerProps } from '../../pantry/ItemPicker';
import { ItemTile } from '../../pantry/ItemTile';

interface IngredientPickerProps extends Omit<ItemPickerProps, 'itemKind' | 'options' | 'onChange'> {
  onPick: (ingredient: Ingredient) => void;
}

const optionFor = (ingredient: Ingredient): PickerOption<string> => ({
  value: ingredient.id,
  label: ingredient.name,
  leading: <ItemTile item={ingredient} size="small" />,
  chip: ingredient.needsPrice ? NEEDS_PRICE : null,
});

export function IngredientPicker({ onPick, ...picker }: IngredientPickerProps): ReactElement {
  const store = useAppStore();
  const ingredients = useAppSelector(selectIngredients);

  function pick(id: string): void {
    const ingredient = selectRecord(store.getState(), 'ingredients', id);
    if (ingredient) onPick(ingredient);
  }

  return (
    <ItemPicker
      itemKind="ingredient"
      options={ingredients.map(optionFor)}
      onChange={pick}
      {...picker}
    />
  );
}
