import { labourMinutesOf, type Hours } from '../orders/pricing';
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
