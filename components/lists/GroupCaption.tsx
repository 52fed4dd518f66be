import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../text/Text';

interface GroupCaptionProps {
  title: string;
  /** On the right, such as the group's total. */
  aside?: string;
}

export const GroupCaption = memo(function GroupCaption({
  title,
  aside,
}: GroupCaptionProps): ReactElement {
  return (
    <View className="flex-row items-baseline justify-between gap-3 pt-2">
      <Text variant="overline" role="heading" aria-level={2} className="shrink">
        {title}
      </Text>
      {aside ? (
        <Text variant="chip" colour="muted">
          {aside}
        </Text>
      ) : null}
    </View>
  );
});
