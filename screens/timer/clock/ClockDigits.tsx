import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/text/Text';

/** The serif's digits differ in width, so each has a cell of its own and the clock holds still. */
const CELL_EMS = { digit: 0.67, colon: 0.31 };
const LINE_EMS = 1.25;

const cellEms = (glyph: string): number => CELL_EMS[glyph === ':' ? 'colon' : 'digit'];

interface ClockDigitsProps {
  time: string;
  /** In points. */
  size: number;
  /** It shrinks to stay within this width. */
  room?: number;
  isDimmed?: boolean;
}

export function ClockDigits({
  time,
  size,
  room = Infinity,
  isDimmed,
}: ClockDigitsProps): ReactElement {
  const glyphs = [...time];
  const fontSize = Math.min(size, room / glyphs.reduce((ems, glyph) => ems + cellEms(glyph), 0));
  return (
    <View accessible role="timer" aria-label={time} className="flex-row">
      {glyphs.map((glyph, place) => (
        <View key={place} className="items-center" style={{ width: cellEms(glyph) * fontSize }}>
          <Text
            variant="clock"
            colour={isDimmed ? 'onNightSoft' : 'onNight'}
            allowFontScaling={false}
            className="text-center"
            style={{ fontSize, width: fontSize, lineHeight: fontSize * LINE_EMS }}
          >
            {glyph}
          </Text>
        </View>
      ))}
    </View>
  );
}
