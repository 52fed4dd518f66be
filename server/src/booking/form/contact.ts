import { type Contact, digitsOf, looksLikePhone } from '../../../../shared/customers/contact';
import { typedEmail } from '../../../../shared/forms/typed';

/** An email address, a try at one, or a handle such as @priya_1990. */
const WORD_WITH_AT = /[^\s<>()[\],;:/|"]*@[^\s<>()[\],;:/|"]*/g;
const PUNCTUATION_AROUND = /^['‘“]+|\p{P}+$/gu;
const RUN_OF_DIGITS =
  /(\((?=\+?\d{1,5}\)))?(\+ ?)?\p{Nd}([ ()./\p{Pd}]{0,3}\p{Nd})+(?![\p{Nd}a-z])/giu;
/** Phones put these around whatever is copied from their contacts. */
const INVISIBLE = /\p{Cf}/gu;
const MOST_PHONE_DIGITS = 15;

const emailsIn = (text: string): string[] =>
  (text.match(WORD_WITH_AT) ?? []).flatMap(
    word => typedEmail.safeParse(word.replace(PUNCTUATION_AROUND, '')).data ?? [],
  );

/** A slash or a space may sit inside one number or between two. */
const phonesIn = (text: string): string[] =>
  (text.replace(WORD_WITH_AT, ',').match(RUN_OF_DIGITS) ?? [])
    .flatMap(run => [run, ...run.split(/ ?\/ ?| - |(?<=\d{6}) /)])
    .filter(run => looksLikePhone(run) && digitsOf(run).length <= MOST_PHONE_DIGITS);

/** The first email address and the first phone number, among whatever words surround them. */
export function readContact(typed: string): Contact {
  const text = typed.normalize('NFKC').replace(INVISIBLE, '');
  return { email: emailsIn(text)[0] ?? null, phone: phonesIn(text)[0] ?? null };
}
