import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Action, PressHandler } from '../action';
import { Tappable } from '../buttons/Tappable';
import { TextButton } from '../buttons/TextButton';
import { Icon } from '../graphics/Icon';
import { Text } from '../text/Text';
import { TONES, type Tone } from '../tones';
import { useAnnouncement } from './useAnnouncement';

const ICONS: Partial<Record<Tone, LucideIcon>> = {
  danger: CircleAlert,
  warning: TriangleAlert,
  success: CircleCheck,
};

type NoticeProps = {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
} & ({ action?: Action; onPress?: never } | { onPress?: PressHandler; action?: never });

export function Notice({
  title,
  message,
  tone = 'info',
  icon = ICONS[tone] ?? Info,
  action,
  onPress,
}: NoticeProps): ReactElement {
  const isAlert = tone === 'danger' && !onPress;
  useAnnouncement(isAlert ? title : null);
  const { fill, colour } = TONES[tone];
  const className = clsx(
    'min-h-target flex-row gap-3 rounded-notice px-3.5 py-3',
    onPress && 'items-center',
    fill,
  );
  const content = (
    <>
      <Icon icon={icon} size={onPress && message ? 22 : 19} colour={colour} />
      <View className="flex-1 gap-0.5">
        <Text variant={message ? 'button' : 'link'} colour={colour}>
          {title}
        </Text>
        {message ? (
          <Text variant="secondary" colour={colour}>
            {message}
          </Text>
        ) : null}
        {action && <TextButton {...action} className="-mb-2.5 -mt-1 self-start" />}
      </View>
    </>
  );

  return onPress ? (
    <Tappable onPress={onPress} className={className}>
      {content}
      <Icon icon={ChevronRight} size={18} colour={colour} />
    </Tappable>
  ) : (
    <View role={isAlert ? 'alert' : undefined} className={className}>
      {content}
    </View>
  );
}
