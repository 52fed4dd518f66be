import type { ReactElement, ReactNode } from 'react';
import type { ItemKind } from '../../../shared/records/pantry';
import { IngredientInputs } from './IngredientInputs';
import { SupplyInputs } from './SupplyInputs';
import { useIngredientForm, useSupplyForm, type SaveItem } from './useItemForms';

export interface ItemEditing {
  fields: ReactNode;
  isDirty: boolean;
  save: SaveItem;
}

interface KindFormProps {
  itemId?: string;
  /** Of a new item. */
  name?: string;
  /** Puts the form in its frame: a screen or a sheet. */
  children: (editing: ItemEditing) => ReactElement;
}

function IngredientForm({ itemId, name, children }: KindFormProps): ReactElement {
  const { form, save } = useIngredientForm(itemId, name);
  const fields = <IngredientInputs form={form} itemId={itemId} />;
  return children({ fields, isDirty: form.formState.isDirty, save });
}

function SupplyForm({ itemId, name, children }: KindFormProps): ReactElement {
  const { form, save } = useSupplyForm(itemId, name);
  const fields = <SupplyInputs form={form} itemId={itemId} />;
  return children({ fields, isDirty: form.formState.isDirty, save });
}

export function ItemForm({
  itemKind,
  ...props
}: KindFormProps & { itemKind: ItemKind }): ReactElement {
  return itemKind === 'supply' ? <SupplyForm {...props} /> : <IngredientForm {...props} />;
}
