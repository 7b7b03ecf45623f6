// Expo writes these two settings into the bundle when the app is built.
const url = (process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000').replace(/\/+$/, '');
const isPublic = url.startsWith('https://');

export const serverSettings = {
  url,
  /** Where a friend without the app can open a link, if anywhere. */
  publicUrl: isPublic ? url : null,
  testPurchases:
    (process.env.EXPO_PUBLIC_TEST_PURCHASES ?? (__DEV__ && !isPublic ? 'on' : 'off')) === 'on',
};
