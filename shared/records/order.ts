import { z } from 'zod';
import { LIMITS } from '../limits';
import * as field from './fields';
import { itemAmountSchema } from './pantry';

export const ORDER_STATUSES = [
  'enquiry',
  'quoted',
  'confirmed',
  'in_progress',
  'ready',
  'delivered',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const PAYMENT_METHODS = ['bank_transfer', 'cash', 'card', 'paypal', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const fulfilment = z.enum(['collection', 'delivery']);
export type Fulfilment = z.output<typeof fulfilment>;

/** A named part of the price, such as delivery or a topper. It is not added on top. */
export const orderExtraSchema = z.object({ name: field.name, amount: field.decimal });

export const orderSchema = z.object({
  ...field.owned,
  customerId: field.id,
  title: field.shortText.default(''),
  /** Printed for the customer; `notes` never are. */
  description: field.longText.default(''),
  servings: field.optional(field.count),
  allergies: field.longText.default(''),
  dueAt: field.optional(field.instant),
  fulfilment: fulfilment.default('collection'),
  deliveryAddress: field.lineOfText.default(''),
  /** As last saved. Read it through `statusOf`, since a live delivery overrides it. */
  status: z.enum(ORDER_STATUSES).default('enquiry'),
  /** Where Undo returns to. */
  previousStatus: field.optional(z.enum(ORDER_STATUSES)),
  cancelledAt: field.optional(field.instant),
  estHours: field.decimal.default('0'),
  extraCost: field.decimal.default('0'),
  /** Null follows the business's default margin. */
  targetMarginPct: field.optional(field.marginPercent),
  price: field.optional(field.decimal),
  extras: z.array(orderExtraSchema).max(LIMITS.orderExtras).default([]),
  notes: field.longText.default(''),
  source: z.enum(['app', 'booking_form']).default('app'),
  referencePhotoUrls: z.array(field.mediaUrl).max(LIMITS.orderPhotos).default([]),
  createdAt: field.instant,
});
export type Order = z.output<typeof orderSchema>;

const orderLine = { ...field.stamped, orderId: field.id, position: field.count.default(0) };

export const orderRecipeSchema = z.object({
  ...orderLine,
  recipeId: field.id,
  scale: field.positiveDecimal,
});
export type OrderRecipe = z.output<typeof orderRecipeSchema>;

export const orderSupplySchema = z.object({ ...orderLine, supplyId: field.id, qty: field.count });
export type OrderSupply = z.output<typeof orderSupplySchema>;

/** What an order cost and used when it was delivered. Later price changes never touch it. */
export const deliverySchema = z.object({
  ...field.stamped,
  orderId: field.id,
  deliveredAt: field.instant,
  ingredientCost: field.decimal.default('0'),
  supplyCost: field.decimal.default('0'),
  extraCost: field.decimal.default('0'),
  hourlyRate: field.decimal.default('0'),
  recipeCosts: z
    .array(z.object({ recipeId: field.id, cost: field.decimal }))
    .max(LIMITS.listLength)
    .default([]),
  /** An ingredient had no price, or could not be converted, when the costs were frozen. */
  costIncomplete: z.boolean().default(false),
  stockUsed: z.array(itemAmountSchema).max(LIMITS.listLength).default([]),
});
export type Delivery = z.output<typeof deliverySchema>;

export const paymentSchema = z.object({
  ...field.stamped,
  orderId: field.id,
  /** A refund is negative. */
  amount: field.signedDecimal,
  date: field.plainDate,
  method: z.enum(PAYMENT_METHODS).default('other'),
});
export type Payment = z.output<typeof paymentSchema>;
