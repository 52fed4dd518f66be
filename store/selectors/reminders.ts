import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { occasionOn, type OccasionKind } from '../../shared/customers/occasions';
import type { Customer } from '../../shared/records/customer';
import type { PlainDate } from '../../shared/records/fields';
import type { Order } from '../../shared/records/order';
import type { Reminder } from '../../shared/records/time';
import { customerCues, isGreeting, orderCues, type CueKey } from '../../shared/reminders/cues';
import { planReminder, type PlannedReminder } from '../../shared/reminders/plan';
import {
  wordGreeting,
  wordOrderReminder,
  type ReminderWords,
} from '../../shared/reminders/wording';
import { compareText } from '../../shared/text';
import type { RootState } from '../state';
import { groupedBy, type Groups } from '../tables/groups';
import { selectLive } from '../tables/views';
import { selectCustomer } from './customers';
import { selectActiveOrders, selectOrder } from './orders';
import { selectLocale, selectTimeZone, selectToday } from './phone';

type Plans = readonly PlannedReminder[];
type Planner = (subject: Order | Customer, stored: Groups<Reminder>) => Plans;

interface ReminderDay {
  day: PlainDate;
  reminders: Plans;
}

const NO_PLANS: Plans = [];

/** A removed record still holds what the baker chose, should its order come back. */
const selectReminderRecords = groupedBy(
  'reminders',
  ({ kind, orderId, customerId }) => (isGreeting(kind) ? customerId : orderId),
  { withDeleted: true },
);

/** Plans an order or customer once a day in each zone, and again when it or its records change. */
const selectPlanner = createSelector(
  [selectToday, selectTimeZone],
  (today): Planner => {
    const known = new WeakMap<Order | Customer, { records: readonly Reminder[]; plans: Plans }>();
    return (subject, stored) => {
      const records = stored.of(subject.id);
      const before = known.get(subject);
      if (before?.records === records) return before.plans;

      const cues = 'status' in subject ? orderCues(subject) : customerCues(subject);
      const plans = cues.map(cue =>
        planReminder(
          cue,
          records.find(({ kind }) => kind === cue.kind),
          today,
        ),
      );
      known.set(subject, { records, plans });
      return plans;
    };
  },
  { memoize: lruMemoize },
);

const selectPlansOf = (state: RootState, subject: Order | Customer | undefined): Plans =>
  subject ? selectPlanner(state)(subject, selectReminderRecords(state)) : NO_PLANS;

const byTime = (a: PlannedReminder, b: PlannedReminder): number =>
  compareText(a.fireAt, b.fireAt) || compareText(a.subjectId, b.subjectId);

/** Reminders by day, from today on. Those of finished orders are never read, however many. */
export const selectReminderDays = createSelector(
  [
    selectActiveOrders,
    (state: RootState) => selectLive(state, 'customers'),
    selectReminderRecords,
    selectPlanner,
    selectToday,
  ],
  (orders, customers, stored, plan, today): readonly ReminderDay[] => {
    const days = new Map<PlainDate, PlannedReminder[]>();
    const place = (reminder: PlannedReminder): void => {
      const sameDay = days.get(reminder.day);
      if (sameDay) sameDay.push(reminder);
      else if (reminder.day >= today) days.set(reminder.day, [reminder]);
    };
    [...orders, ...customers].forEach(subject => plan(subject, stored).forEach(place));
    return [...days.keys()]
      .sort()
      .map(day => ({ day, reminders: days.get(day)?.sort(byTime) ?? NO_PLANS }));
  },
);

export const selectOrderReminders = (state: RootState, orderId: string): Plans =>
  selectPlansOf(state, selectOrder(state, orderId));

/** A customer's greetings and the reminders of their active orders, from today on. */
export function selectCustomerReminders(state: RootState, customerId: string): Plans {
  const orders = selectActiveOrders(state).filter(order => order.customerId === customerId);
  return [selectCustomer(state, customerId), ...orders]
    .flatMap(subject => selectPlansOf(state, subject))
    .filter(({ day }) => day >= selectToday(state))
    .sort(byTime);
}

export function selectReminder(
  state: RootState,
  { kind, subjectId }: CueKey,
): PlannedReminder | undefined {
  const select = isGreeting(kind) ? selectCustomer : selectOrder;
  return selectPlansOf(state, select(state, subjectId)).find(plan => plan.kind === kind);
}

export function selectGreetingDue(state: RootState, customerId: string): OccasionKind | undefined {
  const customer = selectCustomer(state, customerId);
  return customer && occasionOn(customer, selectToday(state));
}

const greetingWords = weakMapMemoize(wordGreeting);
const orderWords = weakMapMemoize(wordOrderReminder);

export function selectReminderWords(
  state: RootState,
  reminder: PlannedReminder,
): ReminderWords | undefined {
  const { kind, subjectId } = reminder;
  if (isGreeting(kind)) {
    const customer = selectCustomer(state, subjectId);
    return customer && greetingWords(kind, reminder, customer);
  }
  const order = selectOrder(state, subjectId);
  return (
    order &&
    orderWords(kind, reminder, order, selectCustomer(state, order.customerId), selectLocale(state))
  );
}
