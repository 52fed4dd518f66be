import { customerCues, orderCues } from '../../shared/reminders/cues';
import { planReminder, reminderRecord } from '../../shared/reminders/plan';
import type { Ledger } from './Ledger';

export function addReminders(ledger: Ledger): void {
  const cues = [
    ...ledger.all('orders').flatMap(orderCues),
    ...ledger.all('customers').flatMap(customerCues),
  ];
  for (const cue of cues) {
    ledger.add('reminders', reminderRecord(planReminder(cue, undefined, ledger.day(0))));
  }
}
