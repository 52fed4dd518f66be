import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FieldRow } from '../../../components/fields/FieldRow';
import { shelvedAs } from '../../../shared/pantry/amounts';
import { FormStock } from '../StockField';
import type { IngredientFormState } from './useItemForms';

/** An ingredient's stock and its low level. */
export function StockInputs({ form: { control } }: { form: IngredientFormState }): ReactElement {
  const item = shelvedAs(useWatch({ control, name: 'packUnit' }));
  return (
    <FieldRow>
      <FormStock control={control} name="stockQty" item={item} label="In stock" placeholder="0" />
      <FormStock
        control={control}
        name="lowStockAt"
        item={item}
        label="Low stock at"
        placeholder="None"
      />
    </FieldRow>
  );
}
