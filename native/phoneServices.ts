import { randomUUID } from 'expo-crypto';
import { MMKVLoader } from 'react-native-mmkv-storage';
import type { Clock } from '../services/device';
import { createHttpApi } from '../services/httpApi';
import type { Services } from '../services/services';
import type { KeyValueStorage } from '../services/storage';
import { clipboard } from './clipboard';
import { createConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { createDevice } from './device';
import { files } from './files';
import { installFlag } from './installFlag';
import { keychain } from './keychain';
import { createNotifications } from './notifications';
import { PdfViewer } from './PdfViewer';
import { createPhotoLibrary } from './photoLibrary';
import { createPhotoPicker } from './photoPicker';
import { sharing } from './sharing';
import { createStorage } from './storage';
import { createVault } from './vault';

/** Encrypted by the phone itself. A key of our own, once lost, would take unsent changes with it. */
function openStorage(name: string): KeyValueStorage {
  const loader = new MMKVLoader().withInstanceID(`com.crumbcoat.${name}`).disableIndexing();
  return createStorage(loader.initialize());
}

export function createPhoneServices(baseUrl: string): Services {
  const install = openStorage('install');
  const clock: Clock = { now: () => Date.now() };
  const device = createDevice();
  const vault = createVault(keychain, installFlag(install, 'claimedKeychain'));

  return {
    api: createHttpApi({ baseUrl, vault, files }),
    storage: openStorage('bakery'),
    vault,
    files,
    sharing,
    notifications: createNotifications(clock, installFlag(install, 'askedToNotify')),
    photos: createPhotoPicker(createPhotoLibrary(installFlag(install, 'askedForPhotos'))),
    clipboard,
    connectivity: createConnectivity(device),
    clock,
    ids: { random: randomUUID },
    device,
    billing: null,
    views: { PdfViewer, DatePicker },
  };
}
