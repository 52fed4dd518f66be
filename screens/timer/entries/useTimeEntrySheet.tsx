import type { ReactElement } from 'react';
import { useEditSheet } from '../../../hooks/useEditSheet';
import { TimeEntrySheet, type EntryToEdit } from './TimeEntrySheet';

interface TimeEntryEditing {
  edit: (entry: EntryToEdit) => void;
  sheet: ReactElement | null;
}

export function useTimeEntrySheet(): TimeEntryEditing {
  const [entry, edit, close] = useEditSheet<EntryToEdit>();
  return { edit, sheet: entry && <TimeEntrySheet entry={entry} onClose={close} /> };
}
