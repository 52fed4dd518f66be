import type { ReactElement } from 'react';
import type { FieldProps } from '../../../components/fields/Field';
import { bind } from '../../../components/fields/formFields';
import { PickerField } from '../../../components/fields/PickerField';
import { OrderPicker } from '../OrderPicker';
import { useOrderTitle } from '../useOrderTitle';

interface OrderFieldProps extends FieldProps {
  value: string;
  onChange: (orderId: string) => void;
}

function OrderField({ value, onChange, ...field }: OrderFieldProps): ReactElement {
  return (
    <PickerField
      {...field}
      shown={useOrderTitle(value)}
      placeholder="Choose"
      renderSheet={close => <OrderPicker value={value} onChange={onChange} onClose={close} />}
    />
  );
}

export const FormOrder = bind(OrderField);
