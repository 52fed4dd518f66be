import fc from 'fast-check';
import { formatMoney } from '../money/money';
import { dec, round, ZERO } from '../numbers/decimal';
import { priceFigures } from './figures';
import { marginOf, priceOrder } from './pricing';

const price = (cost, terms = {}) =>
  priceOrder(
    { ingredients: dec(cost), supplies: ZERO, extra: ZERO, byRecipe: [], gaps: [] },
    {
      trackedMinutes: 0,
      estHours: '2',
      hourlyRate: '15',
      targetMarginPct: '30',
      price: null,
      ...terms,
    },
  );

test.each([
  ['GBP', '20', '15', '£71.43'],
  ['JPY', '2000', '1500', '¥7,143'],
  ['KWD', '20', '15', 'KWD\u00A071.429'],
])('in %s, cost %s and two hours at %s suggest %s', (currency, cost, hourlyRate, suggested) => {
  const { suggestedPrice } = price(cost, { hourlyRate });
  expect(formatMoney(suggestedPrice, { currency, locale: 'en-GB' })).toBe(suggested);
});

test('tracked time replaces the estimate, which is still priced while it is the larger', () => {
  const early = price('20', { trackedMinutes: 30, targetMarginPct: '0' });
  expect([early.labour, early.suggestedPrice, early.suggestedOnEstimate].map(String)).toEqual([
    '7.5',
    '27.5',
    '50',
  ]);
  expect(price('20', { trackedMinutes: 150 }).suggestedOnEstimate).toBeNull();
});

test('a price of zero has a loss and no margin', () => {
  const { profit, marginPct } = priceFigures(price('20', { price: '0' }), 'GBP');
  expect([profit.toFixed(), marginPct]).toEqual(['-50', null]);
});

test('hours with no hourly rate make the cost incomplete', () => {
  expect(price('20', { hourlyRate: '0' }).gaps).toEqual([{ kind: 'noHourlyRate' }]);
  expect(price('20', { hourlyRate: '0', estHours: '0' }).gaps).toEqual([]);
});

test('charging the suggested price earns the target margin', () => {
  fc.assert(
    fc.property(fc.nat(1e6), fc.nat(90), (cost, targetMarginPct) => {
      const { suggestedPrice } = price(cost, { targetMarginPct });
      expect(
        round(marginOf(suggestedPrice.minus(price(cost).cost), suggestedPrice), 8)
          .abs()
          .toNumber(),
      ).toBe(targetMarginPct);
    }),
  );
});
