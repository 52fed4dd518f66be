import { readSettings } from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://crumbcoat:hunter2@db:5432/crumbcoat',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'hello@example.com',
  JWT_SECRET: 'x'.repeat(32),
  PUBLIC_URL: 'https://example.com/',
  MEDIA_DIR: '/srv/media',
};

it('listens on loopback and trusts no proxy unless told otherwise', () => {
  expect(readSettings({ ...REQUIRED, PORT: '' })).toMatchObject({
    PUBLIC_URL: 'https://example.com',
    PORT: 3000,
    HOST: '127.0.0.1',
    TRUST_PROXY: 0,
  });
});

it('finds the same photos whether or not npm starts it', () => {
  const settings = readSettings({ ...REQUIRED, MEDIA_DIR: 'media', INIT_CWD: '/srv' });
  expect(settings.MEDIA_DIR).toBe('/srv/media');
});

it('names every setting that is missing', () => {
  expect(() => readSettings({})).toThrow(
    Object.keys(REQUIRED)
      .map(name => `${name} is not set.`)
      .join('\n'),
  );
});

it.each([
  ['DATABASE_URL', 'mysql://hunter2@db'],
  ['JWT_SECRET', 'hunter2'],
  ['PUBLIC_URL', 'http://hunter2.example.com'],
  ['PUBLIC_URL', 'hunter2'],
  ['PORT', 'hunter2'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'hunter2'],
])('refuses %s=%s without repeating the value', (name, value) => {
  const read = () => readSettings({ ...REQUIRED, [name]: value });
  expect(read).toThrow(`${name} must`);
  expect(read).not.toThrow('hunter2');
});

it.each([
  [
    'DATABASE_URL',
    'postgresql:///crumbcoat?host=/run/postgresql',
    'postgresql:///crumbcoat?host=/run/postgresql',
  ],
  ['DATABASE_URL', 'postgres://me@/crumbcoat?host=/tmp', 'postgres://me@/crumbcoat?host=/tmp'],
  ['PUBLIC_URL', 'http://localhost:3000', 'http://localhost:3000'],
  ['TRUST_PROXY', '2', 2],
  ['TRUST_PROXY', 'true', 1],
  ['TRUST_PROXY', 'false', 0],
  ['TRUST_PROXY', 'loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
])('reads %s=%s', (name, value, read) => {
  expect(readSettings({ ...REQUIRED, [name]: value })).toHaveProperty(name, read);
});
