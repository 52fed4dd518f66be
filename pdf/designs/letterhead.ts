import type { DocumentContent } from '../../shared/records/document';
import { initialsOf } from '../../shared/text';
import { columns, fitWithin, framed, nothing, padded, panel, rule, stack } from '../layout/blocks';
import type { Block, Picture, Surface } from '../layout/marks';
import type { Design } from '../layout/pages';
import { heading, text, unbroken } from '../layout/textBlocks';
import { COLOURS, inColour, TYPE } from './styles';

const EMBLEM_HEIGHT = 56;
const WIDEST_LOGO = 140;
const WIDEST_BESIDE_NAME = 90;

interface Emblem {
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
  const radius = logo.width === logo.height ? 10 : 4;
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
    heading(name, inColour(TYPE.name, colours.name)),
    ...contactLines.map(line => text(line, inColour(TYPE.detail, colours.contacts))),
  ]);
  const badge = emblem(name, logo, { fill: COLOURS.brandTint, radius: 15 });
  return badge.width > WIDEST_BESIDE_NAME
    ? stack(8, [columns(0, [badge, { block: nothing }]), words])
    : columns(12, [badge, { block: words }], 'middle');
}

export const footer =
  ({ business, number }: DocumentContent, inset = 0): Design['footer'] =>
  (page, pageCount) =>
    stack(10, [
      rule(COLOURS.hairline),
      padded(
        inset,
        0,
        columns(16, [
          { block: text(`${business.name} · ${number}`.replace(/[\s\u0085]+/g, ' '), TYPE.footer) },
          { block: unbroken(`Page ${page} of ${pageCount}`, TYPE.footer, 'right'), width: 70 },
        ]),
      ),
    ]);
