import { isLoopback } from '../settings.js';

const LOCAL_RECEIPT = 'local-test-receipt';
const TEST_PURCHASE_ID = 'local-test-purchase';

const PROXY_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip)$/;

/** A proxy adds a header, passes on the public host name, or, like a bare nginx, speaks HTTP/1.0. */
const isForwarded = ({ headers, hostname, raw }) =>
  Object.keys(headers).some((name) => PROXY_HEADER.test(name)) ||
  !isLoopback(hostname.replace(/^\[|\]$/g, '')) ||
  raw.httpVersion === '1.0';

/** Only the app's local billing exists, and anyone can type its receipt: hence the setting. */
export function honoursTestPurchases(request) {
  const { testPurchases } = request.server.settings;
  return testPurchases === 'on' || (testPurchases === 'direct' && !isForwarded(request));
}

export function verifyReceipt(receipt, request) {
  const purchased = receipt === LOCAL_RECEIPT && honoursTestPurchases(request);
  return { purchased, purchaseId: purchased ? TEST_PURCHASE_ID : null };
}

/** An account's stored purchase, or null for a test purchase while those are not honoured. */
export const validPurchase = (purchaseId, request) =>
  purchaseId === TEST_PURCHASE_ID && !honoursTestPurchases(request) ? null : purchaseId;
