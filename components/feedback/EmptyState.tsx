import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Action } from '../action';
import { Button } from '../buttons/Button';
import { TextButton } from '../buttons/TextButton';
import { IconTile } from '../graphics/IconTile';
import { Text } from '../text/Text';
import type { Tone } from '../tones';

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
    <View className="w-full max-w-xs grow items-center justify-center self-center py-12">
      <IconTile icon={icon} tone={tone} size="large" />
      <Text variant="subhead" role="heading" aria-level={2} className="mt-5 text-center">
        {title}
      </Text>
      <Text colour="muted" className="mb-2 mt-1.5 max-w-full text-center">
        {hint}
      </Text>
      {action && <Button {...action} className="mb-1 mt-4 min-w-52" />}
      {secondaryAction && <TextButton {...secondaryAction} />}
    </View>
  );
}
