import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FieldError } from '../../../components/fields/Field';
import { Input } from '../../../components/fields/Input';
import { useIsNarrow } from '../../../components/layout/useIsNarrow';
import { StatTile } from '../../../components/surfaces/StatTile';
import { Text } from '../../../components/text/Text';
import { useAppSelector } from '../../../hooks/useStore';
import { typedPrice } from '../../../shared/forms/orderForm';
import { currencyOf } from '../../../shared/money/currency';
import { moneyForEditing } from '../../../shared/money/money';
import { notationOf } from '../../../shared/numbers/notation';
import { readNumber } from '../../../shared/numbers/readNumber';
import type { Pricing } from '../../../shared/orders/pricing';
import { selectMoneyStyle } from '../../../store/selectors/account';
import { usePriceFigures } from './usePriceFigures';

export interface PriceInput {
  value: string;
  onChange: (text: string) => void;
}

/** The price, typed straight into its tile, beside the profit that it leaves. */
export function ChosenPrice({
  pricing,
  value,
  onChange,
}: PriceInput & { pricing: Pricing }): ReactElement {
  const style = useAppSelector(selectMoneyStyle);
  const { shown, profitLabel, profitTone } = usePriceFigures(pricing);
  const error = typedPrice(style).safeParse(value).error?.issues[0]?.message;
  const { symbol } = currencyOf(style.currency);
  const roomInHalfARow = useIsNarrow() ? 7 : 9;
  const isLong = symbol.length + value.length > roomInHalfARow;

  return (
    <View className="gap-1.5 pb-1.5">
      <View className="flex-row flex-wrap gap-2.5">
        <View
          className={clsx(
            'rounded-card border-2 px-3 pt-2.5',
            isLong ? 'w-full' : 'flex-1',
            error ? 'border-danger' : 'border-brand',
          )}
        >
          <Text variant="secondary">Your price</Text>
          <View
            className={clsx(
              '-mt-1 items-center',
              notationOf(style.locale).symbolLast ? 'flex-row-reverse' : 'flex-row',
            )}
          >
            <Text variant="figure" colour={value ? 'ink' : 'muted'}>
              {symbol}
            </Text>
            <Input
              selectTextOnFocus
              variant="figure"
              inputMode="decimal"
              aria-label="Your price"
              aria-invalid={Boolean(error)}
              placeholder={moneyForEditing(0, style)}
              value={value}
              onChangeText={onChange}
            />
          </View>
        </View>
        <StatTile size="figure" label={profitLabel} value={shown.profit} tone={profitTone} />
      </View>
      {error ? <FieldError message={error} /> : null}
      {readNumber(value, style.locale)?.ambiguous && (
        <Text variant="secondary">Read as {shown.price}</Text>
      )}
    </View>
  );
}
