import type { ReactElement } from 'react';
import { Notice } from '../../components/feedback/Notice';
import { useAppSelector } from '../../hooks/useStore';

/** Says why the baker is back at the start, when she did not simply sign out. */
export function ClosedNotice(): ReactElement | null {
  switch (useAppSelector(state => state.session.closedBecause)) {
    case 'signInExpired':
      return (
        <Notice
          title="Please sign in again"
          message="Your work is safe on this phone, and syncs as soon as you do."
        />
      );
    case 'deleted':
      return (
        <Notice
          tone="success"
          title="Your data has been deleted"
          message="It has gone from the server and from this phone."
        />
      );
    default:
      return null;
  }
}
