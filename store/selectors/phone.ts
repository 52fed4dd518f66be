import type { Instant, PlainDate } from '../../shared/records/fields';
import { MINUTE_MS, toInstant } from '../../shared/time/days';
import type { RootState } from '../state';

/** By the phone's own clock and zone. It turns over at midnight and on return to the foreground. */
export const selectToday = (state: RootState): PlainDate => state.phone.today;

/** Selectors that turn instants into days take this too, so that they follow a flight. */
export const selectTimeZone = (state: RootState): string => state.phone.timeZone;

export const selectLocale = (state: RootState): string => state.phone.locale;

/** The minute that the phone's own clock shows. */
export const selectMinute = ({ phone }: RootState): Instant =>
  toInstant(phone.time - (phone.time % MINUTE_MS));

/** A reading of the phone's clock, put right by what the server last said. */
export const correctedTime = (state: RootState, phoneTime: number): Instant =>
  toInstant(phoneTime + state.sync.bookmark.clockOffsetMs);

/** The corrected time at the phone's last look at its clock, which is at most a minute ago. */
export const selectNow = (state: RootState): Instant => correctedTime(state, state.phone.time);

export const selectIsOnline = (state: RootState): boolean => state.phone.isOnline;
