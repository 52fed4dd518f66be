import { create, type Font, type Glyph, type GlyphPosition, type GlyphRun } from '@cantoo/fontkit';
import type { FontFile } from '../../services/files';
import { charactersOf } from './characters';

export interface Face {
  file: FontFile;
  font: Font;
}

/** Lengths are in ems. */
export interface SetGlyph {
  face: Face;
  id: number;
  /** What a reader gets by copying this glyph. */
  text: string;
  /** The glyph's own width, and how far the pen moves once it is kerned. */
  width: number;
  advance: number;
  offsetX: number;
  offsetY: number;
}

/** Left on, these turn an x between digits into × and lengthen the hyphens in a sort code. */
const DIGITS_AS_TYPED = { calt: false, frac: false, numr: false, dnom: false };
const COMBINING_MARK = /\p{M}/u;
const LETTER_AND_ACCENT = /^\p{L}[\u0300-\u0333]$/u;

export function openFace(file: FontFile, bytes: Uint8Array): Face {
  const font = create(bytes);
  if ('fonts' in font) throw new Error(`${file} is a collection, not one font`);
  return { file, font };
}

const codePointOf = (character = ''): number => character.codePointAt(0) ?? 0;

export const covers = ({ font }: Face, text: string): boolean =>
  [...text].every(character => font.hasGlyphForCodePoint(codePointOf(character)));

function arrange(font: Font, text: string): GlyphRun {
  // The tables that place accents are slow to read, and few words need them.
  const accented = COMBINING_MARK.test(text);
  const features = { ...DIGITS_AS_TYPED, mark: accented, mkmk: accented };
  return font.layout(text, features, null, null, 'ltr');
}

/** Centres an accent that the font has no place for, such as the tone mark on Yoruba's ọ́. */
function centredOver(letter: Glyph, accent: Glyph, xHeight: number): GlyphPosition {
  const middleOf = ({ bbox }: Glyph): number => (bbox.minX + bbox.maxX) / 2;
  return {
    xAdvance: 0,
    yAdvance: 0,
    xOffset: middleOf(letter) - letter.advanceWidth - middleOf(accent),
    yOffset: accent.bbox.minY > 0 ? Math.max(0, letter.bbox.maxY - xHeight) : 0,
  };
}

/** Shares all of the text's characters among its glyphs, in order. */
function withText(
  face: Face,
  text: string,
  { glyphs, positions }: Pick<GlyphRun, 'glyphs' | 'positions'>,
): SetGlyph[] {
  const { font } = face;
  const characters = [...text];
  let end = 0;
  return glyphs.map((glyph, index) => {
    const start = end++;
    const latestEnd = characters.length - (glyphs.length - index - 1);
    const nextId = glyphs[index + 1]?.id;
    while (end < latestEnd && font.glyphForCodePoint(codePointOf(characters[end]))?.id !== nextId) {
      end++;
    }
    const letter = glyphs[index - 1];
    const placed = positions?.[index];
    const isAdrift =
      (placed?.xAdvance ?? glyph.advanceWidth) === 0 &&
      !placed?.xOffset &&
      LETTER_AND_ACCENT.test(characters.slice(start - 1, end).join(''));
    const position = letter && isAdrift ? centredOver(letter, glyph, font.xHeight) : placed;
    return {
      face,
      id: glyph.id,
      text: characters.slice(start, end).join(''),
      width: glyph.advanceWidth / font.unitsPerEm,
      advance: (position?.xAdvance ?? glyph.advanceWidth) / font.unitsPerEm,
      offsetX: (position?.xOffset ?? 0) / font.unitsPerEm,
      offsetY: (position?.yOffset ?? 0) / font.unitsPerEm,
    };
  });
}

const hasSpareGlyphs = (run: GlyphRun, text: string): boolean =>
  run.glyphs.length > [...text].length;

/** Kerns, joins and accents the text. */
export function shape(face: Face, text: string): SetGlyph[] {
  const { font } = face;
  const run = arrange(font, text);
  if (!hasSpareGlyphs(run, text)) return withText(face, text, run);

  // A glyph with no text of its own copies as rubbish, so a letter built from parts is kept whole.
  const letters = charactersOf(text);
  const built = letters.findIndex(letter => hasSpareGlyphs(arrange(font, letter), letter));
  if (built < 0 || letters.length === 1) {
    return withText(face, text, { glyphs: font.glyphsForString(text), positions: null });
  }
  return [letters.slice(0, built), [letters[built]], letters.slice(built + 1)].flatMap(part =>
    shape(face, part.join('')),
  );
}
