import { marginPercent } from '../records/fields';
import { orBlank, typedCount, typedDecimal, typedEmail, typedLink } from './typed';

const errorOf = (rule, text) => rule.safeParse(text).error?.issues[0].message;

test('a typed number is stored exactly, then held to the record’s own rule', () => {
  expect(typedDecimal('de-DE').parse('2,35')).toBe('2.35');
  expect(typedDecimal('en-GB').parse('2/3')).toBe('0.66666667');
  expect(errorOf(typedDecimal('en-GB', marginPercent), '91')).toBe('Enter 0 to 90%');
  expect(errorOf(typedDecimal('en-GB'), 'lots')).toMatch(/just a number/);
  expect(errorOf(typedCount('en-GB'), '1.5')).toBe('Enter a whole number');
});

test('a blank field stores its fallback, and a wrong one still fails', () => {
  const servings = orBlank(typedCount('en-GB'), null);
  expect([' ', '0', '12'].map(text => servings.parse(text))).toEqual([null, 0, 12]);
  expect(errorOf(servings, 'a few')).toMatch(/just a number/);
});

test('emails ignore case and surrounding spaces', () => {
  expect(typedEmail.parse(' Wren@Example.COM ')).toBe('wren@example.com');
});

test('links are https, with or without the scheme typed', () => {
  expect(typedLink.parse('paypal.me/wren')).toBe('https://paypal.me/wren');
  expect(typedLink.parse('Https://pay.example/a?b=1')).toBe('https://pay.example/a?b=1');
  for (const link of ['http://pay.example', 'javascript:alert(1)', 'wren@example.com', 'pay me']) {
    expect(errorOf(typedLink, link)).toMatch(/https/);
  }
});
