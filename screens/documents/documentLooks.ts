import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ChipProps } from '../../components/surfaces/Chip';
import type { Standing } from '../../shared/documents/standing';
import type { DocumentKind } from '../../shared/records/document';

interface DocumentLook {
  icon: LucideIcon;
  /** What making another is called, once one has been sent. */
  renewLabel: string;
}

export const DOCUMENT_LOOKS: Record<DocumentKind, DocumentLook> = {
  quote: {
    icon: FileText,
    renewLabel: 'Revise quote',
  },
  invoice: {
    icon: ReceiptText,
    renewLabel: 'Make a new invoice',
  },
};

export const STANDING_CHIPS: Record<Standing, ChipProps> = {
  draft: { label: 'Draft' },
  unconfirmed: { label: 'Unconfirmed', tone: 'caution' },
  awaiting: { label: 'Sent', tone: 'success' },
  accepted: { label: 'Sent', tone: 'success' },
  expired: { label: 'Expired', tone: 'warning' },
  unpaid: { label: 'Sent', tone: 'info' },
  overdue: { label: 'Overdue', tone: 'danger' },
  paid: { label: 'Paid', tone: 'success' },
  replaced: { label: 'Replaced' },
  cancelled: { label: 'Cancelled' },
};
