import { addMonths } from 'date-fns/addMonths';
import { demoPicture } from '../../dev/demo/stockDemo';
import { atTime, dayOf } from '../../shared/time/days';
import { formatDay } from '../../shared/time/wording';
import { aDelivery, aPayment } from '../support/records';
import { dayIn, momentIn } from './support/days';
import { expect, test } from './support/fixtures';
import { aCakeOrder } from './support/orders';
import { chooseDay, openTheOrder } from './support/steps';

test('an order goes from enquiry to delivered and paid, with a date change and an undo', async ({
  baker,
}) => {
  const { orders, orderRecipes, orderSupplies, ...kitchen } = aCakeOrder().records;
  await baker.seed(kitchen);
  const phone = await baker.openPhone({ reducedMotion: 'no-preference' });

  await test.step('an enquiry needs only a customer', async () => {
    await phone.tap('Orders');
    await phone.control('New order').first().click();
    await phone.tap('Save order');
    await expect(phone.text('Choose who it is for')).toBeVisible();
    await phone.tap(/^Customer:/);
    await phone.dialog.tap(/Priya Raman/);
    await phone.tap('Save order');
    await baker.expectOnServer('orders').toMatchObject([{ status: 'enquiry', dueAt: null }]);
  });

  await test.step('it is costed, scaled by tin and priced', async () => {
    await phone.tap('Edit');
    await phone.fill('Cake', 'Lemon drizzle');
    await phone.tap('Add recipe');
    await phone.dialog.tap(/Vanilla sponge/);
    await phone.tap(/^Change scale/);
    await phone.tap('By tin');
    await phone.control('Decrease Recipe’s tin').dblclick();
    await phone.control('Increase Your tin').dblclick();
    await expect(phone.dialog.text('× 2.78')).toBeVisible();
    await phone.tap('Done');
    await phone.tap('Add supply');
    await phone.dialog.tap(/Cake box/);
    await phone.tap('Price this cake');
    await phone.fill('Your price', '128.45');
    await phone.tap('Done');
    await expect(phone.control('Cost £12.62, Price £128.45')).toBeVisible();
    await phone.tap('Save order');
  });

  await test.step('it is agreed, the deposit is paid and the date moves', async () => {
    await phone.tap('Already agreed');
    await chooseDay(phone, 'Due date', dayIn(10));
    await phone.tap('Confirm order');
    await phone.tap('Add payment');
    await phone.tap('Deposit £64.23');
    await phone.tap('Save payment');
    await expect(phone.text('£64.23 paid · £64.22 to pay')).toBeVisible();
    await phone.tap('Edit');
    await chooseDay(phone, 'Due date', dayIn(12));
    await phone.tap('Save order');
    await baker
      .expectOnServer('orders')
      .toMatchObject([{ status: 'confirmed', dueAt: momentIn(12, '12:00') }]);
    const reminders = await baker.onServer('reminders');
    expect(reminders.map(({ fireAt }) => fireAt).sort()).toEqual([
      momentIn(10, '09:00'),
      momentIn(11, '09:00'),
      momentIn(12, '10:00'),
    ]);
  });

  await test.step('a move is undone long after its message has gone', async () => {
    await phone.tap('Mark in progress');
    await phone.tap('Mark ready');
    await phone.openApp();
    await openTheOrder(phone);
    await phone.tap('Mark status');
    await phone.tap(/^Undo “Ready”/);
    await phone.tap('Mark ready');
  });

  await test.step('it is paid at the door and delivered', async () => {
    await phone.tap('Mark delivered');
    await expect(phone.control(/^Butter/)).toContainText('1.39 kg');
    await phone.tap(/^Butter/);
    await phone.tap(/£64.22 still to pay/);
    await phone.tap('Balance £64.22');
    await phone.tap('Save payment');
    await phone.tap('Confirm delivery');
    await expect(phone.text(/^Order delivered.*Cake box/)).toBeVisible();
    await expect(phone.text('Paid in full')).toBeVisible();
    await baker
      .expectOnServer('deliveries')
      .toMatchObject([{ ingredientCost: '11.12', stockUsed: [{ itemKind: 'supply', qty: '1' }] }]);
  });

  await test.step('its costs are now frozen', async () => {
    await phone.tap('Edit');
    await expect(phone.text(/^Costs frozen on/)).toBeVisible();
    await expect(phone.control('Add recipe')).toBeHidden();
  });
});

