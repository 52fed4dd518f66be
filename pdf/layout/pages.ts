import type { Typesetter } from '../text/typesetter';
import { moved, type Area, type Block, type Mark, type Size } from './marks';

export interface Design {
  paper: Size;
  margin: number;
  /** Drawn under every page, measured from the corner of the paper. */
  backdrop?: Mark[];
  body: Block;
  footer: (page: number, pageCount: number) => Block;
}

const FOOTER_GAP = 16;
const BELOW_FOOTER = 32;
/** How far a panel that is split by a page break runs on past its text. */
const PANEL_OVERHANG = 8;
const ROUNDING_ERROR = 0.01;

const bottomOf = (area: Area): number => area.y + area.height;
const endsBy = (area: Area, y: number): boolean => bottomOf(area) <= y + ROUNDING_ERROR;
const startsBefore = (area: Area, y: number): boolean => area.y < y - ROUNDING_ERROR;
const isContent = (mark: Mark): boolean => mark.kind === 'text' || mark.kind === 'picture';

/** The lowest place within a page's height that cuts through nothing but panels. */
function findBreak(marks: Mark[], height: number): number {
  const clean = marks
    .filter(mark => mark.kind !== 'shape' && startsBefore(mark, height))
    .sort((a, b) => b.y - a.y)
    .reduce((y, mark) => (startsBefore(mark, y) && !endsBy(mark, y) ? mark.y : y), height);
  // Tall columns whose lines never align have no such place: each breaks after its own last line.
  return clean > height / 2 ? clean : height;
}

function splitAt(marks: Mark[], y: number): { page: Mark[]; rest: Mark[] } {
  const page: Mark[] = [];
  const rest: Mark[] = [];
  const splitPanels: Mark[] = [];
  for (const mark of marks) {
    if (endsBy(mark, y)) page.push(mark);
    else if (mark.kind === 'shape' && startsBefore(mark, y - PANEL_OVERHANG)) {
      page.push({ ...mark, height: y + PANEL_OVERHANG - mark.y });
      splitPanels.push(mark);
    } else if (mark.kind !== 'tie' || !startsBefore(mark, y)) rest.push(mark);
  }
  const top = rest.reduce((least, mark) => Math.min(least, mark.y), Infinity);
  const continued = splitPanels
    .filter(mark => !endsBy(mark, top))
    .map(mark => ({
      ...mark,
      y: top - PANEL_OVERHANG,
      height: bottomOf(mark) - top + PANEL_OVERHANG,
    }));
  return { page, rest: moved([...continued, ...rest], 0, -top) };
}

function paginate(galley: Mark[], height: number): Mark[][] {
  const pages: Mark[][] = [];
  let remaining = galley;
  while (remaining.some(isContent)) {
    const { page, rest } = splitAt(remaining, findBreak(remaining, height));
    pages.push(page);
    remaining = rest;
  }
  return pages;
}

/** Sets the body as one long strip, cuts that into pages and gives each its footer. */
export function layOutPages(design: Design, typesetter: Typesetter): Mark[][] {
  const { paper, margin, backdrop = [], body, footer } = design;
  const width = paper.width - 2 * margin;
  const footerTop = paper.height - BELOW_FOOTER - footer(1, 1)(width, typesetter).height;
  const pages = paginate(body(width, typesetter).marks, footerTop - FOOTER_GAP - margin);
  return pages.map((marks, index) => [
    ...backdrop,
    ...moved(marks, margin, margin),
    ...moved(footer(index + 1, pages.length)(width, typesetter).marks, margin, footerTop),
  ]);
}
