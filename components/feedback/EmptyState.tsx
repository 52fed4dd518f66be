import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Action } from '../action';
import { Button } from '../buttons/Button';
import { TextButton } from '../buttons/TextButton';
import { CakeDome } from '../graphics/CakeDome';
import { Text } from '../text/Text';
import type { Tone } from '../tones';

/** A longer hint is set narrower, so that no word is left alone on its second line. */
const ONE_LINE = 43;

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({
  icon,
  title,
  hint,
  tone = 'brand',
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-xs items-center self-center pb-8 pt-14">
      <CakeDome icon={icon} tone={tone} />
      <Text variant="subhead" role="heading" aria-level={2} className="mt-5 text-center">
        {title}
      </Text>
      <Text
        colour="muted"
        className={clsx(
          'mb-2 mt-1.5 text-center',
          hint.length > ONE_LINE ? 'max-w-64' : 'max-w-full',
        )}
      >
        {hint}
      </Text>
      {action && <Button {...action} className="mb-1 mt-4 min-w-52" />}
      {secondaryAction && <TextButton {...secondaryAction} />}
    </View>
  );
}
