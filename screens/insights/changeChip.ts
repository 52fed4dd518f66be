import type { ChipProps } from '../../components/surfaces/Chip';
import type { Change } from '../../shared/insights/change';

const TONES = { up: 'success', down: 'warning', level: 'neutral' } as const;

export const changeChip = ({ direction, wording }: Change): ChipProps => ({
  label: wording,
  tone: TONES[direction],
});
