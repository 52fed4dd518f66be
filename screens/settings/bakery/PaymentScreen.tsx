import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Icon } from '../../../components/graphics/Icon';
import { Text } from '../../../components/text/Text';
import { useBusinessForm, type BusinessFieldsProps } from '../../../hooks/useBusinessForm';
import { PAYMENT_FORM, type PaymentField } from '../../../shared/forms/businessForms';
import { PaymentFields } from '../../business/PaymentFields';
import { BusinessPage } from './BusinessPage';
import { Preview } from './Preview';

const WAYS = [
  { field: 'bankDetails', icon: Landmark, label: 'Bank transfer' },
  { field: 'paymentLink', icon: CreditCard, label: 'Pay online' },
  { field: 'paypalLink', icon: Wallet, label: 'Pay with PayPal' },
] as const;

function HowToPay({ control }: BusinessFieldsProps<PaymentField>): ReactElement {
  const typed = useWatch({ control });
  const ways = WAYS.filter(({ field }) => typed[field]?.trim());
  return (
    <Preview caption="On your invoices">
      <Text variant="monogram">How to pay</Text>
      {ways.map(({ field, icon, label }) => (
        <View key={field} className="flex-row gap-3">
          <Icon icon={icon} colour="brand" />
          <View className="flex-1">
            <Text variant="label">{label}</Text>
            <Text selectable variant="secondary">
              {typed[field]?.trim()}
            </Text>
          </View>
        </View>
      ))}
      {ways.length === 0 && (
        <Text variant="secondary">Nothing yet. Each way to pay that you fill in appears here.</Text>
      )}
    </Preview>
  );
}

export function PaymentScreen(): ReactElement {
  const form = useBusinessForm(PAYMENT_FORM);
  return (
    <BusinessPage
      title="Payment details"
      form={form}
      preview={<HowToPay control={form.control} />}
      previewLast
    >
      <PaymentFields control={form.control} />
    </BusinessPage>
  );
}
