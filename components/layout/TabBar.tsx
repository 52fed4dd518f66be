import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { LIFT } from '../../theme/shape';
import { usePalette } from '../../theme/usePalette';
import { Tappable } from '../buttons/Tappable';
import { Icon } from '../graphics/Icon';
import { Text } from '../text/Text';
import { TAB_BAR_HEIGHT, useBottomMargin } from './clearance';
import { TOUCHES } from './touches';
import { useIsNarrow } from './useIsNarrow';

const LARGEST_BADGE = 99;

interface Tab {
  label: string;
  icon: LucideIcon;
  selected: boolean;
  badge?: { count: number; meaning: string };
  onPress: (label: string) => void;
}

const TabButton = memo(function TabButton({
  label,
  icon,
  selected,
  badge,
  onPress,
}: Tab): ReactElement {
  const narrow = useIsNarrow();
  const colour = selected ? 'onBrand' : 'muted';
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      aria-label={badge?.count ? `${label}, ${badge.count} ${badge.meaning}` : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => onPress(label)}
      className={clsx(
        'items-center justify-center gap-px rounded-full',
        selected ? 'bg-brand' : 'bg-card',
        // Not a minimum width: a phone would add the tab's share on top of it.
        selected && narrow ? 'flex-[1.12]' : 'flex-1',
      )}
    >
      <View>
        <Icon icon={icon} colour={colour} />
        {badge?.count ? (
          <View aria-hidden className="absolute -top-1.5 left-3.5 w-9 items-start">
            <View
              className={clsx(
                'min-w-4 items-center rounded-full border px-1',
                selected ? 'border-brand bg-warning-tint' : 'border-card bg-warning',
              )}
            >
              <Text
                variant="caption"
                colour={selected ? 'warning' : 'onBrand'}
                allowFontScaling={false}
              >
                {badge.count > LARGEST_BADGE ? `${LARGEST_BADGE}+` : badge.count}
              </Text>
            </View>
          </View>
        ) : null}
      </View>
      <Text variant="caption" colour={colour} allowFontScaling={false}>
        {label}
      </Text>
    </Tappable>
  );
});

/** Rows fade out as they pass under the bar. */
function Fade(): ReactElement {
  const { page } = usePalette();
  return (
    <View aria-hidden className="absolute inset-0" style={TOUCHES.none}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="tabBarFade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={page} stopOpacity={0} />
            <Stop offset={0.45} stopColor={page} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#tabBarFade)" />
      </Svg>
    </View>
  );
}

interface TabBarProps {
  tabs: readonly Tab[];
  above: ReactNode;
}

export function TabBar({ tabs, above }: TabBarProps): ReactElement {
  const narrow = useIsNarrow();
  const paddingBottom = useBottomMargin();
  return (
    <View
      className={clsx('absolute inset-x-0 bottom-0 items-center', narrow ? 'px-2' : 'px-4')}
      style={[TOUCHES.childrenOnly, { paddingBottom }]}
    >
      <Fade />
      {above}
      <View
        role="tablist"
        aria-label="Sections"
        className="w-full max-w-md flex-row rounded-full bg-card p-1.5"
        style={[LIFT.floating, { height: TAB_BAR_HEIGHT }]}
      >
        {tabs.map(tab => (
          <TabButton key={tab.label} {...tab} />
        ))}
      </View>
    </View>
  );
}
