import { readContact } from './contact';

it.each([
  ['Priya@Example.com', 'priya@example.com', null],
  ["Email me at o'neil_1990@example.com.", "o'neil_1990@example.com", null],
  ['Priya <priya@example.com>', 'priya@example.com', null],
  ['07700900123@example.com', '07700900123@example.com', null],
  ['priya@example.com,07700 900123', 'priya@example.com', '07700 900123'],
  ['07700900123/priya@example.com', 'priya@example.com', '07700900123'],
  ['+44 (0)7700 900123 or priya@example', null, '+44 (0)7700 900123'],
  ['\u202A+1\u00A0(202)\u00A0555-0143\u202C', null, '+1 (202) 555-0143'],
  ['(202) 555-0143', null, '(202) 555-0143'],
  ['Priya (07700 900123)', null, '07700 900123'],
  ['07700 900123 (5pm onwards)', null, '07700 900123'],
  ['07700900123 07700900456', null, '07700900123'],
  ['07700 900123 / 01632 960123', null, '07700 900123'],
  ['030/23125000', null, '030/23125000'],
  ['٠٧٧٠٠٩٠٠١٢٣', null, '٠٧٧٠٠٩٠٠١٢٣'],
  ['@priya_199012 on Instagram', null, null],
  ['call me on 12', null, null],
])('reads %s', (typed, email, phone) => {
  expect(readContact(typed)).toEqual({ email, phone });
});
