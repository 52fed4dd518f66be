import pluralize from 'pluralize';
import {
  milestoneOf,
  nextOccurrence,
  OCCASION_NAMES,
  type OccasionKind,
} from '../customers/occasions';
import { FULFILMENT_NAMES, titleOf } from '../orders/details';
import type { Customer } from '../records/customer';
import type { PlainDate } from '../records/fields';
import type { Order } from '../records/order';
import { dotted } from '../text';
import { dayOf } from '../time/days';
import { formatClock, formatDay, formatDayInSentence, formatMoment } from '../time/wording';
import type { OrderReminderKind } from './cues';
import type { PlannedReminder } from './plan';

/** A lock screen shows little more than this of one detail. */
const MOST_LETTERS = 80;

interface NoticeWords {
  title: string;
  body: string;
}

export interface ReminderWords {
  /** "Bake", "Delivery" or "Birthday". */
  task: string;
  /** The cake or the customer. */
  subject: string;
  detail: string;
  /** Worded for the day on which it appears. */
  notice: NoticeWords;
}

function briefly(text: string): string {
  const letters = [...text.replace(/\s+/g, ' ').trim()];
  return letters.slice(0, MOST_LETTERS).join('') + (letters.length > MOST_LETTERS ? '…' : '');
}

const servingsOf = ({ servings }: Order): string =>
  servings ? pluralize('serving', servings, true) : '';

export function wordOrderReminder(
  kind: OrderReminderKind,
  { setFor: dueAt, day, message }: PlannedReminder,
  order: Order,
  customer: Customer | undefined,
  locale: string,
): ReminderWords {
  const handover = FULFILMENT_NAMES[order.fulfilment];
  const task = { prep: 'Prep', bake: 'Bake', collection: handover }[kind];
  const subject = titleOf(order);
  const due = `${handover} ${formatDayInSentence(dayOf(dueAt), day, 'on ')} at ${formatClock(dueAt, locale)}`;
  const allergies = order.allergies && `Allergies: ${briefly(order.allergies)}`;
  const address = order.fulfilment === 'delivery' && briefly(order.deliveryAddress);
  const [title, body] =
    kind === 'collection'
      ? [due, dotted(message, subject, customer?.name, address)]
      : [`${task}: ${subject}`, dotted(message, due, customer?.name, servingsOf(order), allergies)];
  const detail = dotted(customer?.name, `due ${formatMoment(dueAt, { locale, today: day })}`);
  return { task, subject, detail, notice: { title, body } };
}

export function wordGreeting(
  kind: OccasionKind,
  { setFor: date, day, message }: PlannedReminder,
  { name }: Customer,
): ReminderWords {
  const next = nextOccurrence(date, day);
  const advice = next === day ? 'Tap to send a greeting.' : 'A good time to offer a cake.';
  return {
    task: OCCASION_NAMES[kind],
    subject: name,
    detail: dotted(formatDay(next, 'weekday', next), milestoneOf({ kind, date, next })),
    notice: {
      title: `${name}’s ${kind} is ${formatDayInSentence(next, day, 'on ')}`,
      body: message || advice,
    },
  };
}

export const wordBooking = (
  order: Order,
  customer: Customer | undefined,
  today: PlainDate,
): NoticeWords => ({
  title: customer ? `New enquiry from ${briefly(customer.name)}` : 'New enquiry',
  body: dotted(
    titleOf(order),
    order.dueAt && formatDay(dayOf(order.dueAt), 'weekday', today),
    servingsOf(order),
  ),
});
