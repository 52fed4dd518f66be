import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormAmount, FormMoney, FormSelect } from '../../components/fields/formFields';
import type { BusinessFieldsProps } from '../../hooks/useBusinessForm';
import type { PricingField } from '../../shared/forms/businessForms';
import { CURRENCIES } from '../../shared/money/currency';

const CURRENCY_OPTIONS = CURRENCIES.map(({ code, name, symbol }) => ({
  value: code,
  label: name,
  detail: symbol === code ? code : `${code} · ${symbol}`,
}));

export function PricingFields({ control }: BusinessFieldsProps<PricingField>): ReactElement {
  const currency = useWatch({ control, name: 'currency' });
  return (
    <>
      <FormSelect control={control} name="currency" label="Currency" options={CURRENCY_OPTIONS} />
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
        hint="The share of each price left as profit after costs and your time."
      />
    </>
  );
}
