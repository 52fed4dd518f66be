import clsx from 'clsx';
import type { ReactElement } from 'react';
import type { Action } from '../action';
import { Icon } from '../graphics/Icon';
import { Text, type TextColour } from '../text/Text';
import { Tappable } from './Tappable';

export interface TextButtonProps extends Action {
  colour?: TextColour;
  disabled?: boolean;
  /** For screen readers, where the label alone does not say enough. */
  spokenLabel?: string;
  className?: string;
}

export function TextButton({
  label,
  onPress,
  icon,
  colour = 'brand',
  disabled,
  spokenLabel = label,
  className,
}: TextButtonProps): ReactElement {
  const shownColour = disabled ? 'muted' : colour;
  return (
    <Tappable
      aria-label={spokenLabel}
      disabled={disabled}
      onPress={onPress}
      className={clsx(
        '-mx-2 min-h-target min-w-target flex-row items-center justify-center gap-1.5 px-2',
        className,
      )}
    >
      {icon && <Icon icon={icon} size={18} colour={shownColour} />}
      <Text variant="link" colour={shownColour} className="shrink">
        {label}
      </Text>
    </Tappable>
  );
}
