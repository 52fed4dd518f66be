import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { Keyboard, Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { FONTS, TYPE_SCALE } from '../../theme/type';
import { usePalette } from '../../theme/usePalette';
import { SheetPlaceContext, SLIDE_MS } from '../overlays/sheetContexts';
import { MAX_TEXT_GROWTH } from '../text/Text';

export interface Focusable {
  focus: () => void;
}

// Styles, not classes: a class's line height pushes a one-line input's text off centre on iOS.
const STYLES = StyleSheet.create({
  bare: { flex: 1, minWidth: 0, minHeight: 46, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
  body: { fontFamily: FONTS.regular, fontSize: TYPE_SCALE.body[0] },
  figure: { fontFamily: FONTS.serif, fontSize: TYPE_SCALE.figure[0] },
});

export interface InputProps extends Omit<TextInputProps, 'className'> {
  variant?: 'body' | 'figure';
  ref?: Ref<Focusable>;
}

/** A text input with no box. Inside a sheet it is the kind that lifts the sheet over the keyboard. */
export function Input({
  variant = 'body',
  autoFocus,
  style,
  ref,
  ...props
}: InputProps): ReactElement {
  const palette = usePalette();
  const isInSheet = useContext(SheetPlaceContext) !== null;
  const Control = isInSheet ? BottomSheetTextInput : TextInput;
  const control = useRef<Focusable | null | undefined>(null);
  useImperativeHandle(ref, () => ({ focus: () => control.current?.focus() }), []);

  // A sheet rises only for a keyboard that it sees arrive, so the last one must go first.
  const [waitsToFocus] = useState(() => autoFocus && isInSheet && Keyboard.isVisible());
  useEffect(() => {
    if (!waitsToFocus) return undefined;
    const timer = setTimeout(() => control.current?.focus(), SLIDE_MS);
    return () => clearTimeout(timer);
  }, [waitsToFocus]);

  return (
    <Control
      ref={(node: Focusable | null | undefined) => {
        control.current = node;
      }}
      autoFocus={autoFocus && !waitsToFocus}
      maxFontSizeMultiplier={MAX_TEXT_GROWTH}
      placeholderTextColor={palette.muted}
      cursorColor={palette.brand}
      selectionHandleColor={palette.brand}
      // Android paints this solid behind the text. iOS fades it, and colours the cursor with it.
      selectionColor={Platform.OS === 'android' ? palette.brandSoft : palette.brand}
      style={[STYLES.bare, STYLES[variant], { color: palette.ink }, style]}
      {...props}
    />
  );
}
