import type { DocumentKind } from '../records/document';
import type { PlainDate } from '../records/fields';
import { formatDay } from '../time/wording';
import { isSent } from './paperwork';
import { isChased } from './standing';
import type { DocumentView } from './view';

const DEADLINES: Record<DocumentKind, { ahead: string; past: string }> = {
  quote: { ahead: 'valid until', past: 'expired' },
  invoice: { ahead: 'due', past: 'was due' },
};

/** "valid until 9 Jan" while the deadline matters, and "sent 2 Jan" once it does not. */
export function describeDocumentDate(
  { document, content, standing }: DocumentView,
  today: PlainDate,
): string {
  const worded = (day: PlainDate): string =>
    formatDay(day, 'short', today).replaceAll(' ', '\u00A0');
  const isSettled = isSent(document) && !isChased(standing);
  if (isSettled) return `sent ${worded(content.issuedOn)}`;
  if (!content.dueOn) return 'no due date';

  const { ahead, past } = DEADLINES[content.kind];
  return `${content.dueOn < today ? past : ahead} ${worded(content.dueOn)}`;
}
