import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import type { OrderTask } from '../../navigation/params';

export const ORDER_TASKS: Record<OrderTask, { label: string; icon: LucideIcon }> = {
  quote: { label: 'Create quote PDF', icon: FileText },
  timer: { label: 'Start timer', icon: Timer },
  status: { label: 'Mark status', icon: ListChecks },
  invoice: { label: 'Create invoice', icon: ReceiptText },
  again: { label: 'Order again', icon: Repeat },
};
