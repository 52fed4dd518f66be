import fc from 'fast-check';
import { addDays } from '../time/days';
import {
  formatCompared,
  periodAround,
  slicesOf,
  spanOf,
  spanToCompare,
  switchKind,
  type PeriodKind,
} from './periods';

test.each<[PeriodKind, string, string, string, string]>([
  ['month', '2027-01-08', '2026-12-01', '2026-12-09', '1–8 Dec'],
  ['month', '2027-03-30', '2027-02-01', '2027-03-01', '1–28 Feb'],
  ['month', '2027-02-28', '2027-01-01', '2027-02-01', 'Jan 2027'],
  ['quarter', '2027-05-10', '2027-01-01', '2027-02-11', '1 Jan – 10 Feb'],
  ['year', '2028-02-29', '2027-01-01', '2027-03-01', '2027 to 28 Feb'],
])('the %s holding %s is set against %s up to %s', (kind, today, start, end, name) => {
  const period = periodAround(today, kind);
  expect(spanToCompare(period, today)).toEqual({ start, end });
  expect(formatCompared(period, today)).toBe(name);
});

test('another kind of period opens on the latest day that was in view', () => {
  const monthOf = (start: string) =>
    switchKind({ kind: 'year', start }, 'month', '2027-05-10').start;
  expect(monthOf('2027-01-01')).toBe('2027-05-01');
  expect(monthOf('2026-01-01')).toBe('2026-12-01');
});

test('the bars of a period cover each of its days once', () => {
  const kinds = fc.constantFrom<PeriodKind>('month', 'quarter', 'year');
  fc.assert(
    fc.property(fc.nat(3000), kinds, (days, kind) => {
      const period = periodAround(addDays('2024-01-01', days), kind);
      const slices = slicesOf(period);
      expect([...slices.map(({ start }) => start), spanOf(period).end]).toEqual([
        period.start,
        ...slices.map(({ end }) => end),
      ]);
    }),
  );
});
