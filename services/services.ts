import type { Api } from './api';
import type { Billing } from './billing';
import type { Clipboard, Clock, Connectivity, Device, Ids } from './device';
import type { Files } from './files';
import type { Notifications } from './notifications';
import type { PhotoPicker } from './photos';
import type { Sharing } from './sharing';
import type { KeyValueStorage, TokenVault } from './storage';
import type { Views } from './views';

/** Everything outside the app's own code. An entry point builds this and hands it to App. */
export interface Services {
  api: Api;
  storage: KeyValueStorage;
  vault: TokenVault;
  files: Files;
  sharing: Sharing;
  notifications: Notifications;
  photos: PhotoPicker;
  clipboard: Clipboard;
  connectivity: Connectivity;
  clock: Clock;
  ids: Ids;
  device: Device;
  /** Null in a build that sells no subscription. */
  billing: Billing | null;
  views: Views;
}
