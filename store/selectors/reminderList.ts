import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { PlainDate } from '../../shared/records/fields';
import { remember } from '../../shared/remember';
import { isGreeting } from '../../shared/reminders/cues';
import type { PlannedReminder } from '../../shared/reminders/plan';
import { daysBetween } from '../../shared/time/days';
import { DAYS_KNOWN_BY_NAME, formatDay, formatNearDay } from '../../shared/time/wording';
import type { RootState } from '../state';
import { selectToday } from './phone';
import { selectReminderDays } from './reminders';

export type ReminderFilter = 'all' | 'cakes' | 'greetings';

interface ReminderGroup {
  title: string;
  aside: string | undefined;
  items: readonly PlannedReminder[];
}

/** A year of birthdays has 365 captions, which is too many to word again on every save. */
const selectCaptions = createSelector(
  [selectToday],
  today =>
    remember((day: PlainDate) => ({
      title: formatNearDay(day, today),
      aside:
        daysBetween(today, day) < DAYS_KNOWN_BY_NAME ? formatDay(day, 'short', day) : undefined,
    })),
  { memoize: lruMemoize },
);

export const selectReminderGroups = createSelector(
  [selectReminderDays, selectCaptions, (_: RootState, filter: ReminderFilter) => filter],
  (days, captionOf, filter): ReminderGroup[] => {
    const isShown = ({ kind }: PlannedReminder): boolean =>
      isGreeting(kind) === (filter === 'greetings');
    return days.map(({ day, reminders }) => ({
      ...captionOf(day),
      items: filter === 'all' ? reminders : reminders.filter(isShown),
    }));
  },
);
