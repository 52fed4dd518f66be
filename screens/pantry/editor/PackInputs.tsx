import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FieldError } from '../../../components/fields/Field';
import { FieldRow } from '../../../components/fields/FieldRow';
import { FormAmount, FormMoney } from '../../../components/fields/formFields';
import { SelectField } from '../../../components/fields/SelectField';
import { useAppSelector } from '../../../hooks/useStore';
import { amountForPack } from '../../../shared/forms/stockForms';
import type { Unit } from '../../../shared/records/pantry';
import { selectCurrency } from '../../../store/selectors/account';
import type { IngredientFormState } from './useItemForms';

const PACK_UNITS: { value: Unit; label: string; detail: string }[] = [
  { value: 'g', label: 'Grams', detail: 'g' },
  { value: 'kg', label: 'Kilograms', detail: 'kg' },
  { value: 'ml', label: 'Millilitres', detail: 'ml' },
  { value: 'l', label: 'Litres', detail: 'L' },
  { value: 'each', label: 'Pieces', detail: 'Eggs, lemons, sheets' },
  { value: 'oz', label: 'Ounces', detail: 'oz' },
  { value: 'lb', label: 'Pounds', detail: 'lb' },
  { value: 'floz', label: 'Fluid ounces', detail: 'US fl oz' },
];

/** Keeps the stock fields in units that go with the pack's. */
export function followPackUnit({ getValues, setValue }: IngredientFormState): void {
  for (const name of ['stockQty', 'lowStockAt'] as const) {
    setValue(name, amountForPack(getValues(name), getValues('packUnit')));
  }
}

/** An ingredient's pack, as the shop's shelf shows it. */
export function PackInputs({ form }: { form: IngredientFormState }): ReactElement {
  const { control, trigger } = form;
  const currency = useAppSelector(selectCurrency);
  const { field: unit, fieldState } = useController({ control, name: 'packUnit' });

  return (
    <>
      <FieldRow>
        <FormAmount control={control} name="packSize" label="Pack size" selectTextOnFocus />
        <SelectField
          label="Unit"
          options={PACK_UNITS}
          value={unit.value}
          onChange={chosen => {
            unit.onChange(chosen);
            followPackUnit(form);
            void trigger('packUnit');
          }}
        />
      </FieldRow>
      {fieldState.error?.message ? <FieldError message={fieldState.error.message} /> : null}
      <FormMoney
        control={control}
        name="packPrice"
        label="Pack price"
        currency={currency}
        hint="What you pay for one pack."
      />
    </>
  );
}
