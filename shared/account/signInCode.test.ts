import { readSignInCode } from './signInCode';

test.each([
  ['048', '048'],
  ['048213', '048213'],
  [' 048 213\n', '048213'],
  ['048-213', '048213'],
  ['0 4 8\u00A02 1 3', '048213'],
  ['0482139', '048213'],
  ['For the next 10 minutes your code is 048213.', '048213'],
  ['no digits', ''],
])('%j is read as %j', (entered, code) => {
  expect(readSignInCode(entered)).toBe(code);
});
