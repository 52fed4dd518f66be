import PackageCheck from 'lucide-react-native/icons/package-check';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Checkbox } from '../../../components/fields/Checkbox';
import { Section } from '../../../components/layout/Section';
import { Rows } from '../../../components/lists/Rows';
import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/text/Text';
import { useAct } from '../../../hooks/useAct';
import { useMoney } from '../../../hooks/useMoney';
import { useAppSelector } from '../../../hooks/useStore';
import { atLeastZero } from '../../../shared/numbers/decimal';
import { balanceOf } from '../../../shared/orders/balance';
import { formatStock } from '../../../shared/pantry/amounts';
import { isLowAt } from '../../../shared/pantry/items';
import { describeLow } from '../../../shared/pantry/warnings';
import type { Order } from '../../../shared/records/order';
import { deliverOrder } from '../../../store/actions/deliveries';
import { undoMove } from '../../../store/actions/orders';
import { selectMoneyStyle } from '../../../store/selectors/account';
import { selectOrderPricing } from '../../../store/selectors/costs';
import { selectOutgoingStock } from '../../../store/selectors/orderDetail';
import { selectOrderPayments } from '../../../store/selectors/relations';
import { CostGapNotice } from '../CostGapNotice';
import { PaymentSheet } from '../payments/PaymentSheet';

interface DeliverSheetProps {
  order: Order;
  onClose: () => void;
}

export function DeliverSheet({ order, onClose }: DeliverSheetProps): ReactElement {
  const act = useAct();
  const money = useMoney();
  const { currency, locale } = useAppSelector(selectMoneyStyle);
  const outgoing = useAppSelector(state => selectOutgoingStock(state, order.id));
  const payments = useAppSelector(state => selectOrderPayments(state, order.id));
  const pricing = useAppSelector(state => selectOrderPricing(state, order.id));
  const [alreadyCounted, setAlreadyCounted] = useState<string[]>([]);
  const [isPaying, setIsPaying] = useState(false);
  const balance = balanceOf(order.price, payments, currency);

  function deliver(): void {
    const saved = act(deliverOrder(order.id, alreadyCounted), {
      done: low => (low.length > 0 ? `Order delivered. ${describeLow(low)}` : 'Order delivered'),
      undo: undoMove(order.id),
    });
    if (saved) onClose();
  }

  return (
    <>
      <Sheet
        title="Deliver this order"
        subtitle="Its costs are frozen at today’s prices."
        onClose={onClose}
        footer={<Button label="Confirm delivery" icon={PackageCheck} onPress={deliver} />}
      >
        {order.price === null && (
          <Notice
            tone="warning"
            title="This order has no price"
            message="It adds nothing to your revenue until you give it one."
          />
        )}
        {balance.gt(0) && (
          <Notice
            icon={Wallet}
            title={`${money(balance)} still to pay`}
            message="Paid at the door? Add the payment."
            onPress={() => setIsPaying(true)}
          />
        )}
        <CostGapNotice gaps={pricing?.gaps ?? []} />
        <Section title="Leaving your pantry">
          <Text variant="secondary">
            {outgoing.length > 0
              ? 'Untick anything that you have counted since baking.'
              : 'Nothing: this order uses no ingredients or supplies.'}
          </Text>
          <Rows>
            {outgoing.map(({ item, qty, stock }) => {
              const leaves = !alreadyCounted.includes(item.id);
              const left = leaves ? atLeastZero(stock.minus(qty)) : stock;
              return (
                <Checkbox
                  key={item.id}
                  label={item.name}
                  hint={`${leaves ? 'Leaves' : 'Stays at'} ${formatStock(left, item, locale)}${isLowAt(left, item) ? ' · low stock' : ''}`}
                  aside={formatStock(qty, item, locale)}
                  value={leaves}
                  onChange={ticked =>
                    setAlreadyCounted(ids =>
                      ticked ? ids.filter(id => id !== item.id) : [...ids, item.id],
                    )
                  }
                />
              );
            })}
          </Rows>
        </Section>
      </Sheet>
      {isPaying && <PaymentSheet orderId={order.id} onClose={() => setIsPaying(false)} />}
    </>
  );
}
