import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ChipProps } from '../../components/surfaces/Chip';
import { isSent } from '../../shared/documents/paperwork';
import { isChased, type Standing } from '../../shared/documents/standing';
import type { DocumentView } from '../../shared/documents/view';
import type { DocumentKind } from '../../shared/records/document';
import type { PlainDate } from '../../shared/records/fields';
import { formatDay } from '../../shared/time/wording';

interface KindLook {
  icon: LucideIcon;
  /** What making another is called, once one has been sent. */
  again: string;
  deadline: { ahead: string; past: string };
}

export const KINDS: Record<DocumentKind, KindLook> = {
  quote: {
    icon: FileText,
    again: 'Revise quote',
    deadline: { ahead: 'valid until', past: 'expired' },
  },
  invoice: {
    icon: ReceiptText,
    again: 'Make a new invoice',
    deadline: { ahead: 'due', past: 'was due' },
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

/** "valid until 9 Jan" while the deadline matters, and "sent 2 Jan" once it does not. */
export function describeDate(
  { document, content, standing }: DocumentView,
  today: PlainDate,
): string {
  const worded = (day: PlainDate): string =>
    formatDay(day, 'short', today).replaceAll(' ', '\u00A0');
  const isSettled = isSent(document) && !isChased(standing);
  if (isSettled) return `sent ${worded(content.issuedOn)}`;
  if (!content.dueOn) return 'no due date';
  const { ahead, past } = KINDS[content.kind].deadline;
  return `${content.dueOn < today ? past : ahead} ${worded(content.dueOn)}`;
}
