import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { IconTile } from '../../../components/graphics/IconTile';
import { Section } from '../../../components/layout/Section';
import { ListRow } from '../../../components/lists/ListRow';
import { Rows } from '../../../components/lists/Rows';
import { useEditSheet } from '../../../hooks/useEditSheet';
import { useMoney } from '../../../hooks/useMoney';
import { useAppSelector } from '../../../hooks/useStore';
import { isRefund, METHOD_NAMES } from '../../../shared/orders/payments';
import type { Payment } from '../../../shared/records/order';
import { formatDay } from '../../../shared/time/wording';
import { selectToday } from '../../../store/selectors/phone';
import { selectOrderPayments } from '../../../store/selectors/relations';
import { METHOD_ICONS } from '../paymentMethods';
import { PaymentSheet } from './PaymentSheet';

export function OrderPayments({ orderId }: { orderId: string }): ReactElement | null {
  const money = useMoney();
  const today = useAppSelector(selectToday);
  const payments = useAppSelector(state => selectOrderPayments(state, orderId));
  const [correcting, correct, close] = useEditSheet<Payment>();
  if (payments.length === 0 && !correcting) return null;

  return (
    <Section title="Payments">
      <Rows>
        {payments.map(payment => (
          <ListRow
            key={payment.id}
            leading={
              isRefund(payment) ? (
                <IconTile icon={Undo2} tone="neutral" />
              ) : (
                <IconTile icon={METHOD_ICONS[payment.method]} tone="success" />
              )
            }
            title={isRefund(payment) ? 'Refund' : 'Payment'}
            subtitle={`${formatDay(payment.date, 'short', today)} · ${METHOD_NAMES[payment.method]}`}
            value={money(payment.amount)}
            onPress={() => correct(payment)}
          />
        ))}
      </Rows>
      {correcting && <PaymentSheet orderId={orderId} payment={correcting} onClose={close} />}
    </Section>
  );
}
