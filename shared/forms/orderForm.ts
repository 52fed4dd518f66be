import { z } from 'zod';
import { documentTotals } from '../documents/totals';
import { LIMITS } from '../limits';
import { moneyForEditing, type MoneyStyle } from '../money/money';
import { dec, ZERO, type Decimal } from '../numbers/decimal';
import { numberForEditing } from '../numbers/formatNumber';
import type { OrderDetails, RecipeEntry, SupplyEntry } from '../orders/details';
import { lacksDateFor } from '../orders/moves';
import type { PricedFields } from '../orders/pricing';
import * as field from '../records/fields';
import type { DecimalText } from '../records/fields';
import {
  fulfilment,
  type Fulfilment,
  type Order,
  type OrderRecipe,
  type OrderStatus,
  type OrderSupply,
} from '../records/order';
import { atTime, dayOf } from '../time/days';
import { formatTime } from '../time/wording';
import { orBlank, typedCharge, typedCount, typedDecimal, typedText, type Typed } from './typed';

export interface DueValues {
  dueOn: string;
  dueTime: string;
}

export interface OrderValues extends DueValues {
  customerId: string;
  title: string;
  servings: string;
  fulfilment: Fulfilment;
  deliveryAddress: string;
  recipes: RecipeEntry[];
  supplies: SupplyEntry[];
  extraCost: string;
  estHours: string;
  targetMarginPct: DecimalText | null;
  price: string;
  extras: { name: string; amount: string }[];
  description: string;
  allergies: string;
  notes: string;
}

interface SavedLines {
  recipes: readonly OrderRecipe[];
  supplies: readonly OrderSupply[];
}

export const NO_DUE_DATE: DueValues = { dueOn: '', dueTime: '12:00' };

export const BLANK_ORDER: OrderValues = {
  ...NO_DUE_DATE,
  customerId: '',
  title: '',
  servings: '',
  fulfilment: 'collection',
  deliveryAddress: '',
  recipes: [],
  supplies: [],
  extraCost: '',
  estHours: '',
  targetMarginPct: null,
  price: '',
  extras: [],
  description: '',
  allergies: '',
  notes: '',
};

const NEEDS_DATE = 'A confirmed order needs a date';

export const typedPrice = (style: MoneyStyle): Typed<DecimalText | null> =>
  orBlank(typedCharge(style), null);

const typedOrZero = (locale: string): Typed<DecimalText> => orBlank(typedDecimal(locale), '0');

/** Null for a row that was added and left empty. */
const typedExtra = (
  style: MoneyStyle,
): z.ZodType<Order['extras'][number] | null, OrderValues['extras'][number]> =>
  z
    .object({ name: z.string(), amount: z.string() })
    .transform(extra => ((extra.name + extra.amount).trim() ? extra : null))
    .pipe(z.object({ name: typedText(field.name), amount: typedCharge(style) }).nullable());

export const dueForm = z
  .object({ dueOn: z.string().min(1, NEEDS_DATE).pipe(field.plainDate), dueTime: z.string() })
  .transform(({ dueOn, dueTime }) => ({ dueAt: atTime(dueOn, dueTime) }));

export const orderForm = (
  style: MoneyStyle,
  status: OrderStatus = 'enquiry',
): z.ZodType<OrderDetails, OrderValues> =>
  z
    .object({
      customerId: z.string().min(1, 'Choose who it is for'),
      title: typedText(field.shortText),
      servings: orBlank(typedCount(style.locale), null),
      dueOn: z
        .string()
        .refine(day => !lacksDateFor({ dueAt: day }, status), NEEDS_DATE)
        .pipe(orBlank(field.plainDate, '')),
      dueTime: z.string(),
      fulfilment,
      deliveryAddress: typedText(field.lineOfText),
      // A line is checked in its own sheet, before it reaches this form.
      recipes: z.array(z.custom<RecipeEntry>()),
      supplies: z.array(z.custom<SupplyEntry>()),
      extraCost: typedOrZero(style.locale),
      estHours: typedOrZero(style.locale),
      targetMarginPct: field.marginPercent.nullable(),
      price: typedPrice(style),
      extras: z
        .array(typedExtra(style))
        .max(LIMITS.orderExtras)
        .transform(extras => extras.filter(extra => extra !== null)),
      description: typedText(field.longText),
      allergies: typedText(field.longText),
      notes: typedText(field.longText),
    })
    .transform(({ dueOn, dueTime, ...details }) => ({
      ...details,
      dueAt: dueOn ? atTime(dueOn, dueTime) : null,
    }));

/** For the live figures: a number that is still being typed counts as blank. */
export const pricedSoFar = (
  values: Pick<OrderValues, keyof PricedFields>,
  style: MoneyStyle,
): PricedFields => {
  const number = typedOrZero(style.locale).catch('0');
  return {
    extraCost: number.parse(values.extraCost),
    estHours: number.parse(values.estHours),
    targetMarginPct: values.targetMarginPct,
    price: typedPrice(style).catch(null).parse(values.price),
  };
};

/** By how much the extras typed so far pass the price. A document prints that as a discount. */
export function extrasOverPrice(
  values: Pick<OrderValues, 'price' | 'extras'>,
  style: MoneyStyle,
): Decimal {
  const charge = typedPrice(style).catch(null);
  const total = charge.parse(values.price);
  if (total === null) return ZERO;
  const extras = values.extras.map(({ name, amount }) => ({
    name,
    amount: charge.parse(amount) ?? '0',
  }));
  return documentTotals({ currency: style.currency, total, extras, depositPct: '0', payments: [] })
    .discount;
}

const unlessZero = (value: DecimalText): DecimalText | null => (dec(value).isZero() ? null : value);

export const orderValues = (order: Order, lines: SavedLines, style: MoneyStyle): OrderValues => ({
  ...(order.dueAt ? { dueOn: dayOf(order.dueAt), dueTime: formatTime(order.dueAt) } : NO_DUE_DATE),
  customerId: order.customerId,
  title: order.title,
  servings: numberForEditing(order.servings, style.locale),
  fulfilment: order.fulfilment,
  deliveryAddress: order.deliveryAddress,
  recipes: lines.recipes.map(({ id, recipeId, scale }) => ({ lineId: id, recipeId, scale })),
  supplies: lines.supplies.map(({ id, supplyId, qty }) => ({ lineId: id, supplyId, qty })),
  extraCost: moneyForEditing(unlessZero(order.extraCost), style),
  estHours: numberForEditing(unlessZero(order.estHours), style.locale),
  targetMarginPct: order.targetMarginPct,
  price: moneyForEditing(order.price, style),
  extras: order.extras.map(({ name, amount }) => ({
    name,
    amount: moneyForEditing(amount, style),
  })),
  description: order.description,
  allergies: order.allergies,
  notes: order.notes,
});

/** "Order again": the same cake at the same time of day, on a day still to be chosen. */
export const repeatValues = (values: OrderValues): OrderValues => ({
  ...values,
  dueOn: '',
  recipes: values.recipes.map(line => ({ ...line, lineId: null })),
  supplies: values.supplies.map(line => ({ ...line, lineId: null })),
});
