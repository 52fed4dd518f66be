/** Asks the app store whether a receipt pays for this business's subscription. */
export type ReceiptCheck = (receipt: string, businessId: string) => Promise<boolean>;

export const RECEIPT_CHECK = Symbol('receipt check');
