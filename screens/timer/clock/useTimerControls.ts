import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { Action } from '../../../components/action';
import { useChoose } from '../../../contexts/ConfirmContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useAct } from '../../../hooks/useAct';
import { useAppStore } from '../../../hooks/useStore';
import { useWhenWritable } from '../../../hooks/useWhenWritable';
import type { TimeSession } from '../../../shared/records/time';
import {
  endedAt,
  isUnderAMinute,
  needsConfirming,
  SESSION_NAMES,
} from '../../../shared/time/sessions';
import { formatMinutes, formatMoment } from '../../../shared/time/wording';
import { deleteTimeEntry, pauseTimer, resumeTimer, stopTimer } from '../../../store/actions/timer';
import { correctedTime, selectLocale, selectToday } from '../../../store/selectors/phone';

interface TimerControls {
  /** Pause, or resume. */
  toggle: Required<Action>;
  stop: Required<Action>;
}

const describeSaved = ({ minutes, type }: TimeSession): string =>
  `${formatMinutes(minutes)} of ${SESSION_NAMES[type].activity.toLowerCase()} saved`;

/** `correct` opens a session that has just been stopped, for the baker to put its length right. */
export function useTimerControls(
  session: TimeSession,
  correct: (stopped: TimeSession) => void,
): TimerControls {
  const { clock } = useServices();
  const store = useAppStore();
  const act = useAct();
  const choose = useChoose();
  const whenWritable = useWhenWritable();
  const { id } = session;

  function save(confirmed = false): void {
    act(stopTimer(id, confirmed), { done: describeSaved, undo: true });
  }

  async function stopShort(): Promise<void> {
    const answer = await choose({
      title: 'That was under a minute',
      message: 'Any time that you save is used for labour in place of the order’s estimate.',
      choices: [
        { value: 'discard', label: 'Discard it' },
        { value: 'save', label: 'Save as 1 min' },
      ],
      cancelLabel: 'Keep timing',
    });
    if (answer === 'save') save();
    if (answer === 'discard') act(deleteTimeEntry(id), { done: 'Timer discarded', undo: true });
  }

  async function stopLong(minutes: number): Promise<void> {
    const started = formatMoment(session.startedAt, {
      locale: selectLocale(store.getState()),
      today: selectToday(store.getState()),
    });
    const answer = await choose({
      title: `Did you work ${formatMinutes(minutes)}?`,
      message: `This timer started on ${started}, over 16 hours ago. It may have been left running.`,
      choices: [
        { value: 'correct', label: 'Correct the time' },
        { value: 'save', label: 'Yes, save it all' },
      ],
      cancelLabel: 'Keep timing',
    });
    if (answer === 'save') save(true);
    const stopped = answer === 'correct' && act(stopTimer(id));
    if (stopped) correct(stopped.value);
  }

  function stop(): void {
    const now = correctedTime(store.getState(), clock.now());
    const ended = endedAt(session, now);
    if (isUnderAMinute(session, now)) void stopShort();
    else if (needsConfirming(ended)) void stopLong(ended.minutes);
    else save();
  }

  return {
    toggle: session.pausedAt
      ? { icon: Play, label: 'Resume', onPress: () => act(resumeTimer(id)) }
      : { icon: Pause, label: 'Pause', onPress: () => act(pauseTimer(id)) },
    stop: { icon: Square, label: 'Stop', onPress: () => whenWritable(stop) },
  };
}
