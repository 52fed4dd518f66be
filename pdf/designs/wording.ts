import { formatNumber } from '../../shared/numbers/formatNumber';
import type { DocumentContent } from '../../shared/records/document';
import { formatDay } from '../../shared/time/wording';

const WORDS = {
  quote: { customer: 'Prepared for', deadline: 'valid until' },
  invoice: { customer: 'Billed to', deadline: 'due' },
};
const HANDOVER = { collection: 'Collection', delivery: 'Delivery' };
const LONGEST_ALLERGY_NOTE_IN_A_COLUMN = 90;

export interface Fact {
  label: string;
  value: string;
  details: string[];
}

export function datesLine({ kind, issuedOn, dueOn }: DocumentContent): string {
  const issued = `Issued ${formatDay(issuedOn, 'short')}`;
  return dueOn ? `${issued} · ${WORDS[kind].deadline} ${formatDay(dueOn, 'short')}` : issued;
}

/** An allergy note too long for its column, which goes under the cake's description instead. */
export const lengthyAllergies = ({ allergies }: DocumentContent['order']): string =>
  allergies.length > LONGEST_ALLERGY_NOTE_IN_A_COLUMN ? allergies : '';

function guestFacts({ order, locale }: DocumentContent): Fact {
  const allergies = lengthyAllergies(order) ? 'see below' : order.allergies.trim();
  if (!order.servings) return { label: 'Allergies noted', value: allergies, details: [] };
  return {
    label: 'Serves',
    value: formatNumber(order.servings, locale),
    details: allergies ? [`Allergy noted: ${allergies}`] : [],
  };
}

/** Who the cake is for, when it is handed over and whom it feeds. */
export function orderFacts(content: DocumentContent): Fact[] {
  const { kind, customer, order } = content;
  return [
    { label: WORDS[kind].customer, value: customer.name, details: customer.contactLines },
    {
      label: HANDOVER[order.fulfilment],
      value: order.when,
      details: order.fulfilment === 'delivery' ? [order.deliveryAddress] : [],
    },
    guestFacts(content),
  ];
}
