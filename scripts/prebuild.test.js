// Generates both native projects, which takes no SDK, and reads what the app config put in them.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { promisify } from 'node:util';
import { EXPO_CLI, EXPO_SETTINGS } from './expo.js';
import { ROOT } from './freshness.js';

const require = createRequire(import.meta.url);
const fromExpo = createRequire(require.resolve('expo/package.json'));
const { XML } = fromExpo('expo/config-plugins');
const plist = createRequire(fromExpo.resolve('@expo/config-plugins'))('@expo/plist').default;

const CONFIG_FILES = ['app.config.js', 'package.json', 'assets', 'config', 'locales', 'util'];
const MAIN = 'android/app/src/main';
const IOS = 'ios/WeeklyTimetable';
const GROUP = 'group.app.weeklytimetable.planner';
const WIDGETS = { NextEventWidget: 'systemSmall', RestOfDayWidget: 'systemMedium' };

const folders = [];
after(() => Promise.all(folders.map((folder) => rm(folder, { recursive: true }))));

async function prebuild(address) {
  const cwd = await mkdtemp(join(tmpdir(), 'prebuild-'));
  folders.push(cwd);
  for (const file of CONFIG_FILES) {
    await cp(join(ROOT, 'app', file), join(cwd, file), { recursive: true });
  }
  await symlink(join(ROOT, 'node_modules'), join(cwd, 'node_modules'), 'junction');
  const env = { ...process.env, ...EXPO_SETTINGS, EXPO_PUBLIC_SERVER_URL: address };
  await promisify(execFile)(process.execPath, [EXPO_CLI, 'prebuild', '--no-install'], { cwd, env });

  const read = (file) => readFileSync(join(cwd, file), 'utf8');
  const { manifest } = await XML.parseXMLAsync(read(`${MAIN}/AndroidManifest.xml`));
  const [application] = manifest.application;
  return {
    read,
    has: (file) => existsSync(join(cwd, file)),
    resource: (file) => XML.parseXMLAsync(read(`${MAIN}/res/${file}.xml`)),
    permissions: manifest['uses-permission'].map(({ $ }) => $),
    application,
    linkFilters: application.activity[0]['intent-filter'].filter(({ data }) => data),
    info: plist.parse(read(`${IOS}/Info.plist`)),
    entitlements: { ...plist.parse(read(`${IOS}/WeeklyTimetable.entitlements`)) },
  };
}

let release;
let development;
before(async () => {
  [release, development] = await Promise.all(
    ['https://timetable.example/', 'http://192.168.0.7:3000'].map(prebuild),
  );
});

const shortName = (name) => name.replace('android.permission.', '');
const linksOf = ({ data }) =>
  data.map(
    ({ $ }) => `${$['android:scheme']}://${$['android:host'] ?? ''}${$['android:path'] ?? ''}`,
  );

test('both widgets are in the iOS extension, which shares a group with the app', () => {
  const extension = (file) => release.read(`ios/ExpoWidgetsTarget/${file}`);
  for (const [name, family] of Object.entries(WIDGETS)) {
    assert.ok(extension(`${name}.swift`).includes(`.supportedFamilies([.${family}])`));
    assert.ok(extension('index.swift').includes(`${name}()`));
  }
  assert.ok(extension('ExpoWidgetsTarget.entitlements').includes(GROUP));
  assert.match(release.read(`${IOS}.xcodeproj/project.pbxproj`), /planner\.widgets"/);
});

test('iOS marks the widgets’ preferences as not for backups, before any JavaScript runs', () => {
  assert.equal(release.info.ExpoWidgetsAppGroupIdentifier, GROUP);
  assert.match(
    release.read(`${IOS}/AppDelegate.swift`),
    /didFinishLaunching.*ExpoWidgetsAppGroupIdentifier.*isExcludedFromBackup = true.*ReactNativeFactory\(/s,
  );
});

test('both widgets are on Android, refresh every half hour and have translated names', async () => {
  const receivers = release.application.receiver.map(({ $ }) => $['android:name']);
  assert.deepEqual(receivers, ['.widget.NextEventWidget', '.widget.RestOfDayWidget']);
  for (const { $, 'meta-data': meta } of release.application.receiver) {
    const provider = await release.resource(meta[0].$['android:resource'].slice(1));
    const settings = provider['appwidget-provider'].$;
    assert.equal(settings['android:updatePeriodMillis'], '1800000');
    for (const text of [$['android:label'], settings['android:description']]) {
      for (const folder of ['values', 'values-b+ko', 'values-b+ja']) {
        const strings = release.read(`${MAIN}/res/${folder}/strings.xml`);
        assert.ok(strings.includes(`<string name="${text.replace('@string/', '')}">`), text);
      }
    }
  }
});

test('Android asks only for what the app uses, counting what libraries merge in', async () => {
  const libraries = Object.keys(require('../app/package.json').dependencies);
  const merged = libraries
    .map((name) => join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g),
    ])
    .map((match) => match[1]);
  const asked = new Map(merged.map((name) => [shortName(name), 'always']));
  for (const permission of release.permissions) {
    const name = shortName(permission['android:name']);
    if (permission['tools:node'] === 'remove') asked.delete(name);
    else asked.set(name, permission['android:maxSdkVersion'] ?? 'always');
  }
  assert.deepEqual(Object.fromEntries(asked), {
    ACCESS_NETWORK_STATE: 'always',
    CAMERA: 'always',
    INTERNET: 'always',
    POST_NOTIFICATIONS: 'always',
    RECEIVE_BOOT_COMPLETED: 'always',
    SCHEDULE_EXACT_ALARM: '32',
    USE_EXACT_ALARM: 'always',
    VIBRATE: 'always',
    WRITE_EXTERNAL_STORAGE: '28',
  });
});

