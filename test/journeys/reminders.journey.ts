import { atTime } from '../../shared/time/days';
import { aCustomer, anOrder } from '../support/records';
import { dayIn, momentIn } from './support/days';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { chooseDay, openTheOrder } from './support/steps';

const priya = aCustomer();
const lemon = anOrder({ customerId: priya.id, status: 'confirmed', dueAt: momentIn(5) });

const timesOf = (reminders: readonly { fireAt: string }[]) =>
  reminders.map(({ fireAt }) => fireAt).sort();
const expectScheduled = (phone: Phone, times: string[]) =>
  expect.poll(async () => timesOf((await phone.state()).scheduled)).toEqual(times);

test('acceptance 11: reminders follow the due date, on the phone too', async ({ baker }) => {
  const the = (day: string) => `${dayIn(45).slice(0, 8)}${day}`;
  const on = (day: string, time: string) => atTime(the(day), time);
  await baker.seed({
    customers: [priya],
    orders: [{ ...lemon, status: 'quoted', dueAt: on('10', '15:00') }],
  });
  const phone = await openTheOrder(await baker.openPhone());
  await phone.expectState('notificationsAsked').toBe(false);
  await phone.tap('Mark confirmed');
  await phone.expectState('notificationsAsked').toBe(true);
  await expectScheduled(phone, [on('08', '09:00'), on('09', '09:00'), on('10', '13:00')]);

  await phone.tap('Edit');
  await chooseDay(phone, 'Due date', the('12'));
  await phone.tap('Save order');

  await expect(phone.control(/^Prep reminder, .* 10 \w+( \d{4})?, 09:00,/)).toBeVisible();
  await expect(phone.control(/^Bake reminder, .* 11 \w+( \d{4})?, 09:00,/)).toBeVisible();
  await expect(phone.control(/^Collection reminder, .* 12 \w+( \d{4})?, 13:00,/)).toBeVisible();
  const moved = [on('10', '09:00'), on('11', '09:00'), on('12', '13:00')];
  await expectScheduled(phone, moved);
  await expect.poll(async () => timesOf(await baker.onServer('reminders'))).toEqual(moved);
});

test('a reminder is edited or turned off, and the banner follows the permission', async ({
  baker,
}) => {
  await baker.seed({ customers: [priya], orders: [{ ...lemon, fulfilment: 'delivery' }] });
  const phone = await baker.openPhone({
    viewport: { width: 320, height: 640 },
    switches: { notificationsDenied: true },
  });
  await phone.tap('Business');
  await phone.tap('Reminders');
  await phone.tap('Open settings');
  await phone.expectState('openedLinks').toEqual(['app-settings:']);
  await phone.expectSoundScreen();
  await phone.set({ notificationsDenied: false, notificationsAsked: true });
  await expect(phone.text('Notifications are off')).toBeHidden();

  await phone.tap('Delivery reminder for Lemon drizzle');
  await phone.tap('Prep reminder');
  async function moveTo(day: string) {
    await chooseDay(phone, 'Day', day);
    await phone.tap('Save reminder');
  }
  await phone.fill('Note to self', 'Buy lemons');
  await moveTo(dayIn(-1));
  await expect(phone.text('That time has passed')).toBeVisible();
  await moveTo(dayIn(2));

  await expect(phone.control(/^Prep reminder, .*Buy lemons/)).toBeVisible();
  await phone.expectState('scheduled').toMatchObject([
    { fireAt: momentIn(2, '09:00'), body: expect.stringMatching(/^Buy lemons · Delivery on/) },
    { fireAt: momentIn(4, '09:00'), title: 'Bake: Lemon drizzle' },
  ]);
});

test('a tap on a notification opens the order or the greeting, from a cold start too', async ({
  baker,
}) => {
  await baker.seed({
    customers: [{ ...priya, birthday: `1988${dayIn(0).slice(4)}` }],
    orders: [lemon],
  });
  const phone = await baker.openPhone();
  await phone.closeApp();
  await phone.tapNotification({ subject: { orderId: lemon.id } });
  await phone.openApp();
  await expect(phone.role('heading', 'Lemon drizzle')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.role('heading', 'Rye & Rose')).toBeVisible();

  await phone.tapNotification({ subject: { customerId: priya.id } });
  await expect(phone.dialog.role('textbox')).toHaveValue(/^Happy birthday, Priya/);
});

test('a new booking is announced on the phone and in the app, and an old one is not', async ({
  baker,
}) => {
  const aBooking = (title: string) =>
    anOrder({ customerId: priya.id, source: 'booking_form', title });
  await baker.seed({ customers: [priya], orders: [aBooking('Last year’s cake')] });
  const phone = await baker.openPhone();
  await baker.seed({ orders: [aBooking('Unicorn cake')] });
  await phone.sync();
  await expect(phone.text('New enquiry from Priya Raman')).toBeVisible();
  await phone.tap('View');
  await expect(phone.role('heading', 'Unicorn cake')).toBeVisible();
  await phone.expectState('shown').toMatchObject([{ body: 'Unicorn cake' }]);
});
