import type { ReactElement } from 'react';
import { useEditSheet } from '../../hooks/useEditSheet';
import type { PlannedReminder } from '../../shared/reminders/plan';
import { ReminderSheet } from './ReminderSheet';

interface ReminderEditing {
  edit: (reminder: PlannedReminder) => void;
  sheet: ReactElement | null;
}

/** `subjectId` is the order or customer whose screen this is, if any. */
export function useReminderSheet(subjectId?: string): ReminderEditing {
  const [editing, edit, close] = useEditSheet<PlannedReminder>();
  return {
    edit,
    sheet: editing && (
      <ReminderSheet
        reminder={editing}
        linksToSubject={editing.subjectId !== subjectId}
        onClose={close}
      />
    ),
  };
}
