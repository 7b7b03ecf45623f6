function settingsOf(isDebug, env) {
  jest.resetModules();
  jest.replaceProperty(global, '__DEV__', isDebug);
  jest.replaceProperty(process, 'env', { ...process.env, ...env });
  return require('./serverSettings').serverSettings;
}

afterEach(() => jest.restoreAllMocks());

test('a release build offers test purchases only when told to', () => {
  expect(settingsOf(true).testPurchases).toBe(true);
  expect(settingsOf(false).testPurchases).toBe(false);
  expect(settingsOf(false, { EXPO_PUBLIC_TEST_PURCHASES: 'on' }).testPurchases).toBe(true);
});
