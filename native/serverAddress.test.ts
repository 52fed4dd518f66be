import { releaseServerAddress } from './serverAddress';

test.each([
  ['https://api.bakery.example', 'https://api.bakery.example'],
  [' https://api.bakery.example/\n', 'https://api.bakery.example'],
  ['https://bakery.example:8443/api/', 'https://bakery.example:8443/api'],
])('a release accepts %j', (setting, address) => {
  expect(releaseServerAddress(setting)).toBe(address);
});

test.each([
  'http://api.bakery.example',
  'http://localhost:3000',
  'api.bakery.example',
  'https://',
  'https://user:secret@bakery.example',
  'https://bakery.example/?key=1',
])('a release refuses %j and names it', setting => {
  expect(() => releaseServerAddress(setting)).toThrow(`which is "${setting}"`);
});

test.each([undefined, '', ' '])('a release refuses a missing address (%j)', setting => {
  expect(() => releaseServerAddress(setting)).toThrow('EXPO_PUBLIC_SERVER_URL, which is not set');
});
