import type { Earning } from '../insights/earnings';
import type { Customer } from '../records/customer';
import type { Order, Payment } from '../records/order';

/** The bakery's figures as its screens work them out. Money is in minor units. */
export interface Books {
  currency: string;
  /** With their true statuses. */
  orders: readonly Order[];
  payments: readonly Payment[];
  customers: readonly Customer[];
  /** These two find a deleted record too. */
  order: (orderId: string) => Order | undefined;
  customer: (customerId: string) => Customer | undefined;
  /** At the costs frozen on delivery, and until then at today's. */
  earning: (order: Order) => Earning;
  paid: (orderId: string) => number;
  orderCount: (customerId: string) => number;
  lifetimeValue: (customerId: string) => number;
}
