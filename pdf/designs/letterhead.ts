import type { DocumentContent } from '../../shared/records/document';
import { initialsOf } from '../../shared/text';
import { columns, fitWithin, framed, padded, panel, rule, stack } from '../layout/blocks';
import type { Block, Picture, Surface } from '../layout/marks';
import type { Design } from '../layout/pages';
import { text, unbroken } from '../layout/textBlocks';
import { COLOURS, inColour, TYPE } from './styles';

const EMBLEM_HEIGHT = 56;
const WIDEST_LOGO = 120;
const OBLONG_LOGO_RADIUS = 4;

export interface Emblem {
  block: Block;
  width: number;
}

/** The logo in its own proportions or, without one, the business's initials on a tile. */
export function emblem(name: string, logo: Picture | undefined, tile: Surface): Emblem {
  if (!logo) {
    const style = inColour(TYPE.name, COLOURS.brand);
    const letters = unbroken(initialsOf(name), style, 'centre');
    const block = panel(tile, padded(8, (EMBLEM_HEIGHT - style.leading) / 2, letters));
    return { block, width: EMBLEM_HEIGHT };
  }
  const { width } = fitWithin(logo, { width: WIDEST_LOGO, height: EMBLEM_HEIGHT });
  const radius = logo.width === logo.height ? 10 : OBLONG_LOGO_RADIUS;
  // White behind it keeps a transparent logo readable on a coloured ground.
  const block = panel({ fill: COLOURS.card, radius }, framed(logo, EMBLEM_HEIGHT, radius));
  return { block, width };
}

export function letterhead(
  { name, contactLines }: DocumentContent['business'],
  logo: Picture | undefined,
  colours = { name: COLOURS.ink, contacts: COLOURS.muted },
): Block {
  const words = stack(0, [
    text(name, inColour(TYPE.name, colours.name)),
    ...contactLines.map(line => text(line, inColour(TYPE.detail, colours.contacts))),
  ]);
  return columns(
    12,
    [emblem(name, logo, { fill: COLOURS.brandTint, radius: 15 }), { block: words }],
    'middle',
  );
}

export const footer =
  ({ business, number }: DocumentContent): Design['footer'] =>
  (page, pageCount) =>
    stack(10, [
      rule(COLOURS.hairline),
      columns(16, [
        { block: text(`${business.name} · ${number}`.replace(/[\s\u0085]+/g, ' '), TYPE.footer) },
        { block: unbroken(`Page ${page} of ${pageCount}`, TYPE.footer, 'right'), width: 70 },
      ]),
    ]);
