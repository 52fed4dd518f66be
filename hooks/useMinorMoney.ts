import { minorUnitsOf } from '../shared/money/minorUnits';
import { selectCurrency } from '../store/selectors/account';
import { useMoney } from './useMoney';
import { useAppSelector } from './useStore';

/** Words a total that is held in minor units. */
export function useMinorMoney(): (units: number) => string {
  const money = useMoney();
  const currency = useAppSelector(selectCurrency);
  return units => money(minorUnitsOf(currency).toAmount(units));
}
