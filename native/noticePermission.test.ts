import { permissionFrom } from './noticePermission';

const FRESH = { channelBlocked: false, deniesUntilAsked: false, asked: false };

test.each([
  ['iOS before its prompt', 'unasked', { reported: 'unasked' }],
  ['Android 13 before its prompt', 'unasked', { reported: 'denied', deniesUntilAsked: true }],
  ['Android 13 after a no', 'denied', { reported: 'denied', deniesUntilAsked: true, asked: true }],
  ['Android 12, which has no prompt, switched off', 'denied', { reported: 'denied' }],
  [
    'allowed in settings without asking',
    'granted',
    { reported: 'granted', deniesUntilAsked: true },
  ],
  ['allowed, but with Reminders off', 'denied', { reported: 'granted', channelBlocked: true }],
] as const)('%s is %s', (_, permission, facts) => {
  expect(permissionFrom({ ...FRESH, ...facts })).toBe(permission);
});
