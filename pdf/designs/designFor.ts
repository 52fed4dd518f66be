import type { DocumentContent } from '../../shared/records/document';
import type { Design } from '../layout/pages';
import type { Pictures } from '../write/pictures';
import { classicInvoice } from './classicInvoice';
import { modernInvoice } from './modernInvoice';
import { quote } from './quote';

const A4 = { width: 595.28, height: 841.89 };
const LETTER = { width: 612, height: 792 };
const LETTER_CURRENCIES = ['USD', 'CAD'];

const INVOICES = { classic: classicInvoice, modern: modernInvoice };

export function designFor(content: DocumentContent, pictures: Pictures): Design {
  const paper = LETTER_CURRENCIES.includes(content.currency) ? LETTER : A4;
  const design = content.kind === 'quote' ? quote : INVOICES[content.template];
  return design(content, pictures, paper);
}
