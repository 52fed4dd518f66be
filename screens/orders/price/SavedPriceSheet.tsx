import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { useAct } from '../../../hooks/useAct';
import { useAppSelector } from '../../../hooks/useStore';
import { typedPrice } from '../../../shared/forms/orderForm';
import { moneyForEditing } from '../../../shared/money/money';
import { priceOnBasis } from '../../../shared/orders/pricing';
import type { Order } from '../../../shared/records/order';
import { updateOrder } from '../../../store/actions/orders';
import { selectIsReadOnly, selectMoneyStyle } from '../../../store/selectors/account';
import { selectOrderLines, selectPricingBasis } from '../../../store/selectors/costs';
import { ORDER_TASKS } from '../orderTasks';
import { LockedPriceSheet } from './LockedPriceSheet';
import { PriceSheet } from './PriceSheet';

interface SavedPriceSheetProps {
  order: Order;
  onQuote: () => void;
  onAddCosts: () => void;
  onClose: () => void;
}

/** Prices an order from its own screen, without going through the editor. */
export function SavedPriceSheet({
  order,
  onQuote,
  onAddCosts,
  onClose,
}: SavedPriceSheetProps): ReactElement {
  const act = useAct();
  const isReadOnly = useAppSelector(selectIsReadOnly);
  const style = useAppSelector(selectMoneyStyle);
  const lines = useAppSelector(state => selectOrderLines(state, order.id));
  const basis = useAppSelector(state => selectPricingBasis(state, order.id));
  const [typed, setTyped] = useState(moneyForEditing(order.price, style));
  const [targetMarginPct, setTargetMarginPct] = useState(order.targetMarginPct);
  const { data: price = null, success } = typedPrice(style).safeParse(typed);
  const isQuoting = order.status === 'enquiry' || order.status === 'quoted';
  const pricing = priceOnBasis({ ...order, price, targetMarginPct }, lines, basis);
  const dirty =
    typed !== moneyForEditing(order.price, style) || targetMarginPct !== order.targetMarginPct;
  if (isReadOnly && !dirty) return <LockedPriceSheet pricing={pricing} onClose={onClose} />;

  function save(): boolean {
    if (
      !success ||
      !act(updateOrder(order.id, { price, targetMarginPct }), { done: 'Price saved' })
    )
      return false;
    onClose();
    return true;
  }

  return (
    <PriceSheet
      pricing={pricing}
      delivery={basis.delivery}
      price={{ value: typed, onChange: setTyped }}
      onMarginChange={setTargetMarginPct}
      onAddCosts={() => {
        onClose();
        onAddCosts();
      }}
      dirty={dirty}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Save price" variant={isQuoting ? 'outline' : 'primary'} onPress={save} />
          {isQuoting && <Button {...ORDER_TASKS.quote} onPress={() => save() && onQuote()} />}
        </ButtonRow>
      }
    />
  );
}
