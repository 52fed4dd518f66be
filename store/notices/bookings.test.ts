import { openTestBakery, TestPhone } from '../../test/support/phone';
import { aCustomer, anOrder } from '../../test/support/records';
import { updateOrder } from '../actions/orders';
import { watchForBookings } from './bookings';

const priya = aCustomer();
const aBooking = (fields = {}) =>
  anOrder({ customerId: priya.id, source: 'booking_form', ...fields });

function announcedOn(phone) {
  const announced = [];
  watchForBookings(phone.store, bookings => announced.push(...bookings));
  return announced;
}

test('a booking is announced once, through edits, syncs and a restart', async () => {
  const { phone, server } = await openTestBakery();
  const announced = announcedOn(phone);
  const booking = aBooking({ dueAt: '2027-02-06T12:00:00.000Z', servings: 30 });
  server.seed({ orders: [booking], customers: [priya] });
  await phone.sync();
  phone.act(updateOrder(booking.id, { notes: 'Ring her' }));
  await phone.sync();
  expect(announced).toMatchObject([
    {
      title: 'New enquiry from Priya Raman',
      body: 'Lemon drizzle · Sat 6 Feb · 30 servings',
      subject: { orderId: booking.id },
    },
  ]);

  phone.restart();
  const afterRestart = announcedOn(phone);
  await phone.sync();
  expect(afterRestart).toEqual([]);
});

test('a first sync announces none of the old ones', async () => {
  const { server, clock } = await openTestBakery({ orders: [aBooking(), aBooking()] });
  const tablet = new TestPhone(clock);
  const announced = announcedOn(tablet);
  await tablet.signIn(server.connect());
  expect(announced).toEqual([]);

  server.seed({ orders: [aBooking()] });
  await tablet.sync();
  expect(announced).toHaveLength(1);
});

test('an order from her other phone, or a booking already answered there, is no news', async () => {
  const { phone, server } = await openTestBakery();
  const announced = announcedOn(phone);
  server.seed({ orders: [anOrder(), aBooking({ status: 'quoted' })] });
  await phone.sync();
  expect(announced).toEqual([]);
});
