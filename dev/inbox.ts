import type { AccountApi } from '../services/api';
import type { SignInReply } from '../shared/contract';

interface Mailbox {
  address: string;
  name: string;
}

export interface Mail {
  id: string;
  time: string;
  subject: string;
  text: string;
  html: string;
  to: Mailbox[];
  replyTo?: Mailbox[];
}

const LOOKS = 200;
const PAUSE_MS = 25;

/** What the local mailbox holds, newest first. */
export async function readInbox(inboxUrl: string, to?: string): Promise<Mail[]> {
  const filter = to ? `?headers.to=${encodeURIComponent(to)}` : '';
  const response = await fetch(`${inboxUrl}/email${filter}`);
  return ((await response.json()) as Mail[]).reverse();
}

export const signInCodeOf = ({ subject }: Mail): string | undefined =>
  /^\d{6}\b/.exec(subject)?.[0];

/** The real sign-in, with the code read from the mailbox. Its mail is thrown away afterwards. */
export async function signInByMail(
  api: AccountApi,
  inboxUrl: string,
  email: string,
): Promise<SignInReply> {
  const earlier = new Set((await readInbox(inboxUrl, email)).map(({ id }) => id));
  await api.requestCode(email);
  for (let look = 0; look < LOOKS; look++) {
    for (const mail of await readInbox(inboxUrl, email)) {
      const code = signInCodeOf(mail);
      if (!code || earlier.has(mail.id)) continue;
      await fetch(`${inboxUrl}/email/${mail.id}`, { method: 'DELETE' });
      return api.verifyCode(email, code);
    }
    await new Promise(resume => setTimeout(resume, PAUSE_MS));
  }
  throw new Error(`No sign-in code reached ${email}`);
}
