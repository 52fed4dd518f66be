import { describeBesideDay } from './dueWording';

const reader = { locale: 'en-GB', today: '2027-01-08' };
const at = (day, time = '14:00') => new Date(`${day}T${time}`).toISOString();

test.each([
  [{ dueAt: null }, 'No date yet'],
  [{ dueAt: at('2027-01-16') }, '14:00'],
  [{ dueAt: at('2028-01-15') }, 'Sat 15 Jan 2028, 14:00'],
  [{ dueAt: at('2027-01-06'), deliveredAt: at('2027-01-06', '16:30') }, '14:00'],
  [{ dueAt: at('2027-01-06'), deliveredAt: at('2027-01-07') }, 'delivered 7 Jan'],
  [{ dueAt: null, deliveredAt: at('2027-01-07') }, 'delivered 7 Jan'],
])('%j reads as %s beside its day', (order, words) => {
  expect(describeBesideDay(order, reader)).toBe(words);
});
