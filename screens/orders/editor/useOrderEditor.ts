import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useToast } from '../../../contexts/ToastContext';
import { useAct } from '../../../hooks/useAct';
import { useSaveOnce } from '../../../hooks/useSaveOnce';
import { useAppSelector, useAppStore } from '../../../hooks/useStore';
import { useUnsavedGuard } from '../../../hooks/useUnsavedGuard';
import type { OrderTask, RootParams, ScreenProps } from '../../../navigation/params';
import {
  BLANK_ORDER,
  orderForm,
  orderValues,
  repeatValues,
  type OrderValues,
} from '../../../shared/forms/orderForm';
import type { OrderDetails } from '../../../shared/orders/details';
import { createOrder, editOrder } from '../../../store/actions/orders';
import { selectMoneyStyle } from '../../../store/selectors/account';
import { selectOrderLines } from '../../../store/selectors/costs';
import { selectOrder } from '../../../store/selectors/orders';
import type { RootState } from '../../../store/state';

export type OrderControl = Control<OrderValues, unknown, OrderDetails>;

type Opening = NonNullable<RootParams['OrderEditor']>;

interface OrderEditor {
  control: OrderControl;
  /** Then shows the order, where it starts the task, if one is given. */
  save: (task?: OrderTask) => Promise<void>;
}

function selectOpeningValues(state: RootState, opening: Opening): OrderValues {
  const { orderId, copyOfId, customerId = '', dueOn = '' } = opening;
  const order = selectOrder(state, orderId ?? copyOfId ?? '');
  if (!order) return { ...BLANK_ORDER, customerId, dueOn };
  const values = orderValues(order, selectOrderLines(state, order.id), selectMoneyStyle(state));
  return orderId ? values : repeatValues(values);
}

/** `onInvalid` is told whether the price, which is typed in its own sheet, is at fault. */
export function useOrderEditor(
  opening: Opening,
  onInvalid: (isPrice: boolean) => void,
): OrderEditor {
  const { orderId, copyOfId = '' } = opening;
  const navigation = useNavigation<ScreenProps<'OrderEditor'>['navigation']>();
  const store = useAppStore();
  const act = useAct();
  const toast = useToast();
  const style = useAppSelector(selectMoneyStyle);
  const status = useAppSelector(state => selectOrder(state, orderId ?? '')?.status);
  const [defaultValues] = useState(() => selectOpeningValues(store.getState(), opening));
  const resolver = useMemo(() => zodResolver(orderForm(style, status)), [status, style]);
  const { control, handleSubmit, formState } = useForm({ resolver, defaultValues });
  const leave = useUnsavedGuard(formState.isDirty);

  function saveNew(details: OrderDetails, task?: OrderTask): boolean {
    const photos = selectOrder(store.getState(), copyOfId)?.referencePhotoUrls;
    const saved = act(createOrder(details, photos), { done: 'Order saved' });
    if (saved) leave(() => navigation.replace('Order', { orderId: saved.value.id, task }));
    return saved !== null;
  }

  function saveEdit(id: string, details: OrderDetails, task?: OrderTask): boolean {
    const opened = orderForm(style).parse(defaultValues);
    const saved = act(editOrder(id, details, opened), { done: 'Order saved' });
    if (saved) leave(task && (() => navigation.popTo('Order', { orderId: id, task })));
    return saved !== null;
  }

  const saveOnce = useSaveOnce((details: OrderDetails, task?: OrderTask) =>
    orderId ? saveEdit(orderId, details, task) : saveNew(details, task),
  );

  const save = (task?: OrderTask): Promise<void> =>
    handleSubmit(
      details => saveOnce(details, task),
      errors => {
        onInvalid('price' in errors);
        const reason = errors.customerId?.message ?? errors.dueOn?.message;
        toast(`Not saved. ${reason ?? 'Check the field marked in red'}.`, { tone: 'error' });
      },
    )();

  return { control, save };
}
