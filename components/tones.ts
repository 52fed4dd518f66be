import type { TextColour } from './text/Text';

/** Each tone's fill, and the colour that is readable on it. */
export const TONES = {
  neutral: { fill: 'bg-well', colour: 'muted' },
  brand: { fill: 'bg-brand-tint', colour: 'brand' },
  danger: { fill: 'bg-danger-tint', colour: 'danger' },
  warning: { fill: 'bg-warning-tint', colour: 'warning' },
  caution: { fill: 'bg-caution-tint', colour: 'caution' },
  success: { fill: 'bg-success-tint', colour: 'success' },
  info: { fill: 'bg-info-tint', colour: 'info' },
} as const satisfies Record<string, { fill: string; colour: TextColour }>;

export type Tone = keyof typeof TONES;
