import type { z } from 'zod';
import { aCustomer, anOrder } from '../../test/support/records';
import { BLANK_ORDER, extrasOverPrice, orderForm, orderValues, pricedSoFar } from './orderForm';

const BRITISH = { currency: 'GBP', locale: 'en-GB' };
const GERMAN = { currency: 'EUR', locale: 'de-DE' };
const enquiry = { ...BLANK_ORDER, customerId: aCustomer().id };

const errorsOf = ({ error }: z.ZodSafeParseResult<unknown>) =>
  Object.fromEntries(error?.issues.map(issue => [issue.path.join('.'), issue.message]) ?? []);

describe('the order form', () => {
  test('an enquiry needs only a customer', () => {
    expect(orderForm(BRITISH).parse(enquiry)).toMatchObject({
      title: '',
      dueAt: null,
      price: null,
      estHours: '0',
    });
    expect(errorsOf(orderForm(BRITISH).safeParse(BLANK_ORDER))).toEqual({
      customerId: 'Choose who it is for',
    });
  });

  test('an extra that was left empty is dropped, and one half filled in is pointed out', () => {
    const empty = { name: ' ', amount: '' };
    const withExtra = amount =>
      orderForm(BRITISH).safeParse({ ...enquiry, extras: [empty, { name: 'Topper', amount }] });
    expect(withExtra('8').data.extras).toEqual([{ name: 'Topper', amount: '8.00' }]);
    expect(errorsOf(withExtra(''))).toEqual({ 'extras.1.amount': 'Enter a number' });
  });

  test('an active order cannot lose its date', () => {
    expect(errorsOf(orderForm(BRITISH, 'ready').safeParse(enquiry))).toHaveProperty('dueOn');
  });

  test('reads numbers as people type them, and the date in the phone’s zone', () => {
    const typed = {
      price: ' £1 250,5',
      estHours: '1½',
      extraCost: '2,35',
      dueOn: '2027-07-10',
      dueTime: '15:00',
    };
    expect(orderForm(BRITISH).parse({ ...enquiry, ...typed })).toMatchObject({
      price: '1250.50',
      estHours: '1.5',
      extraCost: '2.35',
      dueAt: '2027-07-10T14:00:00.000Z',
    });
  });

  test('puts each error on its own field', () => {
    const typed = {
      price: 'lots',
      servings: '2.5',
      estHours: '-1',
      extras: [{ name: ' ', amount: 'free' }],
    };
    expect(
      Object.keys(errorsOf(orderForm(BRITISH).safeParse({ ...enquiry, ...typed }))).sort(),
    ).toEqual(['estHours', 'extras.0.amount', 'extras.0.name', 'price', 'servings']);
  });

  test.each([BRITISH, GERMAN])('opening and saving changes nothing in $locale', style => {
    const fields = {
      price: '1500.00',
      estHours: '1.125',
      extraCost: '2.35',
      servings: 1200,
      dueAt: '2027-03-28T09:30:00.000Z',
      extras: [{ name: 'Topper', amount: '7.50' }],
    };
    const values = orderValues(anOrder(fields), { recipes: [], supplies: [] }, style);
    expect(orderForm(style).parse(values)).toMatchObject(fields);
  });

  test('a half-typed number counts as blank in the live figures', () => {
    expect(
      pricedSoFar({ ...enquiry, estHours: '1/', extraCost: '4', price: 'x' }, BRITISH),
    ).toEqual({
      estHours: '0',
      extraCost: '4',
      price: null,
      targetMarginPct: null,
    });
  });

  test.each([
    ['40', '0'],
    ['25', '5'],
    ['', '0'],
  ])('extras of 30 pass a price of "%s" by %s', (price, excess) => {
    const extras = ['20', '10', ''].map(amount => ({ name: 'Extra', amount }));
    expect(extrasOverPrice({ price, extras }, BRITISH).toFixed()).toBe(excess);
  });
});
