import { useConfirm } from '../../contexts/ConfirmContext';
import { useAct } from '../../hooks/useAct';
import { useAppSelector } from '../../hooks/useStore';
import type { SessionType } from '../../shared/records/time';
import { SESSION_NAMES } from '../../shared/time/sessions';
import { startTimer } from '../../store/actions/timer';
import { selectIsReadOnly } from '../../store/selectors/account';
import { selectRunningSession } from '../../store/selectors/timer';
import { useOrderTitle } from './useOrderTitle';

/** Offers to stop the one that is running. Resolves to whether the new one is now running. */
export function useStartTimer(): (orderId: string, type: SessionType) => Promise<boolean> {
  const act = useAct();
  const confirm = useConfirm();
  const running = useAppSelector(selectRunningSession);
  const isReadOnly = useAppSelector(selectIsReadOnly);
  const runningTitle = useOrderTitle(running?.orderId ?? '');

  return async (orderId, type) => {
    if (running && !isReadOnly && (running.orderId !== orderId || running.type !== type)) {
      const agreed = await confirm({
        title: 'Stop the other timer?',
        message: `${SESSION_NAMES[running.type].activity} is being timed for ${runningTitle}. One timer runs at a time.`,
        confirmLabel: `Stop it and start ${SESSION_NAMES[type].activity.toLowerCase()}`,
        cancelLabel: 'Keep it running',
      });
      if (!agreed) return false;
    }
    return act(startTimer(orderId, type)) !== null;
  };
}
