import {
  beginText,
  endText,
  PDFHexString,
  PDFOperator,
  PDFOperatorNames,
  moveText,
  setFillingColor,
  setFontAndSize,
  setLineWidth,
  setStrokingColor,
  setTextRenderingMode,
  setTextRise,
  TextRenderingMode,
  type PDFContext,
} from '@cantoo/pdf-lib';
import type { TextMark } from '../layout/marks';
import type { Face, SetGlyph } from '../text/face';
import { needsThickening } from '../text/typesetter';
import { toGlyphUnits, type EmbeddedFont } from './EmbeddedFont';
import { colourOf } from './shapeOperators';

/** In ems. Capitals are centred on their line, whichever font they come from. */
const CAP_HEIGHT = 0.72;
const THICKENING = 0.025;

interface Run {
  face: Face;
  rise: number;
  glyphs: SetGlyph[];
}

function runsOf(glyphs: SetGlyph[]): Run[] {
  const runs: Run[] = [];
  for (const glyph of glyphs) {
    const last = runs.at(-1);
    if (last?.face === glyph.face && last.rise === glyph.offsetY) last.glyphs.push(glyph);
    else runs.push({ face: glyph.face, rise: glyph.offsetY, glyphs: [glyph] });
  }
  return runs;
}

/** Glyph codes, with a step back or forward wherever a glyph leaves its natural place. */
function spacedCodes(glyphs: SetGlyph[], font: EmbeddedFont): (PDFHexString | number)[] {
  const parts: (PDFHexString | number)[] = [];
  let codes = '';
  const step = (ems: number): void => {
    const back = toGlyphUnits(-ems);
    if (back === 0) return;
    if (codes) parts.push(PDFHexString.of(codes));
    parts.push(back);
    codes = '';
  };
  for (const glyph of glyphs) {
    step(glyph.offsetX);
    codes += font.codeFor(glyph);
    step(glyph.advance - glyph.width - glyph.offsetX);
  }
  return codes ? [...parts, PDFHexString.of(codes)] : parts;
}

export function textOperators(
  { x, y, height, glyphs, style }: TextMark,
  context: PDFContext,
  fontFor: (face: Face) => EmbeddedFont,
): PDFOperator[] {
  const colour = colourOf(style.colour);
  return [
    setFillingColor(colour),
    setStrokingColor(colour),
    setLineWidth(style.size * THICKENING),
    beginText(),
    moveText(x, y + (height - style.size * CAP_HEIGHT) / 2),
    ...runsOf(glyphs).flatMap(run => [
      setFontAndSize(run.face.file, style.size),
      setTextRise(run.rise * style.size),
      setTextRenderingMode(
        needsThickening(run.face, style.family)
          ? TextRenderingMode.FillAndOutline
          : TextRenderingMode.Fill,
      ),
      PDFOperator.of(PDFOperatorNames.ShowTextAdjusted, [
        context.obj(spacedCodes(run.glyphs, fontFor(run.face))),
      ]),
    ]),
    endText(),
  ];
}
