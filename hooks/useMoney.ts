import { useCallback } from 'react';
import { formatMoney } from '../shared/money/money';
import type { Numeric } from '../shared/numbers/decimal';
import { selectMoneyStyle } from '../store/selectors/account';
import { useAppSelector } from './useStore';

/** Words an amount in the business's currency. */
export function useMoney(): (amount: Numeric, places?: number) => string {
  const style = useAppSelector(selectMoneyStyle);
  return useCallback((amount, places) => formatMoney(amount, style, places), [style]);
}
