import { useCallback, useState } from 'react';
import { useWhenWritable } from './useWhenWritable';

/** What a sheet is changing, or null. After the trial, the upgrade prompt opens in its place. */
export function useEditSheet<Subject>(): [
  subject: Subject | null,
  open: (subject: Subject) => void,
  close: () => void,
] {
  const whenWritable = useWhenWritable();
  const [subject, setSubject] = useState<Subject | null>(null);
  const open = useCallback(
    (opened: Subject) => whenWritable(() => setSubject(opened)),
    [whenWritable],
  );
  return [subject, open, () => setSubject(null)];
}