test('a repeat order for next month takes five taps, at today’s costs', async ({ baker }) => {
  const { order, records } = aCakeOrder({ status: 'delivered', dueAt: momentIn(-30) });
  await baker.seed({
    ...records,
    deliveries: [aDelivery({ orderId: order.id, ingredientCost: '3', hourlyRate: '10' })],
    payments: [aPayment({ orderId: order.id, amount: '60' })],
  });
  const phone = await openTheOrder(await baker.openPhone());
  await expect(phone.control('Price £60.00, Profit £37.00')).toBeVisible();
  const day = dayOf(addMonths(Date.now(), 1));
  let taps = 0;
  await phone.page.exposeFunction('countTap', () => (taps += 1));
  await phone.page.evaluate('addEventListener("pointerdown", () => countTap(), true)');

  await phone.tap('Order again');
  await phone.tap('Next month');
  await phone.tap(formatDay(day, 'long'));
  await phone.tap('Done');
  await phone.tap('Save order');

  await expect(phone.control('Price £60.00, Profit £24.50')).toBeVisible();
  await expect(phone.text('£60.00 to pay')).toBeVisible();
  expect(taps).toBe(5);
  await baker
    .expectOnServer('orders')
    .toContainEqual(expect.objectContaining({ status: 'enquiry', dueAt: atTime(day, '15:00') }));
});

test('a payment is corrected, and the order is cancelled with a refund and reopened', async ({
  baker,
}) => {
  const { order, records } = aCakeOrder();
  await baker.seed({ ...records, payments: [aPayment({ orderId: order.id, amount: '300' })] });
  const phone = await openTheOrder(await baker.openPhone());
  await expect(phone.text('£300.00 paid · Overpaid by £240.00')).toBeVisible();
  await phone.tap(/^Payment.*£300.00/);
  await phone.fill('Amount', '30');
  await phone.tap('Save payment');

  await phone.tap('Add payment');
  await phone.tap('Refund');
  await phone.fill('Amount', '31');
  await phone.tap('Save refund');
  await expect(phone.dialog.role('alert')).toHaveText('That would refund more than was paid');
  await phone.fill('Amount', '5');
  await phone.tap('Save refund');

  await phone.tap('Mark status');
  await phone.tap('Cancel order');
  await expect(phone.control('Cancel and keep £25.00')).toBeVisible();
  await phone.tap('Cancel and refund £25.00');
  await expect(phone.text('Refunded in full')).toBeVisible();
  await baker.expectOnServer('orders').toMatchObject([{ status: 'cancelled' }]);

  await phone.tap('Reopen order');
  await expect(phone.text('£60.00 to pay')).toBeVisible();
  await baker.expectOnServer('orders').toMatchObject([{ status: 'confirmed', cancelledAt: null }]);
});

test('a photo added offline reaches another device, and can be viewed and removed there', async ({
  baker,
}) => {
  await baker.seed(aCakeOrder().records);
  const phone = await openTheOrder(await baker.openPhone());
  await phone.set({ offline: true });
  await phone.pickPhotos('Add photos', await demoPicture('sketch'));
  await expect(phone.role('img', 'Photo 1')).toBeVisible();
  await phone.set({ offline: false, photosDenied: true });
  await expect(phone.text('Photo access is off')).toBeVisible();
  await expect(phone.control('Add photos')).toBeHidden();
  await phone.sync();

  const tablet = await openTheOrder(await baker.openPhone());
  await tablet.tap('View photo 1');
  await expect(tablet.role('img', 'Photo 1 of 1')).toBeVisible();
  await tablet.tap('Remove photo');
  await baker.expectOnServer('orders').toMatchObject([{ referencePhotoUrls: [] }]);
});

test('an order deleted on another device while it is open says so, and can be restored', async ({
  baker,
}) => {
  const { order, records } = aCakeOrder();
  await baker.seed({ ...records, payments: [aPayment({ orderId: order.id })] });
  const phone = await openTheOrder(await baker.openPhone());
  await phone.tap('Edit');

  const tablet = await openTheOrder(await baker.openPhone());
  await tablet.tap('Delete order');
  await expect(tablet.dialog.text(/^It has 1 payment/)).toBeVisible();
  await tablet.dialog.tap('Delete order');
  await expect(tablet.text('Order deleted')).toBeVisible();
  await tablet.sync();

  await phone.sync();
  await expect(phone.text('Deleted on another device')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Restore order');
  await expect(phone.text('£30.00 paid · £30.00 to pay')).toBeVisible();
});
