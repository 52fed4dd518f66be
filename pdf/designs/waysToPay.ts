import { httpsLink } from '../../shared/records/fields';
import type { DocumentContent } from '../../shared/records/document';
import {
  columns,
  headed,
  keptWithNext,
  linked,
  padded,
  panel,
  stack,
  together,
} from '../layout/blocks';
import type { Block, Surface } from '../layout/marks';
import { text, unbroken } from '../layout/textBlocks';
import { caption, COLOURS, inColour, TYPE } from './styles';

const BUTTON_WIDTH = 170;

function button(label: string, url: string, isMain: boolean, radius: number): Block {
  const surface: Surface = isMain
    ? { fill: COLOURS.brand, radius }
    : { fill: COLOURS.card, border: COLOURS.brand, radius };
  const style = inColour(TYPE.figure, isMain ? COLOURS.onBrand : COLOURS.brand);
  return linked(url, panel(surface, padded(12, 9, unbroken(label, style, 'centre'))));
}

/** The payment link, the PayPal button and the bank details, each only when it is set. */
export function waysToPay(content: DocumentContent, buttonRadius: number): Block {
  const buttons = [
    { label: 'Pay online', url: content.paymentLink ?? '' },
    { label: 'Pay with PayPal', url: content.paypalLink ?? '' },
  ]
    .filter(({ url }) => httpsLink.safeParse(url).success)
    .map(({ label, url }, index) => button(label, url, index === 0, buttonRadius));

  const title = text('How to pay', TYPE.item);

  if (!content.bankDetails.trim()) {
    const cells = buttons.map(block => ({ block, width: BUTTON_WIDTH }));
    return headed(10, title, columns(10, cells));
  }
  const bank = stack(7, [
    keptWithNext(7, title),
    headed(3, caption('Bank transfer'), text(content.bankDetails, TYPE.body)),
  ]);
  if (buttons.length === 0) return together(bank);
  return together(
    columns(24, [{ block: bank }, { block: stack(8, buttons), width: BUTTON_WIDTH }], 'middle'),
  );
}
