import { sentWithOldDate, sentWithOldPrice } from '../../shared/documents/standing';
import { DAY_MS } from '../../shared/time/days';
import {
  listedOn,
  makeDraft,
  openBakeryWithEnquiries,
  sendDocument,
  syncBoth,
  viewOn,
} from '../../test/support/paperwork';
import { TEST_MORNING } from '../../test/support/phone';
import { readPdfs } from '../../test/support/readPdf';
import { updateBusiness } from '../actions/business';
import { changeDraft, discardDraft, markSent, withdrawCopy } from '../actions/documents';
import { updateOrder } from '../actions/orders';
import { selectPaperwork, selectUnansweredShares } from '../selectors/documents';
import { selectOrder } from '../selectors/orders';
import { freezeForSharing } from './documents';
import { drawPdf, findAbsentImages, keepPreview } from './pdfs';

test('a draft follows its order, the settings and the day, except where it was changed', async () => {
  const { phone, order } = await openBakeryWithEnquiries({ notes: 'Haggles', extraCost: '13.37' });
  const { id } = await makeDraft(phone, order.id, 'quote');
  phone.act(changeDraft(id, { validDays: 3 }));
  phone.act(updateOrder(order.id, { price: '99.5' }));
  phone.act(updateBusiness({ depositPct: '25', quoteValidDays: 30 }));
  phone.wait(DAY_MS);

  const { content } = viewOn(phone, id);
  expect(content).toMatchObject({
    total: '99.50',
    depositPct: '25',
    issuedOn: '2027-01-09',
    dueOn: '2027-01-12',
  });
  expect(JSON.stringify(content)).not.toMatch(/Haggles|13\.37/);
});

test.each([
  ['quote', 'enquiry', 'quoted'],
  ['quote', 'confirmed', 'confirmed'],
  ['invoice', 'enquiry', 'enquiry'],
] as const)('sending the %s leaves an order that was %s as %s', async (kind, status, after) => {
  const { phone, order } = await openBakeryWithEnquiries({ status });
  await sendDocument(phone, order.id, kind);
  expect(selectOrder(phone.state, order.id)?.status).toBe(after);
});

test('a draft whose order has lost its price cannot be sent', async () => {
  const { phone, order } = await openBakeryWithEnquiries();
  const { id } = await makeDraft(phone, order.id, 'quote');
  phone.act(updateOrder(order.id, { price: null }));
  expect(() => phone.act(markSent(id))).toThrow('a price first');
});

test('after a kill, only the phone that was sharing asks, and “no” brings the draft back', async () => {
  const { phone, addPhone, order } = await openBakeryWithEnquiries();
  const draft = await makeDraft(phone, order.id, 'quote');
  const copy = phone.act(freezeForSharing(draft.id, []));
  expect(copy).toMatchObject({ number: 'Q-0001', status: 'draft', pdfUrl: 'Q-0001.pdf' });
  phone.restart();
  await phone.sync();
  const tablet = await addPhone();

  expect(selectUnansweredShares(phone.state)).toEqual([copy]);
  expect(selectUnansweredShares(tablet.state)).toEqual([]);
  expect(await makeDraft(tablet, order.id, 'quote')).toEqual(copy);

  phone.act(withdrawCopy(copy.id));
  expect(viewOn(phone, copy.id).document.id).toBe(draft.id);
  expect(listedOn(phone, order.id)).toEqual(['Q-0001 draft']);
  expect(selectUnansweredShares(phone.state)).toEqual([]);
});

test('a stale edit of the draft neither changes the sent quote nor brings the draft back', async () => {
  const { phone, addPhone, order } = await openBakeryWithEnquiries();
  const draft = await makeDraft(phone, order.id, 'quote');
  await phone.sync();
  const tablet = await addPhone();
  const sent = await sendDocument(phone, order.id, 'quote');
  tablet.wait(1_000);
  tablet.act(changeDraft(draft.id, { depositPct: '10' }));
  await syncBoth(phone, tablet);

  expect(listedOn(tablet, order.id)).toEqual(['Q-0001 awaiting']);
  expect(viewOn(tablet, draft.id).document).toEqual(sent);
  expect(() => tablet.act(changeDraft(sent.id, { depositPct: '10' }))).toThrow('no longer a draft');
  expect(() => tablet.act(discardDraft(sent.id))).toThrow('no longer a draft');
});

test.each(['before', 'after'])(
  '“sent” beats a withdrawal that the phone hears of %s it',
  async when => {
    const { phone, addPhone, order } = await openBakeryWithEnquiries();
    const copy = phone.act(freezeForSharing((await makeDraft(phone, order.id, 'quote')).id, []));
    await phone.sync();
    const tablet = await addPhone();
    tablet.act(withdrawCopy(copy.id));
    if (when === 'before') await syncBoth(tablet, phone);
    phone.act(markSent(copy.id));
    await syncBoth(tablet, phone);
    expect(listedOn(tablet, order.id)).toEqual(['Q-0001 awaiting']);
  },
);

