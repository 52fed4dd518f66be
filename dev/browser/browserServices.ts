import { UnreachableError, type Api } from '../../services/api';
import type { Services } from '../../services/services';
import type { FontBytes } from './fonts';
import { phoneState } from './phoneState';
import { billing } from './standIns/billing';
import { connectivity } from './standIns/connectivity';
import { clipboard, clock, device, ids } from './standIns/device';
import { createFiles } from './standIns/files';
import { routeApiThroughPhone } from './standIns/network';
import { notifications } from './standIns/notifications';
import { photos } from './standIns/photos';
import { sharing } from './standIns/sharing';
import { openStorage } from './standIns/storage';
import { vault } from './standIns/vault';
import { DatePicker } from './views/DatePicker';
import { PdfViewer } from './views/PdfViewer';

const fail = (): Promise<never> => Promise.reject(new UnreachableError());

/** The real HTTP client, and a stand-in for each part of the phone. */
export async function createBrowserServices(fonts: FontBytes): Promise<Services> {
  routeApiThroughPhone();
  const files = createFiles(fonts);
  const api: Api = {
    account: {
      requestCode: fail,
      verifyCode: fail,
      signOut: fail,
      submitReceipt: fail,
      deleteAccount: fail,
    },
    sync: { push: fail, pull: fail, takeNumber: fail },
    media: { upload: fail, download: fail },
    recipeReader: { read: fail },
  };
  return {
    api,
    storage: await openStorage(),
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
    billing: phoneState().billing === 'none' ? null : billing,
    views: { PdfViewer, DatePicker },
  };
}
