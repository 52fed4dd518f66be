import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import type { Action } from '../action';
import { Notice } from './Notice';

interface ArchivedNoticeProps {
  /** Where the record still counts. */
  message: string;
  restore: Action;
}

/** Heads the screen of a deleted record that others still refer to. */
export function ArchivedNotice({ message, restore }: ArchivedNoticeProps): ReactElement {
  return (
    <Notice tone="neutral" icon={Archive} title="Archived" message={message} action={restore} />
  );
}
