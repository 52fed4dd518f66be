import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FILLS, type Fill } from '../graphics/fills';
import { Text, type TextColour } from '../text/Text';

interface ValueRowProps {
  label: string;
  value: string;
  /** Follows the label, in smaller type. */
  note?: string;
  /** Ties the row to its part of a stacked bar. */
  swatch?: Fill;
  strong?: boolean;
  valueColour?: TextColour;
}

export function ValueRow({
  label,
  value,
  note,
  swatch,
  strong,
  valueColour,
}: ValueRowProps): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-2 py-1">
      {swatch && <View className={clsx('h-2.5 w-2.5 rounded-sm', FILLS[swatch])} />}
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-1.5">
        <Text variant={strong ? 'strong' : 'body'} numberOfLines={2} className="shrink">
          {label}
        </Text>
        {note ? (
          <Text variant="secondary" className="shrink">
            {note}
          </Text>
        ) : null}
      </View>
      <Text variant="strong" colour={valueColour} className="max-w-[60%] text-right">
        {value}
      </Text>
    </View>
  );
}
