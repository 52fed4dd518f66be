import { OCCASION_KINDS, type OccasionKind } from '../customers/occasions';
import { derivedId } from '../derivedId';
import { isActive } from '../orders/status';
import type { Customer } from '../records/customer';
import type { Order } from '../records/order';
import type { ReminderKind } from '../records/time';

export const ORDER_REMINDER_KINDS = ['prep', 'bake', 'collection'] as const;

export type OrderReminderKind = (typeof ORDER_REMINDER_KINDS)[number];

/** Something to be reminded of. It comes from an order or a customer, with or without a record. */
export interface Cue {
  kind: ReminderKind;
  /** The customer's id for a greeting, and otherwise the order's. */
  subjectId: string;
  /** The order's `dueAt`, or the customer's yearly date. */
  setFor: string;
}

export type CueKey = Pick<Cue, 'kind' | 'subjectId'>;

export const isGreeting = (kind: ReminderKind): kind is OccasionKind =>
  kind === 'birthday' || kind === 'anniversary';

/** Tells rows and notifications apart, without the hashing that a record's id takes. */
export const keyOfCue = ({ subjectId, kind }: CueKey): string => `${subjectId}/${kind}`;

export const reminderIdOf = ({ subjectId, kind }: CueKey): string => derivedId(subjectId, kind);

export const subjectOf = ({
  subjectId,
  kind,
}: CueKey): { customerId: string } | { orderId: string } =>
  isGreeting(kind) ? { customerId: subjectId } : { orderId: subjectId };

/** Only an active order has reminders. Its `status` must come from `statusOf`. */
export function orderCues({ id, status, dueAt, deletedAt }: Order): Cue[] {
  if (deletedAt || !dueAt || !isActive(status)) return [];
  return ORDER_REMINDER_KINDS.map(kind => ({ kind, subjectId: id, setFor: dueAt }));
}

export const customerCues = (customer: Customer): Cue[] =>
  OCCASION_KINDS.flatMap(kind => {
    const setFor = customer[kind];
    return setFor && !customer.deletedAt ? { kind, subjectId: customer.id, setFor } : [];
  });
