import fc from 'fast-check';
import { LIMITS } from '../../shared/limits';
import {
  drawAndRead,
  invoiceContent,
  quoteContent,
  type ContentChanges,
} from '../../test/support/documents';
import type { ReadPdf } from '../../test/support/readPdf';

const LEAST_MARGIN = 32;
const paypalLink = 'https://paypal.me/wrenandwhisk';

const inEveryDesign = (changes: ContentChanges) => [
  quoteContent(changes),
  invoiceContent({ ...changes, template: 'classic' }),
  invoiceContent({ ...changes, template: 'modern' }),
];

const numbered = (word: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${word}${index}`);

const outsideMargins = ({ pages }: ReadPdf) =>
  pages.flatMap(({ runs, width, height }) =>
    runs.filter(
      run => Math.min(run.x, run.y, width - run.x - run.width, height - run.y) < LEAST_MARGIN,
    ),
  );

test('long text flows onto numbered pages, in order and inside the margins', async () => {
  const description = numbered('sponge', 500);
  const extras = numbered('topper', LIMITS.orderExtras);
  const terms = numbered('clause', 900);
  const pdfs = await drawAndRead(
    ...inEveryDesign({
      order: { description: description.join(' ') },
      extras: extras.map(name => ({ name, amount: '1' })),
      terms: terms.join(' '),
    }),
  );
  for (const pdf of pdfs) {
    expect(pdf.text.match(/(sponge|topper|clause)\d+/g)).toEqual([
      ...description,
      ...extras,
      ...terms,
    ]);
    expect(outsideMargins(pdf)).toEqual([]);
    expect(pdf.pages.length).toBeGreaterThan(3);
    pdf.pages.forEach((page, index) =>
      expect(page.text).toContain(`Page ${index + 1} of ${pdf.pages.length}`),
    );
  }
});

test('fields at their limits lose nothing, as one endless word or as a word on every line', async () => {
  const tall = (letter: string) => `${letter}\n`.repeat(LIMITS.nameLength / 2);
  const pdfs = await drawAndRead(
    ...inEveryDesign({
      total: '999999999999.99',
      business: { name: 'W'.repeat(LIMITS.nameLength), contactLines: [tall('ä')] },
      customer: { name: tall('ö') },
      order: { deliveryAddress: tall('ü') },
      bankDetails: tall('ÿ'),
      paypalLink,
      terms: 'ß'.repeat(LIMITS.textLength),
    }),
  );
  const count = (pdf: ReadPdf, letter: string) => pdf.text.split(letter).length - 1;
  for (const pdf of pdfs) {
    expect([...'äöüß'].map(letter => count(pdf, letter))).toEqual([
      100,
      100,
      100,
      LIMITS.textLength,
    ]);
    expect(pdf.text).toContain('£999,999,999,999.99');
    expect(outsideMargins(pdf)).toEqual([]);
  }
  for (const invoice of pdfs.slice(1)) {
    expect(count(invoice, 'ÿ')).toBe(100);
    expect(invoice.links).toEqual([{ url: paypalLink, label: 'Pay with PayPal' }]);
  }
});

test('wherever the page ends, no heading is left behind and a button keeps its link', async () => {
  const contents = Array.from({ length: 20 }, (_, lines) =>
    inEveryDesign({ paypalLink, order: { description: numbered('tier', lines).join('\n') } }),
  ).flat();
  for (const { pages } of await drawAndRead(...contents)) {
    for (const { text, links } of pages) {
      const lineAboveFooter = text.split('\n').at(-2);
      expect(lineAboveFooter).not.toMatch(/(TERMS|AMOUNT|How to pay)$|^Total/);
      expect(links.map(link => link.label)).toEqual(text.match(/Pay with PayPal/g) ?? []);
    }
  }
});

test('any text at all gives a readable file that stays inside its margins', async () => {
  const within = (min: number, max: number) =>
    fc.integer({ min, max }).map(code => String.fromCodePoint(code));
  const anyText = fc.oneof(
    ...[
      'binary' as const,
      'grapheme' as const,
      within(0, 0x52f),
      within(0x900, 0x97f),
      fc.oneof(within(0x61, 0x7a), within(0x300, 0x36f), within(0x2000, 0x206f)),
    ].map(unit => fc.string({ unit, maxLength: 60, size: 'max' })),
  );
  const changes = fc.record({
    business: fc.record({ name: anyText, contactLines: fc.array(anyText, { maxLength: 3 }) }),
    customer: fc.record({ name: anyText }),
    order: fc.record({ title: anyText, description: anyText, allergies: anyText }),
    bankDetails: anyText,
    terms: anyText,
  });
  // Sampled, so that one reader can take every case.
  for (const pdf of await drawAndRead(...fc.sample(changes, 10).flatMap(inEveryDesign))) {
    expect(pdf.text).toContain('Total £210.00');
    expect(outsideMargins(pdf)).toEqual([]);
  }
});
