import type { Billing } from '../../../services/billing';
import { DEV_RECEIPT } from '../../billingReceipt';
import { phoneState, updatePhone } from '../phoneState';

const fromTheStore = <Answer>(answer: Answer): Promise<Answer> =>
  phoneState().billing === 'fails'
    ? Promise.reject(new Error('The app store did not answer'))
    : Promise.resolve(answer);

export const billing: Billing = {
  status() {
    const { purchased, account } = phoneState();
    return fromTheStore(purchased ? 'active' : (account?.subscriptionStatus ?? 'trial'));
  },
  purchase() {
    if (phoneState().billing !== 'buys') return fromTheStore(null);
    updatePhone({ purchased: true });
    return fromTheStore(DEV_RECEIPT);
  },
  restore: () => fromTheStore(phoneState().purchased ? DEV_RECEIPT : null),
};
