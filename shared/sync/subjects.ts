import type { Rejection } from '../contract';
import { ITEM_TABLES } from '../records/pantry';
import { TABLE_NAMES, type TableName } from '../records/tables';
import type { Change } from './changes';

const SUBJECT_TABLES = [
  'businesses',
  'customers',
  'ingredients',
  'supplies',
  'recipes',
  'orders',
] as const;
export type SubjectTable = (typeof SUBJECT_TABLES)[number];

/** What the baker would say that a record is about: a payment is about its order. */
export interface Subject {
  table: SubjectTable;
  id: string;
}

export const RECORD_NAMES: Record<TableName, string> = {
  businesses: 'Settings',
  customers: 'Customer',
  ingredients: 'Ingredient',
  supplies: 'Supply',
  recipes: 'Recipe',
  recipeLines: 'Ingredients',
  orders: 'Order',
  orderRecipes: 'Recipes',
  orderSupplies: 'Supplies',
  timeSessions: 'Time',
  documents: 'Quote or invoice',
  reminders: 'Reminder',
  shoppingTicks: 'Shopping',
  stockAdjustments: 'Stock',
  deliveries: 'Delivery',
  payments: 'Payment',
};

/** The server starts a reason with the path of the field at fault. */
const FIELD_PATH = /^([a-z][A-Za-z]*)[\w.]*: /;

export const tableNamed = (name: string): TableName | undefined =>
  TABLE_NAMES.find(table => table === name);

export function subjectOfChange({ table, record }: Change): Subject | undefined {
  const own = SUBJECT_TABLES.find(subject => subject === table);
  if (own) return { table: own, id: record.id };
  if ('orderId' in record && record.orderId) return { table: 'orders', id: record.orderId };
  if ('customerId' in record && record.customerId)
    return { table: 'customers', id: record.customerId };
  if ('recipeId' in record) return { table: 'recipes', id: record.recipeId };
  if (!('itemId' in record)) return undefined;
  return { table: ITEM_TABLES[record.itemKind], id: record.itemId };
}

/** "Ingredient, pack size: Enter more than zero". */
export function explainRejection({ table, reason }: Rejection): string {
  const known = tableNamed(table);
  const field = FIELD_PATH.exec(reason)?.[1]?.replace(/[A-Z]/g, ' $&').toLowerCase();
  const place = [known && RECORD_NAMES[known], field].filter(Boolean).join(', ');
  return [place, reason.replace(FIELD_PATH, '')].filter(Boolean).join(': ');
}
