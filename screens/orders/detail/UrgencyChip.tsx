import type { ReactElement } from 'react';
import { Chip } from '../../../components/surfaces/Chip';
import { useAppSelector } from '../../../hooks/useStore';
import type { Order } from '../../../shared/records/order';
import { selectUrgency } from '../../../store/selectors/orderLists';
import { urgencyChip } from '../orderChips';

/** Draws nothing unless the order is overdue, or due today or tomorrow. */
export function UrgencyChip({ order }: { order: Order }): ReactElement | null {
  const urgency = useAppSelector(state => selectUrgency(state, order));
  return urgency && <Chip {...urgencyChip(urgency)} />;
}
