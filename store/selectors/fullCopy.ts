import { exportYearlyDate } from '../../shared/customers/occasions';
import { standingOf } from '../../shared/documents/standing';
import type { Books } from '../../shared/export/books';
import { withFigures } from '../../shared/export/orderFigures';
import { toDecimalText } from '../../shared/numbers/decimal';
import type { OrderDocument } from '../../shared/records/document';
import type { RecordOf, TableName } from '../../shared/records/tables';
import { subjectOf } from '../../shared/reminders/cues';
import type { RootState } from '../state';
import { selectAll, selectLive } from '../tables/views';
import { selectBooks } from './books';
import { selectDocumentView, selectPaperwork } from './documents';
import { selectDelivery } from './orders';
import { selectToday } from './phone';
import { selectOrderPayments } from './relations';
import { selectReminderDays } from './reminders';
import { selectStock } from './stock';
import { selectSessionReader } from './timer';

function withStanding(state: RootState, document: OrderDocument, books: Books): object[] {
  const { id, orderId, content } = document;
  const paperwork = selectPaperwork(state, orderId);
  const order = books.order(orderId);
  if (!order || !paperwork.listed.includes(document)) return [];

  const payments = selectOrderPayments(state, orderId);
  const today = selectToday(state);
  const { currency } = books;
  const standing = standingOf(document, { order, paperwork, payments, today, currency });
  // A draft follows its order, so the total that it stores may be stale.
  const { total } = content ?? selectDocumentView(state, id)?.content ?? document;
  return [{ ...document, total, standing }];
}

/** Every table, with what the app works out in place of what it merely stores. */
export function selectFullCopy(state: RootState): Record<TableName, readonly object[]> {
  const books = selectBooks(state);
  const live = <Name extends TableName>(table: Name): readonly RecordOf<Name>[] =>
    selectLive(state, table);
  /** Live records still name a deleted customer, item, recipe or order. */
  const deleted = <Name extends TableName>(table: Name): RecordOf<Name>[] =>
    selectAll(state, table).filter(({ deletedAt }) => deletedAt);
  const all = <Name extends TableName>(table: Name): RecordOf<Name>[] => [
    ...live(table),
    ...deleted(table),
  ];
  const stockOf = (id: string): string => toDecimalText(selectStock(state, id));

  return {
    businesses: live('businesses'),
    customers: all('customers').map(customer => ({
      ...customer,
      birthday: exportYearlyDate(customer.birthday, 'vCard'),
      anniversary: exportYearlyDate(customer.anniversary, 'vCard'),
    })),
    ingredients: all('ingredients').map(item => ({ ...item, stockQty: stockOf(item.id) })),
    supplies: all('supplies').map(item => ({ ...item, stockQty: Number(stockOf(item.id)) })),
    recipes: all('recipes'),
    recipeLines: live('recipeLines'),
    orders: [...books.orders.map(order => withFigures(order, books)), ...deleted('orders')],
    orderRecipes: live('orderRecipes'),
    orderSupplies: live('orderSupplies'),
    timeSessions: live('timeSessions').map(selectSessionReader(state)),
    documents: live('documents').flatMap(document => withStanding(state, document, books)),
    reminders: selectReminderDays(state)
      .flatMap(({ reminders }) => reminders)
      .map(reminder => {
        const { kind, fireAt, enabled, message } = reminder;
        return { ...subjectOf(reminder), kind, fireAt, enabled, message };
      }),
    shoppingTicks: live('shoppingTicks'),
    stockAdjustments: live('stockAdjustments'),
    deliveries: live('deliveries').filter(
      delivery => selectDelivery(state, delivery.orderId) === delivery,
    ),
    payments: books.payments,
  };
}
