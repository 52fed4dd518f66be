import pluralize from 'pluralize';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Section } from '../../components/layout/Section';
import { StatTile } from '../../components/surfaces/StatTile';
import { useMoney } from '../../hooks/useMoney';
import { useAppSelector } from '../../hooks/useStore';
import type { OrderView } from '../../shared/orders/filters';
import { FIGURES, selectCount } from '../../store/selectors/dashboard';
import { selectDebts } from '../../store/selectors/debts';
import { selectOwedIn } from '../../store/selectors/orderLists';
import { useShowOrders } from './useShowOrders';

function OwedTile({ label, view }: { label: string; view: OrderView }): ReactElement {
  const showOrders = useShowOrders();
  const money = useMoney();
  const count = useAppSelector(state => selectCount(state, view));
  const owed = useAppSelector(state => selectOwedIn(state, view));
  return (
    <StatTile
      label={label}
      value={money(owed)}
      size="figure"
      colour={view.filter === 'complete' && count > 0 ? 'danger' : 'ink'}
      note={count > 0 ? `on ${pluralize('order', count, true)}` : 'Nothing owed'}
      onPress={() => showOrders(view)}
    />
  );
}

/** Draws nothing while everyone has paid. */
export function MoneyOwed(): ReactElement | null {
  const isAnyOwed = useAppSelector(state => selectDebts(state).size > 0);
  if (!isAnyOwed) return null;
  return (
    <Section title="Still owed" className="gap-2">
      <View className="flex-row gap-2">
        <OwedTile label="Delivered" view={FIGURES.unpaid} />
        <OwedTile label="Still to deliver" view={FIGURES.toCollect} />
      </View>
    </Section>
  );
}
