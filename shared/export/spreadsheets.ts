import { exportYearlyDate } from '../customers/occasions';
import { FULFILMENT_NAMES } from '../orders/details';
import { METHOD_NAMES } from '../orders/payments';
import { STATUS_NAMES } from '../orders/status';
import { compareText } from '../text';
import { dayOf } from '../time/days';
import { formatTime } from '../time/wording';
import type { Books } from './books';
import { toCsv } from './csv';
import { inMajorUnits, orderFigures } from './orderFigures';

function ordersCsv(books: Books, locale: string): string {
  const rows = books.orders.map(order => ({ order, ...orderFigures(order, books) }));
  return toCsv(rows, locale, {
    'Due date': ({ order }) => order.dueAt && dayOf(order.dueAt),
    'Due time': ({ order }) => order.dueAt && formatTime(order.dueAt),
    Customer: ({ order }) => books.customer(order.customerId)?.name,
    Cake: ({ order }) => order.title,
    Status: ({ order }) => STATUS_NAMES[order.status],
    Currency: () => books.currency,
    Price: ({ order }) => order.price && Number(order.price),
    Paid: ({ money }) => money.paid,
    'Left to pay': ({ money }) => money.balance,
    Ingredients: ({ money }) => money.ingredients,
    Supplies: ({ money }) => money.supplies,
    'Extra costs': ({ money }) => money.extra,
    Labour: ({ money }) => money.labour,
    'Total cost': ({ money }) => money.cost,
    Profit: ({ money }) => money.profit,
    'Costs complete': ({ costsComplete }) => (costsComplete ? 'Yes' : 'No'),
    'Minutes of work': ({ minutes }) => Math.round(minutes),
    'Delivered on': ({ deliveredAt }) => deliveredAt && dayOf(deliveredAt),
    Servings: ({ order }) => order.servings,
    'Collection or delivery': ({ order }) => FULFILMENT_NAMES[order.fulfilment],
    'Delivery address': ({ order }) => order.deliveryAddress,
    Allergies: ({ order }) => order.allergies,
    Description: ({ order }) => order.description,
    Notes: ({ order }) => order.notes,
    'Came from': ({ order }) => (order.source === 'booking_form' ? 'Booking form' : 'App'),
    'Added on': ({ order }) => dayOf(order.createdAt),
    'Order ID': ({ order }) => order.id,
    'Customer ID': ({ order }) => order.customerId,
  });
}

/** Money received on an order that was later deleted is still money received. */
function paymentsCsv(books: Books, locale: string): string {
  const rows = [...books.payments]
    .sort((a, b) => compareText(a.date, b.date) || compareText(a.updatedAt, b.updatedAt))
    .map(payment => ({ payment, order: books.order(payment.orderId) }));
  return toCsv(rows, locale, {
    Date: ({ payment }) => payment.date,
    Customer: ({ order }) => order && books.customer(order.customerId)?.name,
    Cake: ({ order }) => order?.title,
    Amount: ({ payment }) => Number(payment.amount),
    Currency: () => books.currency,
    Method: ({ payment }) => METHOD_NAMES[payment.method],
    'Order status': ({ order }) =>
      order && (order.deletedAt ? 'Deleted' : STATUS_NAMES[order.status]),
    'Order ID': ({ payment }) => payment.orderId,
  });
}

const customersCsv = (books: Books, locale: string): string =>
  toCsv(books.customers, locale, {
    Name: ({ name }) => name,
    Phone: ({ phone }) => phone,
    Email: ({ email }) => email,
    Birthday: ({ birthday }) => exportYearlyDate(birthday, 'words'),
    Anniversary: ({ anniversary }) => exportYearlyDate(anniversary, 'words'),
    Orders: ({ id }) => books.orderCount(id),
    'Lifetime value': ({ id }) => inMajorUnits(books.lifetimeValue(id), books.currency),
    Currency: () => books.currency,
    Notes: ({ notes }) => notes,
    'Added on': ({ createdAt }) => dayOf(createdAt),
    'Customer ID': ({ id }) => id,
  });

export const SPREADSHEETS = { orders: ordersCsv, payments: paymentsCsv, customers: customersCsv };
