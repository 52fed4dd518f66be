import {
  PDFHexString,
  PDFName,
  popGraphicsState,
  pushGraphicsState,
  type PDFDocument,
  type PDFOperator,
  type PDFPage,
} from '@cantoo/pdf-lib';
import type { LinkMark, Mark, Size } from '../layout/marks';
import type { Face } from '../text/face';
import { EmbeddedFont } from './EmbeddedFont';
import { pictureOperators, shapeOperators } from './shapeOperators';
import { textOperators } from './textOperators';

/** A PDF's links are ASCII. They go in as hex, since a bracket would end a plain string early. */
function linkTarget(url: string): PDFHexString {
  const ascii = url.replace(/[^!-~]+/g, encodeURIComponent);
  return PDFHexString.of(ascii.replace(/./g, character => character.charCodeAt(0).toString(16)));
}

function addLink(page: PDFPage, { x, y, width, height, url }: LinkMark): void {
  const { context } = page.doc;
  const annotation = context.obj({
    Type: 'Annot',
    Subtype: 'Link',
    Rect: [x, y, x + width, y + height],
    Border: [0, 0, 0],
    A: { Type: 'Action', S: 'URI', URI: linkTarget(url) },
  });
  page.node.addAnnot(context.register(annotation));
}

function writePage(page: PDFPage, marks: Mark[], fonts: Map<Face, EmbeddedFont>): void {
  const { context } = page.doc;
  const pageHeight = page.getHeight();
  const fontFor = (face: Face): EmbeddedFont => {
    const font = fonts.get(face) ?? new EmbeddedFont(context, face);
    fonts.set(face, font);
    return font;
  };
  const draw = (operators: PDFOperator[]): void =>
    page.pushOperators(pushGraphicsState(), ...operators, popGraphicsState());

  for (const laidOut of marks) {
    // A PDF measures up from the foot of the page.
    const mark = { ...laidOut, y: pageHeight - laidOut.y - laidOut.height };
    if (mark.kind === 'text') draw(textOperators(mark, context, fontFor));
    else if (mark.kind === 'shape') draw(shapeOperators(mark));
    else if (mark.kind === 'link') addLink(page, mark);
    else if (mark.kind === 'picture') {
      draw(pictureOperators(mark, page.node.newXObject('Picture', mark.picture.ref)));
    }
  }
  fonts.forEach((font, face) => page.node.setFontDictionary(PDFName.of(face.file), font.ref));
}

export function writePages(pdf: PDFDocument, paper: Size, pages: Mark[][]): void {
  const fonts = new Map<Face, EmbeddedFont>();
  for (const marks of pages) writePage(pdf.addPage([paper.width, paper.height]), marks, fonts);
  fonts.forEach(font => font.write());
}
