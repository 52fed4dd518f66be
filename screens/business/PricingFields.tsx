import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormAmount, FormMoney, FormSelect } from '../../components/fields/formFields';
import type { BusinessFieldsProps } from '../../hooks/useBusinessForm';
import type { PricingField } from '../../shared/forms/businessForms';
import { CURRENCIES } from '../../shared/money/currency';
import { compareText, fold } from '../../shared/text';
import { PriceExample } from './PriceExample';

const WIDELY_USED = ['AUD', 'CAD', 'EUR', 'GBP', 'USD'];
const isWidelyUsed = ({ value }: { value: string }): boolean => WIDELY_USED.includes(value);

const CURRENCY_OPTIONS = CURRENCIES.map(({ code, name, symbol }) => ({
  value: code,
  label: name,
  detail: symbol === code ? code : `${code} · ${symbol}`,
})).sort(
  (a, b) =>
    Number(isWidelyUsed(b)) - Number(isWidelyUsed(a)) || compareText(fold(a.label), fold(b.label)),
);

interface PricingFieldsProps extends BusinessFieldsProps<PricingField> {
  currencyNotice?: ReactNode;
}

export function PricingFields({ control, currencyNotice }: PricingFieldsProps): ReactElement {
  const currency = useWatch({ control, name: 'currency' });
  return (
    <>
      <FormSelect control={control} name="currency" label="Currency" options={CURRENCY_OPTIONS} />
      {currencyNotice}
      <FormMoney
        control={control}
        name="hourlyRate"
        label="Hourly rate"
        currency={currency}
        suffix="an hour"
        hint="What you pay yourself for baking and decorating."
      />
      <FormAmount
        control={control}
        name="defaultMarginPct"
        label="Default margin"
        suffix="%"
        hint="The share of each price that is left as profit."
      />
      <PriceExample control={control} />
    </>
  );
}
