import { formatMoney, type MoneyStyle } from '../money/money';
import { labourMinutesOf, type Hours, type Pricing } from '../orders/pricing';
import { formatMinutes } from './wording';

export const estimatedMinutes = ({ estHours }: Hours): number =>
  labourMinutesOf({ estHours, trackedMinutes: 0 }).round().toNumber();

/** "2 h 10 min of 4 h estimated". */
export function describeTracked(hours: Hours): string {
  const tracked = formatMinutes(hours.trackedMinutes);
  const estimate = estimatedMinutes(hours);
  if (estimate > 0) return `${tracked} of ${formatMinutes(estimate)} estimated`;
  return hours.trackedMinutes > 0 ? `${tracked} tracked` : 'No time saved yet';
}

/** Without an estimate, nothing is over it. */
export function minutesOverEstimate(hours: Hours): number {
  const estimate = estimatedMinutes(hours);
  return estimate > 0 ? Math.max(0, hours.trackedMinutes - estimate) : 0;
}

/** "6 h estimated at £15.00". */
export function describeLabour({ labourMinutes, terms }: Pricing, style: MoneyStyle): string {
  if (labourMinutes.isZero()) return 'no hours yet';
  const basis = terms.trackedMinutes > 0 ? 'tracked' : 'estimated';
  return `${formatMinutes(labourMinutes.toNumber())} ${basis} at ${formatMoney(terms.hourlyRate, style)}`;
}
