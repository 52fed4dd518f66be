import { readNumber } from '../numbers/readNumber';
import { LONG_SESSION_MINUTES } from './sessions';

type DurationReading = { minutes: number } | { problem: string };

const LONGEST_TEXT = 60;
const ON_A_CLOCK = /^(\d*) ?: ?([0-5]\d)(?::([0-5]\d))? ?(?:h|hrs?|hours?)?$/;
const WITH_UNITS =
  /^(?:([^a-z]+?) ?(?:hours?|hrs?|h)\.?(?: ?(?:,|and|&|\+))? ?)?(?:([^a-z]+?) ?((?:minutes?|mins?|m)\.?)?)?$/;
/** "1.30" is as often meant for 1 h 30 as for 1.3 hours. Quarters and halves are plain enough. */
const HOURS_DOT_MINUTES = /^(\d+)[.,](?!00|25|50)([0-5]\d)$/;

const UNREADABLE = { problem: 'Enter a time such as 1:30, 1 h 30 or 90 min' };

/** Reads a length of time as people type it: "1:30", "1h 30", "90 min", "1.5 h", "1½ hours". */
export function readDuration(typed: string, locale: string): DurationReading {
  const text = typed.toLowerCase().replace(/\s+/g, ' ').trim();
  if (text === '' || text.length > LONGEST_TEXT) return UNREADABLE;

  const [, clockHours, clockMinutes, seconds = 0] = ON_A_CLOCK.exec(text) ?? [];
  if (clockMinutes) return total(Number(clockHours), Number(clockMinutes) + Number(seconds) / 60);

  const amountIn = (part = '0'): number =>
    /[%\p{Sc}]/u.test(part) ? NaN : (readNumber(part, locale)?.value.toNumber() ?? NaN);
  const [matched, hours, minutes, minuteUnit] = WITH_UNITS.exec(text) ?? [];
  if (!matched) return UNREADABLE;
  if (minuteUnit || (hours && minutes)) return total(amountIn(hours), amountIn(minutes));

  const [, whole, part] = HOURS_DOT_MINUTES.exec(hours ?? text) ?? [];
  if (part)
    return {
      problem: `That could be read two ways. For ${whole} h ${part}, enter ${whole}:${part}`,
    };

  const amount = amountIn(hours ?? text);
  if (hours || !Number.isInteger(amount)) return total(amount, 0);
  // Nobody works 45 hours at a stretch, but "2" and "10" could each be either.
  if (amount <= 0 || amount * 60 > LONG_SESSION_MINUTES) return total(0, amount);
  return { problem: `Hours or minutes? Enter ${amount} h or ${amount} min` };
}

const total = (hours: number, minutes: number): DurationReading =>
  hours >= 0 && minutes >= 0 ? { minutes: Math.round(hours * 60 + minutes) } : UNREADABLE;
