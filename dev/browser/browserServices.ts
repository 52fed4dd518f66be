import { UnreachableError, type Api } from '../../services/api';
import type { Billing } from '../../services/billing';
import type { Files } from '../../services/files';
import { createHttpApi } from '../../services/httpApi';
import type { Services } from '../../services/services';
import type { KeyValueStorage } from '../../services/storage';
import { API_PATH } from '../addresses';
import { createBilling } from '../billing';
import type { FontBytes } from './fonts';
import { phoneState } from './phoneState';
import { connectivity } from './standIns/connectivity';
import { clipboard, clock, device, ids } from './standIns/device';
import { createFiles } from './standIns/files';
import { phoneFetch } from './standIns/network';
import { notifications } from './standIns/notifications';
import { photos } from './standIns/photos';
import { sharing } from './standIns/sharing';
import { openStorage } from './standIns/storage';
import { vault } from './standIns/vault';
import { DatePicker } from './views/DatePicker';
import { PdfViewer } from './views/PdfViewer';

function switchedApi(files: Files): Api {
  const api = createHttpApi({ baseUrl: API_PATH, vault, files, fetch: phoneFetch });
  return {
    ...api,
    recipeReader: {
      read: text =>
        phoneState().recipeReaderFails
          ? Promise.reject(new UnreachableError('The recipe reader is switched off'))
          : api.recipeReader.read(text),
    },
  };
}

function switchedBilling(storage: KeyValueStorage): Billing | null {
  if (phoneState().billing === 'none') return null;
  return createBilling({
    storage,
    isDown: () => phoneState().billing === 'fails',
    buyerBacksOut: () => phoneState().billing === 'cancels',
    trialIsOver: () => phoneState().account?.subscriptionStatus === 'expired',
  });
}

/** The real HTTP client, and a stand-in for each part of the phone. */
export async function createBrowserServices(fonts: FontBytes): Promise<Services> {
  const storage = await openStorage();
  const files = createFiles(fonts);
  return {
    api: switchedApi(files),
    storage,
    vault,
    files,
    sharing,
    notifications,
    photos,
    clipboard,
    connectivity,
    clock,
    ids,
    device,
    billing: switchedBilling(storage),
    views: { PdfViewer, DatePicker },
  };
}
