import { useState, type ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';
import { TYPE_SCALE } from '../../theme/type';
import { MAX_TEXT_GROWTH, Text, type TextColour } from './Text';

/** Fraunces Bold's glyph widths in ems, rounded up. */
const GLYPH_WIDTHS: [glyphs: string, ems: number][] = [
  [' \u00A0\u202F,.:', 0.33],
  ['1-fijlrst', 0.51],
  ['357acegkovxyz', 0.62],
  ['24689£$bdhnpqu', 0.67],
  ['0', 0.71],
  ['MWmw', 1.1],
];
const OTHER_GLYPH_WIDTH = 0.86;

const widthInEms = (text: string): number =>
  [...text].reduce(
    (sum, glyph) =>
      sum + (GLYPH_WIDTHS.find(([glyphs]) => glyphs.includes(glyph))?.[1] ?? OTHER_GLYPH_WIDTH),
    0,
  );

export interface FigureProps {
  children: string;
  size?: 'title' | 'headline' | 'figure' | 'section';
  colour?: TextColour;
}

/** A serif amount on one line. It shrinks to the room that it has, so no digit is ever cut off. */
export function Figure({ children, size = 'figure', colour }: FigureProps): ReactElement {
  const [fit, setFit] = useState({ room: Infinity, squeezed: false });
  const growth = Math.min(PixelRatio.getFontScale(), MAX_TEXT_GROWTH);
  const [fontSize, lineHeight] = TYPE_SCALE[size];
  const width = Math.ceil(widthInEms(children) * fontSize * growth) + 1;
  const shrink = fit.squeezed ? Math.min(1, fit.room / width) : 1;
  // Android rounds a font's size up to a whole pixel, which would cut off the last digits.
  const spare = fit.squeezed ? 1 / PixelRatio.get() : 0;

  return (
    <View
      className="max-w-full shrink"
      style={{ width }}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another measures as zero.
        if (layout.width > 0) setFit({ room: layout.width, squeezed: layout.width < width - 1 });
      }}
    >
      <Text
        variant={size}
        colour={colour}
        numberOfLines={1}
        allowFontScaling={false}
        style={{
          fontSize: Math.max(1, fontSize * growth * shrink - spare),
          lineHeight: lineHeight * growth,
        }}
      >
        {children}
      </Text>
    </View>
  );
}
