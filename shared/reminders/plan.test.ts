import fc from 'fast-check';
import { aCustomer, anOrder, aReminder } from '../../test/support/records';
import { travelTo } from '../../test/support/timeZone';
import { addDays, daysBetween } from '../time/days';
import { formatTime } from '../time/wording';
import { customerCues, orderCues } from './cues';
import { planReminder, reminderRecord, withChoices } from './plan';

const TODAY = '2027-01-08';
const cuesFor = dueAt => orderCues(anOrder({ status: 'confirmed', dueAt }));
const birthdayCue = birthday => customerCues(aCustomer({ birthday }))[0];
const saved = (cue, choices = {}) =>
  aReminder(reminderRecord(withChoices(planReminder(cue, undefined, TODAY), choices, TODAY)));

test('09:00 stays 09:00 on both sides of the clocks going forward', () => {
  const times = cuesFor('2027-03-29T14:00:00.000Z').map(
    cue => planReminder(cue, undefined, TODAY).fireAt,
  );
  expect(times).toEqual([
    '2027-03-27T09:00:00.000Z',
    '2027-03-28T08:00:00.000Z',
    '2027-03-29T12:00:00.000Z',
  ]);
});

test('days are counted from the local due date, not the one in UTC', () => {
  travelTo('Pacific/Auckland');
  const [prep] = cuesFor('2027-01-15T21:00:00.000Z');
  expect(planReminder(prep, undefined, TODAY).day).toBe('2027-01-14');
});

test('a usual time follows the baker abroad, and a chosen one keeps its moment', () => {
  const [prep] = cuesFor('2027-01-16T15:00:00.000Z');
  const [usual, chosen] = [saved(prep), saved(prep, { fireAt: '2027-01-13T18:00:00.000Z' })];
  travelTo('America/New_York');
  expect(planReminder(prep, usual, TODAY).fireAt).toBe('2027-01-14T14:00:00.000Z');
  expect(planReminder(prep, chosen, TODAY).fireAt).toBe('2027-01-13T18:00:00.000Z');
});

test.each([
  ['2027-01-08', '2027-02-28'],
  ['2027-02-28', '2027-02-28'],
  ['2027-03-01', '2028-02-29'],
  ['2100-01-01', '2100-02-28'],
])('on %s, a greeting for 29 February is next on %s', (today, day) => {
  const cue = birthdayCue('1992-02-29');
  const early = saved(cue, { fireAt: '2027-02-28T07:30:00.000Z' });
  expect(planReminder(cue, saved(cue), today).fireAt).toBe(`${day}T09:00:00.000Z`);
  expect(planReminder(cue, early, today).fireAt).toBe(`${day}T07:30:00.000Z`);
});

test('a greeting moved to a fortnight before comes once a year, then', () => {
  const cue = birthdayCue('1988-04-05');
  const early = saved(cue, { fireAt: '2027-03-22T18:00:00.000Z' });
  expect(planReminder(cue, early, '2027-03-23').fireAt).toBe('2028-03-22T18:00:00.000Z');
});

test('however old its record, a greeting is at 09:00 within the coming year', () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.nat(4000), (born, daysOn) => {
      const cue = birthdayCue(addDays('1988-01-01', born));
      const today = addDays(TODAY, daysOn);
      const { day, fireAt } = planReminder(cue, saved(cue), today);
      expect(formatTime(fireAt)).toBe('09:00');
      expect(daysBetween(today, day)).toBeGreaterThanOrEqual(0);
      expect(daysBetween(today, day)).toBeLessThanOrEqual(365);
    }),
  );
});
