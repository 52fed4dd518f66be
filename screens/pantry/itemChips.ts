import type { ChipProps } from '../../components/surfaces/Chip';

export const NEEDS_PRICE: ChipProps = { label: 'Needs price', tone: 'info' };
export const LOW_STOCK: ChipProps = { label: 'Low stock', tone: 'warning' };
