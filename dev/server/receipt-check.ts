import type { ReceiptCheck } from '../../server/src/account/receipt-check';
import { DEV_RECEIPT } from '../billingReceipt';

export const acceptDevReceipt: ReceiptCheck = receipt => Promise.resolve(receipt === DEV_RECEIPT);
