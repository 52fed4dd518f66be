import { randomUUID } from 'node:crypto';
import {
  RECORD_SCHEMAS,
  type RecordInput,
  type RecordOf,
  type TableName,
} from '../../shared/records/tables';

/** Before any clock that a test sets, so that every edit wins over a built record. */
export const LONG_AGO = '2020-01-01T00:00:00.000Z';

const builder =
  <Table extends TableName>(table: Table, usual: () => Partial<RecordInput<Table>>) =>
  (fields: Partial<RecordInput<Table>> = {}) =>
    RECORD_SCHEMAS[table].parse({
      id: randomUUID(),
      updatedAt: LONG_AGO,
      createdAt: LONG_AGO,
      ...usual(),
      ...fields,
    }) as RecordOf<Table>;

const ofSomeOrder = () => ({ orderId: randomUUID() });
const ofSomeItem = () => ({ itemId: randomUUID(), itemKind: 'ingredient' as const, qty: '100' });

export const aBusiness = builder('businesses', () => ({ name: 'Rye & Rose', hourlyRate: '15' }));
export const aCustomer = builder('customers', () => ({ name: 'Priya Raman' }));
export const anIngredient = builder('ingredients', () => ({
  name: 'Flour',
  unit: 'g' as const,
  packSize: '1000',
  packPrice: '2',
}));
export const aSupply = builder('supplies', () => ({
  name: 'Cake box',
  category: 'box' as const,
  unitCost: '1.5',
}));
export const aRecipe = builder('recipes', () => ({ name: 'Vanilla sponge', yieldServings: 10 }));
export const aRecipeLine = builder('recipeLines', () => ({
  recipeId: randomUUID(),
  ingredientId: randomUUID(),
  qty: '500',
  unit: 'g' as const,
}));
export const anOrder = builder('orders', () => ({
  customerId: randomUUID(),
  title: 'Lemon drizzle',
}));
export const anOrderRecipe = builder('orderRecipes', () => ({
  ...ofSomeOrder(),
  recipeId: randomUUID(),
  scale: '1',
}));
export const anOrderSupply = builder('orderSupplies', () => ({
  ...ofSomeOrder(),
  supplyId: randomUUID(),
  qty: 1,
}));
export const aTimeSession = builder('timeSessions', () => ({
  ...ofSomeOrder(),
  type: 'bake' as const,
  startedAt: LONG_AGO,
}));
export const aDocument = builder('documents', () => ({
  ...ofSomeOrder(),
  kind: 'quote' as const,
  number: 'Q-0001',
  total: '60',
  issuedAt: LONG_AGO,
}));
export const aReminder = builder('reminders', () => ({ kind: 'prep' as const, fireAt: LONG_AGO }));
export const aShoppingTick = builder('shoppingTicks', () => ({
  ...ofSomeItem(),
  tickedAt: LONG_AGO,
}));
export const aStockAdjustment = builder('stockAdjustments', () => ({
  ...ofSomeItem(),
  reason: 'count' as const,
  adjustedAt: LONG_AGO,
}));
export const aDelivery = builder('deliveries', () => ({ ...ofSomeOrder(), deliveredAt: LONG_AGO }));
export const aPayment = builder('payments', () => ({
  ...ofSomeOrder(),
  amount: '30',
  date: '2020-01-01',
}));
