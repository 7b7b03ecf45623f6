import { serverSettings } from '../server';

const PURCHASE = { purchaseId: 'local-test-purchase', receipt: 'local-test-receipt' };

/**
 * The `Billing` interface, in its local version, which charges nothing. `purchase` and `restore`
 * resolve to the purchase, to null if it was cancelled or there is none, or reject.
 */
export const billing = {
  isAvailable: () => serverSettings.testPurchases,
  /** A test purchase counts only while test purchases are on. */
  honours: (purchaseId) => purchaseId !== PURCHASE.purchaseId || serverSettings.testPurchases,
  purchase: async () => PURCHASE,
  restore: async () => PURCHASE,
  getReceipt: async () => PURCHASE.receipt,
};
