import type { Notice } from '../../services/notifications';
import type { Order } from '../../shared/records/order';
import { wordBooking } from '../../shared/reminders/wording';
import { compareText } from '../../shared/text';
import type { AppStore } from '../createStore';
import { selectCustomer } from '../selectors/customers';
import { selectToday } from '../selectors/phone';
import type { RootState } from '../state';
import { differenceOf, findIn, type Table } from '../tables/table';

/** Null while old orders are still arriving: in a first sync, or a repair. */
const ordersOnceSynced = ({ sync: { bookmark }, tables }: RootState): Table<Order> | null =>
  bookmark.syncedAt && !bookmark.isRepairing ? tables.orders : null;

const isWaitingBooking = ({ source, status, deletedAt }: Order): boolean =>
  source === 'booking_form' && status === 'enquiry' && !deletedAt;

const bookingsSince = (seen: Table<Order>, state: RootState): Notice[] =>
  differenceOf(seen, state.tables.orders)
    .arrived.filter(order => isWaitingBooking(order) && !findIn(seen, order.id))
    .sort((a, b) => compareText(a.createdAt, b.createdAt))
    .map(order => ({
      ...wordBooking(order, selectCustomer(state, order.customerId), selectToday(state)),
      id: `${order.id}/booking`,
      subject: { orderId: order.id },
    }));

/**
 * Tells of the bookings that each round of sync brings, oldest first. It waits for the round to end,
 * when their customers have arrived and they are saved. Returns its own stop.
 */
export function watchForBookings(
  store: AppStore,
  announce: (bookings: Notice[]) => void,
): () => void {
  let seen = ordersOnceSynced(store.getState());
  return store.subscribe(() => {
    const state = store.getState();
    const [before, orders] = [seen, ordersOnceSynced(state)];
    if (state.sync.isRunning || orders === before) return;
    seen = orders;
    const bookings = before && orders ? bookingsSince(before, state) : [];
    if (bookings.length > 0) announce(bookings);
  });
}
