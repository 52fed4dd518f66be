import { addDays, atTime, dayOf } from '../../../shared/time/days';

/** The plain date that many days from today. */
export const dayIn = (days: number) => addDays(dayOf(Date.now()), days);

/** The instant that many days from today, at that time on the phone's clock. */
export const momentIn = (days: number, time = '15:00') => atTime(dayIn(days), time);
