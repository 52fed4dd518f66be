import Search from 'lucide-react-native/icons/search';
import { useMemo, type ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { NoResults } from '../../../components/feedback/NoResults';
import { List } from '../../../components/lists/List';
import { useMoney } from '../../../hooks/useMoney';
import { useAppSelector } from '../../../hooks/useStore';
import { useSyncNow } from '../../../hooks/useSyncNow';
import type { OrderView } from '../../../shared/orders/filters';
import { owedOn, totalPrice } from '../../../shared/orders/owing';
import type { Order } from '../../../shared/records/order';
import { selectCurrency } from '../../../store/selectors/account';
import { FIGURES } from '../../../store/selectors/dashboard';
import { selectDebts } from '../../../store/selectors/debts';
import { selectOrderGroups, selectOrdersIn } from '../../../store/selectors/orderLists';
import { OrderRow } from '../OrderRow';
import { EmptyOrders } from './EmptyOrders';
import { UnpaidNotice } from './UnpaidNotice';
import type { ListChoices } from './useListChoices';
import { usePreparedSearch } from './usePreparedSearch';

const EVERYTHING: OrderView = { filter: 'all' };

export function OrderList({ view, setView, query, setQuery }: ListChoices): ReactElement {
  usePreparedSearch();
  const syncNow = useSyncNow();
  const money = useMoney();
  const isSearching = query.trim() !== '';
  const isComplete = view.filter === 'complete';
  const currency = useAppSelector(selectCurrency);
  const groups = useAppSelector(state => selectOrderGroups(state, view, query));
  const debts = useAppSelector(state => (view.narrowTo === 'owing' ? selectDebts(state) : null));
  const foundElsewhere = useAppSelector(state =>
    isSearching
      ? selectOrdersIn(state, EVERYTHING, query).length - selectOrdersIn(state, view, query).length
      : 0,
  );

  const totalled = useMemo(() => {
    if (!debts && !isComplete) return groups;
    const totalOf = (orders: Order[]): string =>
      debts
        ? `${money(owedOn(orders, debts, currency))} to pay`
        : money(totalPrice(orders, currency));
    return groups.map(group => ({ ...group, aside: () => totalOf(group.items) }));
  }, [currency, debts, groups, isComplete, money]);

  const noMatches =
    foundElsewhere > 0 ? (
      <EmptyState
        icon={Search}
        tone="neutral"
        title="Not in this list"
        hint={`“${query.trim()}” is under another filter.`}
        action={{
          label: `Show ${foundElsewhere} found under All`,
          onPress: () => setView(EVERYTHING),
        }}
      />
    ) : (
      <NoResults query={query} onClear={() => setQuery('')} />
    );

  return (
    <List
      filter={`${view.filter} ${view.narrowTo} ${query}`}
      groups={totalled}
      keyOf={({ id }) => id}
      renderItem={order => <OrderRow order={order} showsBalance={debts !== null} />}
      onRefresh={syncNow}
      header={
        isComplete &&
        !debts &&
        !isSearching && <UnpaidNotice onPress={() => setView(FIGURES.unpaid)} />
      }
      footer={
        foundElsewhere > 0 &&
        groups.length > 0 && (
          <Button
            label={`Show ${foundElsewhere} more found under All`}
            variant="soft"
            size="small"
            onPress={() => setView(EVERYTHING)}
          />
        )
      }
      empty={isSearching ? noMatches : <EmptyOrders view={view} setView={setView} />}
    />
  );
}
