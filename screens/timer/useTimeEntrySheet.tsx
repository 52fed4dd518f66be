import { useState, type ReactElement } from 'react';
import { useWhenWritable } from '../../hooks/useAct';
import { TimeEntrySheet, type EntryToEdit } from './TimeEntrySheet';

interface TimeEntryEditing {
  edit: (entry: EntryToEdit) => void;
  sheet: ReactElement | null;
}

export function useTimeEntrySheet(): TimeEntryEditing {
  const whenWritable = useWhenWritable();
  const [entry, setEntry] = useState<EntryToEdit | null>(null);
  return {
    edit: next => whenWritable(() => setEntry(next)),
    sheet: entry && <TimeEntrySheet entry={entry} onClose={() => setEntry(null)} />,
  };
}
