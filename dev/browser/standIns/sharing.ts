import { createStore, get, set } from 'idb-keyval';
import type { SharedFile, ShareOutcome, ShareTarget, Sharing } from '../../../services/sharing';
import { phoneState, updatePhone } from '../phoneState';

const sharedFiles = createStore('shared-files', 'files');

export async function readSharedFile(shareId: string): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await get<Uint8Array<ArrayBuffer>>(shareId, sharedFiles);
  if (!bytes) throw new Error('That share had no file');
  return bytes;
}

async function share(target: ShareTarget, text?: string, file?: SharedFile): Promise<ShareOutcome> {
  const id = crypto.randomUUID();
  if (file) await set(id, file.bytes, sharedFiles);
  const { shares, shareOutcome: outcome } = phoneState();
  const described = file ? { name: file.name, mimeType: file.mimeType } : null;
  updatePhone({
    shares: [...shares, { id, target, outcome, text: text ?? null, file: described }],
  });
  return outcome;
}

export const sharing: Sharing = {
  reachesDirectly: target => Promise.resolve(phoneState().sharesDirectly && target.app !== 'any'),
  shareFile: (file, target, message) =>
    share(target, target.app === 'email' ? message : undefined, file),
  shareText: text => share({ app: 'any' }, text),
};
