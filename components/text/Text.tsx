import clsx from 'clsx';
import { memo, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANTS = {
  clock: 'font-serif text-clock',
  display: 'font-serif text-display',
  title: 'font-serif text-title',
  headline: 'font-serif text-headline',
  figure: 'font-serif text-figure',
  subhead: 'font-serif text-subhead',
  section: 'font-serif text-section',
  monogram: 'font-serif text-body',
  lead: 'font-regular text-lead',
  body: 'font-regular text-body',
  strong: 'font-strong text-body',
  button: 'font-heavy text-body',
  note: 'font-regular text-label',
  link: 'font-strong text-label',
  secondary: 'font-regular text-secondary',
  label: 'font-strong text-secondary',
  chip: 'font-heavy text-chip',
  small: 'font-strong text-chip',
  caption: 'font-strong text-caption',
  overline: 'font-heavy text-caption uppercase tracking-overline',
};

const COLOURS = {
  ink: 'text-ink',
  muted: 'text-muted',
  brand: 'text-brand',
  danger: 'text-danger',
  warning: 'text-warning',
  caution: 'text-caution',
  success: 'text-success',
  info: 'text-info',
  page: 'text-page',
  night: 'text-night',
  onBrand: 'text-on-brand',
  onNight: 'text-on-night',
  onNightSoft: 'text-on-night-soft',
};

type TextVariant = keyof typeof VARIANTS;
export type TextColour = keyof typeof COLOURS;

const MUTED_BY_DEFAULT = new Set<TextVariant>(['lead', 'note', 'secondary', 'caption', 'overline']);

export const MAX_TEXT_GROWTH = 2;
/** For text inside a shape that cannot grow with it. */
export const SNUG_TEXT_GROWTH = 1.2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  colour?: TextColour;
}

export const Text = memo(function Text({
  variant = 'body',
  colour = MUTED_BY_DEFAULT.has(variant) ? 'muted' : 'ink',
  className,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_GROWTH}
      className={clsx(VARIANTS[variant], COLOURS[colour], className)}
      {...props}
    />
  );
});
