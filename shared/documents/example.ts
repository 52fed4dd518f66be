import { dec } from '../numbers/decimal';
import type { Business } from '../records/business';
import { documentTotals, type DocumentTotals } from './totals';

const HOURS_OF_PAY = 8;
const WITHOUT_A_RATE = '120';

/** The figures of an invented order. A day's pay is a believable price in any currency. */
export function exampleTotals({
  currency,
  hourlyRate,
  depositPct,
}: Pick<Business, 'currency' | 'hourlyRate' | 'depositPct'>): DocumentTotals {
  const pay = dec(hourlyRate).times(HOURS_OF_PAY).ceil();
  const total = pay.isZero() ? WITHOUT_A_RATE : pay.toFixed();
  return documentTotals({ currency, total, depositPct, extras: [], payments: [] });
}
