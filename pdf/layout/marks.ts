import type { PDFRef } from '@cantoo/pdf-lib';
import type { SetGlyph } from '../text/face';
import type { TextStyle } from '../text/lines';
import type { Typesetter } from '../text/typesetter';

export interface Size {
  width: number;
  height: number;
}

/** In points, with y running down the page. */
export interface Area extends Size {
  x: number;
  y: number;
}

export interface Surface {
  fill?: string;
  border?: string;
  radius?: number;
}

/** Its size is as seen, once turned the way that its EXIF orientation (1 to 8) says. */
export interface Picture extends Size {
  ref: PDFRef;
  orientation: number;
}

export type TextMark = Area & { kind: 'text'; glyphs: SetGlyph[]; style: TextStyle };
export type ShapeMark = Area & Surface & { kind: 'shape' };
export type PictureMark = Area & { kind: 'picture'; picture: Picture; radius: number };
export type LinkMark = Area & { kind: 'link'; url: string };
/** Prints nothing, and forbids a page break within its height. */
type TieMark = Area & { kind: 'tie' };
export type Mark = TextMark | ShapeMark | PictureMark | LinkMark | TieMark;

export interface Box {
  height: number;
  marks: Mark[];
}

/** A piece of a design. Given a width, it says what to draw, measured from its own top left. */
export type Block = (width: number, typesetter: Typesetter) => Box;

export type Align = 'left' | 'centre' | 'right';

const SHARE_OF_SPARE = { left: 0, centre: 0.5, right: 1 };

export const indentFor = (align: Align, spare: number): number => spare * SHARE_OF_SPARE[align];

export const moved = (marks: Mark[], right: number, down: number): Mark[] =>
  marks.map(mark => ({ ...mark, x: mark.x + right, y: mark.y + down }));

export const tie = (y: number, height: number): Mark => ({
  kind: 'tie',
  x: 0,
  y,
  width: 0,
  height,
});
