import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FieldRow } from '../../../components/fields/FieldRow';
import {
  FormAmount,
  FormMoney,
  FormSegmented,
  FormText,
} from '../../../components/fields/formFields';
import { Section } from '../../../components/layout/Section';
import { useAppSelector } from '../../../hooks/useStore';
import { readUnitPrice } from '../../../shared/forms/ingredientForm';
import { formatMoney } from '../../../shared/money/money';
import { suggestSupplies, type CommonSupply } from '../../../shared/pantry/commonItems';
import { CATEGORY_NAMES } from '../../../shared/pantry/items';
import { SUPPLY_CATEGORIES } from '../../../shared/records/pantry';
import { selectMoneyStyle } from '../../../store/selectors/account';
import { NameSuggestions } from './NameSuggestions';
import { PriceChange } from './PriceChange';
import { StockHint } from './StockHint';
import type { SupplyFormState } from './useItemForms';

const CATEGORIES = SUPPLY_CATEGORIES.map(value => ({ value, label: CATEGORY_NAMES[value].one }));

interface SupplyInputsProps {
  form: SupplyFormState;
  /** Left out for a new supply. */
  itemId?: string;
}

export function SupplyInputs({
  form: { control, setValue },
  itemId,
}: SupplyInputsProps): ReactElement {
  const style = useAppSelector(selectMoneyStyle);
  const [name, packSize, packPrice] = useWatch({
    control,
    name: ['name', 'packSize', 'packPrice'],
  });
  const pack = { packSize, packUnit: 'each', packPrice } as const;
  const unitCost = readUnitPrice(pack, style.locale);

  function fillFrom(common: CommonSupply): void {
    setValue('name', common.name, { shouldDirty: true, shouldValidate: true });
    setValue('category', common.category);
  }

  return (
    <>
      <FormText
        control={control}
        name="name"
        label="Name"
        placeholder="Such as cake box, 10 inch"
      />
      {!itemId && <NameSuggestions typed={name} suggest={suggestSupplies} onPick={fillFrom} />}
      <FormSegmented control={control} name="category" label="Category" options={CATEGORIES} />
      <FieldRow>
        <FormAmount
          control={control}
          name="packSize"
          kind="whole"
          label="Pack size"
          hint="1 if bought singly"
          selectTextOnFocus
        />
        <FormMoney
          control={control}
          name="packPrice"
          label="Pack price"
          currency={style.currency}
          hint={unitCost ? `${formatMoney(unitCost, style)} each` : undefined}
        />
      </FieldRow>
      {itemId ? <PriceChange itemId={itemId} pack={pack} /> : null}

      <Section title="Stock" />
      <FieldRow>
        <FormAmount
          control={control}
          name="stockQty"
          kind="whole"
          label="In stock"
          placeholder="0"
        />
        <FormAmount
          control={control}
          name="lowStockAt"
          kind="whole"
          label="Low stock at"
          placeholder="None"
        />
      </FieldRow>
      <StockHint isNew={!itemId} />
    </>
  );
}
