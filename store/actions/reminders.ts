import type { CueKey } from '../../shared/reminders/cues';
import { reminderRecord, withChoices, type ReminderChoices } from '../../shared/reminders/plan';
import { selectToday } from '../selectors/phone';
import { selectReminder } from '../selectors/reminders';
import { defineAction } from '../writing/defineAction';
import { RuleError } from '../writing/draft';

/** Makes the reminder's record if it has none yet. */
export const editReminder = defineAction(
  (draft, key: CueKey, choices: Partial<ReminderChoices>): void => {
    const reminder = selectReminder(draft.state, key);
    if (!reminder) throw new RuleError('This reminder has been removed.');
    draft.create(
      'reminders',
      reminderRecord(withChoices(reminder, choices, selectToday(draft.state))),
    );
  },
);
