import type { z } from 'zod';
import { businessSchema } from './business';
import { customerSchema } from './customer';
import { documentSchema } from './document';
import {
  deliverySchema,
  orderRecipeSchema,
  orderSchema,
  orderSupplySchema,
  paymentSchema,
} from './order';
import {
  ingredientSchema,
  shoppingTickSchema,
  stockAdjustmentSchema,
  supplySchema,
} from './pantry';
import { recipeLineSchema, recipeSchema } from './recipe';
import { reminderSchema, timeSessionSchema } from './time';

/** Every kind of record. The store, its persistence and sync are generic over this table. */
export const RECORD_SCHEMAS = {
  businesses: businessSchema,
  customers: customerSchema,
  ingredients: ingredientSchema,
  supplies: supplySchema,
  recipes: recipeSchema,
  recipeLines: recipeLineSchema,
  orders: orderSchema,
  orderRecipes: orderRecipeSchema,
  orderSupplies: orderSupplySchema,
  timeSessions: timeSessionSchema,
  documents: documentSchema,
  reminders: reminderSchema,
  shoppingTicks: shoppingTickSchema,
  stockAdjustments: stockAdjustmentSchema,
  deliveries: deliverySchema,
  payments: paymentSchema,
} as const;

export type TableName = keyof typeof RECORD_SCHEMAS;
export const TABLE_NAMES = Object.keys(RECORD_SCHEMAS) as TableName[];

type Records = { [Table in TableName]: z.output<(typeof RECORD_SCHEMAS)[Table]> };
type RecordInputs = { [Table in TableName]: z.input<(typeof RECORD_SCHEMAS)[Table]> };

export type RecordOf<Table extends TableName> = Records[Table];
/** A record before its defaults are filled in. */
export type RecordInput<Table extends TableName> = RecordInputs[Table];
export type AnyRecord = RecordOf<TableName>;

/** Records by the name of their table, as they are saved, pushed and pulled. */
export type Changes = { [Table in TableName]?: RecordOf<Table>[] };
