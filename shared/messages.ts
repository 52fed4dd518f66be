import type { Business } from './records/business';
import { firstNameOf } from './text';

const ABOUT_PEOPLE = ['first name', 'name', 'business'] as const;
const ABOUT_AN_ORDER = [...ABOUT_PEOPLE, 'cake', 'date', 'number', 'total'] as const;

/** The messages that a baker can word herself, each with the business field that holds hers. */
export const MESSAGES = {
  quote: {
    field: 'quoteMessage',
    usual: 'Hi {first name}, here is your quote for {date}. Just reply to book your date!',
    placeholders: [...ABOUT_AN_ORDER, 'deposit', 'valid until'],
  },
  invoice: {
    field: 'invoiceMessage',
    usual: 'Hi {first name}, here is your invoice. {balance} is due by {due date}. Thank you!',
    placeholders: [...ABOUT_AN_ORDER, 'balance', 'due date'],
  },
  birthday: {
    field: 'birthdayMessage',
    usual: 'Happy birthday, {first name}! Wishing you a day full of cake, from {business}.',
    placeholders: ABOUT_PEOPLE,
  },
  anniversary: {
    field: 'anniversaryMessage',
    usual: 'Happy anniversary, {first name}! Have a lovely day together, from {business}.',
    placeholders: ABOUT_PEOPLE,
  },
} as const;

export type MessageKind = keyof typeof MESSAGES;
export type Placeholder = (typeof MESSAGES)[MessageKind]['placeholders'][number];

/** `name` is the customer's whole name, which also gives {first name}. */
export type MessageFacts = Partial<Record<Placeholder, string>> & {
  name: string;
  business: string;
};

const PLACEHOLDER = /\{+([^{}]*)\}+/g;
const STARTS_WITH_TITLE = /^\s*(mr|mrs|ms|miss|mx|dr|prof|rev|sir|the)\b\.?\s/i;
const NAMES_A_FIRM = /\s(ltd|limited|llc|inc|plc|company|studio|caf[eé]|club|hotel|school)\.?\s*$/i;

const keyOf = (placeholder: string): string => placeholder.toLowerCase().replace(/[\s_-]/g, '');

/** "Hi Mrs Okafor", never "Hi Mrs". */
const nameToGreet = (name: string): string =>
  STARTS_WITH_TITLE.test(name) || NAMES_A_FIRM.test(name) ? name.trim() : firstNameOf(name);

/** The baker's own wording, or the app's. */
export const messageTemplate = (business: Business, kind: MessageKind): string =>
  business[MESSAGES[kind].field] ?? MESSAGES[kind].usual;

/** {First Name} and {{first_name}} work too. Anything else in braces stays as it was typed. */
export function fillMessage(template: string, facts: MessageFacts): string {
  const known = Object.entries({ 'first name': nameToGreet(facts.name), ...facts });
  const values = new Map(known.map(([placeholder, value]) => [keyOf(placeholder), value]));
  return template.replace(PLACEHOLDER, (typed, name: string) => values.get(keyOf(name)) ?? typed);
}
