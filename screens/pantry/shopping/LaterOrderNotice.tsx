import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/feedback/Notice';
import { useAppSelector } from '../../../hooks/useStore';
import { titleOf } from '../../../shared/orders/details';
import { dayOf, daysBetween } from '../../../shared/time/days';
import { formatDay } from '../../../shared/time/wording';
import { selectToday } from '../../../store/selectors/phone';
import { selectOrderBeyondList } from '../../../store/selectors/shopping';

interface LaterOrderNoticeProps {
  mostDays: number;
  onLookAhead: (days: number) => void;
}

/** Says why something that the pantry calls short is not on the list. */
export function LaterOrderNotice({
  mostDays,
  onLookAhead,
}: LaterOrderNoticeProps): ReactElement | null {
  const order = useAppSelector(selectOrderBeyondList);
  const today = useAppSelector(selectToday);
  if (!order?.dueAt) return null;

  const day = dayOf(order.dueAt);
  const days = daysBetween(today, day);
  return (
    <Notice
      icon={CalendarClock}
      title="More to buy later"
      message={`${titleOf(order)} is due ${formatDay(day, 'weekday', today)}.`}
      action={
        days <= mostDays
          ? { label: `Look ${days} days ahead`, onPress: () => onLookAhead(days) }
          : undefined
      }
    />
  );
}
