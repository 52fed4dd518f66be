import type { Order } from '../../shared/records/order';
import { followingTables, type View } from './following';
import { differenceOf, EMPTY_TABLES, findIn, type Tables } from './table';

type ChildTable = 'deliveries' | 'payments';

function ordersWithChanged(children: ChildTable, before: Tables, after: Tables): Order[] {
  const { gone, arrived } = differenceOf<{ orderId: string }>(before[children], after[children]);
  return gone.concat(arrived).flatMap(({ orderId }) => findIn(after.orders, orderId) ?? []);
}

/**
 * A value for each live order that has one, by the order's id. After the first run it is worked out
 * again only for an order that changed, or whose `children` did, so it must depend on nothing else.
 */
export function perOrder<Value>(
  children: readonly ChildTable[],
  selectRule: View<(order: Order) => Value | null>,
): View<ReadonlyMap<string, Value>> {
  return followingTables<ReadonlyMap<string, Value>>(new Map(), (known, before, after) => {
    const { gone, arrived } = differenceOf(before.orders, after.orders);
    const touched =
      before === EMPTY_TABLES
        ? arrived
        : arrived.concat(...children.map(name => ordersWithChanged(name, before, after)));
    if (gone.length + touched.length === 0) return known;

    const valueOf = selectRule({ tables: after });
    const changed = new Map<string, Value | null>();
    gone.forEach(({ id }) => known.has(id) && changed.set(id, null));
    touched.forEach(order => {
      const value = order.deletedAt ? null : valueOf(order);
      if (value === (known.get(order.id) ?? null)) changed.delete(order.id);
      else changed.set(order.id, value);
    });
    if (changed.size === 0) return known;

    const values = new Map(known);
    changed.forEach((value, id) => (value === null ? values.delete(id) : values.set(id, value)));
    return values;
  });
}
