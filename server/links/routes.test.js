import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../testing/startTestServer.js';

const FILES = ['apple-app-site-association', 'assetlinks.json'];
const fetchBoth = (url) => Promise.all(FILES.map((file) => fetch(`${url}/.well-known/${file}`)));

test('the link files name the apps in the settings', async (t) => {
  const fingerprint = Array(32).fill('ab').join(':');
  const env = {
    IOS_APP_IDS: 'ABCDE12345.org.school',
    ANDROID_PACKAGE: 'org.school',
    ANDROID_CERT_SHA256: fingerprint,
  };
  const [apple, android] = await fetchBoth((await startTestServer(t, { env })).url);

  assert.match(apple.headers.get('content-type'), /^application\/json/);
  assert.deepEqual((await apple.json()).applinks.details, [
    { appIDs: ['ABCDE12345.org.school'], components: [{ '/': '/s' }, { '/': '/join' }] },
  ]);
  assert.deepEqual((await android.json())[0].target, {
    namespace: 'android_app',
    package_name: 'org.school',
    sha256_cert_fingerprints: [fingerprint.toUpperCase()],
  });
});

test('with no app in the settings they do not exist', async (t) => {
  for (const { status } of await fetchBoth((await startTestServer(t)).url)) {
    assert.equal(status, 404);
  }
});
