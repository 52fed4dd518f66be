import pluralize from 'pluralize';
import { useAppStore } from '../../hooks/useStore';
import type { PlainDate } from '../../shared/records/fields';
import { selectOrdersDueOn } from '../../store/selectors/orderLists';
import { selectToday } from '../../store/selectors/phone';

/** How busy a day already is, for the baker to see while she picks an order's date. */
export function useDayNote(orderId?: string): (day: PlainDate) => string {
  const store = useAppStore();
  return day => {
    const state = store.getState();
    if (day < selectToday(state)) return 'That day has passed';
    const others = selectOrdersDueOn(state, day).filter(({ id }) => id !== orderId).length;
    return others === 0
      ? 'Nothing else due that day'
      : `${pluralize('order', others, true)} already due that day`;
  };
}
