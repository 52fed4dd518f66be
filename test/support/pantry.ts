import type { OrderStatus } from '../../shared/records/order';
import type { Ingredient } from '../../shared/records/pantry';
import { aCustomer, anOrder, anOrderRecipe, aRecipe, aRecipeLine } from './records';

interface Use {
  qty: string;
  scale?: string;
  status?: OrderStatus;
  dueAt?: string;
  title?: string;
  price?: string;
}

/** An ingredient with one confirmed order, and its own recipe, for each use of it. */
export function ordersUsing(ingredient: Ingredient, uses: Use[]) {
  const customer = aCustomer();
  const made = uses.map(({ qty, scale = '1', ...fields }) => {
    const recipe = aRecipe();
    const order = anOrder({
      customerId: customer.id,
      status: 'confirmed',
      dueAt: '2027-01-12T12:00:00.000Z',
      ...fields,
    });
    return {
      recipe,
      order,
      line: aRecipeLine({
        recipeId: recipe.id,
        ingredientId: ingredient.id,
        qty,
        unit: ingredient.unit,
      }),
      orderRecipe: anOrderRecipe({ orderId: order.id, recipeId: recipe.id, scale }),
    };
  });
  return {
    customers: [customer],
    ingredients: [ingredient],
    recipes: made.map(({ recipe }) => recipe),
    recipeLines: made.map(({ line }) => line),
    orders: made.map(({ order }) => order),
    orderRecipes: made.map(({ orderRecipe }) => orderRecipe),
  };
}
