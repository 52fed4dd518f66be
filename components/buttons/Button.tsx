import clsx from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '../../theme/usePalette';
import type { Action } from '../action';
import { Icon } from '../graphics/Icon';
import { useIsNarrow } from '../layout/useIsNarrow';
import { Text } from '../text/Text';
import { Tappable } from './Tappable';

const VARIANTS = {
  primary: { shape: 'bg-brand', colour: 'onBrand' },
  outline: { shape: 'border border-field-border bg-card', colour: 'ink' },
  soft: { shape: 'bg-brand-tint', colour: 'brand' },
  danger: { shape: 'bg-danger', colour: 'onBrand' },
  dangerOutline: { shape: 'border border-field-border bg-card', colour: 'danger' },
} as const;

const SIZES = {
  regular: { shape: 'min-h-button', text: 'button' },
  small: { shape: 'min-h-target', text: 'link' },
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, where the label alone does not say enough. */
  spokenLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  busy = false,
  disabled = false,
  spokenLabel = label,
  className,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const tight = useIsNarrow() && size === 'regular';
  const { shape, colour } = VARIANTS[variant];
  return (
    <Tappable
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      className={clsx(
        'max-w-full flex-row items-center justify-center gap-2 rounded-full py-2',
        tight ? 'px-2.5' : 'px-4',
        shape,
        SIZES[size].shape,
        disabled && 'opacity-40',
        className,
      )}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[colour]} />}
      {icon && !busy && <Icon icon={icon} size={18} colour={colour} />}
      <Text variant={SIZES[size].text} colour={colour} className="shrink text-center">
        {label}
      </Text>
    </Tappable>
  );
}
