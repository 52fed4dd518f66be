import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import {
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConfirmDiscard } from '../../contexts/ConfirmContext';
import { COLUMN_WIDTH } from '../../theme/shape';
import { useHardwareBack } from '../layout/useHardwareBack';
import { SheetContent } from './SheetContent';
import { SheetPlaceContext, SLIDE_MS, type SheetProps } from './sheetContexts';

const SLIDE = { duration: SLIDE_MS, easing: Easing.out(Easing.cubic) };
const HANDLE_HEIGHT = 20;
const UNMEASURED_HEIGHT = 120;
const GAP_ABOVE = 24;

function Handle(): ReactElement {
  return (
    <View className="items-center pt-2.5" style={{ height: HANDLE_HEIGHT }}>
      <View className="h-1 w-10 rounded-full bg-field-border" />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} className="rounded-t-sheet bg-card" />;
}

/** A sheet's movement, and each way of dismissing it. */
export function SheetPanel({ onClose, dirty, steady, ...content }: SheetProps): ReactElement {
  const place = useContext(SheetPlaceContext);
  const confirmDiscard = useConfirmDiscard();
  const sheet = useRef<BottomSheet>(null);

  const frame = useSafeAreaFrame();
  const topInset = useSafeAreaInsets().top + GAP_ABOVE;
  const [contentHeight, setContentHeight] = useState(content.full ? Infinity : UNMEASURED_HEIGHT);
  const height = Math.min(contentHeight + HANDLE_HEIGHT, Math.floor(frame.height - topInset));
  const snapPoints = useMemo(() => [height], [height]);

  const position = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({ opacity: position.get() + 1 }), [position]);

  const dismiss = useCallback(() => {
    if (place !== 'top') return;
    if (dirty) void confirmDiscard().then(discard => discard && onClose());
    else onClose();
  }, [confirmDiscard, dirty, onClose, place]);

  useHardwareBack(place === 'top' ? dismiss : null);
  useEffect(() => {
    if (place === 'leaving') sheet.current?.forceClose();
  }, [place]);

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, fade]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={dismiss}
          className="flex-1 bg-scrim/40"
        />
      </Animated.View>
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        // The library's own sizing measures only the scrolling part, not the title or footer.
        enableDynamicSizing={false}
        snapPoints={snapPoints}
        topInset={topInset}
        animatedIndex={position}
        animationConfigs={SLIDE}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enablePanDownToClose={!dirty}
        enableContentPanningGesture={!steady}
        keyboardBlurBehavior="restore"
        handleComponent={Handle}
        backgroundComponent={Background}
        style={{ marginHorizontal: Math.max(0, (frame.width - COLUMN_WIDTH) / 2) }}
        onClose={() => place === 'top' && onClose()}
      >
        <SheetContent
          {...content}
          scrolls={height < contentHeight + HANDLE_HEIGHT}
          onClose={dismiss}
          onMeasure={setContentHeight}
        />
      </BottomSheet>
    </>
  );
}
