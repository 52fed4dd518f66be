import { aBusiness } from '../../test/support/records';
import { insertPlaceholder, MESSAGES_FORM } from './messagesForm';

const read = (typed: object) =>
  MESSAGES_FORM.rules('en-GB').safeParse({
    ...MESSAGES_FORM.valuesOf(aBusiness(), 'en-GB'),
    ...typed,
  });

test('only wording of the baker’s own is stored', () => {
  expect(
    read({ quoteMessage: ' Hi {First Name}, {{total}} it is ', invoiceMessage: ' ' }).data,
  ).toEqual({
    quoteMessage: 'Hi {First Name}, {{total}} it is',
    invoiceMessage: null,
    birthdayMessage: null,
    anniversaryMessage: null,
  });
});

test.each([
  ['quoteMessage', 'Hi {frist name}', '{frist name} can’t be filled in'],
  ['birthdayMessage', 'You owe {balance}', '{balance} can’t be filled in'],
  ['invoiceMessage', 'Hi {first name, pay {total}', 'both its brackets'],
])('%s of %j would reach a customer with its braces on', (field, typed, message) => {
  expect(read({ [field]: typed }).error?.issues).toMatchObject([
    { path: [field], message: expect.stringContaining(message) },
  ]);
});

test.each([
  ['', undefined, '{name}|'],
  ['Hello', undefined, 'Hello {name}|'],
  ['Hi , welcome', { start: 3, end: 3 }, 'Hi {name}|, welcome'],
  ['Hi you there', { start: 3, end: 6 }, 'Hi {name}| there'],
  ['Hello', { start: 0, end: 0 }, '{name}| Hello'],
])('a detail goes into %j at %j', (typed, selection, expected) => {
  const { template, cursor } = insertPlaceholder(typed, 'name', selection);
  expect(`${template.slice(0, cursor)}|${template.slice(cursor)}`).toBe(expected);
});
