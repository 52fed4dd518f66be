import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Coins from 'lucide-react-native/icons/coins';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';
import { IconTile } from '../../components/graphics/IconTile';
import { METHOD_NAMES } from '../../shared/orders/payments';
import { PAYMENT_METHODS, type PaymentMethod } from '../../shared/records/order';

export const METHOD_ICONS: Record<PaymentMethod, LucideIcon> = {
  bank_transfer: Landmark,
  cash: Banknote,
  card: CreditCard,
  paypal: Wallet,
  other: Coins,
};

export const METHOD_OPTIONS = PAYMENT_METHODS.map(method => ({
  value: method,
  label: METHOD_NAMES[method],
  leading: <IconTile icon={METHOD_ICONS[method]} tone="success" size="small" />,
}));
