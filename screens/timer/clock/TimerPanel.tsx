import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/text/Text';
import { useNewOrder } from '../../../hooks/useNewOrder';
import { useAppSelector } from '../../../hooks/useStore';
import type { TimeSession } from '../../../shared/records/time';
import { dayOf } from '../../../shared/time/days';
import { formatClock, formatMoment } from '../../../shared/time/wording';
import type { Task } from '../../../shared/time/work';
import { selectLocale, selectToday } from '../../../store/selectors/phone';
import { selectLikelyTask, selectRunningSession } from '../../../store/selectors/timer';
import { useStartTimer } from '../useStartTimer';
import { Dial } from './Dial';
import { NightButton } from './NightButton';
import { TimedOrder } from './TimedOrder';
import { TypePicker } from './TypePicker';
import { useTimerControls } from './useTimerControls';

interface TimerPanelProps {
  onCorrect: (session: TimeSession) => void;
}

function RunningButtons({
  session,
  onCorrect,
}: TimerPanelProps & { session: TimeSession }): ReactElement {
  const { toggle, stop } = useTimerControls(session, onCorrect);
  const isPaused = session.pausedAt !== null;
  return (
    <>
      <NightButton {...toggle} isMain={isPaused} />
      <NightButton {...stop} isMain={!isPaused} />
    </>
  );
}

function NothingToTime(): ReactElement {
  const newOrder = useNewOrder();
  return (
    <>
      <Text variant="lead" colour="onNightSoft" className="text-center">
        Add an order, then time it to see what your work is worth.
      </Text>
      <View className="flex-row">
        <NightButton isMain icon={Plus} label="New order" onPress={newOrder} />
      </View>
    </>
  );
}

/** The clock with its order, type and buttons. While it runs, another choice starts a new timer. */
export function TimerPanel({ onCorrect }: TimerPanelProps): ReactElement {
  const start = useStartTimer();
  const today = useAppSelector(selectToday);
  const locale = useAppSelector(selectLocale);
  const session = useAppSelector(selectRunningSession);
  const likely = useAppSelector(selectLikelyTask);
  const [chosen, setChosen] = useState<Task>();
  const task = session ?? chosen ?? likely;

  async function begin({ orderId, type }: Task): Promise<void> {
    if (await start(orderId, type)) setChosen({ orderId, type });
  }
  const choose = (next: Task): void => (session ? void begin(next) : setChosen(next));
  const since = ({ startedAt }: TimeSession): string =>
    `since ${dayOf(startedAt) === today ? formatClock(startedAt, locale) : formatMoment(startedAt, { locale, today })}`;

  return (
    <View className="gap-4">
      <Dial session={session} note={session ? since(session) : 'when you are'} />
      {task ? (
        <>
          <TimedOrder
            orderId={task.orderId}
            onChange={orderId => choose({ orderId, type: task.type })}
          />
          <TypePicker
            value={task.type}
            onChange={type => choose({ orderId: task.orderId, type })}
          />
          <View className="flex-row gap-2.5">
            {session ? (
              <RunningButtons session={session} onCorrect={onCorrect} />
            ) : (
              <NightButton isMain icon={Play} label="Start" onPress={() => begin(task)} />
            )}
          </View>
        </>
      ) : (
        <NothingToTime />
      )}
    </View>
  );
}
