import { useMemo, type ReactElement } from 'react';
import { DateTile } from '../../components/graphics/DateTile';
import { PickerSheet } from '../../components/overlays/PickerSheet';
import { useAppSelector, useAppStore } from '../../hooks/useStore';
import { nameOnOrder, titleOf } from '../../shared/orders/details';
import { dayOf } from '../../shared/time/days';
import { selectCustomer } from '../../store/selectors/customers';
import { selectOrdersToTime } from '../../store/selectors/timer';
import { statusChip } from '../orders/orderChips';

interface OrderPickerProps {
  value: string;
  onChange: (orderId: string) => void;
  onClose: () => void;
}

export function OrderPicker(picking: OrderPickerProps): ReactElement {
  const store = useAppStore();
  const orders = useAppSelector(selectOrdersToTime);
  const options = useMemo(
    () =>
      orders.map(order => ({
        value: order.id,
        label: titleOf(order),
        detail: nameOnOrder(selectCustomer(store.getState(), order.customerId)),
        leading: <DateTile day={order.dueAt && dayOf(order.dueAt)} />,
        chip: statusChip(order.status),
      })),
    [orders, store],
  );
  return <PickerSheet title="Which order?" options={options} {...picking} />;
}
