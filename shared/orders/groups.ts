import pluralize from 'pluralize';
import type { Instant, PlainDate } from '../records/fields';
import type { Order } from '../records/order';
import { compareText } from '../text';
import { addDays, dayOf, daysBetween, startOfDay } from '../time/days';
import { firstOfMonth, shiftMonth } from '../time/months';
import { DAYS_KNOWN_BY_NAME, formatMonth, formatNearDay } from '../time/wording';
import type { OrderFilter } from './filters';
import { isActive, isOpen, STATUS_NAMES } from './status';
import { URGENCY_NAMES } from './urgency';

interface OrderGroup {
  title: string;
  items: Order[];
}

type Month = OrderGroup & { starts: Instant; ends: Instant };
type Dating = (order: Order) => Instant | null;

/** Takes orders soonest due first, with those that have no date last. */
type Grouping = (orders: readonly Order[], today: PlainDate, whenDelivered: Dating) => OrderGroup[];

const whenDue: Dating = ({ dueAt }) => dueAt;

/** Cuts the orders wherever their title changes. */
function runsOf(orders: readonly Order[], titleOf: (order: Order) => string): OrderGroup[] {
  const groups: OrderGroup[] = [];
  let group: OrderGroup | undefined;
  for (const order of orders) {
    const title = titleOf(order);
    if (group?.title === title) group.items.push(order);
    else groups.push((group = { title, items: [order] }));
  }
  return groups;
}

const byDay: Grouping = (orders, today) => {
  const todayStarts = startOfDay(today);
  const laterStarts = startOfDay(addDays(today, DAYS_KNOWN_BY_NAME));
  return runsOf(orders, ({ dueAt }) => {
    if (!dueAt) return 'No date yet';
    if (dueAt < todayStarts) return URGENCY_NAMES.overdue;
    return dueAt < laterStarts ? formatNearDay(dayOf(dueAt), today) : 'Later';
  });
};

const byLateness: Grouping = (orders, today) =>
  runsOf(orders, ({ dueAt }) => {
    const days = dueAt ? daysBetween(dayOf(dueAt), today) : 0;
    return `${pluralize('day', days, true)} late`;
  });

const byReply = (orders: readonly Order[]): OrderGroup[] => [
  {
    title: 'New enquiries',
    items: orders
      .filter(({ status }) => status === 'enquiry')
      .sort((a, b) => compareText(b.createdAt, a.createdAt)),
  },
  { title: STATUS_NAMES.quoted, items: orders.filter(({ status }) => status === 'quoted') },
];

const emptyMonth = (first: PlainDate): Month => ({
  title: formatMonth(first),
  starts: startOfDay(first),
  ends: startOfDay(shiftMonth(first, 1)),
  items: [],
});

function byMonth(orders: readonly Order[], whenOf: Dating): OrderGroup[] {
  const undated: Order[] = [];
  const months = new Map<PlainDate, Month>();
  let month: Month | undefined;
  for (const order of orders.toReversed()) {
    const when = whenOf(order);
    if (when && (!month || when < month.starts || when >= month.ends)) {
      const first = firstOfMonth(dayOf(when));
      month = months.get(first) ?? emptyMonth(first);
      months.set(first, month);
    }
    (when && month ? month.items : undated).push(order);
  }
  const newestFirst = [...months.values()].sort((a, b) => compareText(b.starts, a.starts));
  return [...newestFirst, { title: 'No date', items: undated }];
}

const byStage: Grouping = orders => {
  const open: Order[] = [];
  const closed: Order[] = [];
  orders.forEach(order => (isOpen(order.status) ? open : closed).push(order));
  return [
    { title: 'Active orders', items: open.filter(({ status }) => isActive(status)) },
    ...byReply(open),
    ...byMonth(closed, whenDue),
  ];
};

const GROUPINGS: Record<OrderFilter, Grouping> = {
  all: byStage,
  enquiry: byReply,
  active: byDay,
  overdue: byLateness,
  // The month in which Insights counts it, so that the two totals agree.
  complete: (orders, _, whenDelivered) => byMonth(orders, whenDelivered),
};

/** A filter's orders under their captions, in the order that the list shows them. */
export const groupOrders = (
  orders: readonly Order[],
  filter: OrderFilter,
  today: PlainDate,
  whenDelivered = whenDue,
): OrderGroup[] =>
  GROUPINGS[filter](orders, today, whenDelivered).filter(({ items }) => items.length > 0);
