import type { ReactElement } from 'react';
import { FormText } from '../../components/fields/formFields';
import type { BusinessFieldsProps } from '../../hooks/useBusinessForm';
import type { PaymentField } from '../../shared/forms/businessForms';

export function PaymentFields({ control }: BusinessFieldsProps<PaymentField>): ReactElement {
  return (
    <>
      <FormText
        optional
        control={control}
        name="bankDetails"
        label="Bank details"
        placeholder="Account name and number"
        lines={3}
        autoCorrect={false}
      />
      <FormText
        optional
        control={control}
        name="paymentLink"
        label="Payment link"
        kind="link"
        placeholder="https://"
        hint="A page where customers can pay you by card."
      />
      <FormText
        optional
        control={control}
        name="paypalLink"
        label="PayPal link"
        kind="link"
        placeholder="paypal.me/yourbakery"
        hint="Becomes a PayPal button on your invoices."
      />
    </>
  );
}
