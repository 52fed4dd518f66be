import { useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Enough to show the hint or error under a field. */
const ROOM_BELOW = 32;

interface Wiring {
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  contentRef: RefObject<View | null>;
}

/** Scrolls to a focused input that the keyboard has covered. iOS does not for a multiline one. */
export function useKeepInputInView(): Wiring {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (!input || !contentRef.current) return;
      // Only an input inside the content can be measured against it.
      input.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const y = Math.min(top, top + height + ROOM_BELOW - viewport.current.height);
        if (y > viewport.current.top) scrollRef.current?.scrollTo({ y });
      });
    });
    return () => subscription.remove();
  }, []);

  return {
    contentRef,
    scrollProps: {
      ref: scrollRef,
      scrollEventThrottle: 16,
      onLayout: ({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height),
      onScroll: ({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y),
    },
  };
}
