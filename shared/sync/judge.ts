import isEqual from 'fast-deep-equal';
import { isSent } from '../documents/paperwork';
import type { OrderDocument } from '../records/document';
import type { AnyRecord } from '../records/tables';

/** `locked` is refused with LOCKED_REASON. Unless it `wins`, the stored version is sent back. */
type Verdict = 'wins' | 'loses' | 'locked';

export const LOCKED_REASON = 'A sent document can’t be changed, deleted or made a draft again';

const FROZEN_WHEN_SENT = [
  'orderId',
  'kind',
  'number',
  'template',
  'total',
  'dueDate',
  'content',
  'deletedAt',
] as const;

const isSentDocument = (record: AnyRecord): record is OrderDocument =>
  'number' in record && isSent(record);

/**
 * The last write wins, with one exception: a customer holds a sent document, so sending beats any
 * edit of the draft, however late, and nothing changes it afterwards.
 */
export function judge(pushed: AnyRecord, stored: AnyRecord | undefined): Verdict {
  if (!stored) return 'wins';
  const isLater = pushed.updatedAt > stored.updatedAt;
  if (!isSentDocument(stored)) return isLater || isSentDocument(pushed) ? 'wins' : 'loses';
  if (!isLater) return 'loses';
  const isIntact =
    isSentDocument(pushed) && FROZEN_WHEN_SENT.every(key => isEqual(pushed[key], stored[key]));
  return isIntact ? 'wins' : 'locked';
}
