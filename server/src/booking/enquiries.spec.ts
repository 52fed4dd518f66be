import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { LIMITS } from '../../../shared/limits';
import { addDays, HOUR_MS, toInstant } from '../../../shared/time/days';
import { aCustomer, LONG_AGO } from '../../../test/support/records';
import { ANSWERS, BookingForm } from '../../test/bookings';
import { stopClock } from '../../test/clock';
import { useServer } from '../../test/harness';
import { aJpeg, aPicture } from '../../test/samples';
import { OutboxService } from '../mail/outbox.service';

const server = useServer();

async function mailsTo(form: BookingForm) {
  await server.app.get(OutboxService).sendDue();
  return form.mails;
}

describe('a booking', () => {
  it('makes a customer and an enquiry with every answer, multipart or not', async () => {
    const open = () => BookingForm.open(server);
    const [first, second, third] = await Promise.all([open(), open(), open()]);
    await first.send().expect(303).expect('Location', `${first.path}/thanks`);
    const designNotes = ANSWERS.designNotes.replaceAll('\n', '\r\n');
    await second
      .post()
      .type('form')
      .send({ ...ANSWERS, designNotes })
      .expect(303);
    await third
      .post()
      .send({ ...ANSWERS, servings: 24 })
      .expect(303);

    for (const { phone } of [first, second, third]) {
      const { customers, orders } = await phone.pullAll();
      expect(customers).toMatchObject([
        { name: 'Łucja Żurek', email: 'lucja@example.com', phone: null },
      ]);
      expect(orders).toMatchObject([
        {
          customerId: customers![0]!.id,
          status: 'enquiry',
          source: 'booking_form',
          title: 'Birthday cake',
          servings: 24,
          allergies: 'Walnuts',
          dueAt: '2999-06-15T12:00:00.000Z',
          notes: `Flavours: Lemon and elderflower\nDesign: ${ANSWERS.designNotes}\nFrom: Łucja Żurek\nContact: lucja@example.com`,
        },
      ]);
    }
  });

  it('keeps its photos upright, without their location, and for the baker alone', async () => {
    const form = await BookingForm.open(server);
    const taken = await aPicture(60, 40)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N' } })
      .jpeg()
      .toBuffer();
    const largest = Buffer.concat([taken], LIMITS.photoBytes);
    const png = await aPicture().png().toBuffer();
    await form.send({}, { 'a.jpg': largest, 'b.jpg': png, c: taken }).expect(303);

    const urls = (await form.orders())[0]!.referencePhotoUrls;
    expect(new Set(urls).size).toBe(3);
    const stored = await sharp((await form.phone.get(urls[0]!).expect(200)).body).metadata();
    expect([stored.width, stored.height, stored.exif]).toEqual([40, 60, undefined]);
    await server.http.get(urls[0]!).expect(401);
    await (await server.signIn()).get(urls[0]!).expect(404);
  });

  it('fits an order with every answer at its longest', async () => {
    const form = await BookingForm.open(server);
    const longest = {
      name: 'n'.repeat(LIMITS.nameLength),
      contact: 'lucja@example.com '.padEnd(LIMITS.nameLength, 'c'),
      servings: 's'.repeat(LIMITS.lineLength),
      flavours: 'f'.repeat(LIMITS.bookingAnswerLength),
      designNotes: 'd'.repeat(LIMITS.bookingAnswerLength),
    };
    await form.send(longest).expect(303);
    const [order] = await form.orders();
    for (const answer of Object.values(longest)) expect(order!.notes).toContain(answer);
  });

  it('ignores what the baker does not ask for, however wrong', async () => {
    const form = await BookingForm.open(server, { bookingFields: ['servings'] });
    expect((await form.get()).text).not.toMatch(/name="(cakeType|photos)"|The cake/);
    const answers = { servings: '20-25', cakeType: 'x'.repeat(999) };
    await form.send(answers, { 'a.jpg': Buffer.from('text') }).expect(303);
    expect(await form.orders()).toMatchObject([
      {
        title: '',
        allergies: '',
        servings: 25,
        referencePhotoUrls: [],
        notes: 'Servings: 20-25\nFrom: Łucja Żurek\nContact: lucja@example.com',
      },
    ]);
  });

  it.each([
    ['Pacific/Kiritimati', 14],
    ['Pacific/Pago_Pago', -11],
    ['Nowhere/Known', 0],
  ])('takes today and noon from the business’s zone, %s', async (timeZone, hoursAhead) => {
    const form = await BookingForm.open(server, { timeZone });
    stopClock();
    const today = toInstant(Date.now() + hoursAhead * HOUR_MS).slice(0, 10);
    await form.send({ eventDate: addDays(today, -1) }).expect(400, /That date has passed/);
    await form.send({ eventDate: today }).expect(303);
    const noon = toInstant(Date.parse(today) + (12 - hoursAhead) * HOUR_MS);
    expect(await form.orders()).toMatchObject([{ dueAt: noon }]);
  });

  it('joins a live customer with that email or number, and leaves their details alone', async () => {
    const form = await BookingForm.open(server);
    const priya = aCustomer({ email: 'priya@example.com', phone: '07700 900123' });
    const gone = aCustomer({ email: ANSWERS.contact, deletedAt: LONG_AGO });
    await form.phone.push({ customers: [priya, gone] });
    for (const contact of [' Priya@Example.com', 'new@example.com / +447700900123', gone.email!]) {
      await form.send({ contact }).expect(303);
    }
    const { customers, orders } = await form.phone.pullAll();
    expect(customers).toMatchObject([priya, gone, { name: ANSWERS.name }]);
    expect(orders!.map(order => order.customerId)).toEqual([priya.id, priya.id, customers![2]!.id]);
  });

  it('is taken once however often it is sent, while a different one is taken too', async () => {
    const form = await BookingForm.open(server);
    const photos = { 'a.jpg': await aJpeg() };
    await Promise.all([1, 2, 3].map(() => form.send({}, photos).expect(303)));
    await form.send({}, photos).expect(303);
    expect(await form.orders()).toHaveLength(1);
    expect(await mailsTo(form)).toHaveLength(1);
    expect(await readdir(join(server.mediaDir, form.phone.account.businessId))).toHaveLength(1);

    await form.send({ allergies: 'Peanuts too' }, photos).expect(303);
    await form.send({}, { 'a.jpg': await aPicture(9, 9).jpeg().toBuffer() }).expect(303);
    expect(await form.phone.pullAll()).toMatchObject({ customers: [{}], orders: [{}, {}, {}] });
  });

  it('counts as a repeat across midnight, but not a day later', async () => {
    const form = await BookingForm.open(server);
    const midnight = Date.parse(toInstant(Date.now()).slice(0, 10));
    const times = [-1, 1, 23.5].map(hours => midnight + hours * HOUR_MS);
    for (const time of times) {
      const clock = jest.spyOn(Date, 'now').mockReturnValue(time);
      await form.send();
      clock.mockRestore();
    }
    const taken = (await form.orders()).map(order => Date.parse(order.createdAt));
    expect(taken).toEqual([times[0], times[2]]);
  });

  it('that cannot be saved whole leaves no record, and comes back to be sent again', async () => {
    const form = await BookingForm.open(server);
    await server.sql('ALTER TABLE mail_outbox ADD CONSTRAINT broken CHECK (false) NOT VALID');
    const { status, text } = await form.send();
    await server.sql('ALTER TABLE mail_outbox DROP CONSTRAINT broken');
    expect(status).toBe(500);
    expect(text).toMatch(/Your enquiry hasn’t been sent.*value="Łucja Żurek"/s);
    expect(Object.keys(await form.phone.pullAll())).toEqual(['businesses']);
    await form.send().expect(303);
  });
});

