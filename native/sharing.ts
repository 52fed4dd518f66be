import { Platform } from 'react-native';
import Share, { Social, type ShareOptions } from 'react-native-share';
import type { ShareOutcome, ShareTarget, Sharing } from '../services/sharing';
import { stageForSharing } from './files';
import { addressing, androidAppFor, sheetOutcome, type DirectApp } from './shareRoutes';

async function directApp(target: ShareTarget): Promise<DirectApp | null> {
  // On iOS the library's direct routes send a file's path as text, or never answer.
  if (Platform.OS !== 'android') return null;
  return androidAppFor(target, async name => (await Share.isPackageInstalled(name)).isInstalled);
}

/** False when the app does not open, as when it is installed but switched off. */
function launch(app: DirectApp, options: ShareOptions): Promise<boolean> {
  return Share.shareSingle({ ...options, social: Social[app] }).then(
    result => result.success,
    () => false,
  );
}

async function openSheet(options: ShareOptions): Promise<ShareOutcome> {
  return sheetOutcome(Platform.OS, await Share.open({ ...options, failOnCancel: false }));
}

export const sharing: Sharing = {
  reachesDirectly: async target => (await directApp(target)) !== null,
  async shareFile(file, target, message) {
    const url = await stageForSharing(file);
    const options = { url, type: file.mimeType, ...addressing(target, message) };
    const app = await directApp(target);
    return app && (await launch(app, options)) ? 'unknown' : openSheet(options);
  },
  shareText: message => openSheet({ message }),
};
