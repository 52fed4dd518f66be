import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { List } from '../../components/lists/List';
import { StatTile } from '../../components/surfaces/StatTile';
import { useMinorMoney } from '../../hooks/useMinorMoney';
import { useAppSelector } from '../../hooks/useStore';
import { formatPeriod, type Period } from '../../shared/insights/periods';
import { ordersOn, type OrderList } from '../../shared/insights/rankings';
import { selectForecast, selectReport } from '../../store/selectors/insights';
import { selectTopCustomers } from '../../store/selectors/revenue';
import { CustomerValueRow } from './rows/CustomerValueRow';
import { OrderProfitRow } from './rows/OrderProfitRow';
import { RecipeProfitRow } from './rows/RecipeProfitRow';

const EMPTY = (
  <EmptyState icon={ChartColumn} title="Nothing to show" hint="No order belongs here any more." />
);

interface TotalProps {
  label: string;
  /** In minor units. */
  amounts: number[];
  note?: string;
}

function Total({ amounts, ...tile }: TotalProps): ReactElement {
  const money = useMinorMoney();
  const total = amounts.reduce((sum, amount) => sum + amount, 0);
  return (
    <View className="flex-row">
      <StatTile
        {...tile}
        size="figure"
        value={money(total)}
        colour={total < 0 ? 'danger' : 'ink'}
      />
    </View>
  );
}

export function CustomerRanking(): ReactElement {
  const customers = useAppSelector(selectTopCustomers);
  return (
    <List
      items={customers}
      keyOf={({ customerId }) => customerId}
      renderItem={value => <CustomerValueRow value={value} />}
      header={<Total label="Lifetime value" amounts={customers.map(({ revenue }) => revenue)} />}
      empty={EMPTY}
    />
  );
}

export function RecipeRanking({ period }: { period: Period }): ReactElement {
  const { byRecipe } = useAppSelector(state => selectReport(state, period));
  return (
    <List
      spaced
      items={byRecipe}
      keyOf={({ key }) => key}
      renderItem={share => <RecipeProfitRow share={share} among={byRecipe} period={period} />}
      header={
        <Total
          label={`Profit in ${formatPeriod(period)}`}
          amounts={byRecipe.map(({ profit }) => profit)}
          note="Each order’s profit is shared among its recipes by what they cost."
        />
      }
      empty={EMPTY}
    />
  );
}

interface OrderRankingProps {
  list: OrderList | 'active';
  period: Period;
}

export function OrderRanking({ list, period }: OrderRankingProps): ReactElement {
  const isActive = list === 'active';
  const { byOrder } = useAppSelector(state =>
    isActive ? selectForecast(state) : selectReport(state, period),
  );
  const earnings = isActive ? byOrder : ordersOn(list, byOrder);
  const label = isActive ? 'Expected profit' : `Profit in ${formatPeriod(period)}`;
  return (
    <List
      items={earnings}
      keyOf={({ sale }) => sale.order.id}
      renderItem={earning => <OrderProfitRow earning={earning} />}
      header={<Total label={label} amounts={earnings.map(({ profit }) => profit)} />}
      empty={EMPTY}
    />
  );
}
