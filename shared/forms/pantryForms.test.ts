import { anIngredient, aSupply } from '../../test/support/records';
import { toMoneyText } from '../money/money';
import { dec } from '../numbers/decimal';
import { unpricedIngredient } from '../pantry/itemRules';
import { asPantryItem } from '../pantry/items';
import { formatPrices } from '../pantry/prices';
import { costLine } from '../recipes/cost';
import { changedFields } from '../records/changedFields';
import { ingredientForm, ingredientValues, newIngredientValues } from './ingredientForm';
import { amountForPack, readStockTake } from './stockForms';
import { newSupplyValues, supplyForm, supplyValues } from './supplyForm';

const NO_CHECKS = { name: () => null, unit: () => null };
const BRITISH = { currency: 'GBP', locale: 'en-GB' };
const read = (values, locale = 'en-GB') =>
  ingredientForm(locale, NO_CHECKS).safeParse({
    ...newIngredientValues('Butter', locale),
    packSize: '250',
    ...values,
  });

test('2,35 on a German phone survives saving twice, and 200 g costs 1.88', () => {
  const butter = anIngredient(read({ packPrice: '2,35' }, 'de-DE').data);
  const reopened = ingredientValues(butter, dec(0), { currency: 'EUR', locale: 'de-DE' });
  const savedAgain = anIngredient(read(reopened, 'de-DE').data);

  expect([reopened.packPrice, savedAgain.packPrice]).toEqual(['2,35', '2.35']);
  expect(toMoneyText(costLine({ qty: '200', unit: 'g' }, savedAgain).cost, 'EUR')).toBe('1.88');
});

test.each([
  ['1½', 'kg', '1500', '£3.00 per 1.5 kg', '£2.00 per kg'],
  ['5', 'lb', '2267.96185', '£3.00 per 5 lb', '£0.60 per lb'],
  ['12', 'oz', '340.1942775', '£3.00 per 12 oz', '£4.00 per lb'],
  ['300', 'ml', '300', '£3.00 per 300 ml', '£10.00 per litre'],
  ['12', 'each', '12', '£3.00 per 12', '£0.25 each'],
])(
  'a pack of %s %s is stored as %s and reads as on the shelf',
  (packSize, packUnit, stored, pack, perUnit) => {
    const item = asPantryItem(anIngredient(read({ packSize, packUnit, packPrice: '£3' }).data));
    expect([item.packSize, formatPrices(item, BRITISH)]).toEqual([stored, `${pack} · ${perUnit}`]);
  },
);

test('a blank price needs a price, and any typed one, even 0, does not', () => {
  expect(['', '0', '2'].map(packPrice => read({ packPrice }).data.needsPrice)).toEqual([
    true,
    false,
    false,
  ]);
});

test('entering a price saves only that, leaving an unround stock uncounted', () => {
  const cordial = anIngredient({ packSize: '500', packPrice: '0', needsPrice: true });
  const opened = ingredientValues(cordial, dec('1236.5882365'), BRITISH);
  expect(changedFields(read(opened).data, read({ ...opened, packPrice: '3' }).data)).toEqual({
    packPrice: '3',
    needsPrice: false,
  });
});

test('a price is never set against a pack size that was only assumed', () => {
  const opened = ingredientValues(
    anIngredient(unpricedIngredient('Eggs', 'each')),
    dec(0),
    BRITISH,
  );
  const edits = values => changedFields(read(opened).data, read({ ...opened, ...values }).data);

  expect(read({ ...opened, packPrice: '3.30' }).error.issues).toMatchObject([
    { path: ['packSize'], message: 'Enter how much that price buys' },
  ]);
  expect(edits({ packSize: '12', packPrice: '3.30' })).toMatchObject({ packSize: '12' });
  expect(edits({ name: 'Large eggs' })).toEqual({ name: 'Large eggs' });
});

test('an American baker prices a pack in ounces, and it stays in ounces', () => {
  const butter = anIngredient(unpricedIngredient('Butter', 'g'));
  const opened = ingredientValues(butter, dec(0), { currency: 'USD', locale: 'en-US' });
  const priced = read({ ...opened, packSize: '16', packPrice: '4.29' }).data;
  expect(changedFields(read(opened).data, priced)).toMatchObject({
    packSize: '453.59237',
    packUnit: 'oz',
  });
});

test('each bad field has its own error', () => {
  const { error } = read({
    name: ' ',
    packSize: '0',
    packPrice: 'two',
    stockQty: { text: '-1', unit: 'kg' },
    lowStockAt: { text: 'lots', unit: 'g' },
  });
  expect(error.issues.map(({ path }) => path.join('.'))).toEqual([
    'name',
    'packSize',
    'packPrice',
    'stockQty',
    'lowStockAt',
  ]);
});

test('changing the pack from grams to kilograms never turns 500 g of stock into 500 kg', () => {
  expect(amountForPack({ text: '500', unit: 'g' }, 'kg')).toEqual({ text: '500', unit: 'g' });
  expect(amountForPack({ text: '', unit: 'g' }, 'lb').unit).toBe('lb');
});

test('three boxes for 10.00 reopen as 10.00', () => {
  const box = aSupply(
    supplyForm('en-GB', NO_CHECKS).parse({
      ...newSupplyValues('Box'),
      packSize: '3',
      packPrice: '10',
    }),
  );
  expect([box.unitCost, supplyValues(box, dec(0), BRITISH).packPrice]).toEqual([
    '3.33333333',
    '10.00',
  ]);
});

test('a stock take skips blanks, counts zeros and names what it cannot read', () => {
  const items = [anIngredient(), anIngredient(), anIngredient(), aSupply()].map(asPantryItem);
  const amounts = [
    ['1,5', 'kg'],
    [' ', 'g'],
    ['0', 'g'],
    ['2.5', 'each'],
  ];
  const typed = Object.fromEntries(
    amounts.map(([text, unit], place) => [items[place].id, { text, unit }]),
  );
  expect(readStockTake(items, typed, 'en-GB')).toEqual({
    counts: [
      { itemId: items[0].id, qty: '1500' },
      { itemId: items[2].id, qty: '0' },
    ],
    mistakes: [{ item: items[3], message: 'Enter a whole number' }],
  });
});
