// What Expo's app config has no setting for.
const { cpSync } = require('node:fs');
const { join } = require('node:path');
const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAndroidStyles,
  withDangerousMod,
  withEntitlementsPlist,
  withGradleProperties,
  withInfoPlist,
  withMainActivity,
  withPlugins,
  withStringsXml,
} = require('expo/config-plugins');
const { OLD_PERMISSIONS } = require('./permissions');
const { serverConfig } = require('./server');
const { TEXTS } = require('./texts');

// The default is 6 MB in all, and one imported file may be 5 MB.
const STORAGE_MB = '200';

const editing = (withFile, edit) => (config) =>
  withFile(config, (mod) => {
    edit(mod.modResults);
    return mod;
  });

// These run only when a native project is written, and throw if there is no address.
const checkAddress = () => serverConfig(process.env.EXPO_PUBLIC_SERVER_URL);
const withAddressChecks = [withAndroidManifest, withInfoPlist].map((withFile) =>
  editing(withFile, checkAddress),
);

const withOldPermissions = editing(withAndroidManifest, ({ manifest }) => {
  manifest['uses-permission'] = [
    ...manifest['uses-permission'].filter(({ $ }) => !OLD_PERMISSIONS[$['android:name']]),
    ...Object.entries(OLD_PERMISSIONS).map(([name, level]) => ({
      $: {
        'android:name': name,
        'android:maxSdkVersion': String(level),
        'tools:replace': 'android:maxSdkVersion',
      },
    })),
  ];
});

const withBackupRules = editing(withAndroidManifest, (manifest) =>
  Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$, {
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  }),
);

const withResources = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const resources = join(mod.modRequest.platformProjectRoot, 'app/src/main/res');
      cpSync(join(__dirname, 'android-res'), resources, { recursive: true });
      return mod;
    },
  ]);

// Every translated string needs a default, and one that is not marked as untranslatable.
const withDefaultStrings = editing(withStringsXml, ({ resources }) => {
  const english = TEXTS.en.android;
  resources.string = [
    ...resources.string.filter(({ $ }) => !english[$.name]),
    ...Object.entries(english).map(([name, text]) => ({ $: { name }, _: text })),
  ];
});

const withLargerStorage = editing(withGradleProperties, (properties) =>
  AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    properties,
    'AsyncStorage_db_size_in_MB',
    STORAGE_MB,
  ),
);

// The app has a dark theme of its own, and Android's would turn a QR code white on black.
const withoutForcedDark = editing(withAndroidStyles, (styles) =>
  AndroidConfig.Styles.assignStylesValue(styles, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: 'android:forceDarkAllowed',
    value: 'false',
  }),
);

// Android restores an activity with the intent that first started it, so the link or reminder in
// it would open again. What the user has just tapped arrives afterwards, as a new intent.
const FORGET_OLD_INTENT = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) {
      intent.data = null
      intent.replaceExtras(Bundle())
    }`;

const withoutOldIntent = editing(withMainActivity, (activity) => {
  activity.contents = CodeGenerator.mergeContents({
    src: activity.contents,
    newSrc: FORGET_OLD_INTENT,
    tag: 'forget-old-intent',
    anchor: /super\.onCreate\(/,
    offset: 0,
    comment: '//',
  }).contents;
});

// expo-notifications and expo-widgets both add it, but every reminder is local.
const withoutPush = editing(withEntitlementsPlist, (entitlements) => {
  delete entitlements['aps-environment'];
});

// Added by expo-widgets and expo-task-manager. Reminders top up in the `processing` mode.
const withoutUnusedModes = editing(withInfoPlist, (info) => {
  info.UIBackgroundModes = info.UIBackgroundModes.filter((mode) => mode !== 'fetch');
  delete info.NSSupportsLiveActivities;
  delete info.NSSupportsLiveActivitiesFrequentUpdates;
});

module.exports = (config) =>
  withPlugins(config, [
    ...withAddressChecks,
    withOldPermissions,
    withBackupRules,
    withResources,
    withDefaultStrings,
    withLargerStorage,
    withoutForcedDark,
    withoutOldIntent,
    withoutPush,
    withoutUnusedModes,
  ]);
