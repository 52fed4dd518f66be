import pluralize from 'pluralize';
import { callLink, emailLink, whatsAppLink } from '../../../shared/customers/contact';
import { formatDay } from '../../../shared/time/wording';
import type { Mail } from '../mail/mail';
import { mailTemplate } from '../mail/mail-template';
import type { Booking } from './form/submission';
import type { Shop } from './shop';

interface EnquiryMailValues {
  name: string;
  day: string;
  details: { label: string; lines: string[] }[];
  replies: { label: string; link: string }[];
  canReply: boolean;
}

const body = mailTemplate<EnquiryMailValues>(__dirname, 'enquiry');

const detailsOf = ({ answers, photos }: Booking): EnquiryMailValues['details'] =>
  Object.entries({
    Contact: answers.contact,
    Cake: answers.cakeType,
    Servings: answers.servings,
    Flavours: answers.flavours,
    Design: answers.designNotes,
    Allergies: answers.allergies,
    Photos: photos.length > 0 && `${pluralize('photo', photos.length, true)}, in the app`,
  }).flatMap(([label, answer]) => (answer ? [{ label, lines: answer.split('\n') }] : []));

const repliesTo = ({ contact }: Booking, { business }: Shop): EnquiryMailValues['replies'] =>
  Object.entries({
    Email: emailLink(contact.email),
    WhatsApp: whatsAppLink(contact.phone, business.phoneCountry),
    Call: contact.phone && callLink(contact.phone, business.phoneCountry),
  }).flatMap(([label, link]) => (link ? [{ label, link }] : []));

export function enquiryMail(shop: Shop, booking: Booking): Mail {
  const { name, eventDate } = booking.answers;
  const { email } = booking.contact;
  return {
    to: shop.ownerEmail,
    replyTo: email ? { name, address: email } : undefined,
    subject: `New enquiry from ${name} for ${formatDay(eventDate, 'weekday', shop.today)}`,
    ...body({
      name,
      day: formatDay(eventDate, 'long'),
      details: detailsOf(booking),
      replies: repliesTo(booking, shop),
      canReply: email !== null,
    }),
  };
}