describe('the baker’s mail', () => {
  it('has every answer in both parts, and replies go to a valid address only', async () => {
    const form = await BookingForm.open(server);
    await form.send({}, { 'a.jpg': await aJpeg() });
    await form.send({ contact: 'lucja@example or 07700 900123' });
    const [withEmail, withPhone] = await mailsTo(form);
    expect(withEmail).toMatchObject({
      subject: 'New enquiry from Łucja Żurek for Sat 15 Jun 2999',
      replyTo: [{ name: 'Łucja Żurek', address: 'lucja@example.com' }],
    });
    const answers = { ...ANSWERS, eventDate: 'Saturday 15 June 2999', photos: '1 photo' };
    for (const line of Object.values(answers).flatMap(answer => answer.split('\n'))) {
      expect(withEmail!.text).toContain(line);
      expect(withEmail!.html).toContain(line);
    }
    expect(withPhone!.replyTo).toBeUndefined();
    expect(withPhone!.html).toContain('https://wa.me/447700900123');
  });

  it('keeps markup and line breaks as text', async () => {
    const form = await BookingForm.open(server);
    const text = '<b>Al</b>", eve@example.com\r\nBcc: eve@example.com\0';
    await form.send({ name: text, contact: `al@example.com ${text}`, flavours: text }).expect(303);
    const [mail] = await mailsTo(form);
    const name = '<b>Al</b>", eve@example.com Bcc: eve@example.com';
    expect(mail!.subject).toContain(name);
    expect(mail!.replyTo).toEqual([{ name, address: 'al@example.com' }]);
    expect(mail!.bcc).toBeUndefined();
    expect(mail!.html).toContain('&lt;b&gt;Al');
    expect(mail!.html).not.toContain('<b>');
    expect(server.mailbox.to('eve@example.com')).toEqual([]);
  });

  it('goes later if SMTP is down, and the booking stands', async () => {
    const form = await BookingForm.open(server);
    await server.mailbox.stop();
    await form.send().expect(303);
    expect([await form.orders(), await mailsTo(form)]).toMatchObject([[{}], []]);

    await server.mailbox.start();
    await server.sql('UPDATE mail_outbox SET send_at = now()');
    expect(await mailsTo(form)).toHaveLength(1);
  });
});
