import { BlockList, isIP } from 'node:net';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { z } from 'zod';

export const IN_MEMORY = ':memory:';

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet('127.0.0.0', 8);
LOOPBACK.addAddress('::1', 'ipv6');

export const isLoopback = (host) =>
  host === 'localhost' || (isIP(host) > 0 && LOOPBACK.check(host, `ipv${isIP(host)}`));

function userDataFolder(env) {
  if (process.platform === 'win32') return env.LOCALAPPDATA || join(homedir(), 'AppData', 'Local');
  if (process.platform === 'darwin') return join(homedir(), 'Library', 'Application Support');
  return env.XDG_DATA_HOME || join(homedir(), '.local', 'share');
}

const onOrOff = z.enum(['on', 'off']).transform((word) => word === 'on');
const listOf = (item) =>
  z
    .string()
    .transform((text) => text.split(',').map((part) => part.trim()))
    .pipe(z.array(item))
    .default([]);

const origin = z
  .url({ protocol: /^https?$/ })
  .transform((text) => new URL(text))
  .refine((url) => url.href === `${url.origin}/`)
  .transform((url) => url.origin);

const proxy = z
  .union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
  .refine((range) => !range.endsWith('/0'));

/** Each description finishes the sentence "NAME must be …", in errors and in `--help`. */
const ENVIRONMENT = z.object({
  PORT: z.coerce
    .number()
    .pipe(z.int().min(0).max(65535))
    .default(3000)
    .describe('a port from 0 (any free one) to 65535; default 3000'),
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.hostname()])
    .default('127.0.0.1')
    .describe('an address to listen on, such as 0.0.0.0; default 127.0.0.1'),
  DATA_DIR: z
    .string()
    .optional()
    .describe(`a folder for the SQLite file, or ${IN_MEMORY}; default is in your user data folder`),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .optional()
    .describe('a postgres:// address, to use PostgreSQL in place of SQLite'),
  PUBLIC_URL: origin
    .optional()
    .describe('the address that people use, with no path, such as https://timetable.example'),
  TEST_PURCHASES: z.enum(['on', 'off']).optional().describe('on or off; default off'),
  PHOTO_READER: z
    .enum(['ocr', 'sample'])
    .default('ocr')
    .describe('ocr, or sample for fixed rows; default ocr'),
  RATE_LIMITS: onOrOff.default(true).describe('on or off; default on'),
  TRUST_PROXY: listOf(proxy).describe(
    'the addresses of your proxies (loopback, an IP or a CIDR range other than /0), comma-separated; default loopback for a loopback HOST',
  ),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'])
    .default('warn')
    .describe('silent, error, warn, or info for every request; default warn'),
  IOS_APP_IDS: listOf(z.string().regex(/^[A-Z0-9]{10}\.[\w.-]+$/)).describe(
    'team and bundle ids such as ABCDE12345.com.example.app, comma-separated',
  ),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i)
    .optional()
    .describe('a package name such as com.example.app, set together with ANDROID_CERT_SHA256'),
  ANDROID_CERT_SHA256: listOf(
    z
      .string()
      .toUpperCase()
      .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/),
  ).describe('signing fingerprints (AB:CD:…), comma-separated, set together with ANDROID_PACKAGE'),
});

export const SETTING_HELP = Object.fromEntries(
  Object.entries(ENVIRONMENT.shape).map(([name, { description }]) => [name, description]),
);

/** The message never repeats the value, which may hold a password. */
const badSetting = (name) => new Error(`${name} must be ${SETTING_HELP[name]}.`);

/** 'direct' honours them only for a request that no proxy forwarded. */
function testPurchasesOf({ TEST_PURCHASES, HOST, PUBLIC_URL }, isDemo) {
  return TEST_PURCHASES ?? (isDemo && isLoopback(HOST) && !PUBLIC_URL ? 'direct' : 'off');
}

/** Checks the environment, where an empty value counts as unset, or throws naming the bad one. */
export function readSettings(env, { isDemo = false } = {}) {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = ENVIRONMENT.safeParse(Object.fromEntries(given));
  if (error) throw badSetting(error.issues[0].path[0]);
  if (Boolean(data.ANDROID_PACKAGE) !== data.ANDROID_CERT_SHA256.length > 0) {
    throw badSetting(data.ANDROID_PACKAGE ? 'ANDROID_CERT_SHA256' : 'ANDROID_PACKAGE');
  }
  const dataDir = data.DATA_DIR ?? join(userDataFolder(env), 'weekly-timetable');
  // Only this machine can reach it there, so whoever forwards a request is its own proxy.
  const trustsLoopback = data.TRUST_PROXY.length === 0 && isLoopback(data.HOST);
  return {
    port: data.PORT,
    host: data.HOST,
    databaseFile: dataDir === IN_MEMORY ? IN_MEMORY : resolve(dataDir, 'timetable.sqlite'),
    databaseUrl: data.DATABASE_URL ?? null,
    publicUrl: data.PUBLIC_URL ?? null,
    testPurchases: testPurchasesOf(data, isDemo),
    photoReader: data.PHOTO_READER,
    rateLimits: data.RATE_LIMITS,
    trustedProxies: trustsLoopback ? ['loopback'] : data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
    iosAppIds: data.IOS_APP_IDS,
    androidPackage: data.ANDROID_PACKAGE ?? null,
    androidFingerprints: data.ANDROID_CERT_SHA256,
    webRoot: resolve(import.meta.dirname, '../dist/web'),
  };
}