test('iOS has no push entitlement, and explains the camera and photos in three languages', () => {
  assert.deepEqual(release.entitlements, {
    'com.apple.developer.associated-domains': ['applinks:timetable.example'],
    'com.apple.developer.usernotifications.time-sensitive': true,
    'com.apple.security.application-groups': [GROUP],
  });
  const texts = Object.keys(release.info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(texts.sort(), [
    'NSCameraUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const [language, script] of Object.entries({ en: 'Latin', ko: 'Hangul', ja: 'Hiragana' })) {
    const strings = release.read(`${IOS}/Supporting/${language}.lproj/InfoPlist.strings`);
    for (const key of texts) assert.match(strings, RegExp(`${key} = ".*\\p{sc=${script}}`, 'u'));
  }
});

test('reminders have their icon and their background task', () => {
  assert.ok(release.has(`${MAIN}/res/drawable-xxhdpi/notification_icon.png`));
  assert.deepEqual(release.info.UIBackgroundModes, ['processing']);
  assert.equal(release.info.BGTaskSchedulerPermittedIdentifiers.length, 1);
});

test('the system can set the app’s language to any of the three', () => {
  assert.deepEqual(release.info.CFBundleLocalizations, ['en', 'ko', 'ja']);
  assert.match(release.read(`${MAIN}/res/xml/locales_config.xml`), /"en".*"ko".*"ja"/s);
});

test('only the database moves to a new Android phone, and nothing goes to a cloud', async () => {
  const { $ } = release.application;
  const rulesOf = async (file) => Object.values(await release.resource(file))[0];
  const domains = (rules = []) => rules.map((rule) => rule.$.domain);
  assert.equal($['android:allowBackup'], 'true');
  assert.equal($['android:fullBackupContent'], '@xml/backup_rules');

  const current = await rulesOf($['android:dataExtractionRules'].slice(1));
  assert.deepEqual(domains(current['device-transfer'][0].include), ['database']);
  for (const { include, exclude } of [
    current['cloud-backup'][0],
    await rulesOf('xml/backup_rules'),
  ]) {
    assert.deepEqual(domains(include), []);
    assert.deepEqual(domains(exclude), ['root', 'file', 'database', 'sharedpref', 'external']);
  }
  const { include } = await rulesOf('xml-v28/backup_rules');
  assert.deepEqual(
    include.map((rule) => [rule.$.domain, rule.$.requireFlags]),
    [['database', 'deviceToDeviceTransfer']],
  );
  assert.notEqual(release.info.RCTAsyncStorageExcludeFromBackup, false);
  assert.match(release.read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=200$/m);
});

test('an https address opens the app by its links, and allows no cleartext', () => {
  assert.deepEqual(release.linkFilters.map(linksOf), [
    ['weeklytimetable://'],
    ['https://timetable.example/s', 'https://timetable.example/join'],
  ]);
  assert.equal(release.linkFilters[1].$['android:autoVerify'], 'true');
  assert.ok(release.info.CFBundleURLTypes[0].CFBundleURLSchemes.includes('weeklytimetable'));
  assert.equal(release.application.$['android:usesCleartextTraffic'], 'false');
  assert.equal(release.info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assert.equal(release.info.NSAppTransportSecurity.NSExceptionDomains, undefined);
});

test('a development address allows cleartext, and claims no web links', () => {
  const { linkFilters, entitlements, application, info } = development;
  assert.deepEqual(linkFilters.map(linksOf), [['weeklytimetable://']]);
  assert.equal(entitlements['com.apple.developer.associated-domains'], undefined);
  assert.equal(application.$['android:usesCleartextTraffic'], 'true');
  assert.deepEqual(Object.keys(info.NSAppTransportSecurity.NSExceptionDomains), ['192.168.0.7']);
});

test('iOS starts in a scene, as Xcode 27 demands', () => {
  const { UISceneConfigurations: scenes } = release.info.UIApplicationSceneManifest;
  const [scene] = scenes.UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
  assert.match(release.read(`${IOS}/AppDelegate.swift`), /ExpoReactNativeFactoryProvider/);
});

test('a restored Android activity drops its old link before any library reads it', () => {
  assert.match(
    release.read(`${MAIN}/java/app/weeklytimetable/planner/MainActivity.kt`),
    /LAUNCHED_FROM_HISTORY.*savedInstanceState != null.*intent\.data = null.*super\.onCreate/s,
  );
});

test('Android never darkens the app by itself', () => {
  const theme = /<style name="AppTheme".*?<\/style>/s.exec(
    release.read(`${MAIN}/res/values/styles.xml`),
  );
  assert.match(theme[0], /"android:forceDarkAllowed">false</);
});

test('a native project is not written without the server’s address', async () => {
  await assert.rejects(prebuild(undefined), /EXPO_PUBLIC_SERVER_URL must be/);
});

test('an address that the app could not use stops the build', () => {
  const { serverConfig } = require('../app/config/server.js');
  for (const address of ['', 'timetable.example', 'localhost:3000', 'https://a.example/app']) {
    assert.throws(() => serverConfig(address), /EXPO_PUBLIC_SERVER_URL must be/);
  }
});
