import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useAppStore } from '../../../hooks/useStore';
import type { TimeSession } from '../../../shared/records/time';
import { workedMs } from '../../../shared/time/sessions';
import { Alarm } from '../../../store/alarm';
import { correctedTime } from '../../../store/selectors/phone';

const SECOND_MS = 1000;

/** Renders its component again each second, so keep that one small. It rests while out of sight. */
export function useSecondsWorked(session: TimeSession | undefined): number {
  const { clock } = useServices();
  const store = useAppStore();
  const isTicking = useIsFocused() && session?.pausedAt === null;

  const worked = useCallback(
    () => (session ? workedMs(session, correctedTime(store.getState(), clock.now())) : 0),
    [clock, session, store],
  );
  const everySecond = useCallback(
    (tick: () => void) => {
      const alarm = new Alarm(() => {
        alarm.set(SECOND_MS - (worked() % SECOND_MS));
        tick();
      });
      if (isTicking) alarm.set(0);
      return () => alarm.retire();
    },
    [isTicking, worked],
  );
  return useSyncExternalStore(everySecond, () => Math.floor(worked() / SECOND_MS));
}
