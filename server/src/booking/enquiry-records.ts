import { derivedId } from '../../../shared/derivedId';
import type { Business } from '../../../shared/records/business';
import { type Customer, customerSchema } from '../../../shared/records/customer';
import type { Instant } from '../../../shared/records/fields';
import { type Order, orderSchema } from '../../../shared/records/order';
import { DAY_MS } from '../../../shared/time/days';
import { readServings } from './form/servings';
import type { Booking } from './form/submission';
import { noonAt } from './shop';

type Stamps = Pick<Order, 'id' | 'businessId' | 'createdAt' | 'updatedAt'>;

/** The same answers and photos give the same id all day, which is how a repeat is recognised. */
export const enquiryIdOf = ({ fingerprint }: Booking, sentAt: Instant): string =>
  derivedId('booking', fingerprint, Math.floor(Date.parse(sentAt) / DAY_MS));

export const newCustomer = ({ answers, contact }: Booking, stamps: Stamps): Customer =>
  customerSchema.parse({ ...stamps, ...contact, name: answers.name });

/**
 * Whatever has no field of its own on an order. That includes the name and contact as they were
 * typed, because a booking never edits a customer.
 */
function notesOf({ answers }: Booking, servings: number | null): string {
  return Object.entries({
    Servings: answers.servings === servings?.toString() ? '' : answers.servings,
    Flavours: answers.flavours,
    Design: answers.designNotes,
    From: answers.name,
    Contact: answers.contact,
  })
    .flatMap(([label, answer]) => (answer ? [`${label}: ${answer}`] : []))
    .join('\n');
}

export function newEnquiry(
  booking: Booking,
  business: Business,
  known: Stamps & Pick<Order, 'customerId' | 'referencePhotoUrls'>,
): Order {
  const { answers } = booking;
  const servings = readServings(answers.servings);
  return orderSchema.parse({
    ...known,
    status: 'enquiry',
    source: 'booking_form',
    title: answers.cakeType,
    servings,
    allergies: answers.allergies,
    dueAt: noonAt(business, answers.eventDate),
    notes: notesOf(booking, servings),
  });
}
