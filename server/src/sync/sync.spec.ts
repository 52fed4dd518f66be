import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { LIMITS } from '../../../shared/limits';
import { RECORD_SCHEMAS } from '../../../shared/records/tables';
import { groupChanges, listChanges } from '../../../shared/sync/changes';
import { LOCKED_REASON } from '../../../shared/sync/judge';
import { HOUR_MS, toInstant } from '../../../shared/time/days';
import {
  aBusiness,
  aCustomer,
  aDocument,
  anOrder,
  aPayment,
  aShoppingTick,
  LONG_AGO,
} from '../../../test/support/records';
import { EntityManager } from 'typeorm';
import { useServer } from '../../test/harness';
import type { Phone } from '../../test/phone';
import { aSentInvoice, everyKindOfRecord, LATER, LATEST } from '../../test/samples';
import { RecordWriter } from './record-writer';
import { PAGE_BYTES, PAGE_RECORDS, PAGE_SPAN } from './statements';

const server = useServer();
let phone: Phone;
beforeEach(async () => {
  phone = await server.signIn();
});

const many = <Record>(length: number, build: () => Record) => Array.from({ length }, () => build());

describe('a push', () => {
  it('comes back from a pull exactly as each kind’s schema gives it', async () => {
    const { businessId } = phone.account;
    const records = everyKindOfRecord(businessId);
    expect(await phone.push(records)).toMatchObject({ current: {}, rejected: [] });
    const expected = listChanges(records).map(({ table, record }) => ({
      table,
      record: RECORD_SCHEMAS[table].parse({ ...record, businessId }),
    }));
    expect(await phone.pullAll()).toEqual(groupChanges(expected));
  });

  it('keeps any text as it was typed', async () => {
    const texts = fc.sample(
      fc.string({ unit: 'binary' }).filter(text => !text.includes('\0')),
      300,
    );
    const orders = texts.map(text =>
      anOrder({ notes: text, extras: [{ name: `x${text}`, amount: '1' }] }),
    );
    await phone.push({ orders });
    expect((await phone.pullAll()).orders).toMatchObject(orders);
  });

  it('fills in defaults, and writes ids and instants one way', async () => {
    const id = randomUUID();
    const time = '2021-06-15T10:30:00+01:00';
    await phone.push({
      customers: [{ id: id.toUpperCase(), name: 'Tom', updatedAt: time, createdAt: time }],
    });
    expect((await phone.pullAll()).customers).toMatchObject([
      { id, updatedAt: '2021-06-15T09:30:00.000Z', notes: '', phone: null },
    ]);
  });

  it.each([undefined, null, ''])('reads a link that is %j as none', async link => {
    const business = aBusiness({ id: phone.account.businessId });
    await phone.push({
      businesses: [{ ...business, logoUrl: link, paymentLink: link, paypalLink: link }],
    });
    expect((await phone.pullAll()).businesses).toEqual([
      { ...business, logoUrl: null, paymentLink: null, paypalLink: null },
    ]);
  });

  it('wins if it is later, and is answered with the stored version if it loses or ties', async () => {
    const customer = aCustomer({ name: 'Second', updatedAt: LATER });
    await phone.push({ customers: [customer] });
    for (const updatedAt of [LONG_AGO, LATER]) {
      const { current } = await phone.push({
        customers: [{ ...customer, name: 'Stale', updatedAt }, aCustomer()],
      });
      expect(current.customers).toMatchObject([customer]);
    }
    const deleted = { ...customer, updatedAt: LATEST, deletedAt: LATEST };
    const { cursor } = await phone.pull();
    expect((await phone.push({ customers: [deleted] })).current).toEqual({});
    expect((await phone.pull(cursor)).changes.customers).toMatchObject([deleted]);
  });

  it('names each bad record and saves the rest, with the latest of a repeated id', async () => {
    const good = aCustomer({ updatedAt: LATER });
    const bad = ['a\0b', '\ud83c', 'x'.repeat(LIMITS.nameLength + 1)].map(name => ({
      ...aCustomer(),
      name,
    }));
    const { rejected } = await phone.push({
      customers: [...bad, good, { ...good, updatedAt: LONG_AGO }],
    });
    expect(rejected).toEqual(
      bad.map(({ id }) => ({ table: 'customers', id, reason: expect.stringMatching(/^name: /) })),
    );
    expect((await phone.pullAll()).customers).toMatchObject([good]);
  });

  it('cannot set what the server owns', async () => {
    const owned = {
      subscriptionStatus: 'active',
      trialEndsAt: '2999-01-01T00:00:00.000Z',
      bookingSlug: 'mine',
      ownerId: randomUUID(),
    };
    await phone.push({
      businesses: [{ ...aBusiness({ id: phone.account.businessId }), ...owned }],
    });
    expect((await phone.pull()).account).toEqual(phone.account);
  });

  it('is refused whole when a time is ahead of the server’s', async () => {
    const changes = {
      customers: [aCustomer()],
      shoppingTicks: [aShoppingTick({ tickedAt: toInstant(Date.now() + HOUR_MS) })],
    };
    const { body } = await phone.post('/sync/push', { changes }).expect(409);
    expect(body).toMatchObject({ code: 'clock_ahead', serverTime: expect.stringMatching(/Z$/) });
    expect(Object.keys(await phone.pullAll())).toEqual(['businesses']);
  });

  it.each([
    ['records', many(LIMITS.pushRecords + 1, () => ({}))],
    ['bytes', [{ notes: 'x'.repeat(LIMITS.pushBytes) }]],
  ])('is refused past the limit on %s', async (_limit, customers) => {
    const { body } = await phone.post('/sync/push', { changes: { customers } }).expect(413);
    expect(body.code).toBe('too_large');
  });

  it('is refused when the stored versions that beat it are too large to send back', async () => {
    const longest = '₦'.repeat(LIMITS.textLength);
    const orders = many(200, () =>
      anOrder({ notes: longest, description: longest, allergies: longest, updatedAt: LATER }),
    );
    for (let from = 0; from < orders.length; from += 25) {
      await phone.push({ orders: orders.slice(from, from + 25) });
    }
    const stale = orders.map(({ id }) => anOrder({ id }));
    const { body } = await phone.post('/sync/push', { changes: { orders: stale } }).expect(413);
    expect(body.code).toBe('too_large');
    expect((await phone.push({ orders: stale.slice(0, 10) })).current.orders).toHaveLength(10);
  });
});

