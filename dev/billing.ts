import type { Billing } from '../services/billing';
import type { KeyValueStorage } from '../services/storage';
import { DEV_RECEIPT } from './billingReceipt';

interface PretendStore {
  storage: KeyValueStorage;
  isDown?: () => boolean;
  buyerBacksOut?: () => boolean;
  trialIsOver?: () => boolean;
}

const KEY = 'dev-purchase';

/** An app store that takes no money, and remembers a purchase so that it can be restored. */
export function createBilling({
  storage,
  isDown,
  buyerBacksOut,
  trialIsOver,
}: PretendStore): Billing {
  const ask = <Answer>(answer: () => Answer): Promise<Answer> =>
    isDown?.()
      ? Promise.reject(new Error('The app store did not answer'))
      : Promise.resolve().then(answer);

  return {
    status: () =>
      ask(() => {
        if (storage.get(KEY)) return 'active';
        return trialIsOver?.() ? 'expired' : 'trial';
      }),
    purchase: () =>
      ask(() => {
        if (buyerBacksOut?.()) return null;
        storage.set(KEY, DEV_RECEIPT);
        return DEV_RECEIPT;
      }),
    restore: () => ask(() => storage.get(KEY)),
  };
}
