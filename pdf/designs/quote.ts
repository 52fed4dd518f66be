import type { DocumentContent } from '../../shared/records/document';
import { columns, headed, padded, panel, rule, stack } from '../layout/blocks';
import type { Block, Size } from '../layout/marks';
import type { Design } from '../layout/pages';
import { text, unbroken } from '../layout/textBlocks';
import type { Pictures } from '../write/pictures';
import { orderFigures, type OrderFigures } from './figures';
import { footer, letterhead } from './letterhead';
import { factColumns, figureRow, orderRows, tableHeading, terms, totalsBeside } from './sections';
import { COLOURS, inColour, TYPE } from './styles';
import { datesLine, orderFacts } from './wording';

const title = (content: DocumentContent): Block =>
  stack(0.5, [
    text('Quote', TYPE.title, 'right'),
    text(content.number, TYPE.figure, 'right'),
    unbroken(datesLine(content), TYPE.detail, 'right'),
  ]);

const totals = ({ total, deposit }: OrderFigures): Block =>
  stack(11.5, [
    panel(
      { fill: COLOURS.brandTint, radius: 10 },
      padded(14, 13.5, figureRow(total, inColour(TYPE.strong, COLOURS.brand), TYPE.total, 164)),
    ),
    padded(
      14,
      0,
      stack(
        6,
        deposit.map(figure => figureRow(figure)),
      ),
    ),
  ]);

export function quote(content: DocumentContent, { logo, photo }: Pictures, paper: Size): Design {
  const figures = orderFigures(content);
  const header = columns(16, [
    { block: letterhead(content.business, logo) },
    { block: title(content), width: 204 },
  ]);
  const facts = panel(
    { fill: COLOURS.page, radius: 12 },
    padded(18, 15.5, factColumns(orderFacts(content))),
  );
  const table = headed(
    0,
    stack(7, [tableHeading('Your order'), rule(COLOURS.hairline)]),
    orderRows(content, figures),
  );
  return {
    paper,
    margin: 48,
    body: stack(32, [
      header,
      facts,
      stack(16, [table, totalsBeside(photo, totals(figures))]),
      terms(content),
    ]),
    footer: footer(content),
  };
}
