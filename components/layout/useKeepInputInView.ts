import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollViewProps, type View } from 'react-native';

/** Enough to show the hint or error under a field. */
const ROOM_BELOW = 32;

interface Wiring {
  scrollProps: Pick<ScrollViewProps, 'onLayout' | 'onScroll'>;
  /** For a view that holds the inputs and starts where the scrolling content does. */
  contentRef: RefObject<View | null>;
  /** For a scroller that was replaced, which reports no scroll. */
  noteAtTop: () => void;
}

/** Scrolls to the focused input when the keyboard takes its room, which iOS does not. */
export function useKeepInputInView(scrollTo: (offset: number) => void): Wiring {
  const contentRef = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });

  function reveal(): void {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    // Only an input inside the content can be measured against it.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const offset = Math.min(top, top + height + ROOM_BELOW - viewport.current.height);
        if (offset > viewport.current.top) scrollTo(offset);
      },
    );
  }

  const onKeyboardShown = useEffectEvent(reveal);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => onKeyboardShown());
    return () => subscription.remove();
  }, []);

  return {
    contentRef,
    noteAtTop: () => void (viewport.current.top = 0),
    scrollProps: {
      // A sheet, and any screen on Android, shrinks only after the keyboard has shown.
      onLayout({ nativeEvent }) {
        viewport.current.height = nativeEvent.layout.height;
        reveal();
      },
      onScroll: ({ nativeEvent }) => void (viewport.current.top = nativeEvent.contentOffset.y),
    },
  };
}
