import { z } from 'zod';
import { LIMITS } from '../../../../shared/limits';
import { type Business, OPTIONAL_BOOKING_FIELDS } from '../../../../shared/records/business';
import * as field from '../../../../shared/records/fields';
import { readContact } from './contact';

const UNPRINTABLE = /(?![\n\t])[\p{Cc}\p{Cs}]/gu;

/** Short of the last year that a record takes, so that its noon fits in every time zone. */
export const LAST_EVENT_DATE = '2999-12-01';

const printable = z
  .union([z.string(), z.number().transform(String)])
  .catch('')
  .transform(text => text.replace(/\r\n?|[\v\f]/g, '\n').replace(UNPRINTABLE, ''));
const paragraphs = printable.transform(text => text.trim());
const line = paragraphs.transform(text => text.replace(/\s+/g, ' '));

const answersSchema = z.object({
  name: line,
  contact: line,
  eventDate: line,
  cakeType: line,
  servings: line,
  flavours: paragraphs,
  designNotes: paragraphs,
  allergies: paragraphs,
});

export type Answers = z.output<typeof answersSchema>;
export type FieldName = keyof Answers | 'photos';
export type FieldErrors = Partial<Record<FieldName, string>>;

export const ANSWER_NAMES = Object.keys(answersSchema.shape);

export const isAskedBy = ({ bookingFields }: Business, name: string): boolean =>
  OPTIONAL_BOOKING_FIELDS.every(optional => optional !== name || bookingFields.includes(optional));

/** Every answer as tidy text: empty if it was left out, or the baker does not ask for it. */
export const readAnswers = (posted: object, business: Business): Answers =>
  answersSchema.parse(
    Object.fromEntries(
      ANSWER_NAMES.map(name => [name, isAskedBy(business, name) ? Reflect.get(posted, name) : '']),
    ),
  );

const isReachable = (contact: string): boolean => Object.values(readContact(contact)).some(Boolean);
const longAnswer = field.text(LIMITS.bookingAnswerLength);

const rulesOn = (today: field.PlainDate): z.ZodType<Answers> =>
  z.object({
    name: field.shortText.regex(/[^\s\p{Cf}]/u, 'Enter your name'),
    contact: field.shortText.pipe(
      z.string().refine(isReachable, 'Enter a full email address or phone number'),
    ),
    eventDate: z.iso
      .date('Choose the date of your event')
      .refine(day => day >= today, 'That date has passed. Choose today or later')
      .refine(day => day <= LAST_EVENT_DATE, 'Check the year of your event'),
    cakeType: field.shortText,
    servings: field.lineOfText,
    flavours: longAnswer,
    designNotes: longAnswer,
    allergies: longAnswer,
  });

/** The first thing that is wrong with each answer. */
export function checkAnswers(answers: Answers, today: field.PlainDate): FieldErrors {
  const issues = rulesOn(today).safeParse(answers).error?.issues ?? [];
  return Object.fromEntries(
    issues.toReversed().map(({ path, message }) => [String(path[0]), `${message}.`]),
  );
}