describe('a pull', () => {
  const sizesOf = (pages: { changes: object }[]) =>
    pages.map(page => listChanges(page.changes).length);

  it('is cut by count', async () => {
    for (let pushes = 0; pushes < 3; pushes++) {
      await phone.push({
        payments: many(1_000, aPayment),
        shoppingTicks: many(1_000, aShoppingTick),
      });
    }
    const pages = await phone.pullPages();
    expect(sizesOf(pages)).toEqual([PAGE_RECORDS, 6_001 - PAGE_RECORDS]);
    const { head } = pages[0]!;
    expect(await phone.pull(pages[1]!.cursor)).toMatchObject({ cursor: head, more: false });
  });

  it('crosses the gap that years of edits leave in the sequence', async () => {
    await server.sql('UPDATE accounts SET head = $1 WHERE business_id = $2', [
      2 * PAGE_SPAN,
      phone.account.businessId,
    ]);
    await phone.push({ customers: [aCustomer()] });
    expect(sizesOf(await phone.pullPages())).toEqual([1, 0, 1]);
  });

  it('is cut by bytes', async () => {
    await phone.push({
      customers: many(80, () => aCustomer({ notes: '₦'.repeat(LIMITS.textLength) })),
    });
    const pages = await phone.pullPages();
    expect(sizesOf(pages)).toEqual([35, 34, 12]);
    expect(Buffer.byteLength(JSON.stringify(pages[0]!.changes))).toBeLessThan(PAGE_BYTES);
  });

  it('misses nothing, and sees no half of a push, while pushes race it', async () => {
    const pushed: string[] = [];
    let pushing = true;
    const pushers = Promise.all(
      many(5, async () => {
        for (let round = 0; round < 20; round++) {
          const customer = aCustomer();
          await phone.push({
            customers: [customer],
            orders: [anOrder({ customerId: customer.id })],
          });
          const payment = aPayment();
          await phone.push({ payments: [payment] });
          pushed.push(customer.id, payment.id);
        }
      }),
    ).finally(() => (pushing = false));

    const seen: string[] = [];
    for (let since = 0, isLast = false; !isLast;) {
      isLast = !pushing;
      const { changes, cursor } = await phone.pull(since);
      const { customers = [], orders = [], payments = [] } = changes;
      expect(orders.map(order => order.customerId).sort()).toEqual(
        customers.map(({ id }) => id).sort(),
      );
      seen.push(...[...customers, ...payments].map(({ id }) => id));
      since = cursor;
    }
    await pushers;
    expect(seen.sort()).toEqual(pushed.sort());
  });
});

