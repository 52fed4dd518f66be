import { CURRENCIES } from '../../shared/money/currency';
import { draw, drawAndRead, quoteContent } from '../../test/support/documents';
import { readFont } from '../../test/support/standIns';
import { drawDocument } from '../drawDocument';
import { withTypesetter } from './typesetter';

const quoteFor = (name: string) => quoteContent({ customer: { name } });

test('Łucja Żurek, naira and rupees are drawn and can be copied', async () => {
  const customer = { name: 'Łucja Żurek' };
  const [naira, rupees] = await drawAndRead(
    quoteContent({ customer, currency: 'NGN', total: '85000' }),
    quoteContent({ customer, currency: 'INR', total: '4500' }),
  );
  expect(naira.text).toContain('Łucja Żurek');
  expect(naira.text).toContain('Total ₦85,000.00');
  expect(rupees.text).toContain('Total ₹4,500.00');
  expect([...naira.undrawable, ...rupees.undrawable]).toEqual([]);
});

test('every currency’s sign can be drawn', async () => {
  const terms = CURRENCIES.map(currency => currency.symbol).join(' ');
  expect((await draw(quoteContent({ terms }))).undrawable).toEqual([]);
});

test('names in other alphabets are drawn and can be copied', async () => {
  const names = [
    'Наталья Ёлкина',
    'Ελένη Παπαδοπούλου',
    'Ɛfua Ɔsei',
    'Nguyễn Thị Hồng',
    'Adébáyọ̀',
    'प्रिया शर्मा',
    'मिठाईवाला',
  ];
  const quotes = await drawAndRead(...names.map(quoteFor));
  quotes.forEach((quote, index) => {
    expect(quote.text.replace(/\n/g, '')).toContain(names[index]);
    expect(quote.undrawable).toEqual([]);
  });
});

test('the large fallback font is read only for text that needs it', async () => {
  const sources = { readFont: jest.fn(readFont), readImage: async () => null };
  await drawDocument(quoteFor('Łucja Żurek'), sources);
  expect(sources.readFont).not.toHaveBeenCalledWith('NotoSans-Regular');
  await drawDocument(quoteFor('Наталья'), sources);
  expect(sources.readFont).toHaveBeenCalledWith('NotoSans-Regular');
});

test('emoji are left out, other missing characters leave a sign, and each is named once', async () => {
  const [quote] = await drawAndRead(
    quoteContent({
      customer: { name: 'Fang 王' },
      order: { title: '🎂 Happy 👩🏽‍🍳 birthday🎂 🇬🇧 Mia', description: '1️⃣ tier by 𝓦𝓻𝓮𝓷™' },
    }),
  );
  expect(quote.undrawable).toEqual(['王', '🎂', '👩🏽‍🍳', '🇬🇧']);
  expect(quote.text).toContain('Fang \uFFFD');
  expect(quote.text).toContain('\nHappy birthday Mia £195.00\n1 tier by Wren™');
});

test('pasted text gives the same file as clean text', async () => {
  const pasted =
    '\uFEFFCre\u0300me\tbru\u0302le\u0301e \r\n\u200E10\u202F000 sprin\u00ADkles\u2028Ta\n\n';
  const clean = 'Crème brûlée\n10\u00A0000 sprinkles\nTa';
  expect(await draw(quoteContent({ terms: pasted }))).toEqual(
    await draw(quoteContent({ terms: clean })),
  );
});

test('letters are kerned, and a tone mark sits over its letter', async () => {
  const { result } = await withTypesetter(readFont, typesetter => ({
    capital: typesetter.set('To', 'serif')[0]!,
    toneMark: typesetter.set('ọ́', 'serif')[1]!,
  }));
  expect(result.capital.advance).toBeLessThan(result.capital.width);
  expect(result.toneMark.offsetX).toBeLessThan(-0.1);
});
