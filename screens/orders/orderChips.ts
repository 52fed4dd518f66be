import type { ChipProps } from '../../components/surfaces/Chip';
import type { Tone } from '../../components/tones';
import { STATUS_NAMES } from '../../shared/orders/status';
import { URGENCY_NAMES, type Urgency } from '../../shared/orders/urgency';
import type { OrderStatus } from '../../shared/records/order';

export const URGENCY_TONES: Record<Urgency, Tone> = {
  overdue: 'danger',
  today: 'warning',
  tomorrow: 'caution',
};

const STATUS_TONES: Record<OrderStatus, Tone> = {
  enquiry: 'brand',
  quoted: 'neutral',
  confirmed: 'info',
  in_progress: 'info',
  ready: 'success',
  delivered: 'success',
  cancelled: 'neutral',
};

export const urgencyChip = (urgency: Urgency): ChipProps => ({
  label: URGENCY_NAMES[urgency],
  tone: URGENCY_TONES[urgency],
});

export const statusChip = (status: OrderStatus): ChipProps => ({
  label: STATUS_NAMES[status],
  tone: STATUS_TONES[status],
});
