const LOCAL_RECEIPT = 'local-test-receipt';

/** Only the app's local billing exists, and anyone can type its receipt: hence the setting. */
export function verifyReceipt(receipt, { testPurchases }) {
  const purchased = testPurchases && receipt === LOCAL_RECEIPT;
  return { purchased, purchaseId: purchased ? 'local-test-purchase' : null };
}
