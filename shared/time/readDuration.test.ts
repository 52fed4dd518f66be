import fc from 'fast-check';
import { readDuration } from './readDuration';
import { formatMinutes } from './wording';

const read = (typed, locale = 'en-GB') => readDuration(typed, locale);

test.each([
  '1:30',
  '01:30',
  '1:30:00',
  '1:30 hrs',
  '1h 30',
  '1h30',
  '1h30m',
  '1 H 30 MIN',
  '1 hr. 30 mins.',
  '1 hour and 30 minutes',
  '1 hour, 30 minutes',
  '90 min',
  '90m',
  '90',
  '1.5 h',
  '1,5h',
  '1.50 hours',
  '1.5',
  '1½ hours',
  '1 1/2 h',
  '\u00A01 h\u00A030 ',
])('%j is an hour and a half', typed => {
  expect(read(typed)).toEqual({ minutes: 90 });
  expect(read(typed, 'de-DE')).toEqual({ minutes: 90 });
});

test.each([
  [':45', 45],
  ['¾ h', 45],
  ['.5h', 30],
  ['2h', 120],
  ['2 min', 2],
  ['1.25 h', 75],
  ['18:00', 1080],
])('%j is %i minutes', (typed, minutes) => {
  expect(read(typed)).toEqual({ minutes });
});

test.each([
  ['2', 'Enter 2 h or 2 min'],
  ['15', 'Enter 15 h or 15 min'],
  ['1.30', 'enter 1:30'],
  ['2,45 h', 'enter 2:45'],
])('%j could mean two things, and the message says how to settle it', (typed, advice) => {
  expect(read(typed)).toEqual({ problem: expect.stringContaining(advice) });
});

test.each(['', 'ages', 'h', '1:75', '-20 min', '1h -5', '2 days', '£30', '30%', '9'.repeat(500)])(
  '%j is not a length of time',
  typed => {
    expect(read(typed)).toEqual({ problem: expect.stringContaining('such as 1:30') });
  },
);

test('whatever the app writes, it reads back', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1_000_000 }), minutes => {
      expect(read(formatMinutes(minutes))).toEqual({ minutes });
    }),
  );
});
