import type { ShareOutcome, ShareTarget } from '../services/sharing';

/** Best first: a baker who has WhatsApp Business talks to her customers there. */
const ANDROID_APPS = [
  { serves: 'whatsapp', name: 'Whatsappbusiness', packageName: 'com.whatsapp.w4b' },
  { serves: 'whatsapp', name: 'Whatsapp', packageName: 'com.whatsapp' },
  { serves: 'email', name: 'Email', packageName: 'com.google.android.gm' },
] as const;

/** Choices on the iOS sheet that complete without anything reaching the customer. */
const KEEPS_IT_ON_THE_PHONE =
  /^com\.apple\..*(CopyToPasteboard|SaveToFiles|iCloudDrive|Print|Markup|Books|mobilenotes|reminders)/i;

export type DirectApp = (typeof ANDROID_APPS)[number]['name'];

interface Addressing {
  whatsAppNumber?: string;
  email?: string;
  subject?: string;
  message?: string;
}

export async function androidAppFor(
  target: ShareTarget,
  isInstalled: (packageName: string) => Promise<boolean>,
): Promise<DirectApp | null> {
  for (const app of ANDROID_APPS) {
    if (app.serves === target.app && (await isInstalled(app.packageName))) return app.name;
  }
  return null;
}

/** Leaves out what is not known: Android would open a chat with the number "null". */
export function addressing(target: ShareTarget, message?: string): Addressing {
  switch (target.app) {
    case 'whatsapp':
      return target.phone ? { whatsAppNumber: target.phone } : {};
    case 'email':
      return {
        subject: target.subject,
        ...(target.address && { email: target.address }),
        ...(message && { message }),
      };
    case 'any':
      return {};
  }
}

/** On iOS, `message` names what the baker chose on the sheet. */
export function sheetOutcome(
  platform: string,
  { success, message }: { success: boolean; message: string },
): ShareOutcome {
  // Android reports success once an app is chosen, and often a cancellation after a real send.
  if (platform === 'android') return 'unknown';
  if (!success) return 'dismissed';
  return KEEPS_IT_ON_THE_PHONE.test(message) ? 'unknown' : 'sent';
}
