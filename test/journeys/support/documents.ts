import type { RecordInput } from '../../../shared/records/tables';
import { aCustomer, anOrder } from '../../support/records';
import type { Baker } from './Baker';
import { momentIn } from './days';
import type { Phone } from './Phone';

/** Priya's £60 lemon drizzle, due in ten days. */
export async function seedEnquiry(baker: Baker, fields: Partial<RecordInput<'orders'>> = {}) {
  const priya = aCustomer({ phone: '07700 900123', email: 'priya@example.com' });
  const order = anOrder({ customerId: priya.id, price: '60', dueAt: momentIn(10), ...fields });
  await baker.seed({ customers: [priya], orders: [order] });
}

export async function openTheOrder(phone: Phone) {
  await phone.tap('Orders');
  await phone.tap('All');
  await phone.tap(/Priya Raman/);
  return phone;
}

export const previewSaying = (phone: Phone, words: RegExp) =>
  phone.role('document').getByRole('img', { name: words });
