import { addYears } from 'date-fns/addYears';
import { differenceInYears } from 'date-fns/differenceInYears';
import { derivedId } from '../../shared/derivedId';
import { isActive } from '../../shared/orders/status';
import { addDays, atTime, dayOf, HOUR_MS, localDate, shiftInstant } from '../../shared/time/days';
import type { Ledger } from './Ledger';

export function addReminders(ledger: Ledger): void {
  for (const { id: orderId, status, dueAt } of ledger.all('orders')) {
    if (!dueAt || !isActive(status)) continue;
    const times = [
      ['prep', atTime(addDays(dayOf(dueAt), -2), '09:00')],
      ['bake', atTime(addDays(dayOf(dueAt), -1), '09:00')],
      ['collection', shiftInstant(dueAt, -2 * HOUR_MS)],
    ] as const;
    for (const [kind, fireAt] of times) {
      ledger.add('reminders', {
        id: derivedId(orderId, kind),
        orderId,
        kind,
        fireAt,
        setFor: dueAt,
      });
    }
  }

  for (const customer of ledger.all('customers')) {
    for (const kind of ['birthday', 'anniversary'] as const) {
      const setFor = customer[kind];
      if (!setFor) continue;
      const first = localDate(setFor, '09:00');
      const fireAt = addYears(first, differenceInYears(ledger.now, first) + 1).toISOString();
      ledger.add('reminders', {
        id: derivedId(customer.id, kind),
        customerId: customer.id,
        kind,
        fireAt,
        setFor,
      });
    }
  }
}
