import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { InnerScreen } from '../../components/layout/InnerScreen';
import { List } from '../../components/lists/List';
import { StatTile } from '../../components/surfaces/StatTile';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/params';
import { formatPeriod } from '../../shared/insights/periods';
import { ordersOn, UNCLAIMED_NAMES } from '../../shared/insights/rankings';
import { selectForecast, selectReport } from '../../store/selectors/insights';
import { selectTopCustomers } from '../../store/selectors/revenue';
import { CustomerValueRow } from './rows/CustomerValueRow';
import { OrderProfitRow } from './rows/OrderProfitRow';
import { RecipeProfitRow } from './rows/RecipeProfitRow';
import { useMinorMoney } from './useMinorMoney';

const TITLES = {
  orders: 'Profit by order',
  recipes: 'Profit by recipe',
  customers: 'Top customers',
  active: 'Active orders',
  incomplete: 'Cost incomplete',
  ...UNCLAIMED_NAMES,
};

const EMPTY = (
  <EmptyState icon={ChartColumn} title="Nothing to show" hint="No order belongs here any more." />
);

/** The whole of one of the Insights rankings. */
export function InsightsListScreen({ route }: ScreenProps<'InsightsList'>): ReactElement {
  return (
    <InnerScreen title={TITLES[route.params.list]} scroll={false}>
      <Ranking {...route.params} />
    </InnerScreen>
  );
}

function Ranking({ list, period }: ScreenProps<'InsightsList'>['route']['params']): ReactElement {
  const report = useAppSelector(state => selectReport(state, period));
  const forecast = useAppSelector(selectForecast);
  const customers = useAppSelector(selectTopCustomers);
  const label = list === 'active' ? 'Expected profit' : `Profit in ${formatPeriod(period)}`;

  if (list === 'customers') {
    return (
      <List
        items={customers}
        keyOf={({ customerId }) => customerId}
        renderItem={value => <CustomerValueRow value={value} />}
        header={<Total label="Lifetime value" of={customers.map(({ revenue }) => revenue)} />}
        empty={EMPTY}
      />
    );
  }
  if (list === 'recipes') {
    const { byRecipe } = report;
    return (
      <List
        spaced
        items={byRecipe}
        keyOf={({ key }) => key}
        renderItem={share => <RecipeProfitRow share={share} among={byRecipe} period={period} />}
        header={
          <Total
            label={label}
            of={byRecipe.map(({ profit }) => profit)}
            note="Each order’s profit is shared among its recipes by what they cost."
          />
        }
        empty={EMPTY}
      />
    );
  }
  const earnings = list === 'active' ? forecast.byOrder : ordersOn(list, report.byOrder);
  return (
    <List
      items={earnings}
      keyOf={({ sale }) => sale.order.id}
      renderItem={earning => <OrderProfitRow earning={earning} />}
      header={<Total label={label} of={earnings.map(({ profit }) => profit)} />}
      empty={EMPTY}
    />
  );
}

function Total({ of, ...tile }: { label: string; of: number[]; note?: string }): ReactElement {
  const money = useMinorMoney();
  const total = of.reduce((sum, amount) => sum + amount, 0);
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
