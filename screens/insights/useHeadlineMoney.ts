import { useMoney } from '../../hooks/useMoney';
import type { Decimal } from '../../shared/numbers/decimal';

const PENCE_MATTER_BELOW = 1000;

/** "£24,180" for a large figure. The exact one is further down the screen. */
export function useHeadlineMoney(): (amount: Decimal) => string {
  const money = useMoney();
  return amount => money(amount, amount.abs().lt(PENCE_MATTER_BELOW) ? undefined : 0);
}
