import { z } from 'zod';
import * as field from '../records/fields';
import type { Instant } from '../records/fields';
import type { PlannedReminder, ReminderChoices } from '../reminders/plan';
import { atTime, dayOf } from '../time/days';
import { formatTime } from '../time/wording';
import { typedText } from './typed';

interface ReminderValues {
  day: string;
  time: string;
  message: string;
}

export const reminderValues = ({
  fireAt,
  message,
}: Pick<PlannedReminder, 'fireAt' | 'message'>): ReminderValues => ({
  day: dayOf(fireAt),
  time: formatTime(fireAt),
  message,
});

/** Gives no `fireAt` when the time was left alone, even if that time has passed. */
export function reminderForm(
  reminder: PlannedReminder,
  now: Instant,
): z.ZodType<Partial<ReminderChoices>, ReminderValues> {
  const opened = reminderValues(reminder);
  return z
    .object({ day: field.plainDate, time: z.iso.time(), message: typedText(field.lineOfText) })
    .transform(({ day, time, message }) => ({
      message,
      fireAt: day === opened.day && time === opened.time ? undefined : atTime(day, time),
    }))
    .refine(({ fireAt }) => !fireAt || fireAt > now, {
      path: ['time'],
      message: 'That time has passed',
    });
}
