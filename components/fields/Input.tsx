import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { FONTS, TYPE_SCALE } from '../../theme/type';
import { usePalette } from '../../theme/usePalette';
import { SheetPlaceContext } from '../overlays/sheetContexts';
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
export function Input({ variant = 'body', style, ref, ...props }: InputProps): ReactElement {
  const palette = usePalette();
  const Control = useContext(SheetPlaceContext) ? BottomSheetTextInput : TextInput;
  const control = useRef<Focusable | null | undefined>(null);
  useImperativeHandle(ref, () => ({ focus: () => control.current?.focus() }), []);

  return (
    <Control
      ref={(node: Focusable | null | undefined) => {
        control.current = node;
      }}
      maxFontSizeMultiplier={MAX_TEXT_GROWTH}
      placeholderTextColor={palette.muted}
      cursorColor={palette.brand}
      selectionColor={palette.brandMid}
      style={[STYLES.bare, STYLES[variant], { color: palette.ink }, style]}
      {...props}
    />
  );
}
