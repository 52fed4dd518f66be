import { nextOccurrence } from '../customers/occasions';
import type { Instant, PlainDate } from '../records/fields';
import type { RecordInput } from '../records/tables';
import type { Reminder } from '../records/time';
import { addDays, atTime, dayOf, HOUR_MS, shiftInstant } from '../time/days';
import { formatTime } from '../time/wording';
import { isGreeting, reminderIdOf, subjectOf, type Cue } from './cues';

const MORNING = '09:00';
const DAYS_BEFORE = { prep: 2, bake: 1 };
const HOURS_BEFORE_COLLECTION = 2;

export type ReminderChoices = Pick<Reminder, 'fireAt' | 'enabled' | 'message'>;

/** A reminder as it stands today: its cue, its next time and what the baker chose for it. */
export interface PlannedReminder extends Cue, ReminderChoices {
  timeChosen: boolean;
  day: PlainDate;
}

export function usualTime({ kind, setFor }: Cue, today: PlainDate): Instant {
  if (isGreeting(kind)) return atTime(nextOccurrence(setFor, today), MORNING);
  if (kind === 'collection') return shiftInstant(setFor, -HOURS_BEFORE_COLLECTION * HOUR_MS);
  return atTime(addDays(dayOf(setFor), -DAYS_BEFORE[kind]), MORNING);
}

/** A time chosen for a greeting comes round again each year. */
function chosenTime({ kind, setFor }: Cue, chosen: Instant, today: PlainDate): Instant {
  const day = dayOf(chosen);
  if (!isGreeting(kind) || day >= today) return chosen;
  const isOnTheDay = nextOccurrence(setFor, day) === day;
  return atTime(nextOccurrence(isOnTheDay ? setFor : day, today), formatTime(chosen));
}

/**
 * The one rule for a reminder's next time. A chosen time holds until the date that it was chosen
 * for moves, and off stays off. The time may have passed, and then it never fires.
 */
export function planReminder(
  cue: Cue,
  stored: Reminder | undefined,
  today: PlainDate,
): PlannedReminder {
  const { kind, subjectId, setFor } = cue;
  const timeChosen = stored?.timeChosen === true && stored.setFor === setFor;
  const fireAt = timeChosen ? chosenTime(cue, stored.fireAt, today) : usualTime(cue, today);
  return {
    kind,
    subjectId,
    setFor,
    fireAt,
    timeChosen,
    day: dayOf(fireAt),
    enabled: stored?.enabled ?? true,
    message: stored?.message ?? '',
  };
}

/** Choosing the usual time is the same as having chosen none. */
export function withChoices(
  planned: PlannedReminder,
  { fireAt, enabled = planned.enabled, message = planned.message }: Partial<ReminderChoices>,
  today: PlainDate,
): PlannedReminder {
  const edited = { ...planned, enabled, message };
  if (!fireAt) return edited;
  return {
    ...edited,
    fireAt,
    day: dayOf(fireAt),
    timeChosen: fireAt !== usualTime(planned, today),
  };
}

export function reminderRecord(
  planned: PlannedReminder,
): Omit<RecordInput<'reminders'>, 'updatedAt'> {
  const { kind, setFor, fireAt, timeChosen, enabled, message } = planned;
  const fields = { kind, setFor, fireAt, timeChosen, enabled, message };
  return { id: reminderIdOf(planned), ...subjectOf(planned), ...fields };
}
