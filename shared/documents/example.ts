import { fillMessage, MESSAGES, type MessageKind } from '../messages';
import { formatMoney } from '../money/money';
import { dec, type Numeric } from '../numbers/decimal';
import type { Business } from '../records/business';
import { DOCUMENT_KINDS } from '../records/document';
import type { PlainDate } from '../records/fields';
import { addDays } from '../time/days';
import { formatDay } from '../time/wording';
import { pdfFileName } from './names';
import { documentNumber } from './numbering';
import { documentTotals, type DocumentTotals } from './totals';

const HOURS_OF_PAY = 8;
const WITHOUT_A_RATE = '120';
const DUE_IN_DAYS = 21;
const PLACE_IN_SEQUENCE = 12;

export const EXAMPLE_CUSTOMER = 'Alex Morgan';

/** The figures of an invented order. A day's pay is a believable price in any currency. */
export function exampleTotals({
  currency,
  hourlyRate,
  depositPct,
}: Pick<Business, 'currency' | 'hourlyRate' | 'depositPct'>): DocumentTotals {
  const pay = dec(hourlyRate).times(HOURS_OF_PAY).ceil();
  const total = pay.isZero() ? WITHOUT_A_RATE : pay.toFixed();
  return documentTotals({ currency, total, depositPct, extras: [], payments: [] });
}

/** A wording as an invented customer would receive it, and the PDF that would come with it. */
export function exampleMessage(
  kind: MessageKind,
  wording: string,
  business: Business,
  { locale, today }: { locale: string; today: PlainDate },
): { message: string; fileName: string | null } {
  const attached = DOCUMENT_KINDS.find(documentKind => documentKind === kind);
  const pdf = attached && { kind: attached, number: documentNumber(attached, PLACE_IN_SEQUENCE) };
  const { total, deposit, afterDeposit } = exampleTotals(business);
  const money = (amount: Numeric): string =>
    formatMoney(amount, { currency: business.currency, locale });
  const dayIn = (days: number): string => formatDay(addDays(today, days), 'long', today);

  const message = fillMessage(wording.trim() || MESSAGES[kind].usual, {
    name: EXAMPLE_CUSTOMER,
    business: business.name,
    ...(pdf && {
      cake: 'Lemon layer cake',
      date: dayIn(DUE_IN_DAYS),
      number: pdf.number,
      total: money(total),
    }),
    ...(kind === 'quote' && {
      deposit: money(deposit),
      'valid until': dayIn(business.quoteValidDays),
    }),
    ...(kind === 'invoice' && { balance: money(afterDeposit), 'due date': dayIn(DUE_IN_DAYS) }),
  });
  return { message, fileName: pdf ? pdfFileName(pdf) : null };
}
