import { z } from 'zod';
import type { DraftChoices } from '../documents/content';
import type { DocumentView } from '../documents/view';
import { moneyForEditing, roundMoney, type MoneyStyle } from '../money/money';
import type { Decimal } from '../numbers/decimal';
import { numberForEditing } from '../numbers/formatNumber';
import type { Business } from '../records/business';
import type { DecimalText, Instant } from '../records/fields';
import * as field from '../records/fields';
import type { Order } from '../records/order';
import { atTime, dayOf, daysBetween } from '../time/days';
import { NO_DUE_DATE, type DueValues } from './orderForm';
import { orBlank, typedCharge, typedCount, typedDecimal, typedText } from './typed';

interface NeededValues extends DueValues {
  title: string;
  price: string;
}

export const neededDetailsForm = (
  style: MoneyStyle,
): z.ZodType<{ title: string; dueAt: Instant; price: DecimalText }, NeededValues> =>
  z
    .object({
      title: typedText(field.shortText.min(1, 'Say what the cake is')),
      dueOn: z.string().min(1, 'Choose a date').pipe(field.plainDate),
      dueTime: z.string(),
      price: typedCharge(style),
    })
    .transform(({ dueOn, dueTime, ...rest }) => ({ ...rest, dueAt: atTime(dueOn, dueTime) }));

export const neededValues = (
  order: Order,
  suggestedPrice: Decimal | null,
  style: MoneyStyle,
): NeededValues => ({
  ...NO_DUE_DATE,
  ...(order.dueAt && { dueOn: dayOf(order.dueAt) }),
  title: order.title,
  price: moneyForEditing(
    order.price ?? (suggestedPrice && roundMoney(suggestedPrice, style.currency)),
    style,
  ),
});

type TypedChoices = Omit<DraftChoices, 'template'>;
type ChoiceValues = Record<keyof TypedChoices, string>;

export const draftChoicesForm = (locale: string): z.ZodType<TypedChoices, ChoiceValues> =>
  z.object({
    depositPct: orBlank(typedDecimal(locale, field.percent), '0'),
    validDays: typedCount(locale, field.daysValid),
    dueDate: orBlank(field.plainDate, null),
    terms: typedText(field.longText),
    photoUrl: orBlank(field.mediaUrl, null),
  });

export const choiceValues = ({ content }: DocumentView, business: Business): ChoiceValues => ({
  depositPct: numberForEditing(content.depositPct, content.locale),
  validDays: String(
    content.kind === 'quote' && content.dueOn
      ? Math.max(daysBetween(content.issuedOn, content.dueOn), 1)
      : business.quoteValidDays,
  ),
  dueDate: content.dueOn ?? '',
  terms: content.terms,
  photoUrl: content.order.photoUrl ?? '',
});
