import { tz, tzOffset } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { Business } from '../../../shared/records/business';
import type { Instant, PlainDate } from '../../../shared/records/fields';
import { toInstant } from '../../../shared/time/days';

/** The business behind a booking link, at the moment of one request. */
export interface Shop {
  slug: string;
  business: Business;
  ownerEmail: string;
  /** Null until the phone has uploaded the logo. */
  logoId: string | null;
  isOpen: boolean;
  today: PlainDate;
}

/** A phone may name a zone that is newer than this server's list. */
const zoneOf = ({ timeZone }: Business): ReturnType<typeof tz> =>
  tz(Number.isNaN(tzOffset(timeZone, new Date())) ? 'UTC' : timeZone);

export const dayAt = (business: Business, now: Instant): PlainDate =>
  format(now, 'yyyy-MM-dd', { in: zoneOf(business) });

export const noonAt = (business: Business, day: PlainDate): Instant =>
  toInstant(parseISO(`${day}T12:00`, { in: zoneOf(business) }).getTime());
