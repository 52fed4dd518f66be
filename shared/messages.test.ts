import { aBusiness } from '../test/support/records';
import { fillMessage, messageTemplate } from './messages';

const facts = { name: 'Priya Raman', business: 'Wren & Whisk' };

test.each(['{first name}', '{First Name}', '{ firstname }', '{{first_name}}'])(
  '%s is the first name',
  placeholder => expect(fillMessage(`Hi ${placeholder}!`, facts)).toBe('Hi Priya!'),
);

test.each([
  ['Mrs Okafor', 'Mrs Okafor'],
  ['Dr. Ada Obi', 'Dr. Ada Obi'],
  ['Mill Lane Café', 'Mill Lane Café'],
  ['Drew Barry', 'Drew'],
])('%s is greeted as %s', (name, greeted) =>
  expect(fillMessage('{first name}', { ...facts, name })).toBe(greeted),
);

test('braces that name nothing known stay as typed', () => {
  expect(fillMessage('{total} {constructor} :-}', facts)).toBe('{total} {constructor} :-}');
});

test('a name is never read as a placeholder or a pattern', () => {
  expect(fillMessage('{name}', { ...facts, name: '$& {business}' })).toBe('$& {business}');
});

test('the baker’s wording replaces the app’s, one message at a time', () => {
  const business = aBusiness({ birthdayMessage: 'Hip hip, {name}' });
  expect(messageTemplate(business, 'birthday')).toBe('Hip hip, {name}');
  expect(messageTemplate(business, 'anniversary')).toMatch(/^Happy anniversary/);
});
