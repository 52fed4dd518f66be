import { useEffect } from 'react';
import { useAppSelector, useAppStore } from '../../../hooks/useStore';
import { whenIdle } from '../../../hooks/whenIdle';
import { selectOrders } from '../../../store/selectors/orders';
import { prepareOrderSearch } from '../../../store/selectors/orderSearch';

/** Readies the search while the list is read, so that the first keystroke is as quick as the rest. */
export function usePreparedSearch(): void {
  const store = useAppStore();
  const orders = useAppSelector(selectOrders);
  useEffect(
    () => void whenIdle().then(() => prepareOrderSearch(store.getState())),
    [orders, store],
  );
}
