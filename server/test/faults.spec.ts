import { DataSource, EntityManager } from 'typeorm';
import { findPostgres, withClient } from '../../dev/database';
import { aCustomer, aPayment } from '../../test/support/records';
import { OutboxService } from '../src/mail/outbox.service';
import { SmtpService } from '../src/mail/smtp.service';
import { backUp } from './back-up';
import { useServer } from './harness';
import { holdAPush } from './held-push';
import { newEmail, type Phone } from './phone';
import { aSentInvoice } from './samples';

const server = useServer();

describe('when the database drops its connections', () => {
  const administer = async (statement: string) =>
    withClient(await findPostgres(), client => client.query(statement));
  const allowConnections = (allowed: boolean) =>
    administer(`ALTER DATABASE ${server.databaseName} ALLOW_CONNECTIONS ${allowed}`);
  const dropConnections = () =>
    administer(`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
      WHERE datname = '${server.databaseName}' AND application_name = 'crumbcoat'`);

  it('a push in hand is refused whole, and works when it is sent again', async () => {
    const phone = await server.signIn();
    const push = await holdAPush(server, phone);
    await dropConnections();
    await push.release();
    expect(await push.outcome).toBe(503);
    expect(Object.keys(await phone.pullAll())).toEqual(['businesses']);

    await phone.push(push.changes);
    expect(await phone.pullAll()).toMatchObject(push.changes);
    await server.http.get('/health').expect(200);
  });

  it('the server says that it is unavailable until they are allowed again', async () => {
    const phone = await server.signIn();
    await allowConnections(false);
    await dropConnections();
    const replies = await Promise.all([
      phone.get('/health'),
      phone.get('/sync/pull'),
      phone.post('/auth/refresh', phone.tokens),
    ]);
    await allowConnections(true);
    expect(replies.map(reply => reply.status)).toEqual([503, 503, 503]);
    await phone.refresh();
    await phone.pull();
  });

  it('nothing acknowledged is lost', async () => {
    const phone = await server.signIn();
    const acknowledged: string[] = [];
    const statuses = new Set([200, 503]);
    let dropping = true;
    const pushers = Array.from({ length: 4 }, async (_, pusher) => {
      while (dropping) {
        const customer = aCustomer();
        const changes = { customers: [customer], documents: pusher % 2 ? [aSentInvoice()] : [] };
        const { status } = await phone.post('/sync/push', { changes });
        statuses.add(status);
        if (status === 200) acknowledged.push(customer.id);
      }
    });
    for (let drops = 0; drops < 3; drops++) await dropConnections();
    dropping = false;
    await Promise.all(pushers);

    expect([...statuses]).toEqual([200, 503]);
    const stored = new Set((await phone.pullAll()).customers!.map(({ id }) => id));
    expect(acknowledged.filter(id => !stored.has(id))).toEqual([]);
  });
});

describe('when the database fails part of the way through a page', () => {
  const makePaymentsUnreadable = () =>
    server.sql(`
      ALTER TABLE payments RENAME amount TO sound_amount;
      ALTER TABLE payments RENAME TO sound_payments;
      CREATE VIEW payments AS SELECT *, sound_amount::uuid AS amount FROM sound_payments`);
  afterEach(() =>
    server.sql(`
      DROP VIEW payments;
      ALTER TABLE sound_payments RENAME TO payments;
      ALTER TABLE payments RENAME sound_amount TO amount`),
  );

  it('a short page is refused', async () => {
    const phone = await server.signIn();
    await phone.push({ payments: [aPayment()] });
    await makePaymentsUnreadable();
    expect((await phone.get('/sync/pull').expect(500)).body.code).toBe('server_error');
  });

  it('a page that is already on its way is cut off, so that it never passes for whole', async () => {
    const phone = await server.signIn();
    const customers = Array.from({ length: 1_000 }, () => aCustomer());
    await phone.push({ customers, payments: [aPayment()] });
    await makePaymentsUnreadable();
    await expect(phone.get('/sync/pull')).rejects.toMatchObject({ code: 'ECONNRESET' });
    await server.http.get('/health').expect(200);
  });
});

describe('mail', () => {
  const outbox = () => server.app.get(OutboxService);
  const queue = ({ account }: Phone, subject: string, manager = server.app.get(EntityManager)) =>
    outbox().queue(manager, account.businessId, {
      to: account.email,
      subject,
      text: '.',
      html: '.',
    });
  const subjectsFor = ({ account }: Phone) =>
    server.mailbox.to(account.email).map(mail => mail.subject);

  it('waits in the outbox while SMTP is down, and sign-in says to try again', async () => {
    const phone = await server.signIn();
    await server.mailbox.stop();
    await queue(phone, 'New enquiry');
    await outbox().sendDue();
    const { body } = await phone.post('/auth/code', { email: newEmail() }).expect(503);
    expect(body.message).toBe('We couldn’t send your code just now. Try again shortly.');
    await phone.push({ customers: [aCustomer()] });

    await server.mailbox.start();
    await server.sql('UPDATE mail_outbox SET send_at = now()');
    await outbox().sendDue();
    expect(subjectsFor(phone)).toEqual(['New enquiry']);
    expect(await server.sql('SELECT FROM mail_outbox')).toEqual([]);
  });

  it('goes once, however many instances send it', async () => {
    const phone = await server.signIn();
    const subjects = ['1', '2', '3', '4', '5', '6'];
    for (const subject of subjects) await queue(phone, subject);
    const another = () =>
      new OutboxService(server.app.get(DataSource), server.app.get(SmtpService));
    await Promise.all([outbox(), another(), another()].map(instance => instance.sendDue()));
    expect(subjectsFor(phone).sort()).toEqual(subjects);
  });

  it('does not go if the transaction that queued it fails', async () => {
    const phone = await server.signIn();
    const failing = server.app.get(EntityManager).transaction(async manager => {
      await queue(phone, 'Never', manager);
      throw new Error('Something else failed');
    });
    await expect(failing).rejects.toThrow('Something else failed');
    await outbox().sendDue();
    expect(subjectsFor(phone)).toEqual([]);
  });
});

describe('after a backup is restored', () => {
  it('a phone stays signed in, learns of it, and puts back what was lost', async () => {
    const phone = await server.signIn();
    const restore = await backUp(server);
    const invoice = aSentInvoice({ number: await phone.takeNumber('invoice') });
    await phone.push({ documents: [invoice] });
    await phone.refresh();
    await phone.refresh();
    const { cursor, epoch } = await phone.pull();
    await restore();

    await phone.refresh();
    const told = await phone.pull(cursor, epoch);
    expect(told).toMatchObject({ cursor: 0, more: true });
    expect(told.changes).toEqual({});
    expect(told.epoch).not.toBe(epoch);

    await phone.post('/sync/push', { changes: { documents: [invoice] }, epoch }).expect(200);
    expect((await phone.pull(0, told.epoch)).changes.documents).toEqual([invoice]);
    expect(await phone.takeNumber('invoice')).toBe('INV-0002');
  });

  it('an account and devices that the backup lacks come back as they were', async () => {
    const restore = await backUp(server);
    const phone = await server.signIn();
    const tablet = await server.signIn(phone.account.email);
    await restore();

    for (const device of [tablet, phone]) {
      await device.get('/sync/pull').expect(401);
      await device.refresh();
      expect((await device.pull()).account).toEqual(device.account);
    }
  });
});
