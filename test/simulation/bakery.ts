import * as build from '../support/records';
import type { Dice } from './dice';

/** What one order takes from the pantry. */
export const USED = { flour: 500, box: 1 };
const DUE_AT = '2027-01-16T14:00:00.000Z';

/** Few records, so that the phones often change the same one. */
export function smallBakery(businessId: string, { id }: Dice) {
  const customer = build.aCustomer({ id: id() });
  const flour = build.anIngredient({ id: id(), stockQty: '3000' });
  const box = build.aSupply({ id: id(), stockQty: 6 });
  const recipe = build.aRecipe({ id: id() });
  const orders = (['enquiry', 'ready', 'ready'] as const).map(status =>
    build.anOrder({ id: id(), customerId: customer.id, status, price: '200', dueAt: DUE_AT }),
  );
  const line = { recipeId: recipe.id, ingredientId: flour.id, qty: String(USED.flour) };
  const records = {
    businesses: [build.aBusiness({ id: businessId })],
    customers: [customer],
    ingredients: [flour],
    supplies: [box],
    recipes: [recipe],
    recipeLines: [build.aRecipeLine({ id: id(), ...line })],
    orders,
    orderRecipes: orders.map(order =>
      build.anOrderRecipe({ id: id(), orderId: order.id, recipeId: recipe.id }),
    ),
    orderSupplies: orders.map(order =>
      build.anOrderSupply({ id: id(), orderId: order.id, supplyId: box.id, qty: USED.box }),
    ),
  };
  return { records, flour, box, orders };
}

export type Bakery = ReturnType<typeof smallBakery>;
