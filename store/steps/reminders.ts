import { OCCASION_KINDS } from '../../shared/customers/occasions';
import type { Customer } from '../../shared/records/customer';
import type { Order } from '../../shared/records/order';
import type { ReminderKind } from '../../shared/records/time';
import {
  customerCues,
  ORDER_REMINDER_KINDS,
  orderCues,
  reminderIdOf,
  type Cue,
} from '../../shared/reminders/cues';
import { planReminder, reminderRecord } from '../../shared/reminders/plan';
import { selectToday } from '../selectors/phone';
import type { Draft } from '../writing/draft';

function writeReminders(
  draft: Draft,
  subjectId: string,
  kinds: readonly ReminderKind[],
  cues: readonly Cue[],
): void {
  for (const kind of kinds) {
    const id = reminderIdOf({ subjectId, kind });
    const stored = draft.find('reminders', id);
    const cue = cues.find(each => each.kind === kind);
    if (!cue) draft.remove('reminders', id);
    else if (stored?.setFor !== cue.setFor || stored.deletedAt) {
      draft.create(
        'reminders',
        reminderRecord(planReminder(cue, stored, selectToday(draft.state))),
      );
    }
  }
}

/** Makes, moves or removes the reminders of an order as just saved, with its true status. */
export const writeOrderReminders = (draft: Draft, order: Order): void =>
  writeReminders(draft, order.id, ORDER_REMINDER_KINDS, orderCues(order));

/** Makes, moves or removes the greetings of a customer as just saved. */
export const writeCustomerReminders = (draft: Draft, customer: Customer): void =>
  writeReminders(draft, customer.id, OCCASION_KINDS, customerCues(customer));
