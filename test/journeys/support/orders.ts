import type { Order } from '../../../shared/records/order';
import {
  aCustomer,
  anIngredient,
  anOrder,
  anOrderRecipe,
  anOrderSupply,
  aRecipe,
  aRecipeLine,
  aSupply,
} from '../../support/records';
import type { Baker } from './Baker';
import { momentIn } from './days';

/** A confirmed order for 60.00: a sponge with 4.00 of butter in it, a 1.50 box and two hours. */
export function aCakeOrder(fields: Partial<Order> = {}) {
  const customer = aCustomer({ phone: '+44 7700 900123' });
  const butter = anIngredient({
    name: 'Butter',
    packSize: '250',
    packPrice: '2',
    stockQty: '2000',
  });
  const box = aSupply({ stockQty: 3, lowStockAt: 2 });
  const sponge = aRecipe();
  const order = anOrder({
    customerId: customer.id,
    status: 'confirmed',
    dueAt: momentIn(5),
    price: '60',
    estHours: '2',
    ...fields,
  });
  const records = {
    customers: [customer],
    ingredients: [butter],
    supplies: [box],
    recipes: [sponge],
    recipeLines: [aRecipeLine({ recipeId: sponge.id, ingredientId: butter.id })],
    orders: [order],
    orderRecipes: [anOrderRecipe({ orderId: order.id, recipeId: sponge.id })],
    orderSupplies: [anOrderSupply({ orderId: order.id, supplyId: box.id })],
  };
  return { order, customer, butter, box, sponge, records };
}

/** Priya's £60 lemon drizzle, due in ten days. */
export async function seedEnquiry(baker: Baker, fields: Partial<Order> = {}) {
  const priya = aCustomer({ phone: '07700 900123', email: 'priya@example.com' });
  const order = anOrder({ customerId: priya.id, price: '60', dueAt: momentIn(10), ...fields });
  await baker.seed({ customers: [priya], orders: [order] });
}
