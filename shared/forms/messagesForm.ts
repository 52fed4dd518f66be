import { z } from 'zod';
import {
  fillMessage,
  MESSAGES,
  messageTemplate,
  type MessageKind,
  type Placeholder,
} from '../messages';
import * as field from '../records/fields';
import type { BusinessForm } from './businessForms';
import { typedText, type Typed } from './typed';

export type MessageField = (typeof MESSAGES)[MessageKind]['field'];

export interface Selection {
  start: number;
  end: number;
}

const IN_BRACES = /\{[^{}]*\}/;
const STRAY_BRACE = /[{}]/;
const ENDS_WITHOUT_GAP = /[^\s([“‘]$/;
const STARTS_WITHOUT_GAP = /^[^\s.,!?:;)\]”’']/;

/** What a customer would otherwise receive with its braces still on. */
function faultIn(template: string, kind: MessageKind): string | null {
  const blanks = Object.fromEntries(MESSAGES[kind].placeholders.map(name => [name, '']));
  const left = fillMessage(template, { name: '', business: '', ...blanks });
  const unknown = IN_BRACES.exec(left)?.[0];
  if (unknown) return `${unknown} can’t be filled in. Remove it, or use a detail from below`;
  return STRAY_BRACE.test(left) ? 'A detail needs both its brackets, as in {first name}' : null;
}

/** Blank or unchanged wording is stored as null, which follows the app's own. */
const typedMessage = (kind: MessageKind): Typed<string | null> =>
  typedText(field.longText).transform((template, context) => {
    const fault = faultIn(template, kind);
    if (fault) context.addIssue(fault);
    return template === '' || template === MESSAGES[kind].usual ? null : template;
  });

export const MESSAGES_FORM: BusinessForm<MessageField> = {
  rules: () =>
    z.object({
      quoteMessage: typedMessage('quote'),
      invoiceMessage: typedMessage('invoice'),
      birthdayMessage: typedMessage('birthday'),
      anniversaryMessage: typedMessage('anniversary'),
    }),
  valuesOf: business => ({
    quoteMessage: messageTemplate(business, 'quote'),
    invoiceMessage: messageTemplate(business, 'invoice'),
    birthdayMessage: messageTemplate(business, 'birthday'),
    anniversaryMessage: messageTemplate(business, 'anniversary'),
  }),
};

/** Puts a placeholder over the selection, or at the end, spaced from the words around it. */
export function insertPlaceholder(
  template: string,
  placeholder: Placeholder,
  { start, end }: Selection = { start: template.length, end: template.length },
): { template: string; cursor: number } {
  const before = template.slice(0, start);
  const after = template.slice(end);
  const upToCursor = `${before}${ENDS_WITHOUT_GAP.test(before) ? ' ' : ''}{${placeholder}}`;
  return {
    template: `${upToCursor}${STARTS_WITHOUT_GAP.test(after) ? ' ' : ''}${after}`,
    cursor: upToCursor.length,
  };
}