it('keeps the latest of many edits that arrive together', async () => {
  const { id } = aCustomer();
  const stamps = Array.from({ length: 30 }, (_, step) =>
    toInstant(Date.parse(LATER) - ((step * 7) % 30)),
  );
  await Promise.all(
    stamps.flatMap(updatedAt => [
      phone.push({ customers: [aCustomer({ id, updatedAt })] }),
      phone.push({ documents: [aDocument({ id, updatedAt })] }),
    ]),
  );
  expect(await phone.pullAll()).toMatchObject({
    customers: [{ updatedAt: LATER }],
    documents: [{ updatedAt: LATER }],
  });
});

it('writes records as part of another feature’s transaction', async () => {
  const write = (manager: EntityManager) =>
    server.app
      .get(RecordWriter)
      .write(manager, phone.account.businessId, { customers: [aCustomer()], orders: [anOrder()] });
  const manager = server.app.get(EntityManager);
  const failing = manager.transaction(async transaction => {
    await write(transaction);
    throw new Error('Something else failed');
  });
  await expect(failing).rejects.toThrow('Something else failed');
  await manager.transaction(write);
  expect(await phone.pullAll()).toMatchObject({ customers: [{}], orders: [{}] });
});

describe('a sent document', () => {
  it.each([
    { total: '1' },
    { content: null },
    { number: 'INV-0008' },
    { status: 'draft' },
    { deletedAt: LATER },
  ])('refuses %j', async edit => {
    const invoice = aSentInvoice();
    await phone.push({ documents: [invoice] });
    expect(
      await phone.push({ documents: [{ ...invoice, ...edit, updatedAt: LATER }] }),
    ).toMatchObject({
      current: { documents: [invoice] },
      rejected: [{ table: 'documents', id: invoice.id, reason: LOCKED_REASON }],
    });
    expect((await phone.pullAll()).documents).toEqual([invoice]);
  });

  it('beats a later edit of its draft, and can then be marked paid', async () => {
    const invoice = aSentInvoice();
    await phone.push({
      documents: [{ ...invoice, status: 'draft', deletedAt: LATEST, updatedAt: LATEST }],
    });
    await phone.push({ documents: [invoice] });
    expect((await phone.pullAll()).documents).toEqual([invoice]);
    await phone.push({ documents: [{ ...invoice, status: 'paid', updatedAt: LATER }] });
    expect((await phone.pullAll()).documents).toMatchObject([{ status: 'paid' }]);
  });
});

describe('document numbers', () => {
  it('run in sequence for each kind, and repeat for the same document', async () => {
    const documentId = randomUUID();
    expect(await phone.takeNumber('quote', { documentId })).toBe('Q-0001');
    expect(await phone.takeNumber('invoice')).toBe('INV-0001');
    expect(await phone.takeNumber('quote')).toBe('Q-0002');
    expect(await phone.takeNumber('quote', { documentId, atLeast: 9 })).toBe('Q-0001');
    expect(await phone.takeNumber('quote', { atLeast: 9 })).toBe('Q-0009');
  });

  it('follow one taken offline, and differ for two devices that ask at once', async () => {
    const tablet = await server.signIn(phone.account.email);
    await tablet.push({ documents: [aSentInvoice({ number: 'INV-0041-B' })] });
    const numbers = await Promise.all([phone.takeNumber('invoice'), tablet.takeNumber('invoice')]);
    expect(numbers.sort()).toEqual(['INV-0042', 'INV-0043']);
  });
});
