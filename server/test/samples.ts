import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { Changes } from '../../shared/records/tables';
import * as build from '../../test/support/records';

export const LATER = '2021-06-15T09:30:00.250Z';
export const LATEST = '2022-03-01T18:00:00.000Z';

const AWKWARD = `Łucja's "₦" 🎂 \\u0000 {a,b} $1 '); --\n\t<b>`;

export const aSentInvoice = (fields = {}) =>
  build.aDocument({
    kind: 'invoice',
    number: 'INV-0007',
    status: 'sent',
    dueDate: '2024-02-29',
    content: {
      kind: 'invoice',
      number: 'INV-0007',
      template: 'classic',
      currency: 'GBP',
      locale: 'en-GB',
      issuedOn: '2024-02-01',
      dueOn: '2024-02-29',
      business: { name: 'Rye & Rose', contactLines: [] },
      customer: { name: AWKWARD, contactLines: [] },
      order: {
        title: 'Lemon drizzle',
        description: '',
        allergies: '',
        fulfilment: 'collection',
        when: 'Thu 29 Feb 2024, 14:00',
        deliveryAddress: '',
      },
      extras: [],
      total: '60',
      depositPct: '50',
      payments: [{ date: '2024-02-02', amount: '30' }],
      bankDetails: '',
      terms: '',
    },
    ...fields,
  });

/** Some of every kind, with values that a database is apt to alter. */
export const everyKindOfRecord = (businessId: string): Required<Changes> => ({
  businesses: [build.aBusiness({ id: businessId, terms: AWKWARD, bookingFields: [] })],
  customers: [
    build.aCustomer({ name: AWKWARD, birthday: '1900-01-01', anniversary: '2024-02-29' }),
    build.aCustomer({ name: 'null', phone: '', deletedAt: LATER }),
  ],
  ingredients: [
    build.anIngredient({ packPrice: '2.50', stockQty: '999999999999.00000001', lowStockAt: '007' }),
  ],
  supplies: [build.aSupply({ stockQty: 1_000_000, lowStockAt: 0 })],
  recipes: [build.aRecipe({ method: AWKWARD })],
  recipeLines: [build.aRecipeLine({ unit: 'tbsp' })],
  orders: [
    build.anOrder({
      dueAt: '2999-12-31T23:59:59.999Z',
      createdAt: '1900-01-01T00:00:00.001Z',
      extras: [{ name: AWKWARD, amount: '15.00' }],
      referencePhotoUrls: [`/media/${randomUUID()}`],
    }),
  ],
  orderRecipes: [build.anOrderRecipe({ scale: '1.50' })],
  orderSupplies: [build.anOrderSupply()],
  timeSessions: [build.aTimeSession({ pausedSeconds: 2 ** 31 - 1, pausedAt: LATER })],
  documents: [build.aDocument(), aSentInvoice()],
  reminders: [build.aReminder({ setFor: LATER, enabled: false })],
  shoppingTicks: [build.aShoppingTick()],
  stockAdjustments: [build.aStockAdjustment()],
  deliveries: [build.aDelivery({ recipeCosts: [{ recipeId: randomUUID(), cost: '4.10' }] })],
  payments: [build.aPayment({ amount: '-0.00' })],
});

export const aPicture = (width = 60, height = 40) =>
  sharp({ create: { width, height, channels: 3, background: '#7B2D5B' } });

export const aJpeg = () => aPicture().jpeg().toBuffer();
