import fc from 'fast-check';
import { compareText } from '../../shared/text';
import { aPayment, LONG_AGO } from '../../test/support/records';
import { EMPTY_TABLES, withChanges } from './table';
import { groupedBy } from './groups';
import { selectLive, sortedBy } from './views';

const idOf = (place: number) => `00000000-0000-4000-8000-${String(place).padStart(12, '0')}`;
const payments = Array.from({ length: 300 }, (_, place) => aPayment({ orderId: idOf(place) }));
const METHODS = ['cash', 'card', 'other'] as const;
const edit = fc
  .record({
    payment: fc.constantFrom(...payments),
    method: fc.constantFrom(...METHODS),
    amount: fc.nat(9).map(String),
    deletedAt: fc.constantFrom(null, null, LONG_AGO),
  })
  .map(({ payment, ...fields }) => ({ ...payment, ...fields }));

test('views that follow a table agree with working them out afresh', () => {
  const byAmount = (a, b) => compareText(a.amount, b.amount);
  const sorted = sortedBy('payments', byAmount);
  const grouped = groupedBy('payments', payment => payment.method, { order: byAmount });
  const byOrder = groupedBy('payments', payment => payment.orderId);
  const batch = fc.oneof(fc.array(edit), fc.array(edit, { minLength: 250, maxLength: 260 }));

  fc.assert(
    fc.property(fc.array(batch, { maxLength: 6 }), batches => {
      let tables = EMPTY_TABLES;
      for (const changed of batches) {
        tables = withChanges(tables, { payments: changed });
        const afresh = [...selectLive({ tables }, 'payments')].sort(
          (a, b) => byAmount(a, b) || compareText(a.id, b.id),
        );
        expect(sorted({ tables })).toEqual(afresh);
        for (const method of METHODS) {
          expect(grouped({ tables }).of(method)).toEqual(afresh.filter(p => p.method === method));
        }
        expect(payments.flatMap(({ orderId }) => byOrder({ tables }).of(orderId))).toEqual(
          afresh.sort((a, b) => compareText(a.orderId, b.orderId)),
        );
      }
    }),
    { numRuns: 30 },
  );
});

test('a group keeps its identity while others change', () => {
  const grouped = groupedBy('payments', payment => payment.method);
  const tables = withChanges(EMPTY_TABLES, { payments: [aPayment({ method: 'cash' })] });
  const cash = grouped({ tables }).of('cash');
  const later = withChanges(tables, { payments: [aPayment({ method: 'card' })] });
  expect(grouped({ tables: later }).of('cash')).toBe(cash);
});

test('groups that were read earlier stay as they were, however much changes', () => {
  const grouped = groupedBy('payments', payment => payment.orderId);
  let tables = withChanges(EMPTY_TABLES, { payments });
  const readings = payments.map(payment => {
    const reading = grouped({ tables });
    tables = withChanges(tables, { payments: [{ ...payment, deletedAt: LONG_AGO }] });
    return reading;
  });
  const countIn = reading => payments.flatMap(({ orderId }) => reading.of(orderId)).length;
  expect(readings.map(countIn)).toEqual(payments.map((_, place) => payments.length - place));
});
