import { aCustomer, anOrder } from '../../test/support/records';
import { customerCues, orderCues } from './cues';
import { planReminder } from './plan';
import { wordGreeting, wordOrderReminder } from './wording';

const priya = aCustomer({ birthday: '1987-03-14' });
const planned = cue => planReminder(cue, undefined, '2027-01-08');

function noticesFor(fields) {
  const order = anOrder({ status: 'confirmed', dueAt: '2027-01-16T14:00:00.000Z', ...fields });
  return orderCues(order).map(
    cue => wordOrderReminder(cue.kind, planned(cue), order, priya, 'en-GB').notice,
  );
}

test('a notification says what, when and for whom, as of the day that it appears', () => {
  const notices = noticesFor({
    servings: 60,
    allergies: 'tree nuts',
    fulfilment: 'delivery',
    deliveryAddress: 'The Old Mill,\nBath',
  });
  const details = 'Priya Raman · 60 servings · Allergies: tree nuts';
  expect(notices).toEqual([
    { title: 'Prep: Lemon drizzle', body: `Delivery on Saturday at 14:00 · ${details}` },
    { title: 'Bake: Lemon drizzle', body: `Delivery tomorrow at 14:00 · ${details}` },
    { title: 'Delivery today at 14:00', body: 'Lemon drizzle · Priya Raman · The Old Mill, Bath' },
  ]);
});

test('a long detail is cut short between letters, and prices and notes stay off the lock screen', () => {
  const [{ body }] = noticesFor({ allergies: `a${'🥜'.repeat(999)}`, price: '85', notes: 'Fussy' });
  expect(body).toBe(
    `Collection on Saturday at 14:00 · Priya Raman · Allergies: a${'🥜'.repeat(79)}…`,
  );
});

test('a greeting is worded for the day itself, or for ahead of it', () => {
  const birthday = planned(customerCues(priya)[0]);
  expect(wordGreeting('birthday', birthday, priya).notice).toEqual({
    title: 'Priya Raman’s birthday is today',
    body: 'Tap to send a greeting.',
  });
  const early = { ...birthday, day: '2027-03-01', message: 'Offer the lemon one' };
  expect(wordGreeting('birthday', early, priya).notice).toEqual({
    title: 'Priya Raman’s birthday is on Sun 14 Mar',
    body: 'Offer the lemon one',
  });
});
