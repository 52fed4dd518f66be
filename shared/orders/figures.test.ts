import fc from 'fast-check';
import { dec, sum, ZERO, type Numeric } from '../numbers/decimal';
import { priceFigures } from './figures';
import { priceOrder } from './pricing';

function figuresFor(
  ingredients: Numeric,
  supplies: Numeric,
  minutes: number,
  price: Numeric | null,
) {
  const materials = {
    ingredients: dec(ingredients),
    supplies: dec(supplies),
    extra: ZERO,
    byRecipe: [],
    gaps: [],
  };
  const terms = {
    trackedMinutes: minutes,
    estHours: 0,
    hourlyRate: '12.5',
    targetMarginPct: 30,
    price,
  };
  return priceFigures(priceOrder(materials, terms), 'GBP');
}

test('the lines add up to the cost, and the cost and profit to the price', () => {
  const amount = (places: number) => fc.nat(999_999).map(value => dec(value).div(10 ** places));
  fc.assert(
    fc.property(
      amount(4),
      amount(3),
      fc.nat(900),
      amount(2),
      (ingredients, supplies, minutes, price) => {
        const { parts, cost, profit } = figuresFor(ingredients, supplies, minutes, price);
        expect(parts.every(part => part.amount.decimalPlaces() <= 2)).toBe(true);
        expect(sum(parts.map(part => part.amount)).eq(cost)).toBe(true);
        expect(cost.plus(profit!).eq(price)).toBe(true);
      },
    ),
  );
});

test('charging the cost as shown is no loss, but a penny less is', () => {
  expect(figuresFor('10.004', 0, 0, '10.00').isLoss).toBe(false);
  expect(figuresFor('10.004', 0, 0, '9.99').isLoss).toBe(true);
});

test('there is no profit without a price, and no margin on a gift', () => {
  expect(figuresFor(10, 0, 0, null)).toMatchObject({
    profit: null,
    marginPct: null,
    isLoss: false,
  });
  expect(figuresFor(10, 0, 0, 0)).toMatchObject({ marginPct: null, isLoss: true });
});