test('a sent invoice draws the same on another device, whatever has changed since', async () => {
  const bakery = await openBakeryWithEnquiries({}, { bankDetails: 'Account 1111' });
  const { phone, server, customer, order } = bakery;
  const sent = await sendDocument(phone, order.id, 'invoice');
  const asSent = await phone.store.dispatch(drawPdf(sent.content!));
  server.seed({ customers: [{ ...customer, name: 'Priya Shah', updatedAt: TEST_MORNING }] });
  phone.act(updateBusiness({ bankDetails: 'Account 2222', currency: 'EUR' }));
  phone.act(updateOrder(order.id, { price: '300' }));
  await phone.sync();

  const tablet = await bakery.addPhone();
  const draw = async (id: string) =>
    (await tablet.store.dispatch(drawPdf(viewOn(tablet, id).content))).bytes;
  const again = await draw(sent.id);
  const [old, fresh] = await readPdfs([
    again,
    await draw((await makeDraft(tablet, order.id, 'invoice')).id),
  ]);

  expect(again).toEqual(asSent.bytes);
  for (const words of ['Priya Raman', 'Account 1111', '£240.00'])
    expect(old!.text).toContain(words);
  for (const words of ['Priya Shah', 'Account 2222', '€300.00'])
    expect(fresh!.text).toContain(words);
});

test('the order knows when its price or currency differs from what was last sent', async () => {
  const { phone, order } = await openBakeryWithEnquiries();
  const stale = (currency = 'GBP') =>
    sentWithOldPrice(
      selectPaperwork(phone.state, order.id),
      selectOrder(phone.state, order.id)!,
      currency,
    )?.number;
  await sendDocument(phone, order.id, 'quote');
  expect([stale(), stale('EUR')]).toEqual([undefined, 'Q-0001']);
  phone.act(updateOrder(order.id, { price: '250' }));
  expect(stale()).toBe('Q-0001');
  await sendDocument(phone, order.id, 'invoice');
  expect(stale()).toBeUndefined();
});

test('the order knows when it has moved to another day than was sent', async () => {
  const { phone, order } = await openBakeryWithEnquiries();
  await sendDocument(phone, order.id, 'invoice');
  const staleIfDue = (dueAt: string) => {
    phone.act(updateOrder(order.id, { dueAt }));
    return sentWithOldDate(
      selectPaperwork(phone.state, order.id),
      selectOrder(phone.state, order.id)!,
    )?.number;
  };
  expect(staleIfDue('2027-01-16T15:00:00.000Z')).toBeUndefined();
  expect(staleIfDue('2027-01-23T14:00:00.000Z')).toBe('INV-0001');
});

test('a quote is valid no later than the cake is due, unless the baker chose its days', async () => {
  const { phone, order } = await openBakeryWithEnquiries({ dueAt: '2027-01-11T14:00:00.000Z' });
  const { id } = await makeDraft(phone, order.id, 'quote');
  expect(viewOn(phone, id).content.dueOn).toBe('2027-01-11');
  phone.act(changeDraft(id, { validDays: 5 }));
  expect(viewOn(phone, id).content.dueOn).toBe('2027-01-13');
});

test('a revised quote keeps the deposit that was chosen, and supersedes once sent', async () => {
  const { phone, order } = await openBakeryWithEnquiries();
  phone.act(changeDraft((await makeDraft(phone, order.id, 'quote')).id, { depositPct: '20' }));
  await sendDocument(phone, order.id, 'quote');
  phone.wait(1_000);
  const revision = await makeDraft(phone, order.id, 'quote');
  expect(listedOn(phone, order.id)).toEqual(['Q-0001 awaiting', 'Q-0002 draft']);

  phone.clockErrorMs = -DAY_MS;
  expect(phone.act(markSent(revision.id)).content?.depositPct).toBe('20');
  expect(listedOn(phone, order.id)).toEqual(['Q-0001 replaced', 'Q-0002 awaiting']);
});

test('a logo that had not downloaded is left out of the frozen copy', async () => {
  const logoUrl = '/media/0b0e7c0e-5b0a-4c58-9d4e-3a2f8b7d1e90';
  const { phone, order } = await openBakeryWithEnquiries({}, { logoUrl });
  const { id } = await makeDraft(phone, order.id, 'quote');
  const absent = await phone.store.dispatch(findAbsentImages(viewOn(phone, id).content));
  expect(absent).toEqual(['logo']);
  expect(phone.act(freezeForSharing(id, absent)).content?.business.logoUrl).toBeNull();
});

test('each preview has a new address, but their files do not pile up', async () => {
  const { phone } = await openBakeryWithEnquiries();
  let last = '';
  for (let turn = 0; turn < 20; turn++) {
    const uri = await phone.store.dispatch(keepPreview(new Uint8Array(1), turn));
    expect(uri).not.toBe(last);
    last = uri;
  }
  expect(phone.files.contents.size).toBe(4);
});
