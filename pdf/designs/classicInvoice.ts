import type { DocumentContent } from '../../shared/records/document';
import {
  columns,
  firstWithin,
  headed,
  nothing,
  padded,
  rule,
  stack,
  together,
} from '../layout/blocks';
import type { Block, Mark, Picture, Size } from '../layout/marks';
import type { Design } from '../layout/pages';
import { heading, text } from '../layout/textBlocks';
import type { Pictures } from '../write/pictures';
import { orderFigures, type OrderFigures } from './figures';
import { emblem, footer } from './letterhead';
import { factColumns, figureRow, orderRows, tableHeading, terms, totalsBeside } from './sections';
import { COLOURS, inColour, TYPE } from './styles';
import { waysToPay } from './waysToPay';
import { datesLine, orderFacts } from './wording';

const { brand, ink, biscuit, success } = COLOURS;

const frame = (paper: Size, inset: number): Mark => ({
  kind: 'shape',
  x: inset,
  y: inset,
  width: paper.width - 2 * inset,
  height: paper.height - 2 * inset,
  border: biscuit,
});

function masthead({ name, contactLines }: DocumentContent['business'], logo?: Picture): Block {
  const seal = emblem(name, logo, { border: biscuit, radius: Infinity });
  const [address = '', ...others] = contactLines.map(line => line.replace(/,?\s*\n\s*/g, ', '));
  const contacts = (...lines: string[][]): Block =>
    text(lines.map(parts => parts.join('  ·  ')).join('\n'), TYPE.detail, 'centre');
  return stack(8, [
    columns(0, [{ block: nothing }, seal, { block: nothing }]),
    stack(2, [
      heading(name, { ...TYPE.name, size: 23, leading: 27 }, 'centre'),
      firstWithin(TYPE.detail.leading, [
        contacts([address, ...others]),
        contacts([address], others),
      ]),
    ]),
  ]);
}

function title(content: DocumentContent): Block {
  const line = columns(
    16,
    [
      { block: text(`Invoice ${content.number}`, inColour(TYPE.item, brand)) },
      { block: text(datesLine(content), inColour(TYPE.detail, ink), 'right') },
    ],
    'middle',
  );
  return stack(8, [rule(biscuit), line, rule(biscuit)]);
}

function totals({ total, payments, balance, isSettled }: OrderFigures): Block {
  const colour = isSettled ? success : ink;
  const amountStyle = { ...TYPE.name, colour };
  const doubleRule = stack(1.5, [rule(colour), rule(colour)]);
  return stack(8, [
    stack(
      4,
      [total, ...payments].map(figure => figureRow(figure, TYPE.body, TYPE.figure, 100)),
    ),
    together(
      stack(7, [
        rule(colour),
        figureRow(balance, { ...TYPE.item, size: 13, colour }, amountStyle, 150),
        doubleRule,
      ]),
    ),
  ]);
}

/** Engraved stationery: a centred masthead and ruled figures inside a fine double frame. */
export function classicInvoice(
  content: DocumentContent,
  { logo, photo }: Pictures,
  paper: Size,
): Design {
  const figures = orderFigures(content);
  const table = headed(
    0,
    stack(6, [tableHeading('Description', brand), rule(ink)]),
    orderRows(content, figures),
  );
  return {
    paper,
    margin: 50,
    backdrop: [frame(paper, 16), frame(paper, 19)],
    body: stack(18, [
      masthead(content.business, logo),
      stack(9, [title(content), padded(0, 6, factColumns(orderFacts(content), brand))]),
      stack(12, [table, totalsBeside(photo, totals(figures), 250)]),
      figures.isSettled ? nothing : padded(0, 4, waysToPay(content, 2)),
      terms(content, brand),
    ]),
    footer: footer(content),
  };
}
