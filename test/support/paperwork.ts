import type { DocumentKind } from '../../shared/records/document';
import type { RecordInput } from '../../shared/records/tables';
import { markSent } from '../../store/actions/documents';
import { findOrMakeDraft, freezeForSharing } from '../../store/flows/documents';
import { selectDocumentView, selectPaperwork } from '../../store/selectors/documents';
import { openTestBakery, type TestPhone } from './phone';
import { aBusiness, aCustomer, anOrder } from './records';

/** A bakery with two priced enquiries, due on 16 and 20 January 2027. */
export async function openBakeryWithEnquiries(
  orderFields: Partial<RecordInput<'orders'>> = {},
  businessFields: Partial<RecordInput<'businesses'>> = {},
) {
  const customer = aCustomer();
  const priced = { customerId: customer.id, price: '240' };
  const order = anOrder({ ...priced, dueAt: '2027-01-16T14:00:00.000Z', ...orderFields });
  const other = anOrder({ ...priced, dueAt: '2027-01-20T14:00:00.000Z', title: 'Crème brûlée' });
  const bakery = await openTestBakery({
    businesses: [aBusiness(businessFields)],
    customers: [customer],
    orders: [order, other],
  });
  bakery.server.plan.subscriptionStatus = 'active';
  await bakery.phone.sync();
  return { ...bakery, customer, order, other };
}

export async function makeDraft(phone: TestPhone, orderId: string, kind: DocumentKind) {
  const outcome = await phone.store.dispatch(findOrMakeDraft(orderId, kind));
  if (!outcome.ok) throw new Error(outcome.message);
  return outcome.value;
}

export async function sendDocument(phone: TestPhone, orderId: string, kind: DocumentKind) {
  const draft = await makeDraft(phone, orderId, kind);
  return phone.act(markSent(phone.act(freezeForSharing(draft.id, [])).id));
}

export const viewOn = (phone: TestPhone, documentId: string) =>
  selectDocumentView(phone.state, documentId)!;

/** What the order lists, such as ['Q-0001 replaced', 'Q-0002 awaiting']. */
export const listedOn = (phone: TestPhone, orderId: string) =>
  selectPaperwork(phone.state, orderId).listed.map(
    ({ id, number }) => `${number} ${viewOn(phone, id).standing}`,
  );

export async function syncBoth(first: TestPhone, second: TestPhone) {
  first.isOnline = second.isOnline = true;
  for (const phone of [first, second, first]) await phone.sync();
}
