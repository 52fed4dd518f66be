import { z } from 'zod';
import * as field from './fields';

/** The units in which an ingredient is stocked and priced. */
const BASE_UNITS = ['g', 'ml', 'each'] as const;
export type BaseUnit = (typeof BASE_UNITS)[number];

export const UNITS = [...BASE_UNITS, 'kg', 'l', 'oz', 'lb', 'tsp', 'tbsp', 'floz', 'cup'] as const;
export type Unit = (typeof UNITS)[number];

export const SUPPLY_CATEGORIES = ['packaging', 'box', 'board', 'equipment'] as const;
export type SupplyCategory = (typeof SUPPLY_CATEGORIES)[number];

const itemKind = z.enum(['ingredient', 'supply']);
export type ItemKind = z.output<typeof itemKind>;

export const ITEM_TABLES = { ingredient: 'ingredients', supply: 'supplies' } as const;

/** An amount of one pantry item, in that item's base unit. */
export const itemAmountSchema = z.object({ itemId: field.id, itemKind, qty: field.decimal });
export type ItemAmount = z.output<typeof itemAmountSchema>;

export const ingredientSchema = z.object({
  ...field.owned,
  name: field.name,
  unit: z.enum(BASE_UNITS),
  packSize: field.positiveDecimal,
  /** The unit printed on the pack. `packSize` is always in the base unit. */
  packUnit: field.optional(z.enum(UNITS)),
  packPrice: field.decimal,
  needsPrice: z.boolean().default(false),
  /** The stock it was created with. Today's figure is worked out from its stock events. */
  stockQty: field.decimal.default('0'),
  lowStockAt: field.optional(field.decimal),
  gramsPerCup: field.optional(field.positiveDecimal),
  createdAt: field.optional(field.instant),
});
export type Ingredient = z.output<typeof ingredientSchema>;

export const supplySchema = z.object({
  ...field.owned,
  name: field.name,
  category: z.enum(SUPPLY_CATEGORIES),
  unitCost: field.decimal,
  packSize: field.wholeNumber(1).default(1),
  /** The stock it was created with. Today's figure is worked out from its stock events. */
  stockQty: field.count.default(0),
  lowStockAt: field.optional(field.count),
  createdAt: field.optional(field.instant),
});
export type Supply = z.output<typeof supplySchema>;

export const shoppingTickSchema = z.object({
  ...field.stamped,
  ...itemAmountSchema.shape,
  tickedAt: field.instant,
  /** The shortfall that the line showed, so that it reads the same once struck through. */
  shortQty: field.optional(field.decimal),
});
export type ShoppingTick = z.output<typeof shoppingTickSchema>;

export const stockAdjustmentSchema = z.object({
  ...field.stamped,
  ...itemAmountSchema.shape,
  /** A count sets the stock to `qty`, waste takes `qty` away, and the others add it. */
  reason: z.enum(['count', 'waste', 'bought', 'returned']),
  adjustedAt: field.instant,
  note: field.lineOfText.default(''),
});
export type StockAdjustment = z.output<typeof stockAdjustmentSchema>;
