import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { FormAmount, FormText } from '../../../components/fields/formFields';
import { Section } from '../../../components/layout/Section';
import { useAppSelector } from '../../../hooks/useStore';
import type { CommonIngredient } from '../../../shared/pantry/commonIngredients';
import { suggestIngredients, usualPackUnit } from '../../../shared/pantry/commonItems';
import { baseUnitOf } from '../../../shared/pantry/units';
import { selectLocale } from '../../../store/selectors/phone';
import { NameSuggestions } from './NameSuggestions';
import { followPackUnit, PackInputs } from './PackInputs';
import { PriceChange } from './PriceChange';
import { StockHint } from './StockHint';
import { StockInputs } from './StockInputs';
import type { IngredientFormState } from './useItemForms';

interface IngredientInputsProps {
  form: IngredientFormState;
  /** Left out for a new ingredient. */
  itemId?: string;
}

export function IngredientInputs({ form, itemId }: IngredientInputsProps): ReactElement {
  const { control, setValue } = form;
  const locale = useAppSelector(selectLocale);
  const { errors } = useFormState({ control, name: 'gramsPerCup' });
  const [name, packSize, packUnit, packPrice] = useWatch({
    control,
    name: ['name', 'packSize', 'packUnit', 'packPrice'],
  });

  function fillFrom(common: CommonIngredient): void {
    setValue('name', common.name, { shouldDirty: true, shouldValidate: true });
    setValue('gramsPerCup', common.gramsPerCup ?? '');
    if (common.unit !== baseUnitOf(packUnit))
      setValue('packUnit', usualPackUnit(common.unit, locale));
    followPackUnit(form);
  }

  return (
    <>
      <FormText control={control} name="name" label="Name" placeholder="Such as plain flour" />
      {!itemId && (
        <NameSuggestions
          typed={name}
          suggest={typed => suggestIngredients(typed, locale)}
          onPick={fillFrom}
        />
      )}
      <PackInputs form={form} />
      {itemId ? <PriceChange itemId={itemId} pack={{ packSize, packUnit, packPrice }} /> : null}

      <Section title="Stock" />
      <StockInputs form={form} />
      <StockHint isNew={!itemId} />

      {(packUnit !== 'each' || errors.gramsPerCup) && (
        <>
          <Section title="Cups and spoons" />
          <FormAmount
            control={control}
            name="gramsPerCup"
            label="Grams per cup"
            suffix="g"
            optional
            hint="The weight of a level US cup, so that recipes can go by weight or by volume."
          />
        </>
      )}
    </>
  );
}
