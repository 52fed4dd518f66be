import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { StackedBar } from '../../components/graphics/StackedBar';
import { Hairline } from '../../components/lists/Hairline';
import { ValueRow } from '../../components/lists/ValueRow';
import { Card } from '../../components/surfaces/Card';
import { Text } from '../../components/text/Text';
import type { BusinessFieldsProps } from '../../hooks/useBusinessForm';
import { useAppSelector } from '../../hooks/useStore';
import { PRICING_FORM, type PricingField } from '../../shared/forms/businessForms';
import { formatMoney } from '../../shared/money/money';
import { dec } from '../../shared/numbers/decimal';
import { examplePrice } from '../../shared/orders/example';
import { selectLocale } from '../../store/selectors/phone';

/** What the rate and margin being typed would make of one cake. */
export function PriceExample({ control }: BusinessFieldsProps<PricingField>): ReactElement | null {
  const locale = useAppSelector(selectLocale);
  const rules = useMemo(() => PRICING_FORM.rules(locale), [locale]);
  const { data: pricing } = rules.safeParse(useWatch({ control }));
  if (!pricing || dec(pricing.hourlyRate).isZero()) return null;

  const style = { currency: pricing.currency, locale };
  const { hours, ingredients, labour, profit, price } = examplePrice(pricing);
  const parts = [
    { label: 'Ingredients', amount: ingredients, fill: 'brand' },
    { label: `${hours} hours’ work`, amount: labour, fill: 'biscuit' },
    { label: 'Profit', amount: profit, fill: 'leaf' },
  ] as const;

  return (
    <Card className="mt-2 gap-2.5">
      <Text variant="overline">For example, one cake</Text>
      <StackedBar parts={parts.map(({ amount, fill }) => ({ size: amount.toNumber(), fill }))} />
      <View>
        {parts.map(({ label, amount, fill }) => (
          <ValueRow key={fill} swatch={fill} label={label} value={formatMoney(amount, style)} />
        ))}
        <Hairline className="my-1.5" />
        <ValueRow
          strong
          label="Suggested price"
          value={formatMoney(price, style)}
          valueColour="brand"
        />
      </View>
    </Card>
  );
}
