import { randomBytes } from 'node:crypto';
import { expect } from '@playwright/test';
import { INBOX_PATH } from '../../../dev/addresses';
import { readInbox, takeSignInCode, type Mail } from '../../../dev/inbox';

export const appUrl = (path = '') => new URL(process.env.APP_URL!).origin + path;

export const freshEmail = () => `baker-${randomBytes(4).toString('hex')}@example.com`;

/** Waits for the newest mail to that address whose subject matches. */
export async function mailTo(email: string, subject: RegExp) {
  let mail: Mail | undefined;
  const look = async () => {
    mail = (await readInbox(appUrl(INBOX_PATH), email)).find(each => subject.test(each.subject));
    return mail;
  };
  await expect.poll(look, { message: `a mail to ${email} about ${subject}` }).toBeDefined();
  return mail!;
}

/** Gives each code once, so a second call waits for the next. */
export const codeSentTo = (email: string) => takeSignInCode(appUrl(INBOX_PATH), email);
