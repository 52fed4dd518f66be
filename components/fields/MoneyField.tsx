import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { currencyOf } from '../../shared/money/currency';
import { notationOf } from '../../shared/numbers/notation';
import { AmountField } from './AmountField';
import type { TextFieldProps } from './TextField';

interface MoneyFieldProps extends Omit<TextFieldProps, 'prefix'> {
  currency: string;
}

export function MoneyField({ currency, suffix = '', ...props }: MoneyFieldProps): ReactElement {
  const { symbolLast } = notationOf(useServices().device.locale());
  const { symbol } = currencyOf(currency);
  const affixes = symbolLast
    ? { suffix: `${symbol} ${suffix}`.trim() }
    : { prefix: symbol, suffix };
  return <AmountField {...affixes} {...props} />;
}
