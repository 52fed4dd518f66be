import { charactersOf, typedLines } from './characters';
import type { SetGlyph } from './face';
import type { Family, Typesetter } from './typesetter';

export interface TextStyle {
  family: Family;
  size: number;
  /** The height of one line. */
  leading: number;
  colour: string;
  /** Extra room after each letter, in ems. */
  tracking?: number;
  /** Extra room after a typed line that had to wrap, to show where the next one starts. */
  paragraphGap?: number;
}

export interface Line {
  glyphs: SetGlyph[];
  width: number;
}

interface Piece extends Line {
  /** The spaces before it, which vanish where the line breaks. */
  lead: Line;
}

const WORD_WITH_LEAD = /( *)([^ ]+)/g;
const UP_TO_PUNCTUATION = /[^-/@._]+[-/@._]*|[-/@._]+/g;
// Plus Jakarta Sans has so narrow a space that words run together at small sizes.
const LEAST_SPACE = 0.23;
const NOTHING: Line = { glyphs: [], width: 0 };

function measure(text: string, style: TextStyle, typesetter: Typesetter): Line {
  const { family, size, tracking = 0 } = style;
  const glyphs = typesetter.set(text, family).map(glyph => {
    const advance = glyph.text.trim() ? glyph.advance : Math.max(glyph.advance, LEAST_SPACE);
    return tracking || advance !== glyph.advance
      ? { ...glyph, advance: advance + tracking }
      : glyph;
  });
  return { glyphs, width: glyphs.reduce((sum, glyph) => sum + glyph.advance, 0) * size };
}

/** A word wider than its column may break after punctuation or, failing that, anywhere. */
function breakToFit(word: string, width: number, set: (text: string) => Line): Line[] {
  const whole = set(word);
  if (whole.width <= width) return [whole];
  const parts = word.match(UP_TO_PUNCTUATION) ?? [];
  return parts.length > 1
    ? parts.flatMap(part => breakToFit(part, width, set))
    : charactersOf(word).map(set);
}

function fill(pieces: Piece[], width: number): Line[] {
  let line: Line = { glyphs: [], width: 0 };
  const lines = [line];
  for (const piece of pieces) {
    if (line.glyphs.length > 0 && line.width + piece.lead.width + piece.width > width) {
      line = { glyphs: [], width: 0 };
      lines.push(line);
    }
    const lead = line.glyphs.length > 0 ? piece.lead : NOTHING;
    line.glyphs.push(...lead.glyphs, ...piece.glyphs);
    line.width += lead.width + piece.width;
  }
  return lines;
}

/** Wraps text to a width. Gives the lines of each typed paragraph, blank ones included. */
export function wrap(
  text: string,
  style: TextStyle,
  width: number,
  typesetter: Typesetter,
): Line[][] {
  const set = (part: string): Line => measure(part, style, typesetter);
  return typedLines(text).map(typed => {
    const pieces = [...typed.matchAll(WORD_WITH_LEAD)].flatMap(([, spaces = '', word = '']) =>
      breakToFit(word, width, set)
        .filter(part => part.glyphs.length > 0)
        .map((part, index) => ({ ...part, lead: index === 0 ? set(spaces) : NOTHING })),
    );
    return fill(pieces, width);
  });
}
