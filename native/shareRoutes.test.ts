import { addressing, androidAppFor, sheetOutcome } from './shareRoutes';

const CHAT = { app: 'whatsapp', phone: '447700900123' } as const;
const MAIL = { app: 'email', address: 'priya@example.com', subject: 'Quote Q-0012' } as const;
const ANY = { app: 'any' } as const;

test.each([
  [CHAT, ['com.whatsapp'], 'Whatsapp'],
  [CHAT, ['com.whatsapp', 'com.whatsapp.w4b'], 'Whatsappbusiness'],
  [CHAT, ['com.google.android.gm'], null],
  [MAIL, ['com.whatsapp', 'com.google.android.gm'], 'Email'],
  [MAIL, ['com.whatsapp'], null],
  [ANY, ['com.whatsapp', 'com.google.android.gm'], null],
])('%j with %j installed goes to %s', async (target, installed, app) => {
  expect(await androidAppFor(target, async name => installed.includes(name))).toBe(app);
});

test('only an email carries the message', () => {
  expect(addressing(CHAT, 'Hi Priya')).toStrictEqual({ whatsAppNumber: '447700900123' });
  expect(addressing(ANY, 'Hi Priya')).toStrictEqual({});
  expect(addressing(MAIL, 'Hi Priya')).toStrictEqual({
    email: 'priya@example.com',
    subject: 'Quote Q-0012',
    message: 'Hi Priya',
  });
});

test('an unknown number or address is left out altogether', () => {
  expect(addressing({ ...CHAT, phone: null })).toStrictEqual({});
  expect(addressing({ ...MAIL, address: null })).toStrictEqual({ subject: 'Quote Q-0012' });
});

test.each([
  ['ios', true, 'net.whatsapp.WhatsApp.ShareExtension', 'sent'],
  ['ios', true, 'com.apple.UIKit.activity.Mail', 'sent'],
  ['ios', true, 'com.apple.DocumentManagerUICore.SaveToFiles', 'unknown'],
  ['ios', true, 'com.apple.UIKit.activity.CopyToPasteboard', 'unknown'],
  ['ios', false, '', 'dismissed'],
  ['ios', false, 'com.apple.UIKit.activity.Mail', 'dismissed'],
  ['android', false, 'CANCELED', 'unknown'],
  ['android', true, 'OK', 'unknown'],
])('%s reporting %s for %j is %s', (platform, success, message, outcome) => {
  expect(sheetOutcome(platform, { success, message })).toBe(outcome);
});
