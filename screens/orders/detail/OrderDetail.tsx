import { useState, type ReactElement } from 'react';
import { TextButton } from '../../../components/buttons/TextButton';
import { Notice } from '../../../components/feedback/Notice';
import { AfterFirstFrame } from '../../../components/layout/AfterFirstFrame';
import { InnerScreen } from '../../../components/layout/InnerScreen';
import { useOpenEditor } from '../../../hooks/useOpenEditor';
import { useWhenWritable } from '../../../hooks/useWhenWritable';
import type { OrderTask } from '../../../navigation/params';
import type { Pricing } from '../../../shared/orders/pricing';
import type { Order } from '../../../shared/records/order';
import { OrderDocuments } from '../../documents/OrderDocuments';
import { OrderReminders } from '../../reminders/ReminderSections';
import { OrderTime } from '../../timer/OrderTime';
import { RunningTimerCard } from '../../timer/RunningTimerCard';
import { StartTimerMenu } from '../../timer/StartTimerMenu';
import { OrderPayments } from '../payments/OrderPayments';
import { PaymentSheet } from '../payments/PaymentSheet';
import { SavedPriceSheet } from '../price/SavedPriceSheet';
import { TaskTiles } from '../TaskTiles';
import { CustomerCard } from './CustomerCard';
import { DeleteOrderButton } from './DeleteOrderButton';
import { DeliverSheet } from './DeliverSheet';
import { DueDateSheet } from './DueDateSheet';
import { MoneyCard } from './MoneyCard';
import { OrderFooter, tasksBesideFooter } from './OrderFooter';
import { OrderHeading } from './OrderHeading';
import { OrderNotes } from './OrderNotes';
import { OrderPhotos } from './OrderPhotos';
import { StatusMenu } from './StatusMenu';
import { ToMake } from './ToMake';
import { useOrderMoves, type OrderSheet } from './useOrderMoves';
import { useOrderTasks } from './useOrderTasks';

interface OrderDetailProps {
  order: Order;
  pricing: Pricing;
  /** What the baker asked for in the editor, which saved the order first. */
  arrivalTask: OrderTask | undefined;
}

export function OrderDetail({ order, pricing, arrivalTask }: OrderDetailProps): ReactElement {
  const openEditor = useOpenEditor();
  const whenWritable = useWhenWritable();
  const [sheet, setSheet] = useState<OrderSheet | null>(null);
  const open = (name: OrderSheet): void => whenWritable(() => setSheet(name));
  const close = (): void => setSheet(null);
  const edit = (picksRecipe = false): void =>
    openEditor('OrderEditor', { orderId: order.id, picksRecipe });
  const moves = useOrderMoves(order, open);
  const { start, sheets } = useOrderTasks(order, arrivalTask, open);
  // What the customer asked for is the first thing to read, until it has been answered.
  const isUnanswered = order.status === 'enquiry' && order.source === 'booking_form';
  const leadsWithPhotos = isUnanswered && order.referencePhotoUrls.length > 0;

  return (
    <InnerScreen
      title="Order"
      action={<TextButton label="Edit" onPress={() => edit()} />}
      footer={<OrderFooter order={order} moves={moves} onTask={start} />}
      footerStage={order.status}
    >
      <OrderHeading order={order} />
      <RunningTimerCard orderId={order.id} />
      <CustomerCard order={order} />
      {order.allergies ? <Notice tone="warning" title={`Allergies: ${order.allergies}`} /> : null}
      {isUnanswered && <OrderNotes order={order} />}
      {leadsWithPhotos && <OrderPhotos order={order} />}
      <MoneyCard
        order={order}
        pricing={pricing}
        onPrice={() => setSheet('price')}
        onPay={() => open('payment')}
      />
      <TaskTiles tasks={tasksBesideFooter(order.status)} onPress={start} />
      <AfterFirstFrame>
        <OrderDocuments orderId={order.id} />
        <ToMake order={order} onAdd={() => edit(true)} />
        {!isUnanswered && <OrderNotes order={order} />}
        {!leadsWithPhotos && <OrderPhotos order={order} />}
        <OrderPayments orderId={order.id} />
        <OrderTime orderId={order.id} />
        <OrderReminders orderId={order.id} />
        <DeleteOrderButton order={order} />
      </AfterFirstFrame>

      {sheet === 'price' && (
        <SavedPriceSheet
          order={order}
          onQuote={() => start('quote')}
          onAddCosts={() => edit(true)}
          onClose={close}
        />
      )}
      {sheet === 'payment' && (
        <PaymentSheet orderId={order.id} onPaid={moves.offerToConfirm} onClose={close} />
      )}
      {sheet === 'status' && <StatusMenu order={order} moves={moves} onClose={close} />}
      {sheet === 'dueDate' && <DueDateSheet onConfirm={moves.confirm} onClose={close} />}
      {sheet === 'deliver' && <DeliverSheet order={order} onClose={close} />}
      {sheet === 'timer' && <StartTimerMenu orderId={order.id} onClose={close} />}
      {sheets}
    </InnerScreen>
  );
}
