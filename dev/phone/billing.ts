import type { Billing } from '../../services/billing';
import type { KeyValueStorage } from '../../services/storage';
import { DEV_RECEIPT } from '../billingReceipt';

const RECEIPT_KEY = 'dev.receipt';

/** An app store in which every purchase succeeds at once. */
export function createBilling(storage: KeyValueStorage): Billing {
  return {
    status: () => Promise.resolve(storage.get(RECEIPT_KEY) ? 'active' : 'trial'),
    purchase() {
      storage.set(RECEIPT_KEY, DEV_RECEIPT);
      return Promise.resolve(DEV_RECEIPT);
    },
    restore: () => Promise.resolve(storage.get(RECEIPT_KEY)),
  };
}
