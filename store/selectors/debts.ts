import { minorUnitsOf } from '../../shared/money/minorUnits';
import { canOwe, paidByOrder, type Debts } from '../../shared/orders/owing';
import { statusOf } from '../../shared/orders/status';
import { remember } from '../../shared/remember';
import type { RootState } from '../state';
import { following } from '../tables/following';
import { perOrder } from '../tables/perOrder';
import { selectCurrency } from './account';
import { selectDeliveriesByOrder } from './relations';

const paidIn = remember((currency: string) =>
  following('payments', new Map<string, number>(), (paid, { gone, arrived }) =>
    paidByOrder(arrived, currency, { paid, gone }),
  ),
);

const debtsIn = remember((currency: string) =>
  perOrder(['deliveries', 'payments'], state => {
    const units = minorUnitsOf(currency);
    const paid = paidIn(currency)(state);
    const deliveries = selectDeliveriesByOrder(state);
    return order => {
      const left = order.price === null ? 0 : units.count(order.price) - (paid.get(order.id) ?? 0);
      return left > 0 && canOwe(statusOf(order, deliveries.of(order.id))) ? left : null;
    };
  }),
);

/** Less refunds, in minor units, by order id. */
export const selectPaidByOrder = (state: RootState): ReadonlyMap<string, number> =>
  paidIn(selectCurrency(state))(state);

export const selectDebts = (state: RootState): Debts => debtsIn(selectCurrency(state))(state);
