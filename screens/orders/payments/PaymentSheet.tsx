import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { FieldRow } from '../../../components/fields/FieldRow';
import {
  FormDate,
  FormMoney,
  FormSegmented,
  FormSelect,
} from '../../../components/fields/formFields';
import { Sheet } from '../../../components/overlays/Sheet';
import { useServices } from '../../../contexts/ServicesContext';
import { useAct } from '../../../hooks/useAct';
import { useMoney } from '../../../hooks/useMoney';
import { useAppSelector } from '../../../hooks/useStore';
import { newPaymentValues, paymentForm, paymentValues } from '../../../shared/forms/paymentForm';
import { moneyForEditing } from '../../../shared/money/money';
import { totalPaid } from '../../../shared/orders/balance';
import type { Payment } from '../../../shared/records/order';
import { deletePayment, savePayment } from '../../../store/actions/payments';
import { selectMoneyStyle } from '../../../store/selectors/account';
import { selectLikelyPayments } from '../../../store/selectors/orderDetail';
import { selectToday } from '../../../store/selectors/phone';
import { selectOrderPayments } from '../../../store/selectors/relations';
import { METHOD_OPTIONS } from '../paymentMethods';

const DIRECTIONS = [
  { value: 'payment', label: 'Payment' },
  { value: 'refund', label: 'Refund' },
];

interface PaymentSheetProps {
  orderId: string;
  /** The one to correct. Without it, the sheet records a new one. */
  payment?: Payment;
  /** After money has come in, and the sheet has closed. */
  onPaid?: () => Promise<void>;
  onClose: () => void;
}

export function PaymentSheet({
  orderId,
  payment,
  onPaid,
  onClose,
}: PaymentSheetProps): ReactElement {
  const act = useAct();
  const money = useMoney();
  const { ids } = useServices();
  const style = useAppSelector(selectMoneyStyle);
  const today = useAppSelector(selectToday);
  const payments = useAppSelector(state => selectOrderPayments(state, orderId));
  const likely = useAppSelector(state => selectLikelyPayments(state, orderId));
  // Chosen once, so that a double tap on Save records one payment.
  const [paymentId] = useState(() => payment?.id ?? ids.random());
  const paidBesides = totalPaid(payments.filter(({ id }) => id !== paymentId));

  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(paymentForm(style, payments, paymentId)),
    defaultValues: payment ? paymentValues(payment, style) : newPaymentValues(payments, today),
  });
  const direction = useWatch({ control, name: 'direction' });
  const shortcuts = direction === 'refund' ? [{ name: 'Everything', amount: paidBesides }] : likely;
  const noun = direction === 'refund' ? 'Refund' : 'Payment';

  const save = handleSubmit(details => {
    if (!act(savePayment(orderId, details, paymentId), { done: `${noun} saved`, undo: true }))
      return;
    onClose();
    if (direction === 'payment') void onPaid?.();
  });
  function remove(): void {
    if (act(deletePayment(paymentId), { done: `${noun} deleted`, undo: true })) onClose();
  }

  return (
    <Sheet
      title={`${payment ? 'Correct' : 'Add'} ${direction}`}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <ButtonRow>
          {payment && <Button label="Delete" variant="dangerOutline" onPress={remove} />}
          <Button label={`Save ${direction}`} onPress={save} />
        </ButtonRow>
      }
    >
      {paidBesides.gt(0) && (
        <FormSegmented
          hideLabel
          control={control}
          name="direction"
          label="Payment or refund"
          options={DIRECTIONS}
        />
      )}
      <FormMoney
        control={control}
        name="amount"
        label="Amount"
        variant="figure"
        currency={style.currency}
      />
      {!payment && shortcuts.length > 0 && (
        <ButtonRow>
          {shortcuts.map(({ name, amount }) => (
            <Button
              key={name}
              label={`${name} ${money(amount)}`}
              variant="soft"
              size="small"
              onPress={() =>
                setValue('amount', moneyForEditing(amount, style), { shouldValidate: true })
              }
            />
          ))}
        </ButtonRow>
      )}
      <FieldRow>
        <FormDate control={control} name="date" label="Date" dayStyle="short" />
        <FormSelect control={control} name="method" label="Method" options={METHOD_OPTIONS} />
      </FieldRow>
    </Sheet>
  );
}
