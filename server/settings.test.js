import assert from 'node:assert/strict';
import { homedir } from 'node:os';
import { test } from 'node:test';
import { readSettings } from './settings.js';

test('with nothing set, it is private, reads for real and keeps data in the home folder', () => {
  const settings = readSettings({ PORT: '', HOST: ' ' });
  assert.deepEqual(
    [settings.host, settings.port, settings.photoReader, settings.rateLimits],
    ['127.0.0.1', 3000, 'ocr', true],
  );
  assert.deepEqual([settings.trustedProxies, settings.testPurchases], [['loopback'], 'off']);
  assert.deepEqual(readSettings({ HOST: '0.0.0.0' }).trustedProxies, []);
  assert.ok(settings.databaseFile.startsWith(homedir()));
});

test('test purchases are honoured only by a private demo, or when switched on', () => {
  const PUBLIC_URL = 'https://timetable.example';
  const cases = [
    [{}, 'direct'],
    [{ HOST: 'localhost' }, 'direct'],
    [{ HOST: '::1' }, 'direct'],
    [{ HOST: '0.0.0.0' }, 'off'],
    [{ HOST: '127.example.com' }, 'off'],
    [{ PUBLIC_URL }, 'off'],
    [{ TEST_PURCHASES: 'off' }, 'off'],
    [{ HOST: '0.0.0.0', PUBLIC_URL, TEST_PURCHASES: 'on' }, 'on'],
  ];
  for (const [env, honoured] of cases) {
    assert.equal(readSettings(env, { isDemo: true }).testPurchases, honoured, JSON.stringify(env));
  }
});

test('the public address loses its trailing slash', () => {
  const { publicUrl } = readSettings({ PUBLIC_URL: 'https://Timetable.example/' });
  assert.equal(publicUrl, 'https://timetable.example');
});

test('a bad setting is named, and its value is not repeated', () => {
  const bad = {
    PORT: ['eighty', '70000', '80.5'],
    HOST: ['my computer'],
    DATABASE_URL: ['mysql://me:hunter2@db/x'],
    PUBLIC_URL: ['school.test', 'ftp://school.test', 'https://school.test/app'],
    TEST_PURCHASES: ['yes'],
    PHOTO_READER: ['magic'],
    RATE_LIMITS: ['false'],
    TRUST_PROXY: ['true', '10.0.0.0/99', '0.0.0.0/0', '::/0'],
    IOS_APP_IDS: ['org.school'],
    ANDROID_CERT_SHA256: ['12:34'],
  };
  for (const [name, values] of Object.entries(bad)) {
    for (const value of values) {
      assert.throws(
        () => readSettings({ [name]: value }),
        ({ message }) => message.startsWith(`${name} must be`) && !message.includes(value),
      );
    }
  }
  assert.throws(() => readSettings({ ANDROID_PACKAGE: 'org.school' }), /: ANDROID_CERT_SHA256/);
});
