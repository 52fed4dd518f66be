import fc from 'fast-check';
import { aDelivery, anIngredient, anOrder, aRecipeLine, aSupply } from '../../test/support/records';
import { minorUnitsOf } from '../money/minorUnits';
import { dec } from '../numbers/decimal';
import { priceFigures } from '../orders/figures';
import { costMaterials, freezeMaterials, type PriceBook } from '../orders/materials';
import { priceOnBasis } from '../orders/pricing';
import { costRecipe } from '../recipes/cost';
import { earningOf } from './earnings';
import { profitByRecipe } from './rankings';
import { expectedSale } from './sales';

const amount = (most: number) =>
  fc.nat(3).chain(places =>
    fc.nat(most * 10 ** places).map(digits =>
      dec(digits)
        .div(10 ** places)
        .toFixed(),
    ),
  );

const anyOrder = fc.record({
  currency: fc.constantFrom('GBP', 'JPY', 'KWD'),
  recipes: fc.array(
    fc.record({
      packPrice: fc.oneof(amount(20), amount(200_000)),
      packSize: fc.constantFrom('250', '300', '1500', '453.59237'),
      needsPrice: fc.constantFrom(false, false, false, true),
      scale: fc.constantFrom('0.5', '1', '1.5', '2.78', '0.33333333'),
    }),
    { maxLength: 4 },
  ),
  unitCost: amount(10),
  extraCost: amount(50),
  price: fc.oneof(amount(300), amount(2_000_000)),
  estHours: amount(12),
  hourlyRate: fc.oneof(amount(30), amount(20_000)),
  trackedMinutes: fc.oneof(fc.constant(0), fc.nat(900)),
  isFrozen: fc.boolean(),
});

test('an order’s figures are those on its own screen, and its recipes’ shares add up to its profit', () => {
  fc.assert(
    fc.property(
      anyOrder,
      ({ currency, recipes, hourlyRate, trackedMinutes, isFrozen, ...given }) => {
        const order = anOrder({ ...given, status: 'delivered' });
        const supply = aSupply(given);
        const batches = recipes.map(pack =>
          costRecipe([aRecipeLine()], 1, () => anIngredient(pack)),
        );
        const book: PriceBook = { recipeCost: id => batches[Number(id)], supply: () => supply };
        const lines = {
          recipes: recipes.map(({ scale }, index) => ({ recipeId: String(index), scale })),
          supplies: [{ supplyId: supply.id, qty: 3 }],
        };
        const frozen = freezeMaterials(costMaterials(lines, order.extraCost, book), 'GBP');
        const delivery = isFrozen ? { ...aDelivery({ hourlyRate: '12.5' }), ...frozen } : undefined;
        const business = { currency, hourlyRate, defaultMarginPct: '30' };
        const pricing = priceOnBasis(order, lines, { book, business, delivery, trackedMinutes });

        const earning = earningOf(
          { ...expectedSale(order, currency), delivery },
          {
            currency,
            hourlyRate,
            book,
            linesOf: () => lines,
            minutesTrackedOn: () => trackedMinutes,
          },
        );

        const { costs, profit, sale } = earning;
        const { ingredients, supplies, extra, labour } = costs;
        const { toAmount } = minorUnitsOf(currency);
        const onScreen = priceFigures(pricing, currency);
        expect(toAmount(profit).toFixed()).toBe(onScreen.profit?.toFixed());
        expect(onScreen.parts.map(({ part }) => toAmount(costs[part]).toFixed())).toEqual(
          onScreen.parts.map(part => part.amount.toFixed()),
        );
        expect(costs.isComplete).toBe(pricing.gaps.length === 0);
        expect(ingredients + supplies + extra + labour + profit).toBe(sale.revenue);
        expect(
          profitByRecipe([earning], currency).reduce((sum, share) => sum + share.profit, 0),
        ).toBe(profit);
      },
    ),
    { numRuns: 300 },
  );
});
