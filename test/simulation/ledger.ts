import isEqual from 'fast-deep-equal';
import type { OrderDocument } from '../../shared/records/document';
import type { AnyRecord } from '../../shared/records/tables';
import { rememberPerObject } from '../../shared/remember';
import { keyOf, type Change } from '../../shared/sync/changes';

interface Version extends Change {
  savedOn: string;
  /** The devices that saw this version and changed it. It must never come back. */
  replacedOn: string[];
}

const CLOCK_READINGS = [
  'updatedAt',
  'createdAt',
  'deletedAt',
  'cancelledAt',
  'issuedAt',
  'tickedAt',
  'adjustedAt',
  'deliveredAt',
];

/** Sync may put right the readings of a fast clock. It may change nothing else. */
const contentOf = rememberPerObject((record: AnyRecord) =>
  Object.fromEntries(
    Object.entries(record)
      .filter(([field]) => field !== 'businessId')
      .map(([field, value]) => [field, CLOCK_READINGS.includes(field) ? value !== null : value]),
  ),
);

export const saysTheSame = (a: AnyRecord, b: AnyRecord) => isEqual(contentOf(a), contentOf(b));

/** What each phone showed when it said "saved". It never looks at a queue, a disk or the server. */
export class Ledger {
  /** Each record's versions, in the order in which they were really made. */
  readonly histories = new Map<string, Version[]>();
  readonly sentDocuments: { savedOn: string; document: OrderDocument }[] = [];
  /** The payments made by "Mark paid", by the debt that the baker was looking at. */
  readonly settlements = new Map<string, Set<string>>();

  noteSaved(savedOn: string, change: Change, replaced?: AnyRecord) {
    const history = this.histories.get(keyOf(change)) ?? [];
    if (replaced) versionsLike(replaced, history).forEach(old => old.replacedOn.push(savedOn));
    this.histories.set(keyOf(change), [...history, { ...change, savedOn, replacedOn: [] }]);
    if ('number' in change.record && change.record.status === 'sent') {
      this.sentDocuments.push({ savedOn, document: change.record });
    }
  }

  noteSettled(debt: string, paymentId: string) {
    this.settlements.set(debt, new Set(this.settlements.get(debt)).add(paymentId));
  }
}

/** A version whose stamp was lowered is known by its content, if no other has the same. */
function versionsLike(shown: AnyRecord, history: Version[]) {
  const alike = history.filter(({ record }) => saysTheSame(record, shown));
  return alike.filter(({ record }) => alike.length === 1 || record.updatedAt === shown.updatedAt);
}
