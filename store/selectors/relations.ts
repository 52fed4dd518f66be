import type { Payment } from '../../shared/records/order';
import { rememberPerObject } from '../../shared/remember';
import { compareText, fold } from '../../shared/text';
import type { RootState } from '../state';
import { groupedBy } from '../tables/groups';
import { sortedBy } from '../tables/views';

interface Named {
  name: string;
}

/** For searching and sorting. */
export const foldedName = rememberPerObject((record: Named) => fold(record.name));

const byName = (a: Named, b: Named): number => compareText(foldedName(a), foldedName(b));
const byPosition = (a: { position: number }, b: { position: number }): number =>
  a.position - b.position;
const ofOrder = ({ orderId }: { orderId: string }): string => orderId;

export const selectCustomers = sortedBy('customers', byName);
export const selectIngredients = sortedBy('ingredients', byName);
export const selectSupplies = sortedBy('supplies', byName);
export const selectRecipes = sortedBy('recipes', byName);

export const selectLinesByRecipe = groupedBy('recipeLines', line => line.recipeId, {
  order: byPosition,
});
export const selectLinesByIngredient = groupedBy('recipeLines', line => line.ingredientId);

export const selectRecipesByOrder = groupedBy('orderRecipes', ofOrder, { order: byPosition });
export const selectSuppliesByOrder = groupedBy('orderSupplies', ofOrder, { order: byPosition });

/** Undone deliveries are listed too: see `statusOf` and `countedDelivery`. */
export const selectDeliveriesByOrder = groupedBy('deliveries', ofOrder, { withDeleted: true });

export const selectPaymentsByOrder = groupedBy('payments', ofOrder, {
  order: (a, b) => compareText(a.date, b.date) || compareText(a.updatedAt, b.updatedAt),
});
export const selectSessionsByOrder = groupedBy('timeSessions', ofOrder, {
  order: (a, b) => compareText(a.startedAt, b.startedAt),
});
export const selectDocumentsByOrder = groupedBy('documents', ofOrder, {
  order: (a, b) => compareText(a.issuedAt, b.issuedAt),
});

export const selectOrderPayments = (state: RootState, orderId: string): readonly Payment[] =>
  selectPaymentsByOrder(state).of(orderId);
