import type { Subset } from '@cantoo/fontkit';
import { PDFString, type PDFContext, type PDFRef } from '@cantoo/pdf-lib';
import type { Face, SetGlyph } from '../text/face';

/** PDF measures glyphs in thousandths of an em. */
export const toGlyphUnits = (ems: number): number => Math.round(ems * 10_000) / 10;

const SYMBOLIC_FONT = 4;
const MOST_MAPPINGS_IN_A_BLOCK = 100;

const hex = (value: number): string => value.toString(16).padStart(4, '0');
const utf16Hex = (text: string): string => text.replace(/[^]/g, unit => hex(unit.charCodeAt(0)));

/** The table that tells a reader what text each code copies as. Codes start at 1. */
function unicodeMap(texts: string[]): string {
  const mappings = texts.map((text, index) => `<${hex(index + 1)}> <${utf16Hex(text)}>`);
  const blocks: string[] = [];
  while (mappings.length > 0) {
    const block = mappings.splice(0, MOST_MAPPINGS_IN_A_BLOCK);
    blocks.push(`${block.length} beginbfchar`, ...block, 'endbfchar');
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...blocks,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

/**
 * The glyphs of one font that a document uses. pdf-lib's own `embedFont` takes strings, which it
 * sets with no kerning or accent placement; this takes glyphs that are already set.
 */
export class EmbeddedFont {
  readonly ref: PDFRef;
  private readonly subset: Subset;
  private readonly codes = new Map<string, string>();
  private readonly glyphs: SetGlyph[] = [];

  constructor(
    private readonly context: PDFContext,
    private readonly face: Face,
  ) {
    this.ref = context.nextRef();
    this.subset = face.font.createSubset();
  }

  /** Characters that share a glyph get a code each, so that each copies out as itself. */
  codeFor(glyph: SetGlyph): string {
    const key = `${glyph.id} ${glyph.text}`;
    const code = this.codes.get(key) ?? hex(this.glyphs.push(glyph));
    this.codes.set(key, code);
    return code;
  }

  /** Writes the font into the file, once every page has asked for its codes. */
  write(): void {
    const { context, glyphs } = this;
    // Six capitals and a plus sign mark a font as a subset.
    const name = `CRUMBS+${this.face.file}`;
    const subsetIds = [0, ...glyphs.map(glyph => this.subset.includeGlyph(glyph.id))];
    const glyphMap = Uint8Array.from(subsetIds.flatMap(id => [id >> 8, id & 0xff]));
    const descendant = context.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: name,
      CIDSystemInfo: {
        Registry: PDFString.of('Adobe'),
        Ordering: PDFString.of('Identity'),
        Supplement: 0,
      },
      CIDToGIDMap: context.register(context.stream(glyphMap)),
      FontDescriptor: this.writeDescriptor(name),
      W: [1, glyphs.map(glyph => toGlyphUnits(glyph.width))],
    });
    const font = context.obj({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: name,
      Encoding: 'Identity-H',
      DescendantFonts: [context.register(descendant)],
      ToUnicode: context.register(context.stream(unicodeMap(glyphs.map(glyph => glyph.text)))),
    });
    context.assign(this.ref, font);
  }

  private writeDescriptor(name: string): PDFRef {
    const { context } = this;
    const { bbox, ascent, descent, capHeight, unitsPerEm } = this.face.font;
    const scaled = (length: number): number => toGlyphUnits(length / unitsPerEm);
    const outlines = this.subset.encode();
    return context.register(
      context.obj({
        Type: 'FontDescriptor',
        FontName: name,
        Flags: SYMBOLIC_FONT,
        FontBBox: [bbox.minX, bbox.minY, bbox.maxX, bbox.maxY].map(scaled),
        ItalicAngle: 0,
        Ascent: scaled(ascent),
        Descent: scaled(descent),
        CapHeight: scaled(capHeight),
        StemV: 0,
        // Compressing a subset is slow on a phone, and saves only a few kilobytes.
        FontFile2: context.register(context.stream(outlines, { Length1: outlines.length })),
      }),
    );
  }
}
