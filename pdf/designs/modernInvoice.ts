import type { DocumentContent } from '../../shared/records/document';
import {
  banner,
  columns,
  headed,
  nothing,
  padded,
  panel,
  rule,
  space,
  stack,
  together,
} from '../layout/blocks';
import type { Block, Picture, Size } from '../layout/marks';
import type { Design } from '../layout/pages';
import { text, unbroken } from '../layout/textBlocks';
import type { Pictures } from '../write/pictures';
import { orderFigures, type OrderFigures } from './figures';
import { footer, letterhead } from './letterhead';
import { factColumns, figureRow, orderRows, tableHeading, terms, totalsBeside } from './sections';
import { caption, COLOURS, inColour, TYPE } from './styles';
import { waysToPay } from './waysToPay';
import { datesLine, orderFacts } from './wording';

const MARGIN = 36;
const INSET = 16;
const { brand, brandMid, brandSoft, brandTint, onBrand, page, success, successTint } = COLOURS;

function header(content: DocumentContent, figures: OrderFigures, logo?: Picture): Block {
  const headline = figures.isSettled ? { label: 'Thank you', amount: 'Paid' } : figures.balance;
  const amount = stack(0, [
    caption(headline.label, 'right', brandSoft),
    unbroken(headline.amount, { ...TYPE.title, size: 36, leading: 42, colour: onBrand }, 'right'),
  ]);
  const identity = letterhead(content.business, logo, { name: onBrand, contacts: brandTint });
  const reference = [
    { block: text(`Invoice ${content.number}`, inColour(TYPE.strong, onBrand)) },
    { block: text(datesLine(content), inColour(TYPE.detail, brandTint), 'right') },
  ];
  const band = stack(0, [
    columns(20, [{ block: identity }, { block: amount, width: 190 }], 'middle'),
    space(20),
    rule(brandMid),
    padded(0, 14, columns(16, reference, 'middle')),
  ]);
  return banner(brand, MARGIN, padded(INSET, 0, band));
}

function totals({ total, payments, balance, isSettled }: OrderFigures): Block {
  const [colour, fill] = isSettled ? [success, successTint] : [brand, brandTint];
  const rows = [total, ...payments].map(figure => figureRow(figure, TYPE.body, TYPE.figure, 96));
  const due = figureRow(balance, inColour(TYPE.strong, colour), inColour(TYPE.name, colour), 150);
  return stack(10, [
    padded(INSET, 0, stack(4, rows)),
    together(panel({ fill, radius: 12 }, padded(INSET, 10, due))),
  ]);
}

/** A band of colour that leads with what is owed, then soft cards and pill buttons. */
export function modernInvoice(
  content: DocumentContent,
  { logo, photo }: Pictures,
  paper: Size,
): Design {
  const figures = orderFigures(content);
  const table = headed(
    0,
    panel({ fill: page, radius: 9 }, padded(INSET, 8, tableHeading('Your order'))),
    orderRows(content, figures, INSET),
  );
  const howToPay = together(
    panel({ fill: page, radius: 14 }, padded(INSET, 14, waysToPay(content, Infinity))),
  );
  return {
    paper,
    margin: MARGIN,
    body: stack(18, [
      header(content, figures, logo),
      padded(INSET, 3, factColumns(orderFacts(content), brand)),
      stack(12, [table, totalsBeside(photo, totals(figures), 270)]),
      figures.isSettled ? nothing : howToPay,
      padded(INSET, 0, terms(content)),
    ]),
    footer: footer(content, INSET),
  };
}
