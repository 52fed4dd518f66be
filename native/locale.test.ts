import { inChosenRegion } from './locale';

test.each([
  ['en-US', 'en_US@rg=gbzzzz', 'en-GB'],
  ['en-GB', 'en_GB@calendar=buddhist;rg=thzzzz', 'en-TH'],
  ['en-NG', 'en_NG', 'en-NG'],
  ['de-DE', null, 'de-DE'],
])('%s on a phone set to %s is %s', (locale, appleLocale, expected) => {
  expect(inChosenRegion(locale, appleLocale)).toBe(expected);
});
