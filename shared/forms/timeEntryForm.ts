import { z } from 'zod';
import { LIMITS } from '../limits';
import * as field from '../records/fields';
import type { PlainDate } from '../records/fields';
import { SESSION_TYPES, type SessionType, type TimeSession } from '../records/time';
import { dayOf } from '../time/days';
import type { TimeEntry } from '../time/entries';
import { readDuration } from '../time/readDuration';
import { formatMinutes } from '../time/wording';
import type { Typed } from './typed';

interface TimeEntryValues {
  orderId: string;
  type: SessionType;
  day: string;
  minutes: string;
}

const typedDuration = (locale: string): Typed<number> =>
  z
    .string()
    .transform((text, context) => {
      const reading = readDuration(text, locale);
      if ('minutes' in reading) return reading.minutes;
      context.addIssue(reading.problem);
      return z.NEVER;
    })
    .pipe(z.number().min(1, 'Enter at least 1 min').max(LIMITS.count, 'That is too long'));

export const timeEntryForm = (
  locale: string,
  today: PlainDate,
): z.ZodType<TimeEntry, TimeEntryValues> =>
  z.object({
    orderId: field.id,
    type: z.enum(SESSION_TYPES),
    day: field.plainDate.refine(day => day <= today, 'Choose today or earlier'),
    minutes: typedDuration(locale),
  });

export const timeEntryValues = (session: TimeSession): TimeEntryValues => ({
  orderId: session.orderId,
  type: session.type,
  day: dayOf(session.startedAt),
  minutes: formatMinutes(session.minutes),
});
