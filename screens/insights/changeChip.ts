import type { ChipProps } from '../../components/surfaces/Chip';
import type { Comparison } from '../../shared/insights/change';

const TONES = { up: 'success', down: 'warning', level: 'neutral' } as const;

export const changeChip = ({ direction, wording }: Comparison): ChipProps => ({
  label: wording,
  tone: TONES[direction],
});
