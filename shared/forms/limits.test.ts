import * as build from '../../test/support/records';
import { LIMITS } from '../limits';
import { asPantryItem } from '../pantry/items';
import { UNITS } from '../records/pantry';
import { checkPush } from '../sync/checkPush';
import { PAYMENT_FORM, PRICING_FORM, PROFILE_FORM, TERMS_FORM } from './businessForms';
import { customerForm, customerValues } from './customerForm';
import { draftChoicesForm, neededDetailsForm } from './documentForms';
import { ingredientForm, newIngredientValues } from './ingredientForm';
import { MESSAGES_FORM } from './messagesForm';
import { BLANK_ORDER, dueForm, orderForm } from './orderForm';
import { newPaymentValues, paymentForm } from './paymentForm';
import { recipeForm, recipeValues } from './recipeForm';
import { adjustmentForm } from './stockForms';
import { newSupplyValues, supplyForm } from './supplyForm';

const locale = 'en-GB';
const style = { currency: 'GBP', locale };
const business = build.aBusiness();
const unchecked = { name: () => null, unit: () => null };
const due = { dueOn: '2027-01-16', dueTime: '14:00' };
const pack = { packSize: '1', packPrice: '2' };
const mostDigits = '9'.repeat(LIMITS.wholeDigits);

const PICKED_FROM_LISTS = ['dueTime', 'customerId', 'phoneCountry'];

/** Each is at one of the server's limits, or just past it. */
const EXTREMES = [
  ...[LIMITS.nameLength, LIMITS.lineLength, LIMITS.linkLength, LIMITS.textLength].flatMap(
    length => [
      'a'.repeat(length + 1),
      `${'a'.repeat(length)}@example.com`,
      `pay.example/${'a'.repeat(length - 12)}`,
    ],
  ),
  ...['', ' ', 'A\0', '🎂'.slice(0, 1), 'http://pay.example', '1899-12-31', '3000-01-01'],
  ...['0', '-1', '0.5', '0.000000001', '91', '101', '366', String(LIMITS.count + 1)],
  ...[mostDigits, `${mostDigits}9`, `${mostDigits}.999`],
];

/** The values with one field at a time, at any depth, set to each extreme. */
function variantsOf(value) {
  if (typeof value === 'string') return EXTREMES;
  return Object.entries(value ?? {})
    .filter(([key]) => !PICKED_FROM_LISTS.includes(key))
    .flatMap(([key, inner]) =>
      variantsOf(inner).map(variant =>
        Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: variant }),
      ),
    );
}

const BUILDERS = {
  businesses: () => business,
  customers: build.aCustomer,
  orders: build.anOrder,
  documents: build.aDocument,
  payments: build.aPayment,
  recipes: build.aRecipe,
  ingredients: build.anIngredient,
  supplies: build.aSupply,
  stockAdjustments: build.aStockAdjustment,
};

test.each([
  ...Object.entries({ PROFILE_FORM, PRICING_FORM, PAYMENT_FORM, TERMS_FORM, MESSAGES_FORM }).map(
    ([name, form]) => [name, 'businesses', form.rules(locale), form.valuesOf(business, locale)],
  ),
  ['customer', 'customers', customerForm, customerValues({ name: 'Priya' })],
  [
    'order',
    'orders',
    orderForm(style),
    { ...BLANK_ORDER, customerId: business.id, extras: [{ name: 'Topper', amount: '5' }] },
  ],
  ['due date', 'orders', dueForm, due],
  ['missing details', 'orders', neededDetailsForm(style), { ...due, title: 'Cake', price: '60' }],
  [
    'draft',
    'documents',
    draftChoicesForm(locale),
    { depositPct: '', validDays: '7', dueDate: '', terms: '', photoUrl: '' },
  ],
  [
    'payment',
    'payments',
    paymentForm(style, [], ''),
    { ...newPaymentValues([], due.dueOn), amount: '5' },
  ],
  ['recipe', 'recipes', recipeForm(locale), recipeValues({ name: 'Sponge', yieldServings: 8 })],
  ...UNITS.map(packUnit => [
    `ingredient in ${packUnit}`,
    'ingredients',
    ingredientForm(locale, unchecked),
    { ...newIngredientValues('Flour'), ...pack, packUnit },
  ]),
  ['supply', 'supplies', supplyForm(locale, unchecked), { ...newSupplyValues('Box'), ...pack }],
  [
    'stock',
    'stockAdjustments',
    adjustmentForm(asPantryItem(build.anIngredient()), 'bought', locale),
    { qty: { text: '1', unit: 'kg' }, note: '' },
  ],
])('%s: the form refuses whatever the server would', (_, table, form, values) => {
  expect(form.safeParse(values).error).toBeUndefined();
  const record = BUILDERS[table]();
  const taken = variantsOf(values).flatMap(variant => form.safeParse(variant).data ?? []);
  const records = taken.map(fields => ({ ...record, ...fields }));
  const reasons = checkPush({ [table]: records }, business.id).rejected.map(({ reason }) => reason);
  expect([...new Set(reasons)]).toEqual([]);
});
