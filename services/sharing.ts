/** `unknown` is for when the phone cannot tell, and the baker has to be asked. */
export type ShareOutcome = 'sent' | 'dismissed' | 'unknown';

export type ShareTarget =
  /** `phone` is digits only, with the country code. */
  | { app: 'whatsapp'; phone: string | null }
  | { app: 'email'; address: string | null; subject: string }
  | { app: 'any' };

export interface SharedFile {
  /** As the other person sees it, such as "Q-0012.pdf". */
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface Sharing {
  /** Whether the phone can go straight to that chat or address, rather than through its sheet. */
  reachesDirectly(target: ShareTarget): Promise<boolean>;
  /** The message travels only in an email: given both, WhatsApp drops the file or the text. */
  shareFile(file: SharedFile, target: ShareTarget, message?: string): Promise<ShareOutcome>;
  shareText(text: string): Promise<ShareOutcome>;
}
