import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { startTestServer } from '../testing/startTestServer.js';
import { temporaryFolder } from '../testing/temporaryFolder.js';

const BUNDLE = `_expo/index-${'0f'.repeat(16)}.js`;

function serveBuild(t, env) {
  const webRoot = temporaryFolder(t);
  mkdirSync(join(webRoot, '_expo'));
  const files = {
    'index.html': '<html><head></head><body>the app</body></html>',
    'service-worker.js': 'keep("PAGE_REVISION")',
    'favicon.ico': 'icon',
    [BUNDLE]: 'start()',
    [`${BUNDLE}.br`]: brotliCompressSync('start()'),
    [`${BUNDLE}.gz`]: gzipSync('start()'),
  };
  for (const [name, content] of Object.entries(files)) writeFileSync(join(webRoot, name), content);
  return startTestServer(t, { env, webRoot });
}

test("each of the app's paths gets the page, with the server's settings in it", async (t) => {
  const { url } = await serveBuild(t, {
    PUBLIC_URL: 'https://timetable.example',
    TEST_PURCHASES: '',
  });
  const tag =
    '<meta name="server-settings" content="{&quot;publicUrl&quot;:&quot;https://timetable.example&quot;,&quot;testPurchases&quot;:false,';
  for (const path of ['/', '/index.html', '/s', '/s/', '/join', '/timetables', '/event?at=9.30']) {
    const response = await fetch(url + path);
    assert.equal(response.status, 200, path);
    assert.equal(response.headers.get('cache-control'), 'no-cache');
    assert.ok((await response.text()).includes(tag), path);
  }
});

test("the worker names the page's revision, which changes with the settings", async (t) => {
  async function revisionWith(env) {
    const { url } = await serveBuild(t, env);
    const [revision] = /[0-9a-f]{64}/.exec(await (await fetch(url)).text());
    const worker = await fetch(`${url}/service-worker.js`);
    assert.equal(worker.headers.get('cache-control'), 'no-cache');
    assert.equal(await worker.text(), `keep("${revision}")`);
    return revision;
  }
  const plain = await revisionWith();
  assert.equal(await revisionWith(), plain);
  assert.notEqual(await revisionWith({ PUBLIC_URL: 'https://timetable.example' }), plain);
});

test('a missing file or API route is a JSON 404', async (t) => {
  const { url } = await serveBuild(t);
  const requests = [['/_expo/old.js'], ['/groups/1/x'], ['/import/photo'], ['/s', 'POST']];
  for (const [path, method] of requests) {
    const response = await fetch(url + path, { method });
    assert.deepEqual([response.status, (await response.json()).error], [404, 'notFound'], path);
  }
  assert.equal((await (await fetch(`${url}/%E0%A4%A`)).json()).error, 'badRequest');
});

test('hashed files are cached for a year and sent precompressed; others are rechecked', async (t) => {
  const { url } = await serveBuild(t);
  for (const encoding of ['br', 'gzip', 'identity']) {
    const response = await fetch(`${url}/${BUNDLE}`, { headers: { 'accept-encoding': encoding } });
    assert.equal(response.headers.get('content-encoding') ?? 'identity', encoding);
    assert.match(response.headers.get('content-type'), /javascript/);
    assert.match(response.headers.get('cache-control'), /immutable/);
    assert.equal(await response.text(), 'start()');
  }
  assert.equal((await fetch(`${url}/favicon.ico`)).headers.get('cache-control'), 'no-cache');
});

test('the policy names no other host, and HTTPS is demanded only of an HTTPS address', async (t) => {
  const plain = (await fetch(`${(await serveBuild(t)).url}/s`)).headers;
  assert.match(plain.get('content-security-policy'), /script-src 'self' 'wasm-unsafe-eval';/);
  assert.doesNotMatch(plain.get('content-security-policy'), /upgrade-insecure|https?:|\*/);
  assert.equal(plain.get('strict-transport-security'), null);

  const secure = await serveBuild(t, { PUBLIC_URL: 'https://timetable.example' });
  assert.match((await fetch(secure.url)).headers.get('strict-transport-security'), /max-age/);
});

test('with no build, the page says how to make one and the API still answers', async (t) => {
  const { url } = await startTestServer(t, { webRoot: join(temporaryFolder(t), 'missing') });
  assert.match((await (await fetch(url)).json()).message, /npm run build/);
  assert.equal((await fetch(`${url}/health`)).status, 200);
});
