import { unitsLeftToPay } from '../../shared/orders/balance';
import { canOwe, withPaymentChanges, type Debts } from '../../shared/orders/owing';
import { statusOf } from '../../shared/orders/status';
import { remember } from '../../shared/remember';
import type { RootState } from '../state';
import { following } from '../tables/following';
import { perOrder } from '../tables/perOrder';
import { selectCurrency } from './account';
import { selectDeliveriesByOrder } from './relations';

// Minor units depend on the currency, so each currency has its own pair of selectors.
const paidIn = remember((currency: string) =>
  following('payments', new Map<string, number>(), (paid, changes) =>
    withPaymentChanges(paid, changes, currency),
  ),
);

const debtsIn = remember((currency: string) =>
  perOrder(['deliveries', 'payments'], state => {
    const paid = paidIn(currency)(state);
    const deliveries = selectDeliveriesByOrder(state);
    return order => {
      const left = unitsLeftToPay(order.price, paid.get(order.id) ?? 0, currency);
      return left > 0 && canOwe(statusOf(order, deliveries.of(order.id))) ? left : null;
    };
  }),
);

/** Less refunds, in minor units, by order id. */
export const selectPaidByOrder = (state: RootState): ReadonlyMap<string, number> =>
  paidIn(selectCurrency(state))(state);

export const selectDebts = (state: RootState): Debts => debtsIn(selectCurrency(state))(state);
