import { callLink, emailLink, findByContact, whatsAppLink } from './contact';

const WAYS_TO_TYPE = [
  '07700 900123',
  '07700900123',
  '(07700) 900-123',
  '+44 7700 900123',
  '+44 (0)7700 900 123',
  '0044 7700 900123',
  '447700900123',
  '\u202A+44\u00A07700\u2011900\u202F123\u202C',
  '٠٧٧٠٠٩٠٠١٢٣',
];

const byPhone = (phone: string) => ({ phone, email: null });

test.each(WAYS_TO_TYPE)('%s is the same British number as all the others', typed => {
  expect(callLink(typed, 'GB')).toBe('tel:+447700900123');
  expect(whatsAppLink(typed, 'GB')).toBe('https://wa.me/447700900123');
  for (const saved of WAYS_TO_TYPE.map(byPhone)) {
    expect(findByContact([byPhone('07800 900123'), saved], byPhone(typed), 'GB')).toBe(saved);
  }
});

test('the same digits in another country are someone else', () => {
  expect(
    findByContact([byPhone('+91 77009 00123')], byPhone('07700 900123'), 'GB'),
  ).toBeUndefined();
});

test('a number of no known country can be called and matched, but not sent to WhatsApp', () => {
  const saved = byPhone('0770-090-0123');
  expect(callLink('07700 900123', null)).toBe('tel:07700900123');
  expect(findByContact([saved], byPhone('07700 900123'), 'ZZ')).toBe(saved);
  expect(whatsAppLink('07700 900123', null)).toBeNull();
  expect(whatsAppLink('900123', 'GB')).toBeNull();
});

test('an email address matches in any case and outranks a shared phone; blanks match nobody', () => {
  const tom = { phone: '07700 900123', email: '' };
  const priya = { phone: '07700 900123', email: 'Priya@Example.com' };
  const known = [{ phone: '', email: null }, tom, priya];
  expect(findByContact(known, { ...priya, email: ' priya@example.COM ' }, 'GB')).toBe(priya);
  expect(findByContact(known, { phone: '', email: '' }, 'GB')).toBeUndefined();
});

test('what people typed stays text inside a link', () => {
  expect(emailLink('a+b@example.com?bcc=c')).toBe('mailto:a%2Bb@example.com%3Fbcc%3Dc');
  expect(emailLink('a@example.com', { subject: 'Q&A', body: '£5' })).toBe(
    'mailto:a@example.com?subject=Q%26A&body=%C2%A35',
  );
  expect(whatsAppLink('07700 900123', 'GB', 'Rye & Rose')).toMatch(/\?text=Rye%20%26%20Rose$/);
});
