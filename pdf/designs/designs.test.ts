import {
  drawAndRead,
  invoiceContent,
  quoteContent,
  type ContentChanges,
} from '../../test/support/documents';

const paypalLink = 'https://paypal.me/wrenandwhisk';
const paying = (...amounts: string[]) => amounts.map(amount => ({ date: '2027-01-04', amount }));

describe('a quote', () => {
  test('says who it is from and for, what the cake is and what it costs, in reading order', async () => {
    const [quote] = await drawAndRead(quoteContent());
    expect(quote.title).toBe('Quote Q-0042 from Wren & Whisk');
    expect(quote.text.replace(/\s+/g, ' ')).toBe(
      [
        'WW Wren & Whisk 4 Orchard Row, Bath hello@wrenandwhisk.example',
        'Quote Q-0042 Issued 2 Jan 2027 · valid until 9 Jan 2027',
        'PREPARED FOR Priya Raman priya@example.com',
        'DELIVERY Sat 16 Jan 2027, 14:00 The Old Mill, Bradford Road',
        'SERVES 60 Allergy noted: tree nuts',
        'YOUR ORDER AMOUNT Lemon & elderflower £195.00',
        quoteContent().order.description,
        'Delivery and set-up £15.00',
        'Total £210.00 Deposit to book (50%) £105.00 Balance £105.00',
        `TERMS ${quoteContent().terms}`,
        'Wren & Whisk · Q-0042 Page 1 of 1',
      ].join(' '),
    );
  });

  test('prints no heading or row for what is not set', async () => {
    const [quote] = await drawAndRead(
      quoteContent({
        depositPct: '0',
        terms: ' \n',
        order: { servings: null, allergies: '', fulfilment: 'collection' },
      }),
    );
    expect(quote.text).toContain('COLLECTION');
    expect(quote.text).not.toMatch(/Deposit|Balance|TERMS|SERVES|Allerg|Old Mill/i);
  });

  test('prints allergies in full, with or without servings', async () => {
    const allergies = 'Two guests avoid sesame. '.repeat(6) + 'One carries an adrenaline pen.';
    const [long, unserved] = await drawAndRead(
      quoteContent({ order: { allergies } }),
      quoteContent({ order: { servings: null } }),
    );
    expect(long.text.replace(/\s+/g, ' ')).toContain(`ALLERGIES NOTED ${allergies}`);
    expect(unserved.text).toContain('ALLERGIES NOTED\ntree nuts');
  });

  test('shows a discount where the extras alone pass the price', async () => {
    const [quote] = await drawAndRead(quoteContent({ total: '10' }));
    expect(quote.text).toContain('£15.00\nDiscount −£5.00\nTotal £10.00');
  });

  test('is on Letter paper for US and Canadian dollars, and otherwise A4', async () => {
    const quotes = await drawAndRead(
      ...['USD', 'CAD', 'AUD'].map(currency => quoteContent({ currency })),
    );
    expect(quotes.map(({ pages }) => [pages[0]!.width, pages[0]!.height])).toEqual([
      [612, 792],
      [612, 792],
      [595.28, 841.89],
    ]);
  });
});

describe.each(['classic', 'modern'] as const)('a %s invoice', template => {
  const invoice = (changes: ContentChanges) => invoiceContent({ template, ...changes });

  test('offers only the ways to pay that are set', async () => {
    const [paypal, bank, none] = await drawAndRead(
      invoice({ paypalLink }),
      invoice({ bankDetails: 'Account 12345678' }),
      invoice({ paymentLink: 'http://pay.example/wren', paypalLink: 'javascript:alert(1)' }),
    );
    expect(paypal.links).toEqual([{ url: paypalLink, label: 'Pay with PayPal' }]);
    expect(paypal.text).not.toMatch(/Pay online|BANK TRANSFER/);
    expect(bank.text).toContain('How to pay\nBANK TRANSFER\nAccount 12345678');
    expect([...bank.links, ...none.links]).toEqual([]);
    expect(none.text).not.toMatch(/How to pay|Pay online|PayPal/);
  });

  test('keeps brackets and accents in a link', async () => {
    const [pdf] = await drawAndRead(
      invoice({ paymentLink: 'https://pay.example/żurek)?for=cake%20(2)&x=🎂', paypalLink }),
    );
    expect(pdf.links).toEqual([
      { url: 'https://pay.example/%C5%BCurek)?for=cake%20(2)&x=%F0%9F%8E%82', label: 'Pay online' },
      { url: paypalLink, label: 'Pay with PayPal' },
    ]);
  });

  test('lets bank details be copied exactly', async () => {
    const bankDetails =
      'Griffin & Żurek Ltd\nSort code 12-34-56\nGB29 NWBK 6016 1331 9268 19\nRef 2x4->1/2 O0Il';
    const [pdf] = await drawAndRead(invoice({ bankDetails, paypalLink }));
    expect(pdf.text).toContain(bankDetails);
  });

  test('fits a usual order with every way to pay on one page of Letter', async () => {
    const [pdf] = await drawAndRead(
      invoice({
        currency: 'USD',
        payments: paying('105'),
        paymentLink: 'https://pay.example/wren',
        paypalLink,
        bankDetails: 'Wren & Whisk\nRouting 123456789\nAccount 12345678',
      }),
    );
    expect(pdf.pages).toHaveLength(1);
  });

  test('lists payments, and stops asking for money once they cover it', async () => {
    const after = (...amounts: string[]) =>
      invoice({ total: '128.45', paypalLink, payments: paying(...amounts) });
    const [part, paid, overpaid] = await drawAndRead(
      after('70', '-5.77'),
      after('64.23', '64.22'),
      after('130'),
    );
    expect(part.text).toContain(
      'Total £128.45\nReceived 4 Jan 2027 −£70.00\nRefunded 4 Jan 2027 £5.77\nBalance due £64.22',
    );
    expect(paid.text).toContain('Paid in full £0.00');
    expect(overpaid.text).toContain('Overpaid £1.55');
    expect([part, paid, overpaid].map(pdf => pdf.links.length)).toEqual([1, 0, 0]);
  });
});
