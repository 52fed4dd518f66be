import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { IconButton } from '../buttons/IconButton';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { useBottomMargin } from '../layout/clearance';
import { Column } from '../layout/Column';
import { useKeepInputInView } from '../layout/useKeepInputInView';
import { Hairline } from '../lists/Hairline';
import { Text } from '../text/Text';
import type { SheetProps } from './sheetContexts';

type Part = 'header' | 'body' | 'footer';

interface SheetContentProps extends SheetProps {
  /** The body is too tall, and scrolls under the footer. */
  scrolls: boolean;
  /** Reports the height that would show everything without scrolling. */
  onMeasure: (height: number) => void;
}

export function SheetContent({
  title,
  subtitle,
  children,
  footer,
  full,
  scrolls,
  onClose,
  onMeasure,
}: SheetContentProps): ReactElement {
  const bottomMargin = useBottomMargin();
  const heights = useRef<Partial<Record<Part, number>>>({});
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const { scrollProps, contentRef } = useKeepInputInView(y => scroller.current?.scrollTo({ y }));
  useAnnouncement(title);

  const measure = (part: Part) => (event: LayoutChangeEvent) => {
    heights.current[part] = event.nativeEvent.layout.height;
    const known = Object.values(heights.current);
    if (known.length === 3) onMeasure(Math.ceil(known.reduce((sum, height) => sum + height)));
  };

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      // Flattened away, it would not get VoiceOver's escape gesture.
      collapsable={false}
      onAccessibilityEscape={onClose}
      className="flex-1"
    >
      <Column onLayout={measure('header')} className="flex-row items-start gap-2">
        <View className="flex-1 gap-0.5 py-2">
          <Text variant="subhead" role="heading" aria-level={2} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? <Text variant="note">{subtitle}</Text> : null}
        </View>
        <IconButton icon={X} label="Close" variant="quiet" onPress={onClose} className="-mr-3" />
      </Column>
      {full ? (
        <View className="flex-1">{children}</View>
      ) : (
        <BottomSheetScrollView
          ref={scroller}
          {...scrollProps}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
        >
          <Column ref={contentRef} onLayout={measure('body')} className="gap-3 py-1">
            {children}
          </Column>
        </BottomSheetScrollView>
      )}
      {scrolls && footer ? <Hairline /> : null}
      <Column onLayout={measure('footer')} style={{ paddingBottom: bottomMargin }}>
        {footer ? <View className="gap-2 pt-3">{footer}</View> : null}
      </Column>
    </View>
  );
}
