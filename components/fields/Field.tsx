import clsx from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Icon } from '../graphics/Icon';
import { Text } from '../text/Text';

export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers, where a row already names the field. */
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

export function fieldBox(state: { invalid: boolean; focused: boolean }): string {
  return clsx('min-h-12 flex-row items-center gap-2.5 rounded-field border bg-card px-3.5', {
    'border-danger': state.invalid,
    'border-brand': !state.invalid && state.focused,
    'border-field-border': !state.invalid && !state.focused,
  });
}

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert" className="flex-row gap-1.5">
      <Icon icon={CircleAlert} size={16} colour="danger" />
      <Text variant="label" colour="danger" className="shrink">
        {message}
      </Text>
    </View>
  );
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  optional,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className={clsx('gap-1.5', className)}>
      {!hideLabel && (
        <View className="flex-row items-baseline justify-between gap-2 pt-0.5">
          <Text variant="label" className="shrink">
            {label}
          </Text>
          {optional && <Text variant="secondary">Optional</Text>}
        </View>
      )}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}
