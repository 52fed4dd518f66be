import { useState, type ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { NudgedField } from '../../components/fields/NudgedField';
import { Segmented } from '../../components/fields/Segmented';
import { Hairline } from '../../components/lists/Hairline';
import { Sheet } from '../../components/overlays/Sheet';
import { Card } from '../../components/surfaces/Card';
import { Figure } from '../../components/text/Figure';
import { Text } from '../../components/text/Text';
import { useAppSelector } from '../../hooks/useStore';
import { readScale, type ScaleValues } from '../../shared/forms/orderLineForms';
import { dec } from '../../shared/numbers/decimal';
import { numberForEditing } from '../../shared/numbers/formatNumber';
import { formatTimes } from '../../shared/orders/details';
import { servingsAt, type Tin } from '../../shared/orders/scaling';
import type { DecimalText } from '../../shared/records/fields';
import type { Recipe } from '../../shared/records/recipe';
import { selectLocale } from '../../store/selectors/phone';
import { TinField } from './TinField';

const WAYS = [
  { value: 'number', label: 'By number' },
  { value: 'servings', label: 'By servings' },
  { value: 'tin', label: 'By tin' },
] as const;

const USUAL_TIN: Tin = { shape: 'round', inches: 8 };

interface ScaleSheetProps {
  recipe: Recipe;
  scale: DecimalText;
  /** As typed in the editor. */
  orderServings: string;
  describe: (scale: DecimalText) => string;
  onChange: (scale: DecimalText) => void;
  onClose: () => void;
}

export function ScaleSheet({
  recipe,
  scale,
  orderServings,
  describe,
  onChange,
  onClose,
}: ScaleSheetProps): ReactElement {
  const locale = useAppSelector(selectLocale);
  const [values, setValues] = useState<ScaleValues>({
    by: 'number',
    batches: numberForEditing(scale, locale),
    servings: orderServings || String(servingsAt(scale, recipe.yieldServings)),
    recipeTin: USUAL_TIN,
    orderTin: USUAL_TIN,
  });
  const { data: chosen, error } = readScale(values, recipe.yieldServings, locale);
  const change = (changed: Partial<ScaleValues>): void => setValues({ ...values, ...changed });

  function finish(): void {
    if (error) return;
    onChange(chosen);
    onClose();
  }

  const typed = { error: error?.issues[0]?.message, onSubmit: finish };
  return (
    <Sheet
      title="Scale this recipe"
      subtitle={`${recipe.name} · one batch serves ${recipe.yieldServings}`}
      dirty={!chosen || !dec(chosen).eq(scale)}
      onClose={onClose}
      footer={<Button label="Done" onPress={finish} />}
    >
      <Segmented
        hideLabel
        label="Scale"
        options={WAYS}
        value={values.by}
        onChange={by => change({ by })}
      />
      {values.by === 'number' && (
        <NudgedField
          label="Batches"
          kind="fraction"
          step={0.5}
          value={values.batches}
          onChange={batches => change({ batches })}
          {...typed}
        />
      )}
      {values.by === 'servings' && (
        <NudgedField
          label="Servings"
          kind="whole"
          step={1}
          value={values.servings}
          onChange={servings => change({ servings })}
          {...typed}
        />
      )}
      {values.by === 'tin' && (
        <>
          <TinField
            label="Recipe’s tin"
            value={values.recipeTin}
            onChange={recipeTin => change({ recipeTin })}
          />
          <Hairline />
          <TinField
            label="Your tin"
            value={values.orderTin}
            onChange={orderTin => change({ orderTin })}
          />
        </>
      )}
      <Card tone="brand" padding="snug" className="flex-row items-center justify-between gap-3">
        <Figure size="headline" colour="brand">
          {chosen ? formatTimes(chosen, locale) : '–'}
        </Figure>
        <Text variant="note" colour="brand" aria-live="polite" className="flex-1 text-right">
          {chosen ? describe(chosen) : ''}
        </Text>
      </Card>
    </Sheet>
  );
}
