import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import { selectRunningSession } from '../../store/selectors/timer';
import { TimerCard } from './clock/TimerCard';
import { useTimeEntrySheet } from './entries/useTimeEntrySheet';

/** Draws nothing unless a timer is running: on that order, if one is given. */
export function RunningTimerCard({ orderId }: { orderId?: string }): ReactElement {
  const session = useAppSelector(selectRunningSession);
  const { edit, sheet } = useTimeEntrySheet();
  const isShown = session && (!orderId || session.orderId === orderId);
  return (
    <>
      {isShown && <TimerCard session={session} onCorrect={edit} />}
      {sheet}
    </>
  );
}
