import type { DocumentContent } from '../../shared/records/document';
import {
  columns,
  framed,
  headed,
  keptWithNext,
  nothing,
  padded,
  rule,
  stack,
  together,
} from '../layout/blocks';
import type { Block, Picture } from '../layout/marks';
import { text, unbroken } from '../layout/textBlocks';
import type { TextStyle } from '../text/lines';
import type { Figure, OrderFigures } from './figures';
import { caption, COLOURS, TYPE } from './styles';
import { lengthyAllergies, type Fact } from './wording';

const AMOUNT_WIDTH = 110;
const TOTALS_WIDTH = 230;
const TALLEST_PHOTO = 150;

const factColumn = ({ label, value, details }: Fact, labelColour?: string): Block =>
  headed(
    2,
    caption(label, 'left', labelColour),
    stack(1.5, [text(value, TYPE.strong), ...details.map(detail => text(detail, TYPE.detail))]),
  );

export const factColumns = (facts: Fact[], labelColour?: string): Block =>
  columns(
    12,
    facts.map(fact => ({ block: factColumn(fact, labelColour) })),
  );

/** A label and its amount, level with each other. */
export const figureRow = (
  { label, amount }: Figure,
  labelStyle: TextStyle = TYPE.body,
  amountStyle: TextStyle = TYPE.figure,
  amountWidth = 76,
): Block =>
  columns(4, [
    { block: text(label, { ...labelStyle, leading: amountStyle.leading }) },
    { block: unbroken(amount, amountStyle, 'right'), width: amountWidth },
  ]);

export const tableHeading = (label: string, colour?: string): Block =>
  columns(0, [
    { block: caption(label, 'left', colour) },
    { block: caption('Amount', 'right', colour) },
  ]);

/** The cake and its extras, each over a hairline. */
export function orderRows({ order }: DocumentContent, figures: OrderFigures, inset = 0): Block {
  const amountStyle = { ...TYPE.strong, leading: TYPE.item.leading };
  const about = stack(12, [
    text(order.description, TYPE.description),
    headed(2, caption('Allergies noted'), text(lengthyAllergies(order), TYPE.description)),
  ]);
  const cake = stack(4, [
    keptWithNext(4, figureRow(figures.cake, TYPE.item, amountStyle, AMOUNT_WIDTH)),
    columns(30, [{ block: about }, { block: nothing, width: AMOUNT_WIDTH }]),
  ]);
  const extras = figures.extras.map(extra =>
    padded(inset, 12.5, figureRow(extra, TYPE.strong, TYPE.strong, AMOUNT_WIDTH)),
  );
  return stack(
    0,
    [padded(inset, 16.5, cake), ...extras].map(row =>
      together(stack(0, [row, rule(COLOURS.hairline)])),
    ),
  );
}

export const totalsBeside = (
  photo: Picture | undefined,
  totals: Block,
  width = TOTALS_WIDTH,
): Block =>
  together(
    columns(28, [
      { block: photo ? framed(photo, TALLEST_PHOTO, 10) : nothing },
      { block: totals, width },
    ]),
  );

export const terms = (content: DocumentContent, labelColour?: string): Block =>
  headed(5, caption('Terms', 'left', labelColour), text(content.terms, TYPE.terms));
