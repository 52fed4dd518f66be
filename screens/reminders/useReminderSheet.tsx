import { useCallback, useState, type ReactElement } from 'react';
import { useWhenWritable } from '../../hooks/useAct';
import type { PlannedReminder } from '../../shared/reminders/plan';
import { ReminderSheet } from './ReminderSheet';

interface ReminderEditing {
  edit: (reminder: PlannedReminder) => void;
  sheet: ReactElement | null;
}

/** `subjectId` is the order or customer whose screen this is, if any. */
export function useReminderSheet(subjectId?: string): ReminderEditing {
  const whenWritable = useWhenWritable();
  const [editing, setEditing] = useState<PlannedReminder | null>(null);
  return {
    edit: useCallback(reminder => whenWritable(() => setEditing(reminder)), [whenWritable]),
    sheet: editing && (
      <ReminderSheet
        reminder={editing}
        leadsOn={editing.subjectId !== subjectId}
        onClose={() => setEditing(null)}
      />
    ),
  };
}
