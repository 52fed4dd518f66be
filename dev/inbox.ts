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

const LONGEST_WAIT_MS = 10_000;
const PAUSE_MS = 25;

/** What the local mailbox holds, newest first. */
export async function readInbox(inboxUrl: string, to?: string): Promise<Mail[]> {
  const filter = to ? `?headers.to=${encodeURIComponent(to)}` : '';
  const response = await fetch(`${inboxUrl}/email${filter}`);
  return ((await response.json()) as Mail[]).reverse();
}

const signInCodeOf = ({ subject }: Mail): string | undefined => /^\d{6}\b/.exec(subject)?.[0];

/** Waits for a sign-in code that is in none of the earlier mails, and throws its mail away. */
export async function takeSignInCode(
  inboxUrl: string,
  email: string,
  earlier: Mail[] = [],
): Promise<string> {
  const deadline = Date.now() + LONGEST_WAIT_MS;
  while (Date.now() < deadline) {
    for (const mail of await readInbox(inboxUrl, email)) {
      const code = signInCodeOf(mail);
      if (!code || earlier.some(({ id }) => id === mail.id)) continue;
      await fetch(`${inboxUrl}/email/${mail.id}`, { method: 'DELETE' });
      return code;
    }
    await new Promise(resume => setTimeout(resume, PAUSE_MS));
  }
  throw new Error(`No sign-in code reached ${email}`);
}

/** The real sign-in, with the code read from the mailbox. */
export async function signInByMail(
  api: AccountApi,
  inboxUrl: string,
  email: string,
): Promise<SignInReply> {
  const earlier = await readInbox(inboxUrl, email);
  await api.requestCode(email);
  return api.verifyCode(email, await takeSignInCode(inboxUrl, email, earlier));
}
