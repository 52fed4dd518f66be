import { create, type Font, type Glyph, type GlyphPosition } from '@cantoo/fontkit';
import type { FontFile } from '../../services/files';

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

export function openFace(file: FontFile, bytes: Uint8Array): Face {
  const font = create(bytes);
  if ('fonts' in font) throw new Error(`${file} is a collection, not one font`);
  return { file, font };
}

const codePointOf = (character = ''): number => character.codePointAt(0) ?? 0;

export const covers = ({ font }: Face, text: string): boolean =>
  [...text].every(character => font.hasGlyphForCodePoint(codePointOf(character)));

function arrange(font: Font, text: string): { glyphs: Glyph[]; positions: GlyphPosition[] | null } {
  // Between digits, contextual alternates turn x into × and lengthen hyphens in bank details.
  const run = font.layout(text, { calt: false }, null, null, 'ltr');
  // A glyph with no character of its own could not be copied, so such text is set unshaped.
  return run.glyphs.length <= [...text].length
    ? run
    : { glyphs: font.glyphsForString(text), positions: null };
}

/** Kerns, joins and accents the text, sharing all of its characters among the glyphs in order. */
export function shape(face: Face, text: string): SetGlyph[] {
  const { font } = face;
  const characters = [...text];
  const { glyphs, positions } = arrange(font, text);
  let end = 0;
  return glyphs.map((glyph, index) => {
    const start = end++;
    const latestEnd = characters.length - (glyphs.length - index - 1);
    const nextId = glyphs[index + 1]?.id;
    while (end < latestEnd && font.glyphForCodePoint(codePointOf(characters[end]))?.id !== nextId) {
      end++;
    }
    const position = positions?.[index];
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
