import { Client } from 'pg';
import { aCustomer, aPayment } from '../../test/support/records';
import type { Phone } from './phone';
import type { Surroundings } from './surroundings';

/** Starts a push and stops it half-way: its customer is written, and its payment waits on a lock. */
export async function holdAPush({ databaseUrl }: Surroundings, phone: Phone) {
  const locker = new Client(databaseUrl);
  await locker.connect();
  await locker.query('BEGIN; LOCK TABLE payments');

  const changes = { customers: [aCustomer()], payments: [aPayment()] };
  const outcome = phone.post('/sync/push', { changes }).then(
    reply => reply.status,
    () => 'no answer',
  );
  const waiting = `SELECT FROM pg_locks WHERE relation = 'payments'::regclass AND NOT granted`;
  while (!(await locker.query(waiting)).rowCount);
  return { changes, outcome, release: () => locker.end() };
}
