import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/feedback/Notice';
import { useAppSelector } from '../../../hooks/useStore';
import type { Delivery } from '../../../shared/records/order';
import { dayOf } from '../../../shared/time/days';
import { formatDay } from '../../../shared/time/wording';
import { selectToday } from '../../../store/selectors/phone';

export function FrozenNotice({ delivery }: { delivery: Delivery }): ReactElement {
  const day = formatDay(dayOf(delivery.deliveredAt), 'short', useAppSelector(selectToday));
  return (
    <Notice
      icon={Lock}
      title={`Costs frozen on ${day}`}
      message="Recipes, supplies, extra costs and your hourly rate stay as they were on delivery. To change them, undo the delivery under Mark status."
    />
  );
}
