import { RemindersScreen } from '../../screens/reminders/RemindersScreen';
import { TimerScreen } from '../../screens/timer/TimerScreen';
import type { Area } from '../area';

export const timeArea: Area = { Timer: TimerScreen, Reminders: RemindersScreen };
