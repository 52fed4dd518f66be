import clsx from 'clsx';
import type { ReactElement } from 'react';
import type { Action } from '../action';
import { Icon } from '../graphics/Icon';
import { Tappable } from './Tappable';

const VARIANTS = {
  primary: { shape: 'bg-brand', colour: 'onBrand', size: 22 },
  outline: { shape: 'border border-field-border bg-card', colour: 'ink', size: 20 },
  plain: { shape: '', colour: 'ink', size: 24 },
  link: { shape: '', colour: 'brand', size: 22 },
  quiet: { shape: '', colour: 'muted', size: 20 },
  night: { shape: 'bg-on-night/15', colour: 'onNight', size: 20 },
} as const;

interface IconButtonProps extends Required<Action> {
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outline',
  disabled,
  className,
}: IconButtonProps): ReactElement {
  const { shape, colour, size } = VARIANTS[variant];
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={clsx(
        'h-target w-target items-center justify-center rounded-full',
        shape,
        disabled && 'opacity-40',
        className,
      )}
    >
      <Icon icon={icon} size={size} colour={colour} />
    </Tappable>
  );
}
